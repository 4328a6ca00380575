import type { ItemFields } from './item';

/** Adds the plate or the holder, because a household often has several vehicle items and documents of one name. */
export function getQualifiedName(item: Pick<ItemFields, 'name' | 'vehiclePlate' | 'holderName'>): string {
  const qualifier = item.vehiclePlate ?? item.holderName;
  return qualifier ? `${item.name} (${qualifier})` : item.name;
}
