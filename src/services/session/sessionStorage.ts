import type { UserResponse } from '@/api/generated';
import type { Platform } from '@/platform/types';

import type { ErasureScope } from '../types';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';
const PENDING_ERASURES_KEY = 'pendingErasures';

export type User = UserResponse;

export interface Credentials {
  token: string;
  user: User;
}

/** The erasures that were started and have not finished, by user id. */
type PendingErasures = Record<string, ErasureScope>;

export interface SessionStorage {
  /** Resolves to null when nobody is signed in. Rejects when the keychain is locked, which is not a sign-out. */
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  saveUser(user: User): Promise<void>;
  removeCredentials(): Promise<void>;
  loadPendingErasures(): Promise<PendingErasures>;
  /** A `scope` of undefined removes the entry. */
  setPendingErasure(userId: string, scope: ErasureScope | undefined): Promise<void>;
}

export function createSessionStorage({
  secureStore,
  keyValueStore,
}: Pick<Platform, 'secureStore' | 'keyValueStore'>): SessionStorage {
  const saveUser = (user: User): Promise<void> => keyValueStore.setItem(USER_KEY, JSON.stringify(user));

  async function removeCredentials(): Promise<void> {
    // Either removal alone signs the user out, so one that fails must not prevent the other.
    await Promise.all([keyValueStore.removeItem(USER_KEY), secureStore.removeItem(TOKEN_KEY)]);
  }

  async function loadPendingErasures(): Promise<PendingErasures> {
    return JSON.parse((await keyValueStore.getItem(PENDING_ERASURES_KEY)) ?? '{}');
  }

  return {
    async loadCredentials() {
      const userJson = await keyValueStore.getItem(USER_KEY);
      const token = await secureStore.getItem(TOKEN_KEY);
      if (userJson !== null && token !== null) return { token, user: JSON.parse(userJson) };
      // The token alone outlives an iOS uninstall, and the user alone arrives with a backup from another phone.
      await removeCredentials();
      return null;
    },
    async saveCredentials({ token, user }) {
      // A leftover profile beside this token would sync the previous user's database with this user's account.
      await removeCredentials();
      await secureStore.setItem(TOKEN_KEY, token);
      await saveUser(user);
    },
    saveUser,
    removeCredentials,
    loadPendingErasures,
    async setPendingErasure(userId, scope) {
      const pendingErasures = { ...(await loadPendingErasures()), [userId]: scope };
      await keyValueStore.setItem(PENDING_ERASURES_KEY, JSON.stringify(pendingErasures));
    },
  };
}
