import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Item } from '@/domain/item';
import type { IndexedItem } from '@/domain/itemFilter';
import { toggleSetMember } from '@/domain/sets';

export interface Selection {
  isSelecting: boolean;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Only listed items, so that an action never reaches one that a filter hides. */
  selectedItems: Item[];
  isAllSelected: boolean;
  startSelecting: () => void;
  stopSelecting: () => void;
  /** Stable between renders. It also starts selection mode. */
  toggleItem: (item: Item) => void;
  toggleAll: () => void;
}

export function useSelection(entries: readonly IndexedItem[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const selectedItems = useMemo(
    () => (selectedIds ? entries.map(({ item }) => item).filter(({ id }) => selectedIds.has(id)) : []),
    [entries, selectedIds],
  );
  const isAllSelected = entries.length > 0 && selectedItems.length === entries.length;
  const toggleItem = useCallback(({ id }: Item) => setSelectedIds((ids) => toggleSetMember(ids ?? new Set(), id)), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    isSelecting,
    selectedIds,
    selectedItems,
    isAllSelected,
    toggleItem,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : entries.map(({ item }) => item.id))),
  };
}
