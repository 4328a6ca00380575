import { hashReminderKey } from '@/domain/reminders/records';
import type { ReminderRecords } from '@/domain/reminders/types';

import type { JsonStore } from '../storage/jsonStore';

/** Signing out erases the delivery record. These hashes outlive it, and name no user, item or date. */
const STORAGE_KEY = 'deliveredReminderHashes';
const MAX_HASH_COUNT = 20_000;

type HashStore = Pick<JsonStore, 'read' | 'write'>;

export async function loadDeliveryHashes(jsonStore: HashStore): Promise<Set<number>> {
  return new Set(await jsonStore.read<number[]>(STORAGE_KEY));
}

export async function saveDeliveryHashes(jsonStore: HashStore, records: ReminderRecords): Promise<void> {
  const newHashes = [...records.values()].filter(({ sent }) => sent).map(({ key }) => hashReminderKey(key));
  if (newHashes.length === 0) return;
  const hashes = new Set([...(await loadDeliveryHashes(jsonStore)), ...newHashes]);
  await jsonStore.write(STORAGE_KEY, [...hashes].slice(-MAX_HASH_COUNT));
}
