import type { Database } from '@/database/database';
import {
  deleteReminderRecords,
  deleteSnoozes,
  selectReminderRecords,
  selectSnoozes,
  upsertReminderRecords,
  upsertSnooze,
} from '@/database/queries/reminders';
import type { IsoDate, Item } from '@/domain/item';
import { getSnoozeKey } from '@/domain/reminders/itemReminders';
import { listObsoleteKeys, type RecordChanges } from '@/domain/reminders/records';
import type { ReminderRecords, Snooze } from '@/domain/reminders/types';

/** What was scheduled, sent and snoozed on this phone. Reads come from memory; writes reach SQLite first. */
export interface DeliveryRecord {
  records: ReminderRecords;
  listSnoozes(): Snooze[];
  saveChanges(changes: RecordChanges): Promise<void>;
  saveSnooze(snooze: Snooze): Promise<void>;
  deleteObsolete(items: readonly Item[], today: IsoDate): Promise<void>;
}

export async function loadDeliveryRecord(database: Database): Promise<DeliveryRecord> {
  const records = new Map((await database.read(selectReminderRecords)).map((record) => [record.key, record]));
  let snoozes = await database.read(selectSnoozes);

  async function saveChanges({ savedRecords, removedKeys }: RecordChanges): Promise<void> {
    if (savedRecords.length === 0 && removedKeys.length === 0) return;
    await database.write(async (connection) => {
      await upsertReminderRecords(connection, savedRecords);
      await deleteReminderRecords(connection, removedKeys);
    });
    savedRecords.forEach((record) => records.set(record.key, record));
    removedKeys.forEach((key) => records.delete(key));
  }

  return {
    records,
    listSnoozes: () => snoozes,
    saveChanges,
    async saveSnooze(snooze) {
      await database.write((connection) => upsertSnooze(connection, snooze));
      snoozes = [...snoozes.filter(({ itemId }) => itemId !== snooze.itemId), snooze];
    },
    async deleteObsolete(items, today) {
      // A delivered snooze goes before its record does, or it would be delivered again.
      const itemIds = snoozes.filter((snooze) => records.get(getSnoozeKey(snooze))?.sent).map(({ itemId }) => itemId);
      if (itemIds.length > 0) await database.write((connection) => deleteSnoozes(connection, itemIds));
      snoozes = snoozes.filter(({ itemId }) => !itemIds.includes(itemId));
      await saveChanges({ savedRecords: [], removedKeys: listObsoleteKeys(records, items, today) });
    },
  };
}
