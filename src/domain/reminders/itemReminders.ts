import { listCancellationOptions } from '../cancellation';
import { addDays, type DateRange, getEarlierDate, getLaterDate } from '../dates';
import type { IsoDate, Item, ItemFields } from '../item';
import { isAutoRenewing, isRecurring } from '../recurrence';
import { getOutstandingDate, listUnrecordedOccurrences } from '../schedule';
import { getPendingTrialEndDate } from '../trial';
import type { Reminder, ReminderEvent, ReminderSubject, Snooze } from './types';

export const TRIAL_REMINDER_DAYS = 1;

function buildReminder(item: Item, subject: ReminderSubject, eventDate: IsoDate, daysBefore: number): Reminder {
  return {
    key: `${item.id}/${subject}/${eventDate}/${daysBefore}`,
    itemId: item.id,
    item,
    subject,
    eventDate,
    date: addDays(eventDate, -daysBefore),
    firesLate: subject !== 'dueDate' || daysBefore === item.reminderDays,
    isRoutine: subject === 'dueDate' && isAutoRenewing(item),
  };
}

export function listDueDateOffsets(item: ItemFields): number[] {
  const dueDayOffsets = isAutoRenewing(item) ? [] : [0];
  return [...new Set([item.reminderDays, ...item.extraReminderDays, ...dueDayOffsets])];
}

/** An item that is renewed manually has no later due date until the user renews it. */
function listDueDates(item: Item, range: DateRange): IsoDate[] {
  const outstandingDate = getOutstandingDate(item, range.from);
  if (outstandingDate === null) return [];
  return isAutoRenewing(item) ? listUnrecordedOccurrences(item, range) : [outstandingDate];
}

/**
 * Lists the reminders of the events that are open on `range.from`, including reminders whose day has passed.
 * The list is complete up to `range.to`, and always reaches the next due date.
 */
export function listItemReminders(item: Item, range: DateRange): Reminder[] {
  if (item.deleted) return [];
  const offsets = listDueDateOffsets(item);
  const lastEventDate = getLaterDate(
    addDays(range.to, Math.max(...offsets)),
    getOutstandingDate(item, range.from) ?? range.to,
  );
  const eventRange = { from: range.from, to: lastEventDate };
  const reminders: Reminder[] = [];

  for (const dueDate of listDueDates(item, eventRange)) {
    for (const daysBefore of offsets) reminders.push(buildReminder(item, 'dueDate', dueDate, daysBefore));
  }
  for (const { deadline, isBinding } of listCancellationOptions(item, eventRange)) {
    if (isBinding) reminders.push(buildReminder(item, 'cancellationDeadline', deadline, item.reminderDays));
  }
  const trialEndDate = getPendingTrialEndDate(item, range.from);
  if (trialEndDate !== null) reminders.push(buildReminder(item, 'trialEnd', trialEndDate, TRIAL_REMINDER_DAYS));
  return reminders;
}

/** Returns whether the item still has this date: it was not renewed, rescheduled, cancelled or deleted. */
export function hasEvent(item: Item, { subject, eventDate }: ReminderEvent, today: IsoDate): boolean {
  const reminders = listItemReminders(item, { from: getEarlierDate(today, eventDate), to: eventDate });
  return reminders.some((reminder) => reminder.subject === subject && reminder.eventDate === eventDate);
}

export function getSnoozeKey({ itemId, date }: Snooze): string {
  return `${itemId}/snooze/${date}`;
}

export function buildSnoozeReminder(item: Item, snooze: Snooze): Reminder {
  return { ...snooze, key: getSnoozeKey(snooze), item, firesLate: true, isRoutine: false };
}

/** Returns whether "Mark renewed" applies without a question: to the due date of a manual item with a cycle. */
export function isRenewable(item: Item, event: ReminderEvent, today: IsoDate): boolean {
  return event.subject === 'dueDate' && isRecurring(item) && !item.autoRenew && hasEvent(item, event, today);
}
