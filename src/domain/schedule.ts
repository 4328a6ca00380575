import {
  addDays,
  addMonths,
  type DateRange,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDaysBetween,
  getEarlierDate,
  getLaterDate,
  getMonthsBetween,
  isInRange,
  MAX_DATE,
  MONTHS_PER_YEAR,
} from './dates';
import type { Cycle, IsoDate, ItemFields } from './item';
import { getTrialEndDate } from './trial';

export type ScheduleFields = Pick<
  ItemFields,
  | 'kind'
  | 'cycle'
  | 'cycleInterval'
  | 'billingDay'
  | 'nextDate'
  | 'autoRenew'
  | 'trialEndDate'
  | 'lastPaymentDate'
  | 'cancelled'
  | 'deleted'
>;

/** The two fields that are always stored together. */
export type ScheduleAnchor = Pick<ItemFields, 'nextDate' | 'billingDay'>;

type CycleFields = Pick<ItemFields, 'kind' | 'cycle' | 'cycleInterval'>;

/** Dates `step` units apart. Index 0 is `anchorDate`. */
export interface Recurrence {
  anchorDate: IsoDate;
  unit: 'day' | 'month';
  step: number;
  dayOfMonth: number;
}

export type RecurringCycle = Exclude<Cycle, 'one_time'>;

const CYCLE_LENGTHS: Record<RecurringCycle, Pick<Recurrence, 'unit' | 'step'>> = {
  daily: { unit: 'day', step: 1 },
  weekly: { unit: 'day', step: DAYS_PER_WEEK },
  monthly: { unit: 'month', step: 1 },
  quarterly: { unit: 'month', step: 3 },
  yearly: { unit: 'month', step: MONTHS_PER_YEAR },
};
const MAX_DAYS_PER_MONTH = 31;

/** Returns null for documents, one-time items and items without a cycle. */
export function getRecurringCycle(item: Pick<ItemFields, 'kind' | 'cycle'>): RecurringCycle | null {
  return item.kind === 'document' || item.cycle === 'one_time' ? null : item.cycle;
}

export function isRecurring(item: Pick<ItemFields, 'kind' | 'cycle'>): boolean {
  return getRecurringCycle(item) !== null;
}

/** Returns whether the next date advances by itself. The `autoRenew` flag has no effect without a cycle. */
export function isAutoRenewing(item: Pick<ItemFields, 'kind' | 'cycle' | 'autoRenew'>): boolean {
  return item.autoRenew && isRecurring(item);
}

export function repeatsAtLeastMonthly(item: CycleFields): boolean {
  const cycle = getRecurringCycle(item);
  if (cycle === null) return false;
  const { unit, step } = CYCLE_LENGTHS[cycle];
  return step * item.cycleInterval <= (unit === 'day' ? MAX_DAYS_PER_MONTH : 1);
}

/** A document has no last payment, even if an edit on another phone left one behind. */
export function getLastPaymentDate(item: Pick<ItemFields, 'kind' | 'lastPaymentDate'>): IsoDate | null {
  return item.kind === 'document' ? null : item.lastPaymentDate;
}

export function getRecurrence(item: ScheduleFields): Recurrence | null {
  const cycle = getRecurringCycle(item);
  if (cycle === null) return null;
  const { unit, step } = CYCLE_LENGTHS[cycle];
  return {
    anchorDate: item.nextDate,
    unit,
    step: step * item.cycleInterval,
    dayOfMonth: item.billingDay ?? getDayOfMonth(item.nextDate),
  };
}

/** Every date is computed from the anchor, never from its predecessor, so a short month does not shift later ones. */
function getDateAtIndex({ anchorDate, unit, step, dayOfMonth }: Recurrence, index: number): IsoDate {
  if (index === 0) return anchorDate;
  return unit === 'day' ? addDays(anchorDate, index * step) : addMonths(anchorDate, index * step, dayOfMonth);
}

/** Returns the lowest non-negative index whose date is on or after `date`. */
function findIndexFrom(recurrence: Recurrence, date: IsoDate): number {
  const { anchorDate, unit, step } = recurrence;
  if (date <= anchorDate) return 0;
  if (unit === 'day') return Math.ceil(getDaysBetween(anchorDate, date) / step);
  const index = Math.floor(getMonthsBetween(anchorDate, date) / step);
  return getDateAtIndex(recurrence, index) < date ? index + 1 : index;
}

/** Like `findIndexFrom`, but also skips the dates inside a free trial. */
function findChargedIndexFrom(item: ScheduleFields, recurrence: Recurrence, date: IsoDate): number {
  const trialEndDate = getTrialEndDate(item);
  return findIndexFrom(recurrence, trialEndDate !== null && trialEndDate >= date ? addDays(trialEndDate, 1) : date);
}

function findDueIndex(item: ScheduleFields, recurrence: Recurrence, today: IsoDate): number {
  if (item.cancelled) return 0;
  return findChargedIndexFrom(item, recurrence, item.autoRenew ? today : item.nextDate);
}

/**
 * Lists the item's due dates in `range`, in order: the stored `nextDate` and its repeats, without those inside a free
 * trial or after the last payment. The calendar, the forecast, cancellation deadlines and reminders all read this.
 */
export function listOccurrences(item: ScheduleFields, range: DateRange, maxCount: number = Infinity): IsoDate[] {
  const to = getEarlierDate(range.to, getLastPaymentDate(item) ?? MAX_DATE);
  if (item.cancelled || item.deleted || item.nextDate > to) return [];
  const recurrence = getRecurrence(item);
  if (recurrence === null) return isInRange(item.nextDate, range) ? [item.nextDate] : [];

  const dates: IsoDate[] = [];
  for (let index = findChargedIndexFrom(item, recurrence, range.from); dates.length < maxCount; index++) {
    const date = getDateAtIndex(recurrence, index);
    if (date > to || date === MAX_DATE) break;
    dates.push(date);
  }
  return dates;
}

/** Returns the anchor `cycleCount` cycles after the due date, with the billing day made explicit so that it is kept. */
function getAnchorAfter(
  item: ScheduleFields,
  recurrence: Recurrence,
  today: IsoDate,
  cycleCount: number,
): ScheduleAnchor {
  return {
    nextDate: getDateAtIndex(recurrence, findDueIndex(item, recurrence, today) + cycleCount),
    billingDay: recurrence.unit === 'month' ? recurrence.dayOfMonth : null,
  };
}

/** Returns the derived date in storable form. Editing the schedule and cancelling start from it. */
export function getCurrentAnchor(item: ScheduleFields, today: IsoDate): ScheduleAnchor {
  const recurrence = getRecurrence(item);
  return recurrence === null
    ? { nextDate: item.nextDate, billingDay: item.billingDay }
    : getAnchorAfter(item, recurrence, today, 0);
}

/** Returns the anchor one cycle after the due date, or null when the item has no cycle. */
export function getRenewedAnchor(item: ScheduleFields, today: IsoDate): ScheduleAnchor | null {
  const recurrence = getRecurrence(item);
  return recurrence === null ? null : getAnchorAfter(item, recurrence, today, 1);
}

/** Returns the first unsettled date, which is in the past for an overdue item, or null when nothing more falls due. */
export function getOutstandingDate(item: ScheduleFields, today: IsoDate): IsoDate | null {
  if (item.cancelled) return null;
  const { nextDate } = getCurrentAnchor(item, today);
  const lastPaymentDate = getLastPaymentDate(item);
  return lastPaymentDate !== null && (nextDate > lastPaymentDate || today > lastPaymentDate) ? null : nextDate;
}

/** Returns the date to show and to sort by. It stops at the last payment, and is fixed once the item is cancelled. */
export function getNextDueDate(item: ScheduleFields, today: IsoDate): IsoDate {
  return getEarlierDate(getCurrentAnchor(item, today).nextDate, getLastPaymentDate(item) ?? MAX_DATE);
}

/** Returns the date that "Mark renewed" stores, or null when the user has to be asked for it. */
export function getRenewedDate(item: ScheduleFields, today: IsoDate): IsoDate | null {
  return getRenewedAnchor(item, today)?.nextDate ?? null;
}

/** Returns the start of the period that ends on the due date, or null when it is unknown. */
export function getCycleStartDate(
  item: ScheduleFields & Pick<ItemFields, 'startDate'>,
  today: IsoDate,
): IsoDate | null {
  const dueDate = getNextDueDate(item, today);
  const startDate = item.startDate !== null && item.startDate < dueDate ? item.startDate : null;
  const recurrence = getRecurrence(item);
  if (recurrence === null) return startDate;
  const previousDate = getDateAtIndex({ ...recurrence, anchorDate: dueDate }, -1);
  return getLaterDate(previousDate, startDate ?? previousDate);
}
