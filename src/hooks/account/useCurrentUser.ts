import { useStore } from 'zustand';

import { useAppServices } from '@/context/ServicesContext';
import type { User } from '@/services/session/sessionStorage';

export function useCurrentUser(): User {
  const user = useStore(useAppServices().session.store, (state) => state.user);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
