import { isDueDateKey } from '@/domain/charges';
import { addDays, type DateRange, getDaysBetween, getLaterDate } from '@/domain/dates';
import type { IsoDate, ItemFields } from '@/domain/item';
import { getDateAtIndex, getRecurrence, isAutoRenewing } from '@/domain/recurrence';
import { listUnrecordedOccurrences } from '@/domain/schedule';

import { findMaximum } from '../collections';
import { MEAN_DAYS_PER_MONTH } from '../detection/cadences';
import { MAX_SHIFT_DAYS } from '../detection/dueDates';
import type { Cadence } from '../types';

/** A bill without a cycle is paid within a window of this length around its date. */
const ONE_TIME_WINDOW_DAYS = 90;
/** A manual payment that is earlier than this share of a cycle can be a late one for the previous date. */
const MANUAL_EARLY_SHARE = 0.25;

export function getCycleDays(item: ItemFields): number {
  const recurrence = getRecurrence(item);
  if (!recurrence) return ONE_TIME_WINDOW_DAYS;
  return recurrence.step * (recurrence.unit === 'day' ? 1 : MEAN_DAYS_PER_MONTH);
}

export function hasCadence(item: ItemFields, cadence: Cadence): boolean {
  return getRecurrence(item) !== null && Math.abs(getCycleDays(item) - cadence.meanDays) < 1;
}

/** Returns the range, one cycle long, that ends `earlyShare` of a cycle after `date`. */
export function getDueWindow(item: ItemFields, date: IsoDate, earlyShare = 0.5): DateRange {
  const cycleDays = getCycleDays(item);
  const earlyDays = Math.round(cycleDays * earlyShare);
  return { from: addDays(date, earlyDays - Math.ceil(cycleDays)), to: addDays(date, earlyDays) };
}

function findDateInWindow(item: ItemFields, date: IsoDate, { from, to }: DateRange): IsoDate | null {
  const recurrence = getRecurrence(item);
  const index = recurrence ? Math.round(getDaysBetween(recurrence.anchorDate, date) / getCycleDays(item)) : 0;
  const candidates = recurrence
    ? [index - 1, index, index + 1].map((offset) => getDateAtIndex(recurrence, offset))
    : [item.nextDate ?? ''];
  const dueDates = candidates.filter((candidate) => candidate >= from && candidate <= to);
  return findMaximum(dueDates, (dueDate) => -Math.abs(getDaysBetween(dueDate, date))) ?? null;
}

function findLatePaidDate(item: ItemFields, date: IsoDate): IsoDate | null {
  return findDateInWindow(item, date, getDueWindow(item, date, MANUAL_EARLY_SHARE));
}

/** Returns the date of the item's cycle, continued in both directions, that is nearest to a payment on `date`. */
export function findScheduledDate(item: ItemFields, date: IsoDate): IsoDate | null {
  return findDateInWindow(item, date, getDueWindow(item, date)) ?? findLatePaidDate(item, date);
}

/** Before its anchor an item has no charges, so a payment that is off its schedule there keeps its own date. */
function getNearestDueDate(item: ItemFields, paidDate: IsoDate): IsoDate {
  const dueDate = findScheduledDate(item, paidDate) ?? paidDate;
  return dueDate < (item.nextDate ?? dueDate) && !isSamePaymentDate(dueDate, paidDate) ? paidDate : dueDate;
}

/** Returns the due date that each payment settles. A manual bill's previous date goes first while it is unpaid. */
export function listSettledDates(item: ItemFields, paidDates: IsoDate[]): IsoDate[] {
  const dueDates: IsoDate[] = [];
  for (const paidDate of paidDates) {
    const lateDate = isAutoRenewing(item) ? null : findLatePaidDate(item, paidDate);
    const isLate = lateDate !== null && lateDate !== dueDates.at(-1) && isUnpaidUntil(item, lateDate, paidDate);
    dueDates.push(isLate ? lateDate : getNearestDueDate(item, paidDate));
  }
  return dueDates;
}

/** Returns whether `dueDate` is open, or was recorded as paid within days of `paidDate`. */
function isUnpaidUntil(item: ItemFields, dueDate: IsoDate, paidDate: IsoDate): boolean {
  const recordedDate = item.charges[dueDate]?.paidDate;
  if (recordedDate) return isSamePaymentDate(recordedDate, paidDate);
  return listUnrecordedOccurrences(item, { from: dueDate, to: dueDate }, 1).length > 0;
}

/** A user, or another export of the same account, can date one payment a few days apart. */
export function isSamePaymentDate(first: IsoDate, second: IsoDate): boolean {
  return Math.abs(getDaysBetween(first, second)) <= MAX_SHIFT_DAYS;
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
