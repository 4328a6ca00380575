import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Item } from '@/domain/item';

/** Returns a stable callback, which keeps memoized rows from rendering again. */
export function useOpenItem(): (item: Item) => void {
  const navigation = useNavigation();
  return useCallback((item) => navigation.navigate('ItemDetail', { itemId: item.id }), [navigation]);
}
