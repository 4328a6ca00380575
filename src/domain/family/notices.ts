import { addDays } from '../dates';
import type { IsoDate } from '../item';
import { findMemberName, type Group, type GroupMember } from './group';

const NOTICE_LIFETIME_DAYS = 7;

/** A change to the user's group that they did not make. */
export interface FamilyNotice {
  type: 'memberJoined' | 'memberLeft' | 'ownerChanged' | 'groupLost' | 'serverRestored';
  /** The member whom the notice is about, or the previous group's owner. */
  member: GroupMember;
  expiryDate: IsoDate;
}

export function buildFamilyNotice(type: FamilyNotice['type'], member: GroupMember, today: IsoDate): FamilyNotice {
  const { userId, displayName } = member;
  return { type, member: { userId, displayName }, expiryDate: addDays(today, NOTICE_LIFETIME_DAYS) };
}

export function getOwner(group: Group): GroupMember {
  return { userId: group.ownerId, displayName: findMemberName(group, group.ownerId) ?? '' };
}

function listMembersMissingFrom(group: Group, otherGroup: Group): GroupMember[] {
  return group.members.filter((member) => findMemberName(otherGroup, member.userId) === null);
}

/** Describes the difference between two states of `userId`'s group. */
export function listFamilyNotices(
  previous: Group | null,
  current: Group | null,
  { userId, today }: { userId: string; today: IsoDate },
): FamilyNotice[] {
  if (!previous) return [];
  if (previous.id !== current?.id) {
    // Only the owner ends their own group, so they need no notice.
    return previous.ownerId === userId ? [] : [buildFamilyNotice('groupLost', getOwner(previous), today)];
  }
  const hasNewOwner = ![previous.ownerId, userId].includes(current.ownerId);
  return [
    ...listMembersMissingFrom(previous, current).map((member) => buildFamilyNotice('memberLeft', member, today)),
    ...listMembersMissingFrom(current, previous).map((member) => buildFamilyNotice('memberJoined', member, today)),
    ...(hasNewOwner ? [buildFamilyNotice('ownerChanged', getOwner(current), today)] : []),
  ];
}

function isNoticeTrue({ type, member }: FamilyNotice, group: Group | null): boolean {
  const isMember = findMemberName(group, member.userId) !== null;
  switch (type) {
    case 'memberJoined':
      return isMember;
    case 'memberLeft':
      return group !== null && !isMember;
    case 'ownerChanged':
      return group?.ownerId === member.userId;
    case 'groupLost':
    case 'serverRestored':
      return group === null;
  }
}

/** Keeps the newest notice about each member, while it has not expired and is still true of `group`. */
export function filterCurrentNotices(notices: FamilyNotice[], group: Group | null, today: IsoDate): FamilyNotice[] {
  const currentNotices = notices.filter((notice) => today < notice.expiryDate && isNoticeTrue(notice, group));
  return [...new Map(currentNotices.map((notice) => [notice.member.userId, notice])).values()];
}
