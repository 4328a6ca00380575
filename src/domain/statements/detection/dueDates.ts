// Banks move a charge off weekends and holidays. These functions recover the dates on which charges fell due.
import {
  addMonths,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDayOfWeek,
  getDaysBetween,
  MAX_DAY_OF_MONTH,
} from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

import { findMaximum, getShare } from '../collections';
import type { Chain, Debit } from '../types';

/** Only the latest charges decide the billing day, because it can change. */
const RECENT_CHARGE_COUNT = 6;
/** A weekend between two holidays moves a charge by up to this many days. */
export const MAX_SHIFT_DAYS = 5;
const HALF_MONTH_DAYS = 15;

/** Returns the date nearest to `date` that falls on `billingDay`, or on the last day of a shorter month. */
function getNearestBillingDate(date: IsoDate, billingDay: number): IsoDate {
  const offsetDays = getDayOfMonth(date) - billingDay;
  return addMonths(date, Math.abs(offsetDays) > HALF_MONTH_DAYS ? Math.sign(offsetDays) : 0, billingDay);
}

/** Counts the weekdays from `dueDate` to `date`, where a due date on a weekend may move to either side. */
function countWorkingDaysApart(dueDate: IsoDate, date: IsoDate): number {
  const offsetDays = getDaysBetween(dueDate, date);
  const dueWeekday = getDayOfWeek(dueDate);
  let workingDayCount = 0;
  for (let step = 0; step < Math.abs(offsetDays); step += 1) {
    const weekday = (dueWeekday + step * Math.sign(offsetDays) + 3 * DAYS_PER_WEEK) % DAYS_PER_WEEK;
    if (weekday !== 0 && weekday !== 6) workingDayCount += 1;
  }
  return workingDayCount;
}

export function estimateBillingDay(debits: Debit[]): number {
  const recentDates = debits.slice(-RECENT_CHARGE_COUNT).map((debit) => debit.date);
  const lastDate = recentDates.at(-1)!;
  const getShiftDays = (date: IsoDate, billingDay: number): number =>
    Math.abs(getDaysBetween(getNearestBillingDate(date, billingDay), date));
  const getFit = (billingDay: number): number =>
    recentDates.reduce((fit, date) => {
      const workingDayCount = countWorkingDaysApart(getNearestBillingDate(date, billingDay), date);
      return fit - Math.min(workingDayCount, MAX_SHIFT_DAYS) - (getShiftDays(date, billingDay) === 0 ? 0 : 0.5);
    }, 0);
  const observedDays = [...new Set(recentDates.map(getDayOfMonth))].sort((first, second) => first - second);
  const candidates = [...observedDays, MAX_DAY_OF_MONTH].filter((day) => getShiftDays(lastDate, day) <= MAX_SHIFT_DAYS);
  return findMaximum(candidates, getFit)!;
}

/** Returns the due date of each debit in `chain`. */
export function listDueDates({ cadence, debits }: Pick<Chain, 'cadence' | 'debits'>): IsoDate[] {
  if (cadence.monthCount === 0) return debits.map((debit) => debit.date);
  const billingDay = estimateBillingDay(debits);
  return debits.map((debit) => getNearestBillingDate(debit.date, billingDay));
}

/** Returns the share of the latest debits that were charged within one working day of their due date. */
export function getPunctualShare({ cadence, debits }: Pick<Chain, 'cadence' | 'debits'>): number {
  const recentDebits = debits.slice(-2 * RECENT_CHARGE_COUNT);
  const dueDates = listDueDates({ cadence, debits: recentDebits });
  return getShare(recentDebits, (debit, index) => countWorkingDaysApart(dueDates[index]!, debit.date) <= 1);
}
