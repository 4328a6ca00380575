import { addDays, type DateRange, getEarlierDate, getLaterDate } from '../dates';
import { type ItemEvent, listItemEvents } from '../events';
import type { IsoDate, Item, ItemFields } from '../item';
import { isPriceRise } from '../prices';
import { isAutoRenewing, isRecurring } from '../recurrence';
import { getOutstandingDate } from '../schedule';
import type { Reminder, ReminderEvent, ReminderSubject, Snooze } from './types';

const TRIAL_REMINDER_DAYS = 1;

/** Returns null for an event without reminders, such as a recorded charge or a deadline that recurs every month. */
function getSubject(event: ItemEvent): ReminderSubject | null {
  switch (event.type) {
    case 'charge':
      return event.charge === null ? 'dueDate' : null;
    case 'expiry':
      return 'dueDate';
    case 'deadline':
      return event.isBinding ? 'cancellationDeadline' : null;
    case 'trialEnd':
      return 'trialEnd';
    case 'priceChange':
      return isPriceRise(event) ? 'priceRise' : null;
    default:
      return null;
  }
}

function listSubjectOffsets(item: ItemFields, subject: ReminderSubject): number[] {
  if (subject === 'trialEnd') return [TRIAL_REMINDER_DAYS];
  if (subject !== 'dueDate') return [item.reminderDays];
  return [...new Set([item.reminderDays, ...item.extraReminderDays, ...(isAutoRenewing(item) ? [] : [0])])];
}

/** Lists how many days before `event` its reminders fire, on the phone and by e-mail. */
export function listReminderOffsets(item: ItemFields, event: ItemEvent): number[] {
  const subject = getSubject(event);
  return subject === null ? [] : listSubjectOffsets(item, subject);
}

function buildReminder(item: Item, subject: ReminderSubject, eventDate: IsoDate, daysBefore: number): Reminder {
  return {
    key: `${item.id}/${subject}/${eventDate}/${daysBefore}`,
    itemId: item.id,
    item,
    subject,
    eventDate,
    date: addDays(eventDate, -daysBefore),
    firesLate: subject !== 'dueDate' || daysBefore === item.reminderDays,
    isAutomaticCharge: subject === 'dueDate' && isAutoRenewing(item),
  };
}

/**
 * Lists the reminders of the events that are open on `range.from`, including reminders whose day has passed.
 * The list is complete up to `range.to`, and always reaches the next due date.
 */
export function listItemReminders(item: Item, range: DateRange): Reminder[] {
  if (item.deleted || item.cancelled) return [];
  const outstandingDate = getOutstandingDate(item, range.from);
  const dueDateOffsets = listSubjectOffsets(item, 'dueDate');
  const to = getLaterDate(addDays(range.to, Math.max(...dueDateOffsets)), outstandingDate ?? range.to);
  const events = listItemEvents(item, { from: range.from, to });
  if (outstandingDate !== null && outstandingDate < range.from) {
    const overdueEvents = listItemEvents(item, { from: outstandingDate, to: outstandingDate });
    events.unshift(...overdueEvents.filter((event) => getSubject(event) === 'dueDate'));
  }

  const isAutomatic = isAutoRenewing(item);
  const reminders: Reminder[] = [];
  for (const event of events) {
    const subject = getSubject(event);
    // A manual item is reminded of its next due date only once the outstanding one is settled.
    if (subject === null || (subject === 'dueDate' && !isAutomatic && event.date !== outstandingDate)) continue;
    for (const daysBefore of subject === 'dueDate' ? dueDateOffsets : listSubjectOffsets(item, subject)) {
      reminders.push(buildReminder(item, subject, event.date, daysBefore));
    }
  }
  return reminders;
}

/** Returns whether the item still has this date: it was not renewed, rescheduled, cancelled or deleted. */
export function hasEvent(item: Item, { subject, eventDate }: ReminderEvent, today: IsoDate): boolean {
  const reminders = listItemReminders(item, { from: getEarlierDate(today, eventDate), to: eventDate });
  return reminders.some((reminder) => reminder.subject === subject && reminder.eventDate === eventDate);
}

/** A manual item stays overdue, but nothing can be done about a past automatic charge, deadline, trial or rise. */
export function isActionableOn(item: Item, { subject, eventDate }: ReminderEvent, date: IsoDate): boolean {
  return date <= eventDate || (subject === 'dueDate' && !isAutoRenewing(item));
}

export function getSnoozeKey({ itemId, date }: Snooze): string {
  return `${itemId}/snooze/${date}`;
}

export function buildSnoozeReminder(item: Item, snooze: Snooze): Reminder {
  return { ...snooze, key: getSnoozeKey(snooze), item, firesLate: true, isAutomaticCharge: false };
}

/** Returns whether "Mark renewed" applies without a question: to the due date of a manual item with a cycle. */
export function isRenewable(item: Item, event: ReminderEvent, today: IsoDate): boolean {
  return event.subject === 'dueDate' && isRecurring(item) && !item.autoRenew && hasEvent(item, event, today);
}
