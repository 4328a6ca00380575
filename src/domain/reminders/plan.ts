import { TZDateMini } from '@date-fns/tz/date/mini';

import { addDays, compareDates, type DateRange, toIsoDate } from '../dates';
import type { IsoDate, Item } from '../item';
import { isCancelled } from '../status';
import { buildSnoozeReminder, hasEvent, listItemReminders } from './itemReminders';
import { isAwaitingDelivery } from './records';
import type { PlannedNotification, Reminder, ReminderRecords, Snooze } from './types';

/** iOS keeps 64 pending requests. */
const MAX_NOTIFICATION_COUNT = 60;

// A household with many items fills the plan from the near range, which is far cheaper to list.
const NEAR_RANGE_DAYS = 90;
const FAR_RANGE_DAYS = 730;

export interface PlanInput {
  items: readonly Item[];
  settings: { notifyHour: number; mutedItemIds: readonly string[] };
  records: ReminderRecords;
  snoozes: readonly Snooze[];
  /** Milliseconds since the epoch. */
  now: number;
  timeZone: string;
}

/** An item is immutable, so after an edit only the edited item's reminders are computed again. */
const reminderCache = new WeakMap<Item, { from: IsoDate; remindersByEndDate: Map<IsoDate, Reminder[]> }>();

function getItemReminders(item: Item, range: DateRange): Reminder[] {
  let entry = reminderCache.get(item);
  if (entry?.from !== range.from) {
    entry = { from: range.from, remindersByEndDate: new Map() };
    reminderCache.set(item, entry);
  }
  let reminders = entry.remindersByEndDate.get(range.to);
  if (reminders === undefined) {
    reminders = listItemReminders(item, range);
    entry.remindersByEndDate.set(range.to, reminders);
  }
  return reminders;
}

function getFireTime(date: IsoDate, hour: number, timeZone: string): number {
  const midnight = new Date(date);
  const monthIndex = midnight.getUTCMonth();
  return new TZDateMini(midnight.getUTCFullYear(), monthIndex, midnight.getUTCDate(), hour, timeZone).getTime();
}

/** Returns the day on which the reminder fires, or null when it does not. `firstDate` has the next notify hour. */
function getFireDate(reminder: Reminder, firstDate: IsoDate, { records, now }: PlanInput): IsoDate | null {
  const record = records.get(reminder.key);
  if (record !== undefined && (record.sent || isAwaitingDelivery(record, now))) return null;
  if (reminder.date >= firstDate) return reminder.date;

  // An unsent record means that the reminder was scheduled in time, and then the zone or the notify hour changed.
  if (!reminder.firesLate && record === undefined) return null;
  // A manual item stays overdue, but nothing can be done about a past charge, deadline or trial.
  const outlivesEvent = reminder.subject === 'dueDate' && !reminder.isRoutine;
  return outlivesEvent || firstDate <= reminder.eventDate ? firstDate : null;
}

/** Returns the reminders by the day on which they fire, soonest first. */
function groupReminders(input: PlanInput, range: DateRange, firstDate: IsoDate): [IsoDate, Reminder[]][] {
  const mutedItemIds = new Set(input.settings.mutedItemIds);
  const snoozesByItemId = new Map(input.snoozes.map((snooze) => [snooze.itemId, snooze]));
  const remindersByDate = new Map<IsoDate, Reminder[]>();

  function addReminder(reminder: Reminder): void {
    const date = getFireDate(reminder, firstDate, input);
    if (date === null || isCancelled(reminder.item, date)) return;
    const reminders = remindersByDate.get(date);
    if (reminders === undefined) remindersByDate.set(date, [reminder]);
    else reminders.push(reminder);
  }

  for (const item of input.items) {
    if (mutedItemIds.has(item.id)) continue;
    getItemReminders(item, range).forEach(addReminder);
    const snooze = snoozesByItemId.get(item.id);
    if (snooze !== undefined && hasEvent(item, snooze, range.from)) addReminder(buildSnoozeReminder(item, snooze));
  }
  return [...remindersByDate].sort(([first], [second]) => compareDates(first, second)).slice(0, MAX_NOTIFICATION_COUNT);
}

/** Returns the soonest notifications that are still to be delivered, one per day. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { now, timeZone, settings } = input;
  const today = toIsoDate(new TZDateMini(now, timeZone));
  const firstDate = getFireTime(today, settings.notifyHour, timeZone) > now ? today : addDays(today, 1);

  const nearRange = { from: today, to: addDays(today, NEAR_RANGE_DAYS) };
  let groups = groupReminders(input, nearRange, firstDate);
  if (groups.filter(([date]) => date <= nearRange.to).length < MAX_NOTIFICATION_COUNT) {
    groups = groupReminders(input, { from: today, to: addDays(today, FAR_RANGE_DAYS) }, firstDate);
  }
  return groups.map(([date, reminders]) => ({
    date,
    fireAt: getFireTime(date, settings.notifyHour, timeZone),
    reminders,
  }));
}

function compareImportance(first: Reminder, second: Reminder): number {
  return (
    Number(first.isRoutine) - Number(second.isRoutine) ||
    compareDates(first.eventDate, second.eventDate) ||
    (first.key < second.key ? -1 : 1)
  );
}

/** Returns what a notification tells the user: each item's nearest event per subject, with automatic charges last. */
export function listDistinctReminders(notification: PlannedNotification): Reminder[] {
  const remindersByTopic = new Map<string, Reminder>();
  for (const reminder of [...notification.reminders].sort(compareImportance)) {
    const topic = `${reminder.itemId}/${reminder.subject}`;
    if (!remindersByTopic.has(topic)) remindersByTopic.set(topic, reminder);
  }
  return [...remindersByTopic.values()];
}
