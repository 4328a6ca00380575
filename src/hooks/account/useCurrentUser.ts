import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { User } from '@/services/session/sessionStorage';

/** False in the local profile, which has no sync, family or e-mail. */
export function useHasAccount(): boolean {
  return useUserServices().hasAccount;
}

/** The id that items use for this user, with or without an account. */
export function useUserId(): string {
  return useUserServices().userId;
}

/** Null in the local profile. */
export function useOptionalUser(): User | null {
  return useStore(useAppServices().session.store, (state) => state.user);
}

/** For screens that exist only with an account. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useCurrentUser requires an account');
  return user;
}
