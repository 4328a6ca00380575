import type { Item } from '../item';
import { MAX_FAMILY_MEMBER_COUNT } from '../limits';

export interface GroupMember {
  userId: string;
  displayName: string;
}

export interface Group {
  id: string;
  ownerId: string;
  /** Includes the owner. */
  members: GroupMember[];
  invites: unknown[];
}

/** Counts the members besides the owner, and the pending invites. */
export function countMembersAndInvites(group: Group | null): number {
  return group ? group.members.length - 1 + group.invites.length : 0;
}

export function isGroupFull(group: Group | null): boolean {
  return countMembersAndInvites(group) >= MAX_FAMILY_MEMBER_COUNT;
}

export function findMemberName(group: Group | null, userId: string): string | null {
  return group?.members.find((member) => member.userId === userId)?.displayName ?? null;
}

export interface DepartureLosses {
  /** The departing user's shared items, which become private again. */
  lostByGroup: Item[];
  /** Everyone else's shared items. */
  lostByUser: Item[];
}

export function compareDocumentsFirst(first: Item, second: Item): number {
  return (
    Number(second.kind === 'document') - Number(first.kind === 'document') || first.name.localeCompare(second.name)
  );
}

/** Lists what each side stops seeing when `departingUserId` is out of the group. Documents, the hardest to replace, come first. */
export function getDepartureLosses(items: Item[], departingUserId: string): DepartureLosses {
  const sharedItems = items.filter((item) => item.visibility === 'family').sort(compareDocumentsFirst);
  return {
    lostByGroup: sharedItems.filter((item) => item.ownerId === departingUserId),
    lostByUser: sharedItems.filter((item) => item.ownerId !== departingUserId),
  };
}
