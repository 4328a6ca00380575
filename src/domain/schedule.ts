import {
  addDays,
  ALL_DATES,
  compareDates,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  getMonthOfYear,
  isInRange,
  MAX_DATE,
  MIN_DATE,
} from './dates';
import type { IsoDate, ItemFields } from './item';
import { getPauseEndDate } from './pauses';
import {
  findIndexFrom,
  getBillingMonths,
  getDateAtIndex,
  getRecurrence,
  isAutoRenewing,
  isRecurring,
  isRenewedWithNewDate,
} from './recurrence';
import { getTrialEndDate } from './trial';

export type ScheduleFields = Pick<
  ItemFields,
  | 'kind'
  | 'category'
  | 'cycle'
  | 'cycleInterval'
  | 'billingDay'
  | 'billingMonths'
  | 'nextDate'
  | 'autoRenew'
  | 'trialEndDate'
  | 'lastPaymentDate'
  | 'cancellationDate'
  | 'cancelled'
  | 'deleted'
  | 'charges'
  | 'earlierDueDates'
  | 'pauses'
>;

/** The two fields that are always stored together. */
export type ScheduleAnchor = Pick<ItemFields, 'nextDate' | 'billingDay'>;

/** The values that make a schedule run without an end. */
export const NO_END = { cancelled: false, cancellationDate: null, lastPaymentDate: null } as const;

/** Items are immutable. Finding a manual item's first unpaid date walks all of its charges, so it is done once. */
const firstUnpaidDates = new WeakMap<ScheduleFields, IsoDate | null>();

export function neverExpires(item: Pick<ItemFields, 'nextDate'>): boolean {
  return item.nextDate === null;
}

/** A document has no last payment, even if an edit on another phone left one behind. */
export function getLastPaymentDate(item: Pick<ItemFields, 'kind' | 'lastPaymentDate'>): IsoDate | null {
  return item.kind === 'document' ? null : item.lastPaymentDate;
}

/** Returns the date after which nothing falls due, or null for an item without an end. */
export function getEndDate(item: Pick<ItemFields, 'kind' | 'lastPaymentDate' | 'cancellationDate'>): IsoDate | null {
  const lastPaymentDate = getLastPaymentDate(item);
  const { cancellationDate } = item;
  return lastPaymentDate && cancellationDate
    ? getEarlierDate(lastPaymentDate, cancellationDate)
    : (lastPaymentDate ?? cancellationDate);
}

function collectScheduledDates(
  item: ScheduleFields,
  range: DateRange,
  maxCount: number,
  excludedDates: Record<IsoDate, unknown>,
): IsoDate[] {
  // Cancelling settles a manual item's open charges. Only an automatic item's earlier charges remain to be derived.
  const isClosed = item.cancelled && (item.cancellationDate === null || !isAutoRenewing(item));
  const to = getEarlierDate(range.to, getEndDate(item) ?? MAX_DATE);
  if (isClosed || item.deleted || item.nextDate === null || item.nextDate > to) return [];
  const isExcluded = (date: IsoDate): boolean => date in excludedDates || date in item.earlierDueDates;
  const recurrence = getRecurrence(item);
  if (recurrence === null) {
    return isInRange(item.nextDate, range) && !isExcluded(item.nextDate) ? [item.nextDate] : [];
  }

  const months = getBillingMonths(item);
  const dates: IsoDate[] = [];
  let index = findIndexFrom(recurrence, getLaterDate(range.from, getTrialEndDate(item) ?? MIN_DATE));
  while (dates.length < maxCount) {
    const date = getDateAtIndex(recurrence, index++);
    if (date > to || date === MAX_DATE) break;
    if (isExcluded(date) || (months.length > 0 && !months.includes(getMonthOfYear(date)))) continue;
    const pauseEndDate = getPauseEndDate(item, date);
    if (pauseEndDate === null) dates.push(date);
    else index = findIndexFrom(recurrence, addDays(pauseEndDate, 1));
  }
  return dates;
}

function collectEarlierDueDates(
  item: ScheduleFields,
  range: DateRange,
  excludedDates: Record<IsoDate, unknown>,
): IsoDate[] {
  if (item.cancelled || item.deleted || isRenewedWithNewDate(item)) return [];
  return Object.keys(item.earlierDueDates)
    .filter((date) => isInRange(date, range) && !(date in excludedDates))
    .sort(compareDates);
}

function collectOccurrences(
  item: ScheduleFields,
  range: DateRange,
  maxCount: number,
  excludedDates: Record<IsoDate, unknown>,
): IsoDate[] {
  const dates = collectScheduledDates(item, range, maxCount, excludedDates);
  const earlierDates = collectEarlierDueDates(item, range, excludedDates);
  return earlierDates.length === 0 ? dates : [...earlierDates, ...dates].sort(compareDates).slice(0, maxCount);
}

/**
 * Lists the item's dates in `range`, in order: its `earlierDueDates`, and the anchor and its repeats, without those
 * before a trial's last day, in a pause, outside the billing months or after the item's end.
 */
export function listOccurrences(item: ScheduleFields, range: DateRange, maxCount: number = Infinity): IsoDate[] {
  return collectOccurrences(item, range, maxCount, {});
}

/** Lists the occurrences that have no entry in `charges`. An expiry date stays open until it is replaced. */
export function listUnrecordedOccurrences(
  item: ScheduleFields,
  range: DateRange,
  maxCount: number = Infinity,
): IsoDate[] {
  return collectOccurrences(item, range, maxCount, isRenewedWithNewDate(item) ? {} : item.charges);
}

/** Like `listUnrecordedOccurrences`, without `earlierDueDates`. */
export function listScheduledDates(item: ScheduleFields, range: DateRange, maxCount: number = Infinity): IsoDate[] {
  return collectScheduledDates(item, range, maxCount, isRenewedWithNewDate(item) ? {} : item.charges);
}

/** Lists the `earlierDueDates` up to `to` that are neither paid nor skipped. Even an automatic item owes them. */
export function listOwedEarlierDates(item: ScheduleFields, to: IsoDate = MAX_DATE): IsoDate[] {
  return collectEarlierDueDates(item, { from: MIN_DATE, to }, item.charges);
}

function getFirstUnpaidDate(item: ScheduleFields): IsoDate | null {
  let date = firstUnpaidDates.get(item);
  if (date === undefined) {
    date = listUnrecordedOccurrences(item, ALL_DATES, 1)[0] ?? null;
    firstUnpaidDates.set(item, date);
  }
  return date;
}

/** Unlike other documents, a warranty needs no renewal after its last day. */
export function isExpiredWarranty({ category, nextDate }: ScheduleFields, today: IsoDate): boolean {
  return category === 'warranty' && nextDate !== null && nextDate < today;
}

/** Returns the first unsettled date, which is in the past for an overdue item, or null when nothing more falls due. */
export function getOutstandingDate(item: ScheduleFields, today: IsoDate): IsoDate | null {
  if (item.cancelled || isExpiredWarranty(item, today)) return null;
  if (!isAutoRenewing(item)) return getFirstUnpaidDate(item);
  return listOwedEarlierDates(item)[0] ?? listScheduledDates(item, { from: today, to: MAX_DATE }, 1)[0] ?? null;
}

/** Lists the unsettled dates up to `to`: a manual item's from its first unpaid one, an automatic item's from today. */
export function listOutstandingDates(item: ScheduleFields, today: IsoDate, to: IsoDate): IsoDate[] {
  const from = getOutstandingDate(item, today);
  if (from === null || from > to) return [];
  if (!isAutoRenewing(item)) return listUnrecordedOccurrences(item, { from, to });
  return [...listOwedEarlierDates(item, to), ...listScheduledDates(item, { from: today, to })];
}

/**
 * Returns the date to sort by: the outstanding date, or else the item's end. It is `MAX_DATE` for a document that never
 * expires and during a pause without an end, so text for the user starts from `getOutstandingDate`.
 */
export function getNextDueDate(item: ScheduleFields, today: IsoDate): IsoDate {
  const outstandingDate = getOutstandingDate(item, today);
  if (outstandingDate !== null) return outstandingDate;
  if (!isRecurring(item)) return item.nextDate ?? MAX_DATE;
  return getEndDate(item) ?? (item.cancelled ? item.nextDate : null) ?? MAX_DATE;
}

/** Returns the date that follows the outstanding one, or null when the user has to be asked for it. */
export function getRenewedDate(item: ScheduleFields, today: IsoDate): IsoDate | null {
  const dueDate = getOutstandingDate(item, today);
  if (dueDate === null || !isRecurring(item)) return null;
  const from = isAutoRenewing(item) ? getLaterDate(today, addDays(dueDate, 1)) : addDays(dueDate, 1);
  return listUnrecordedOccurrences({ ...item, ...NO_END }, { from, to: MAX_DATE }, 1)[0] ?? null;
}

/** Returns the anchor that continues the item's schedule from `date`, with the billing day made explicit. */
export function getAnchorAt(item: ScheduleFields, date: IsoDate | null): ScheduleAnchor {
  const recurrence = getRecurrence(item);
  return { nextDate: date, billingDay: recurrence?.unit === 'month' ? recurrence.dayOfMonth : null };
}

/** Returns the current schedule's outstanding date, or the one on which a cancelled, ended or paused item would continue. */
export function getContinuationDate(item: ScheduleFields, today: IsoDate): IsoDate | null {
  if (!isRecurring(item)) return item.nextDate;
  const runningItem = { ...item, ...NO_END, deleted: false, pauses: {} };
  const from = isAutoRenewing(item) ? today : (getOutstandingDate(item, today) ?? today);
  return (
    listScheduledDates(item, { from, to: MAX_DATE }, 1)[0] ??
    listScheduledDates(runningItem, { from: today, to: MAX_DATE }, 1)[0] ??
    null
  );
}
