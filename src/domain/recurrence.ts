// The arithmetic of a billing cycle. `schedule.ts` applies an item's trial, pauses, charges and end to it.
import {
  addDays,
  DAYS_PER_WEEK,
  getDateInMonth,
  getDayOfMonth,
  getDaysBetween,
  getMonthIndex,
  MAX_DAY_OF_MONTH,
  MONTHS_PER_YEAR,
} from './dates';
import type { Cycle, IsoDate, ItemFields } from './item';

type CycleFields = Pick<ItemFields, 'kind' | 'cycle' | 'cycleInterval'>;

/** Dates `step` units apart. Index 0 is `anchorDate`. */
export interface Recurrence {
  anchorDate: IsoDate;
  anchorMonthIndex: number;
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

/** Returns null for documents, one-time items and items without a cycle. */
export function getRecurringCycle(item: Pick<ItemFields, 'kind' | 'cycle'>): RecurringCycle | null {
  return item.kind === 'document' || item.cycle === 'one_time' ? null : item.cycle;
}

export function isRecurring(item: Pick<ItemFields, 'kind' | 'cycle'>): boolean {
  return getRecurringCycle(item) !== null;
}

/** Paying it finishes it. */
export function isOneTimePayment(item: Pick<ItemFields, 'kind' | 'cycle'>): boolean {
  return item.kind === 'payment' && !isRecurring(item);
}

/** True for a document, and for a vehicle item without a cycle. Its date stays open until a new one replaces it. */
export function isRenewedWithNewDate(item: Pick<ItemFields, 'kind' | 'cycle'>): boolean {
  return item.kind !== 'payment' && !isRecurring(item);
}

/** Returns whether the next date advances by itself. The `autoRenew` flag has no effect without a cycle. */
export function isAutoRenewing(item: Pick<ItemFields, 'kind' | 'cycle' | 'autoRenew'>): boolean {
  return item.autoRenew && isRecurring(item);
}

export function isBilledEveryMonth(item: CycleFields): boolean {
  return getRecurringCycle(item) === 'monthly' && item.cycleInterval === 1;
}

export function isBilledByMonth(item: Pick<ItemFields, 'kind' | 'cycle'>): boolean {
  const cycle = getRecurringCycle(item);
  return cycle !== null && CYCLE_LENGTHS[cycle].unit === 'month';
}

/** Returns the months of the year that have a charge, or an empty list when the cycle alone decides. */
export function getBillingMonths(item: CycleFields & Pick<ItemFields, 'billingMonths'>): number[] {
  return isBilledEveryMonth(item) ? item.billingMonths : [];
}

export function repeatsAtLeastMonthly(item: CycleFields): boolean {
  const cycle = getRecurringCycle(item);
  if (cycle === null) return false;
  const { unit, step } = CYCLE_LENGTHS[cycle];
  return step * item.cycleInterval <= (unit === 'day' ? MAX_DAY_OF_MONTH : 1);
}

export function getRecurrence(item: CycleFields & Pick<ItemFields, 'nextDate' | 'billingDay'>): Recurrence | null {
  const cycle = getRecurringCycle(item);
  if (cycle === null || item.nextDate === null) return null;
  const { unit, step } = CYCLE_LENGTHS[cycle];
  return {
    anchorDate: item.nextDate,
    anchorMonthIndex: getMonthIndex(item.nextDate),
    unit,
    step: step * item.cycleInterval,
    dayOfMonth: item.billingDay ?? getDayOfMonth(item.nextDate),
  };
}

/** Every date is computed from the anchor, never from its predecessor, so a short month does not shift later ones. */
export function getDateAtIndex(recurrence: Recurrence, index: number): IsoDate {
  const { anchorDate, anchorMonthIndex, unit, step, dayOfMonth } = recurrence;
  if (index === 0) return anchorDate;
  return unit === 'day'
    ? addDays(anchorDate, index * step)
    : getDateInMonth(anchorMonthIndex + index * step, dayOfMonth);
}

/** Returns the lowest non-negative index whose date is on or after `date`. */
export function findIndexFrom(recurrence: Recurrence, date: IsoDate): number {
  const { anchorDate, anchorMonthIndex, unit, step } = recurrence;
  if (date <= anchorDate) return 0;
  if (unit === 'day') return Math.ceil(getDaysBetween(anchorDate, date) / step);
  const index = Math.floor((getMonthIndex(date) - anchorMonthIndex) / step);
  return getDateAtIndex(recurrence, index) < date ? index + 1 : index;
}
