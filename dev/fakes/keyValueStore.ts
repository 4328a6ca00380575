import type { KeyValueStore } from '@/platform/keyValueStore/types';

export interface FakeKeyValueStore extends KeyValueStore {
  /** While true, writes reject as they do on a full disk. */
  setFull(isFull: boolean): void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const values = new Map<string, string>();
  let isFull = false;

  return {
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    setFull(value) {
      isFull = value;
    },
  };
}
