import { TZDateMini } from '@date-fns/tz/date/mini';

import { addDays, compareDates, type DateRange, toIsoDate } from '../dates';
import type { IsoDate, Item } from '../item';
import { isCancelled } from '../status';
import { buildSnoozeReminder, hasEvent, isActionableOn, listItemReminders } from './itemReminders';
import { hashReminderKey, isAwaitingDelivery } from './records';
import type { PlannedNotification, Reminder, ReminderRecords, Snooze } from './types';

/** iOS keeps 64 pending requests. */
const MAX_NOTIFICATION_COUNT = 60;

// A household with many items fills the plan from the near range, which is far cheaper to list.
const NEAR_RANGE_DAYS = 90;
const FAR_RANGE_DAYS = 730;

export interface PlanInput {
  items: readonly Item[];
  notifyHour: number;
  silencedItemIds: readonly string[];
  records: ReminderRecords;
  /** Of the reminders that this phone delivered before a sign-out erased their records. */
  deliveryHashes: ReadonlySet<number>;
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

interface FirstDay {
  today: IsoDate;
  /** The first day whose notify hour is still ahead. */
  firstDate: IsoDate;
  /** When today's notification is still to fire although the notify hour or the zone has moved before now. */
  keptFireTime: number | undefined;
}

function getFirstDay({ now, timeZone, notifyHour, records }: PlanInput): FirstDay {
  const today = toIsoDate(new TZDateMini(now, timeZone));
  if (getFireTime(today, notifyHour, timeZone) > now) return { today, firstDate: today, keptFireTime: undefined };
  const tomorrow = addDays(today, 1);
  const endTime = getFireTime(tomorrow, 0, timeZone);
  const keptRecord = [...records.values()].find(({ sent, fireAt }) => !sent && fireAt > now && fireAt < endTime);
  return { today, firstDate: tomorrow, keptFireTime: keptRecord?.fireAt };
}

/** Returns the day on which the reminder fires, or null when it does not. */
function getFireDate(reminder: Reminder, firstDay: FirstDay, input: PlanInput): IsoDate | null {
  const { today, firstDate, keptFireTime } = firstDay;
  const record = input.records.get(reminder.key);
  if (record !== undefined && (record.sent || isAwaitingDelivery(record, input.now))) return null;
  if (reminder.date >= firstDate) return reminder.date;
  if (record !== undefined && record.fireAt === keptFireTime) return today;

  // An unsent record means that the reminder was scheduled in time, and then the zone or the notify hour changed.
  if (record === undefined && (!reminder.firesLate || input.deliveryHashes.has(hashReminderKey(reminder.key)))) {
    return null;
  }
  // A price that the user enters for today is no news.
  if (reminder.subject === 'priceRise' && reminder.eventDate === today) return null;
  return firstDate;
}

/** Returns the reminders by the day on which they fire, soonest first. */
function groupReminders(input: PlanInput, range: DateRange, firstDay: FirstDay): [IsoDate, Reminder[]][] {
  const silencedItemIds = new Set(input.silencedItemIds);
  const snoozesByItemId = new Map(input.snoozes.map((snooze) => [snooze.itemId, snooze]));
  const remindersByDate = new Map<IsoDate, Reminder[]>();

  function addReminder(reminder: Reminder): void {
    const date = getFireDate(reminder, firstDay, input);
    if (date === null || !isActionableOn(reminder.item, reminder, date) || isCancelled(reminder.item, date)) return;
    const reminders = remindersByDate.get(date);
    if (reminders === undefined) remindersByDate.set(date, [reminder]);
    else reminders.push(reminder);
  }

  for (const item of input.items) {
    if (silencedItemIds.has(item.id)) continue;
    getItemReminders(item, range).forEach(addReminder);
    const snooze = snoozesByItemId.get(item.id);
    if (snooze !== undefined && hasEvent(item, snooze, range.from)) addReminder(buildSnoozeReminder(item, snooze));
  }
  return [...remindersByDate].sort(([first], [second]) => compareDates(first, second)).slice(0, MAX_NOTIFICATION_COUNT);
}

/** Returns the soonest notifications that are still to be delivered, one per day. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { timeZone, notifyHour } = input;
  const firstDay = getFirstDay(input);
  const { today, keptFireTime } = firstDay;

  const nearRange = { from: today, to: addDays(today, NEAR_RANGE_DAYS) };
  let groups = groupReminders(input, nearRange, firstDay);
  if (groups.filter(([date]) => date <= nearRange.to).length < MAX_NOTIFICATION_COUNT) {
    groups = groupReminders(input, { from: today, to: addDays(today, FAR_RANGE_DAYS) }, firstDay);
  }
  return groups.map(([date, reminders]) =>
    date === today && keptFireTime !== undefined
      ? { date, fireAt: keptFireTime, hour: new TZDateMini(keptFireTime, timeZone).getHours(), reminders }
      : { date, fireAt: getFireTime(date, notifyHour, timeZone), hour: notifyHour, reminders },
  );
}

function compareImportance(first: Reminder, second: Reminder): number {
  return (
    Number(first.isAutomaticCharge) - Number(second.isAutomaticCharge) ||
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
