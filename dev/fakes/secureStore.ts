import type { SecureStore } from '@/platform/secureStore/types';

export interface FakeSecureStore extends SecureStore {
  readonly entries: Map<string, string>;
  /** A locked keychain rejects every call, as before the first unlock after a restart. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStore(): FakeSecureStore {
  const entries = new Map<string, string>();
  let isKeychainLocked = false;

  function getUnlockedEntries(): Map<string, string> {
    if (isKeychainLocked) throw new Error('KeyChainException: User interaction is not allowed');
    return entries;
  }

  return {
    entries,
    setLocked(isLocked) {
      isKeychainLocked = isLocked;
    },
    getItem: async (key) => getUnlockedEntries().get(key) ?? null,
    async setItem(key, value) {
      getUnlockedEntries().set(key, value);
    },
    async removeItem(key) {
      getUnlockedEntries().delete(key);
    },
  };
}
