import type { UserResponse } from '@/api/generated';
import type { SecureStore } from '@/platform/secureStore/types';

import type { JsonStore } from '../storage/jsonStore';
import type { ErasureScope } from '../types';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';
const LOCAL_PROFILE_KEY = 'isLocalProfileActive';
const PENDING_ERASURES_KEY = 'pendingErasures';
const MOVABLE_PROFILES_KEY = 'movableProfiles';
const SERVER_RESTORED_KEY = 'isServerRestored';

export type User = UserResponse;

export interface Credentials {
  token: string;
  user: User;
}

/** Data on this phone that no account can sync: the local profile's, or that of an account which was left behind. */
export interface MovableProfile {
  /** The address that the receiving account must have; null allows any account. */
  requiredEmail: string | null;
  /** Set from the user's consent until the move has finished. */
  move?: { id: string; targetUserId: string };
}

/** Records are keyed by user id. A value of undefined removes the entry. */
export interface SessionStorage {
  /** Resolves to null when nobody is signed in. Rejects when the keychain is locked, which is not a sign-out. */
  loadCredentials(): Promise<Credentials | null>;
  /** Whether the stored profile was unreadable, which ends its session. */
  isUserCorrupt(): boolean;
  saveCredentials(credentials: Credentials): Promise<void>;
  saveUser(user: User): Promise<void>;
  removeCredentials(): Promise<void>;
  isLocalProfileActive(): Promise<boolean>;
  setLocalProfileActive(isActive: boolean): Promise<void>;
  /** Whether a restore of the server ended the last session. */
  isServerRestored(): Promise<boolean>;
  setServerRestored(isRestored: boolean): Promise<void>;
  /** The erasures that were requested and have not finished. */
  loadPendingErasures(): Promise<Record<string, ErasureScope>>;
  setPendingErasure(userId: string, scope: ErasureScope | undefined): Promise<void>;
  loadMovableProfiles(): Promise<Record<string, MovableProfile>>;
  setMovableProfile(userId: string, profile: MovableProfile | undefined): Promise<void>;
}

interface Dependencies {
  platform: { secureStore: SecureStore };
  jsonStore: JsonStore;
}

export function createSessionStorage({ platform: { secureStore }, jsonStore }: Dependencies): SessionStorage {
  const saveUser = (user: User): Promise<void> => jsonStore.write(USER_KEY, user);
  const isUserCorrupt = (): boolean => jsonStore.store.getState().corruptKeys.includes(USER_KEY);

  async function removeCredentials(): Promise<void> {
    // Either removal alone signs the user out, so one that fails must not prevent the other.
    await Promise.all([jsonStore.remove(USER_KEY), secureStore.removeItem(TOKEN_KEY)]);
  }

  const readFlag = async (key: string): Promise<boolean> => (await jsonStore.read(key)) === true;
  const writeFlag = (key: string, isSet: boolean): Promise<void> =>
    isSet ? jsonStore.write(key, true) : jsonStore.remove(key);

  async function loadRecord<Value>(key: string): Promise<Record<string, Value>> {
    return (await jsonStore.read<Record<string, Value>>(key)) ?? {};
  }

  async function setRecordEntry(key: string, userId: string, value: unknown): Promise<void> {
    const record = await loadRecord(key);
    if (record[userId] !== value) await jsonStore.write(key, { ...record, [userId]: value });
  }

  return {
    async loadCredentials() {
      const user = await jsonStore.read<User>(USER_KEY);
      const token = await secureStore.getItem(TOKEN_KEY);
      if (user !== null && token !== null) return { token, user };
      // The token alone outlives an iOS uninstall, and the user alone arrives with a backup from another phone.
      if (!isUserCorrupt()) await removeCredentials();
      return null;
    },
    isUserCorrupt,
    async saveCredentials({ token, user }) {
      // A leftover profile beside this token would sync the previous user's database with this user's account.
      await removeCredentials();
      await secureStore.setItem(TOKEN_KEY, token);
      await saveUser(user);
    },
    saveUser,
    removeCredentials,
    isLocalProfileActive: () => readFlag(LOCAL_PROFILE_KEY),
    setLocalProfileActive: (isActive) => writeFlag(LOCAL_PROFILE_KEY, isActive),
    isServerRestored: () => readFlag(SERVER_RESTORED_KEY),
    setServerRestored: (isRestored) => writeFlag(SERVER_RESTORED_KEY, isRestored),
    loadPendingErasures: () => loadRecord(PENDING_ERASURES_KEY),
    setPendingErasure: (userId, scope) => setRecordEntry(PENDING_ERASURES_KEY, userId, scope),
    loadMovableProfiles: () => loadRecord(MOVABLE_PROFILES_KEY),
    setMovableProfile: (userId, profile) => setRecordEntry(MOVABLE_PROFILES_KEY, userId, profile),
  };
}
