// Arithmetic on calendar dates. It runs in UTC, which has no clock changes, so no result depends on the device's zone.
import type { IsoDate } from './item';

/** A calendar month as `YYYY-MM`. */
export type IsoMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** The limits of a four-digit year. Arithmetic saturates at them, so that dates always compare as strings. */
export const MIN_DATE: IsoDate = '0001-01-01';
export const MAX_DATE: IsoDate = '9999-12-31';

export const ALL_DATES: DateRange = { from: MIN_DATE, to: MAX_DATE };

/** As a day of the month, this means the last day of every month. */
export const MAX_DAY_OF_MONTH = 31;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const MILLISECONDS_PER_DAY = 86_400_000;
const MIN_YEAR = 1;
const MAX_YEAR = 9999;

/** `-MM-DD` by month and day. Schedules build thousands of dates, and a lookup is fastest without a JIT. */
const DATE_SUFFIXES = Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, month) =>
  Array.from({ length: MAX_DAY_OF_MONTH + 1 }, (_, day) => `-${padNumber(month)}-${padNumber(day)}`),
);

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function buildDate(year: number, month: number, day: number): IsoDate {
  if (year < MIN_YEAR) return MIN_DATE;
  if (year > MAX_YEAR) return MAX_DATE;
  return `${year < 1000 ? String(year).padStart(4, '0') : year}${DATE_SUFFIXES[month]?.[day]}`;
}

function countDaysInMonth(year: number, month: number): number {
  if (month === 2) return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

/** Returns the number of months since January of year 0. */
export function getMonthIndex(date: IsoDate | IsoMonth): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

/** Returns whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-\d{2}$/.test(text) || text < MIN_DATE) return false;
  const day = getDayOfMonth(text);
  return day >= 1 && day <= countDaysInMonth(Number(text.slice(0, 4)), Number(text.slice(5, 7)));
}

/** Returns the calendar date of `date` in its own zone: the device's for a `Date`, the given one for a `TZDate`. */
export function toIsoDate(date: Date): IsoDate {
  return buildDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns noon of `date` in the device's zone, for pickers and formatters. A clock change can skip midnight. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns 1 for January to 12 for December. */
export function getMonthOfYear(date: IsoDate | IsoMonth): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getDayOfWeek(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return buildDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** Moves by calendar months to `dayOfMonth`, or to the last day of a month that is too short for it. */
export function addMonths(date: IsoDate, monthCount: number, dayOfMonth: number = getDayOfMonth(date)): IsoDate {
  return getDateInMonth(getMonthIndex(date) + monthCount, dayOfMonth);
}

/** Returns `dayOfMonth` in the month of `monthIndex`, or the last day of a month that is too short for it. */
export function getDateInMonth(monthIndex: number, dayOfMonth: number): IsoDate {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  return buildDate(year, month, Math.min(dayOfMonth, countDaysInMonth(year, month)));
}

/** Returns `to` minus `from` in days; negative when `to` is earlier. */
export function getDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** Returns the month of `to` minus the month of `from`, ignoring the days. */
export function getMonthsBetween(from: IsoDate | IsoMonth, to: IsoDate | IsoMonth): number {
  return getMonthIndex(to) - getMonthIndex(from);
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(addMonths(`${month}-01`, monthCount));
}

export function getMonthRange(month: IsoMonth): DateRange {
  const from = `${month}-01`;
  return { from, to: addMonths(from, 0, MAX_DAY_OF_MONTH) };
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** A comparator for ascending order. */
export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
