import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDayOfWeek,
  getLaterDate,
  getMonthOfYear,
  MONTHS_PER_YEAR,
} from '@/domain/dates';
import { parseDate } from '@/domain/dateText/dateText';
import { DEFAULT_ITEM_FIELDS, type IsoDate, type ItemFields } from '@/domain/item';
import { isRecurring } from '@/domain/recurrence';
import { getNextDueDate } from '@/domain/schedule';

import { appendYear, readDateCell, readDayOfMonth, readMonthCell } from './cellText';
import { RowError } from './errors';
import type { SheetRow } from './rowReader';
import type { ImportConventions } from './types';
import { findKeyword, findWeekday } from './vocabulary/values';

type DueDate = Pick<ItemFields, 'nextDate'> &
  Partial<Pick<ItemFields, 'billingDay' | 'dateEstimated' | 'termEndDate' | 'billingMonths'>>;

/** The row's other fields, which are read before its due date. */
type KnownFields = Pick<ItemFields, 'kind' | 'category'> & Partial<ItemFields>;

interface DateContext {
  today: IsoDate;
  conventions: ImportConventions;
  /** True for a file whose empty date means that a document never expires. */
  isExport: boolean;
}

/** Keeps the chosen day where a short month has moved the date before it. */
function buildDueDate(nextDate: IsoDate, dayOfMonth: number): DueDate {
  const isMoved = dayOfMonth > getDayOfMonth(nextDate) && addMonths(nextDate, 0, dayOfMonth) === nextDate;
  return { nextDate, billingDay: isMoved ? dayOfMonth : null };
}

/** Returns the first date from `from` on of the schedule that passes through `anchor`. */
function continueSchedule(fields: KnownFields, anchor: IsoDate, from: IsoDate): DueDate {
  const { kind, category, cycle = null, cycleInterval = 1 } = fields;
  const schedule = { ...DEFAULT_ITEM_FIELDS, kind, category, cycle, cycleInterval, nextDate: anchor, autoRenew: true };
  const nextDate = getNextDueDate(schedule, from);
  return cycle === 'daily' || cycle === 'weekly' ? { nextDate } : buildDueDate(nextDate, getDayOfMonth(anchor));
}

function getNextDayOfMonth(day: number, today: IsoDate): DueDate {
  const date = addMonths(today, 0, day);
  return buildDueDate(date >= today ? date : addMonths(today, 1, day), day);
}

function getNextDayInMonths(day: number, months: number[], today: IsoDate): DueDate {
  const dates = Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, offset) => addMonths(today, offset, day));
  return buildDueDate(
    dates.find((date) => date >= today && months.includes(getMonthOfYear(date)))!,
    day,
  );
}

function getNextAnniversary(date: IsoDate, today: IsoDate): IsoDate {
  return date >= today ? date : addMonths(date, MONTHS_PER_YEAR);
}

/** Reads a day and month or a weekday as its next occurrence, and a month as its last day. */
function readPartialDate(cell: string, fields: KnownFields, { today, conventions }: DateContext): DueDate | null {
  const year = Number(today.slice(0, 4));
  // On a document, 12/27 is a month and a year.
  const completedText = fields.kind === 'document' ? null : appendYear(cell, year);
  const date = completedText && parseDate(completedText, conventions.dateOrder);
  if (date && isRecurring({ ...DEFAULT_ITEM_FIELDS, ...fields })) {
    return continueSchedule(fields, date, today);
  }
  if (date) return { nextDate: getNextAnniversary(date, today), dateEstimated: true };

  const lastDay = readMonthCell(cell);
  if (lastDay) return { nextDate: lastDay, dateEstimated: fields.category !== 'payment_card' };
  const monthEnd = readMonthCell(`${cell} ${year}`);
  if (monthEnd) return { nextDate: getNextAnniversary(monthEnd, today), dateEstimated: true };

  const weekday = findWeekday(cell);
  if (weekday === undefined || fields.cycle !== 'weekly') return null;
  const dayCount = (Number(weekday) - getDayOfWeek(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return { nextDate: addDays(today, dayCount), dateEstimated: fields.cycleInterval !== 1 };
}

/** Derives the date of a row that does not state it, from the best of its other cells. */
function deriveDueDate(row: SheetRow, fields: KnownFields, day: number | null, context: DateContext): DueDate | null {
  const { today, conventions } = context;
  const { startDate, termEndDate, warrantyMonths, cycle, cycleInterval, billingMonths = [] } = fields;
  const previousDate = readDateCell(row.values.previousDate, conventions.dateOrder);
  const anchor = previousDate ?? startDate;
  if (!isRecurring({ ...DEFAULT_ITEM_FIELDS, ...fields })) {
    if (termEndDate) return { nextDate: termEndDate, termEndDate: null };
    if (startDate && warrantyMonths) return { nextDate: addMonths(startDate, warrantyMonths) };
    if (day !== null) return { ...getNextDayOfMonth(day, today), dateEstimated: true };
    return cycle === 'one_time' && anchor ? { nextDate: anchor } : null;
  }

  const isMonthly = cycle === 'monthly' && cycleInterval === 1;
  if (billingMonths.length > 0) {
    return {
      ...getNextDayInMonths(day ?? getDayOfMonth(anchor ?? today), billingMonths, today),
      dateEstimated: day === null && !anchor,
      billingMonths: isMonthly ? billingMonths : [],
    };
  }
  if (day !== null && isMonthly) {
    return getNextDayOfMonth(day, getLaterDate(today, startDate ?? today));
  }
  if (anchor) {
    const from = previousDate ? getLaterDate(today, addDays(previousDate, 1)) : today;
    const isInMonths = cycle !== 'daily' && cycle !== 'weekly';
    return continueSchedule(fields, day !== null && isInMonths ? addMonths(anchor, 0, day) : anchor, from);
  }
  if (day !== null) return { ...getNextDayOfMonth(day, today), dateEstimated: true };
  if (fields.cancelled) return null;
  return { ...continueSchedule(fields, today, addDays(today, 1)), dateEstimated: true };
}

/** Throws `RowError` when the date cannot be read, or is missing and cannot be derived or estimated. */
export function readDueDate(row: SheetRow, fields: KnownFields, context: DateContext): DueDate {
  const { nextDate: cell, billingDay: dayCell } = row.values;
  const date = readDateCell(cell, context.conventions.dateOrder);
  if (date) return buildDueDate(date, readDayOfMonth(dayCell) ?? 0);

  const keyword = findKeyword(cell);
  const day = readDayOfMonth(cell || dayCell);
  const isDocument = fields.kind === 'document';
  if (isDocument && keyword === 'never') return { nextDate: null };
  if (cell !== '' && day === null && keyword !== 'unknown' && keyword !== 'varies') {
    const partialDate = readPartialDate(cell, fields, context);
    if (!partialDate) throw new RowError('invalidDate', cell);
    return partialDate;
  }

  const derivedDate = deriveDueDate(row, fields, day, context);
  if (derivedDate) return derivedDate;
  if (isDocument && (context.isExport || fields.category === 'certificate')) return { nextDate: null };
  throw new RowError('missingDate');
}
