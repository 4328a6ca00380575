import type { Item, ItemFields, Visibility } from '../item';

export type VisibilityFields = Pick<ItemFields, 'visibility' | 'groupId'>;

/** Without a group, an item is private whatever `visibility` asks for. */
export function getVisibilityFields(visibility: Visibility, groupId: string | null): VisibilityFields {
  return visibility === 'family' && groupId !== null
    ? { visibility, groupId }
    : { visibility: 'private', groupId: null };
}

/** Lists the items whose visibility `userId` can change to `visibility`: only the owner can. */
export function listItemsToChangeVisibility(items: readonly Item[], visibility: Visibility, userId: string): Item[] {
  return items.filter((item) => item.ownerId === userId && item.visibility !== visibility);
}
