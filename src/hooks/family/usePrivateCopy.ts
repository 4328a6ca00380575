import { useUserServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';
import { createPrivateCopy } from '@/services/family/privateCopy';

import { useItems } from '../items/useItems';
import { useFamily } from './useFamily';

/** Returns a function that copies a family item and its PDFs, and resolves to the copy. */
export function usePrivateCopy(): (item: Item) => Promise<Item> {
  const services = useUserServices();
  return async (item) => {
    const copy = await createPrivateCopy(services, item);
    await services.family.recordPrivateCopy(item.id, copy.id);
    return copy;
  };
}

/** The family items whose private copy, made on this phone, still exists. */
export function useCopiedItemIds(): Set<string> {
  const copies = Object.entries(useFamily().copyIdsByItem);
  const { data: items = [] } = useItems();
  return new Set(copies.filter(([, copyId]) => items.some(({ id }) => id === copyId)).map(([itemId]) => itemId));
}
