import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';

// The data changes only through the item service's events. The service already keeps the identity of unchanged items,
// which TanStack's comparison by array index would lose when an item is added.
const QUERY_OPTIONS = { staleTime: Infinity, structuralSharing: false } as const;

/** Items that are not deleted, in no particular order. */
export function useItems(): UseQueryResult<Item[]> {
  const { userId, items } = useUserServices();
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['items', userId, 'list'],
    queryFn: () => items.listItems(),
    initialData: items.getLoadedItems,
  });
}

/** The data is null for an item that is not on this phone, and a deleted item is returned too. */
export function useItem(itemId: string): UseQueryResult<Item | null> {
  const { userId, items } = useUserServices();
  return useQuery({ ...QUERY_OPTIONS, queryKey: ['items', userId, { itemId }], queryFn: () => items.getItem(itemId) });
}

/** Most recently deleted first. */
export function useDeletedItems(): UseQueryResult<Item[]> {
  const { userId, items } = useUserServices();
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['items', userId, 'deleted'],
    queryFn: () => items.listDeletedItems(),
  });
}

/** Keeps the item queries current. Mount it once while a user is signed in. */
export function useItemQuerySync(): void {
  const { userId, items } = useUserServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    // Unmounted queries are refreshed too, so that a reopened screen never shows the old values for a frame.
    const refresh = (): void => void queryClient.invalidateQueries({ queryKey: ['items', userId], refetchType: 'all' });
    items.events.on('*', refresh);
    return () => items.events.off('*', refresh);
  }, [items, queryClient, userId]);
}
