import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '@/context/ServicesContext';
import { findMemberName } from '@/domain/family/group';
import type { FamilyService, FamilyState } from '@/services/family/familyService';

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
