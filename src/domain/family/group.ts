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

/** A change that another person made to the user's group. `name` is the member's, or the owner's for `groupLost`. */
export interface FamilyNotice {
  type: 'memberJoined' | 'memberLeft' | 'groupLost';
  name: string;
}

/** Counts the members besides the owner, and the pending invites. */
export function countUsedSeats(group: Group | null): number {
  return group ? group.members.length - 1 + group.invites.length : 0;
}

export function isGroupFull(group: Group | null): boolean {
  return countUsedSeats(group) >= MAX_FAMILY_MEMBER_COUNT;
}

export function findMemberName(group: Group | null, userId: string): string | null {
  return group?.members.find((member) => member.userId === userId)?.displayName ?? null;
}

function listMembersMissingFrom(group: Group, otherGroup: Group): GroupMember[] {
  return group.members.filter((member) => findMemberName(otherGroup, member.userId) === null);
}

/** Describes the difference between two states of `userId`'s group. */
export function listFamilyNotices(previous: Group | null, current: Group | null, userId: string): FamilyNotice[] {
  if (!previous) return [];
  if (previous.id !== current?.id) {
    // Only the owner ends their own group, so they need no notice.
    if (previous.ownerId === userId) return [];
    return [{ type: 'groupLost', name: findMemberName(previous, previous.ownerId) ?? '' }];
  }
  return [
    ...listMembersMissingFrom(previous, current).map((member): FamilyNotice => ({
      type: 'memberLeft',
      name: member.displayName,
    })),
    ...listMembersMissingFrom(current, previous).map((member): FamilyNotice => ({
      type: 'memberJoined',
      name: member.displayName,
    })),
  ];
}

/** Returns `formerMemberIds` with those who are in `previous`, and without those who are in `current`. */
export function updateFormerMemberIds(
  formerMemberIds: string[],
  previous: Group | null,
  current: Group | null,
): string[] {
  const knownIds = new Set([...formerMemberIds, ...(previous?.members ?? []).map((member) => member.userId)]);
  return [...knownIds].filter((memberId) => findMemberName(current, memberId) === null);
}

export interface DepartureLosses {
  /** The departing user's shared items, which become private again. */
  lostByGroup: Item[];
  /** Everyone else's shared items. */
  lostByUser: Item[];
}

function compareDocumentsFirst(first: Item, second: Item): number {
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
