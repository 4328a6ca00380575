import { sql } from 'drizzle-orm/sql';

import type { ReminderRecord, Snooze } from '@/domain/reminders/types';

import { fromJsonRows, isInList, splitIntoBatches } from '../batching';
import type { Connection } from '../database';
import { knownFamilyIds, reminders, snoozes } from '../schema/reminders';

export function selectReminderRecords(connection: Connection): Promise<ReminderRecord[]> {
  return connection.select().from(reminders);
}

export async function upsertReminderRecords(connection: Connection, records: readonly ReminderRecord[]): Promise<void> {
  const columns = sql`value ->> 'key', value ->> 'itemId', value ->> 'eventDate', value ->> 'fireAt', value ->> 'sent'`;
  await connection
    .insert(reminders)
    .select(sql`select ${columns} ${fromJsonRows(records)}`)
    .onConflictDoUpdate({ target: reminders.key, set: { fireAt: sql`excluded.fire_at`, sent: sql`excluded.sent` } });
}

export async function deleteReminderRecords(connection: Connection, keys: readonly string[]): Promise<void> {
  await connection.delete(reminders).where(isInList(reminders.key, keys));
}

export function selectSnoozes(connection: Connection): Promise<Snooze[]> {
  return connection.select().from(snoozes);
}

export async function upsertSnooze(connection: Connection, snooze: Snooze): Promise<void> {
  await connection.insert(snoozes).values(snooze).onConflictDoUpdate({ target: snoozes.itemId, set: snooze });
}

export async function deleteSnoozes(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(snoozes).where(isInList(snoozes.itemId, itemIds));
}

export async function selectKnownFamilyIds(connection: Connection): Promise<string[]> {
  const rows = await connection.select().from(knownFamilyIds);
  return rows.map((row) => row.id);
}

export async function insertKnownFamilyIds(connection: Connection, ids: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await connection.insert(knownFamilyIds).values(batch.map((id) => ({ id })));
  }
}
