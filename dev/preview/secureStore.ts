import type { SecureStore } from '@/platform/secureStore/types';

const KEY_PREFIX = 'secureStore:';

/** Keeps the token across page reloads. Browsers have no keychain, so it is not encrypted. */
export function createPreviewSecureStore(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
