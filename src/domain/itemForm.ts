import type { ItemFields } from './item';

export function hasVehiclePlate({ kind, category }: Pick<ItemFields, 'kind' | 'category'>): boolean {
  return kind === 'vehicle' || category === 'vehicle_registration';
}
