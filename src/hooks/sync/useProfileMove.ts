import { useStore } from 'zustand';

import { useUserServices } from '@/context/ServicesContext';
import type { ProfileMoveService, ProfileMoveState } from '@/services/session/profileMove';

export function useProfileMove(): ProfileMoveState & Pick<ProfileMoveService, 'moveProfile' | 'eraseProfile'> {
  const { store, moveProfile, eraseProfile } = useUserServices().profileMove;
  return { ...useStore(store), moveProfile, eraseProfile };
}
