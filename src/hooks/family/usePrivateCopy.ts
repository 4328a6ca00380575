import { useUserServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';
import { createPrivateCopy } from '@/services/family/privateCopy';

/** Returns a function that copies a family item and its PDFs, and resolves to the copy. */
export function usePrivateCopy(): (item: Item) => Promise<Item> {
  const services = useUserServices();
  return (item) => createPrivateCopy(services, item);
}
