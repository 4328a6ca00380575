import { isDueDateKey } from '@/domain/charges';
import { addDays, getDaysBetween, getLaterDate } from '@/domain/dates';
import type { IsoDate, ItemFields } from '@/domain/item';
import { getDateAtIndex, getRecurrence, isAutoRenewing } from '@/domain/recurrence';

import { findMaximum } from '../collections';
import { MEAN_DAYS_PER_MONTH } from '../detection/cadences';
import type { Cadence } from '../types';

/** A bill without a cycle is paid within a window of this length around its date. */
const ONE_TIME_WINDOW_DAYS = 90;
/** The share of a cycle by which a manual payment can be early. Any other payment is a late one. */
const MANUAL_EARLY_SHARE = 0.25;

export function getCycleDays(item: ItemFields): number {
  const recurrence = getRecurrence(item);
  if (!recurrence) return ONE_TIME_WINDOW_DAYS;
  return recurrence.step * (recurrence.unit === 'day' ? 1 : MEAN_DAYS_PER_MONTH);
}

export function hasCadence(item: ItemFields, cadence: Cadence): boolean {
  return getRecurrence(item) !== null && Math.abs(getCycleDays(item) - cadence.meanDays) < 1;
}

/** Returns the range, one cycle long, in which the charge that was paid on `date` fell due. */
export function getDueWindow(item: ItemFields, date: IsoDate): { from: IsoDate; to: IsoDate } {
  const cycleDays = getCycleDays(item);
  const earlyDays = Math.round(cycleDays * (isAutoRenewing(item) ? 0.5 : MANUAL_EARLY_SHARE));
  return { from: addDays(date, earlyDays - Math.ceil(cycleDays)), to: addDays(date, earlyDays) };
}

/** Returns the date of the item's cycle, continued in both directions, for a payment on `date`. */
export function findScheduledDate(item: ItemFields, date: IsoDate): IsoDate | null {
  const recurrence = getRecurrence(item);
  const { from, to } = getDueWindow(item, date);
  const index = recurrence ? Math.round(getDaysBetween(recurrence.anchorDate, date) / getCycleDays(item)) : 0;
  const candidates = recurrence
    ? [index - 1, index, index + 1].map((offset) => getDateAtIndex(recurrence, offset))
    : [item.nextDate ?? ''];
  const dueDates = candidates.filter((candidate) => candidate >= from && candidate <= to);
  return findMaximum(dueDates, (dueDate) => -Math.abs(getDaysBetween(dueDate, date))) ?? null;
}

export function getDaysOffSchedule(item: ItemFields, date: IsoDate): number {
  const dueDate = findScheduledDate(item, date);
  return dueDate === null ? Infinity : Math.abs(getDaysBetween(dueDate, date));
}

/** Returns the due date of the latest charge that a statement has shown, or null. */
export function getLastConfirmedDate(item: ItemFields): IsoDate | null {
  const dates = Object.keys(item.charges).filter(
    (key) => isDueDateKey(key) && item.charges[key]?.source === 'statement',
  );
  return dates.length === 0 ? null : dates.reduce(getLaterDate);
}
