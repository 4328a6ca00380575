/** Encrypted storage for secrets. Entries can outlive an iOS uninstall, and every call rejects while the keychain is locked. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
