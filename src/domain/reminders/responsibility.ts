import type { Item } from '../item';

export interface Household {
  userId: string;
  group: { members: readonly { userId: string }[] } | null;
}

/** A responsible person who cannot read the item, because it is private or they have left, counts as none. */
export function isOthersResponsibility(
  item: Pick<Item, 'visibility' | 'responsibleUserId'>,
  { userId, group }: Household,
): boolean {
  const { visibility, responsibleUserId } = item;
  if (visibility !== 'family' || responsibleUserId === null || responsibleUserId === userId) return false;
  return group?.members.some((member) => member.userId === responsibleUserId) ?? false;
}

/** Lists the items of which the user is not reminded: muted ones, and another member's unless the user follows them. */
export function listSilencedItemIds(
  items: readonly Item[],
  household: Household,
  settings: { mutedItemIds: readonly string[]; followedItemIds: readonly string[] },
): string[] {
  const followedItemIds = new Set(settings.followedItemIds);
  const othersItems = items.filter((item) => isOthersResponsibility(item, household) && !followedItemIds.has(item.id));
  return [...settings.mutedItemIds, ...othersItems.map(({ id }) => id)];
}
