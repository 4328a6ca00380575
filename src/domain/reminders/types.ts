import type { IsoDate, Item } from '../item';

export const REMINDER_SUBJECTS = ['dueDate', 'cancellationDeadline', 'trialEnd', 'priceRise'] as const;
export type ReminderSubject = (typeof REMINDER_SUBJECTS)[number];

/** A date of an item that the user is reminded of. */
export interface ReminderEvent {
  itemId: string;
  subject: ReminderSubject;
  eventDate: IsoDate;
}

export interface Reminder extends ReminderEvent {
  /** Identifies the event and the offset. Each key is delivered once. */
  key: string;
  item: Item;
  /** The day on which it fires, unless that day's notify hour has passed. */
  date: IsoDate;
  /** Whether it fires at the next notify hour when its own time passed before it could be scheduled. */
  firesLate: boolean;
  isAutomaticCharge: boolean;
}

/** A request for one more reminder of an event, made with "Remind me tomorrow". */
export interface Snooze extends ReminderEvent {
  date: IsoDate;
}

/** A reminder that was handed to the system. */
export interface ReminderRecord {
  key: string;
  itemId: string;
  eventDate: IsoDate;
  /** Milliseconds since the epoch. */
  fireAt: number;
  sent: boolean;
}

export type ReminderRecords = ReadonlyMap<string, ReminderRecord>;

/** All the reminders of one day. */
export interface PlannedNotification {
  date: IsoDate;
  /** Milliseconds since the epoch. */
  fireAt: number;
  /** The local hour of `fireAt`. */
  hour: number;
  reminders: Reminder[];
}
