import { getDepartureLosses } from '@/domain/family/group';
import type { Item } from '@/domain/item';

import { useUserId } from '../account/useCurrentUser';
import { useItems } from '../items/useItems';

/** The items that the user can hand over, documents first. */
export function useOwnSharedItems(): Item[] {
  const { data: items = [] } = useItems();
  return getDepartureLosses(items, useUserId()).lostByGroup;
}
