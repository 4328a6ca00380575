import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUserServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';

/** Restores a deleted item. Its PDFs were kept with it. */
export function useItemRestoration(): UseMutationResult<Item, Error, string> {
  const { items } = useUserServices();
  return useMutation({ mutationFn: (itemId) => items.updateItem(itemId, { deleted: false }) });
}
