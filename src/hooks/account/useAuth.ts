import { useStore } from 'zustand';

import { useAppServices } from '@/context/ServicesContext';
import type { AuthService } from '@/services/auth/authService';
import type { SignOutReason } from '@/services/session/sessionManager';

export function useAuth(): AuthService {
  return useAppServices().auth;
}

export function useSignOutReason(): SignOutReason | null {
  return useStore(useAppServices().session.store, (state) => state.signOutReason);
}
