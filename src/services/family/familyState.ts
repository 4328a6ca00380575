import type { FamilyResponse } from '@/api/generated';
import type { FamilyNotice } from '@/domain/family/notices';

/** What the phone stores of one user's family. */
export interface StoredFamily extends FamilyResponse {
  /** False until this phone has received the family for the first time. */
  isLoaded: boolean;
  notices: FamilyNotice[];
  /** The newest private copy that this phone made of each family item. */
  copyIdsByItem: Record<string, string>;
}

/** A group that a restore of the server dissolved, as its owner's phone last saw it. */
export interface DissolvedGroup {
  /** An owner whose address was unverified returns with another user id. */
  ownerEmail: string;
  /** The other members, and those who were invited. */
  emails: string[];
}

export interface FamilyState extends StoredFamily {
  dissolvedGroup: DissolvedGroup | null;
}

export const EMPTY_FAMILY: StoredFamily = {
  group: null,
  receivedInvites: [],
  handovers: [],
  isLoaded: false,
  notices: [],
  copyIdsByItem: {},
};

/** Returns null unless `userId` owns a group with other people in it. */
export function describeDissolvedGroup({ group }: StoredFamily, userId: string): DissolvedGroup | null {
  if (group?.ownerId !== userId) return null;
  const ownerEmail = group.members.find((member) => member.userId === userId)?.email;
  const emails = [...group.members, ...group.invites].flatMap(({ email }) =>
    email && email !== ownerEmail ? email : [],
  );
  return ownerEmail && emails.length > 0 ? { ownerEmail, emails } : null;
}
