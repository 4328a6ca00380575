import type { JsonStore } from './jsonStore';

/** Release 1.0 stored one settings record and one app lock per phone. Moves both to the keys of their user. */
export async function migrateStoredValues(jsonStore: JsonStore): Promise<void> {
  const settings = await jsonStore.read<{ userId: string | null }>('settings');
  const isAppLockEnabled = await jsonStore.read<boolean>('isAppLockEnabled');
  if (settings === null && isAppLockEnabled === null) return;

  const userId = settings?.userId ?? (await jsonStore.read<{ id: string }>('sessionUser'))?.id;
  if (userId && isAppLockEnabled) await jsonStore.write(`appLock:${userId}`, true);
  if (userId && settings) await jsonStore.write(`settings:${userId}`, settings);
  await jsonStore.remove('isAppLockEnabled');
  if (settings) await jsonStore.remove('settings');
}
