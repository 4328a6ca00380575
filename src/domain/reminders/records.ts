import { str as calculateCrc32 } from 'crc-32';

import { addDays } from '../dates';
import type { IsoDate, Item } from '../item';
import { DELETED_ITEM_RETENTION_DAYS } from '../limits';
import { isAutoRenewing } from '../recurrence';
import { getNextDueDate } from '../schedule';
import type { PlannedNotification, ReminderRecord, ReminderRecords } from './types';

/** Android delivers an inexact alarm within an hour of its time. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

/** A clock that goes back further than this was wrong before, and what it delivered came too early to count. */
const MAX_CLOCK_SETBACK_MS = 2 * 24 * 60 * 60 * 1000;

export interface RecordChanges {
  savedRecords: ReminderRecord[];
  removedKeys: string[];
}

/** The id is derived from the time, so that scheduling a notification again replaces it. */
export function getNotificationId(fireAt: number): string {
  return `reminder-${fireAt}`;
}

export function hashReminderKey(key: string): number {
  return calculateCrc32(key);
}

/** Lists the records of deliveries that, by the present clock, lie in the future. */
export function listPrematureKeys(records: ReminderRecords, now: number): string[] {
  return [...records.values()]
    .filter(({ sent, fireAt }) => sent && fireAt > now + MAX_CLOCK_SETBACK_MS)
    .map(({ key }) => key);
}

/** Returns whether the reminder's time has just passed and the system may still deliver it. */
export function isAwaitingDelivery(record: ReminderRecord, now: number): boolean {
  return !record.sent && record.fireAt <= now && now < record.fireAt + MAX_DELIVERY_DELAY_MS;
}

/** The system reports no deliveries while the app is closed: a request that is due and no longer pending was sent. */
export function listNewlySentRecords(
  records: ReminderRecords,
  pendingIds: ReadonlySet<string>,
  now: number,
): ReminderRecord[] {
  return [...records.values()]
    .filter((record) => !record.sent && record.fireAt <= now && !pendingIds.has(getNotificationId(record.fireAt)))
    .map((record) => ({ ...record, sent: true }));
}

/** Returns the changes after which the unsent records describe `notifications`. */
export function getRecordChanges(
  records: ReminderRecords,
  notifications: readonly PlannedNotification[],
  now: number,
): RecordChanges {
  const savedRecords: ReminderRecord[] = [];
  const plannedKeys = new Set<string>();
  for (const { fireAt, reminders } of notifications) {
    for (const { key, itemId, eventDate } of reminders) {
      plannedKeys.add(key);
      if (records.get(key)?.fireAt !== fireAt) savedRecords.push({ key, itemId, eventDate, fireAt, sent: false });
    }
  }
  const removedKeys = [...records.values()]
    .filter((record) => !record.sent && !plannedKeys.has(record.key) && !isAwaitingDelivery(record, now))
    .map((record) => record.key);
  return { savedRecords, removedKeys };
}

/**
 * Lists the sent records that can no longer prevent a repeat. A record outlives its event for as long as a deleted
 * item can be restored, and for as long as its item is overdue.
 */
export function listObsoleteKeys(records: ReminderRecords, items: readonly Item[], today: IsoDate): string[] {
  const cutoffDate = addDays(today, -DELETED_ITEM_RETENTION_DAYS);
  const manualItems = items.filter((item) => !isAutoRenewing(item));
  const nextDatesByItemId = new Map(manualItems.map((item) => [item.id, getNextDueDate(item, today)]));
  return [...records.values()]
    .filter(({ sent, itemId, eventDate }) => {
      const nextDate = nextDatesByItemId.get(itemId);
      return sent && eventDate < cutoffDate && (nextDate === undefined || eventDate < nextDate);
    })
    .map((record) => record.key);
}
