import type { ItemFields } from './item';

function normalizeWords(text: string): string {
  return ` ${text
    .toLowerCase()
    .split(/[\s,:()'’-]+/)
    .join(' ')} `;
}

/**
 * Adds the plate or the holder, because a household often has several vehicle items and documents of one name.
 * A name that already contains it stays as it is.
 */
export function getQualifiedName(item: Pick<ItemFields, 'name' | 'vehiclePlate' | 'holderName'>): string {
  const qualifier = item.vehiclePlate ?? item.holderName;
  if (!qualifier || normalizeWords(item.name).includes(normalizeWords(qualifier))) return item.name;
  return `${item.name} (${qualifier})`;
}
