import { useUserServices } from '@/context/ServicesContext';
import type { ItemService } from '@/services/items/types';

export function useItemWriter(): Pick<
  ItemService,
  'createItem' | 'createItems' | 'updateItem' | 'updateItems' | 'updateItemsById'
> {
  return useUserServices().items;
}
