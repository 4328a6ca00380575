import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '@/context/ServicesContext';
import { findMemberName, type GroupMember } from '@/domain/family/group';
import { type HandoverOffer, listHandoverOffers } from '@/domain/family/handovers';
import type { FamilyService } from '@/services/family/familyService';
import type { FamilyState } from '@/services/family/familyState';

export interface Family extends FamilyState {
  groupId: string | null;
  isOwner: boolean;
  /** Null for a user who is not in the group, or no longer. */
  getMemberName(userId: string): string | null;
}

export function useFamily(): Family {
  const { userId, family } = useUserServices();
  const state = useStore(family.store);
  const { group } = state;
  const getMemberName = useCallback((memberId: string) => findMemberName(group, memberId), [group]);

  return { ...state, groupId: group?.id ?? null, isOwner: group?.ownerId === userId, getMemberName };
}

export function useFamilyActions(): FamilyService {
  return useUserServices().family;
}

export function useOtherMembers(): GroupMember[] {
  const { userId } = useUserServices();
  return useFamily().group?.members.filter((member) => member.userId !== userId) ?? [];
}

/** With `itemId`, only the offer of that item. */
export function useHandoverOffers(direction: 'sent' | 'received', itemId?: string): HandoverOffer[] {
  const { userId } = useUserServices();
  const handovers = useFamily().handovers.filter((handover) => itemId === undefined || handover.itemId === itemId);
  return listHandoverOffers(handovers, userId, direction);
}
