import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '@/platform/types';

/** JSON values in the key-value store. The key of a user's value is `<name>:<userId>`. */
export interface JsonStore {
  /** The keys whose value was set aside, until `deleteCorruptValue`. */
  store: StoreApi<{ corruptKeys: string[] }>;
  /** Resolves to null for a missing value, and for one that is not valid JSON, which it sets aside. */
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  /** Also deletes a value that was set aside. */
  remove(key: string): Promise<void>;
  deleteCorruptValue(key: string): Promise<void>;
}

const getCorruptValueKey = (key: string): string => `corrupt:${key}`;

export function createJsonStore({ keyValueStore, logger }: Pick<Platform, 'keyValueStore' | 'logger'>): JsonStore {
  const store = createStore<{ corruptKeys: string[] }>(() => ({ corruptKeys: [] }));

  function setCorrupt(key: string, isCorrupt: boolean): void {
    const { corruptKeys } = store.getState();
    if (corruptKeys.includes(key) === isCorrupt) return;
    store.setState({ corruptKeys: isCorrupt ? [...corruptKeys, key] : corruptKeys.filter((entry) => entry !== key) });
  }

  async function deleteCorruptValue(key: string): Promise<void> {
    await keyValueStore.removeItem(getCorruptValueKey(key));
    setCorrupt(key, false);
  }

  async function setAside(key: string, text: string): Promise<void> {
    await keyValueStore.setItem(getCorruptValueKey(key), text);
    await keyValueStore.removeItem(key);
  }

  return {
    store,
    async read(key) {
      const [text, corruptText] = await Promise.all(
        [key, getCorruptValueKey(key)].map((name) => keyValueStore.getItem(name)),
      );
      setCorrupt(key, corruptText !== null);
      if (typeof text !== 'string') return null;
      try {
        return JSON.parse(text);
      } catch (error) {
        logger.logError('storage.value_corrupt', error, { key });
        setCorrupt(key, true);
        // A full disk is a likely cause of the truncation, and must not keep the app from opening.
        await setAside(key, text).catch((cause: unknown) => logger.logError('storage.set_aside_failed', cause));
        return null;
      }
    },
    write: (key, value) => keyValueStore.setItem(key, JSON.stringify(value)),
    async remove(key) {
      await keyValueStore.removeItem(key);
      await deleteCorruptValue(key);
    },
    deleteCorruptValue,
  };
}
