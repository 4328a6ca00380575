// The written forms of a date. Every pattern matches text in the form of `normalizeDateText`.
import { getMonthRange, isIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import { normalizeSearchText } from '@/domain/text';

import { replaceDevanagariDigits } from '../digits';
import { MONTH_BY_NAME } from './months';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateFormat {
  pattern: string;
  /** `groups` are the pattern's capture groups. Returns null when they name no existing day. */
  toDate(groups: string[], order: DateOrder): IsoDate | null;
}

/** A two-digit year from this one on is in the 20th century. */
const TWO_DIGIT_YEAR_PIVOT = 70;
/** Other apps write year 1 or 1899 for "no date". */
const SUPPORTED_YEAR_PATTERN = /^(?:19|2\d)\d\d$/;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

const NUMBER = String.raw`(\d\d?)`;
const FULL_YEAR = String.raw`((?:19|2\d)\d\d)`;
const YEAR = String.raw`(\d{4}|\d\d)`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er|o)?`;
const WORD_SEPARATOR = String.raw`[ ,./-]{0,3}(?:(?:(?:day )?of|del?) )?`;
// A passport repeats the month in a second language: "FEB/FÉV".
const MONTH_NAME = String.raw`(${[...MONTH_BY_NAME.keys()].join('|')})(?![a-z])(?:\.? ?/ ?[a-z]{3,5})?`;

/** Folds case, diacritics, dashes, spaces, and full-width and Devanagari digits. */
export function normalizeDateText(text: string): string {
  // `normalize` is a call into the operating system on Hermes, and most cells of a large file are ASCII.
  const foldedText = PRINTABLE_ASCII_PATTERN.test(text)
    ? text.toLowerCase()
    : replaceDevanagariDigits(normalizeSearchText(text)).replace(/[\u2010-\u2015\u2212]/g, '-');
  return foldedText.replace(/\s+/g, ' ').trim();
}

/** `month` is a number or a name. */
function buildDate(year = '', month = '', day = ''): IsoDate | null {
  const fullYear = year.length === 2 ? `${Number(year) < TWO_DIGIT_YEAR_PIVOT ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${String(MONTH_BY_NAME.get(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return SUPPORTED_YEAR_PATTERN.test(fullYear) && isIsoDate(date) ? date : null;
}

function buildMonthEnd(year?: string, month?: string): IsoDate | null {
  const firstDay = buildDate(year, month, '1');
  return firstDay && getMonthRange(firstDay.slice(0, 7)).to;
}

function buildOrderedDate([first, second, third]: string[], order: DateOrder): IsoDate | null {
  if (order === 'dayFirst') return buildDate(third, second, first);
  return order === 'monthFirst' ? buildDate(third, first, second) : buildDate(first, second, third);
}

function buildYearFirstDate([year, month, day]: string[]): IsoDate | null {
  return buildDate(year, month, day);
}

export const DAY_FORMATS: DateFormat[] = [
  // 2027-02-01, 2027年2月1日
  { pattern: `${FULL_YEAR} ?[-/.年] ?${NUMBER} ?[-/.月] ?${NUMBER}(?: ?日)?`, toDate: buildYearFirstDate },
  // 01/02/2027, 1. 2. 27
  ...['/', '[.]', '-'].map((separator) => ({
    pattern: [NUMBER, NUMBER, YEAR].join(` ?${separator} ?`),
    toDate: buildOrderedDate,
  })),
  // 01 02 2027, as on identity cards
  { pattern: String.raw`(\d\d) (\d\d) ${FULL_YEAR}`, toDate: buildOrderedDate },
  // 2027 Feb 01
  { pattern: `${FULL_YEAR}${WORD_SEPARATOR}${MONTH_NAME}${WORD_SEPARATOR}${NUMBER}`, toDate: buildYearFirstDate },
  // 1st February 2027, 01-Feb-27, 1 de febrero de 2027, 01 2月/FEB 2027
  {
    pattern: String.raw`${DAY}${WORD_SEPARATOR}(?:\d\d?月 ?/ ?)?${MONTH_NAME}${WORD_SEPARATOR}${YEAR}`,
    toDate: ([day, month, year]) => buildDate(year, month, day),
  },
  // February 1st, 2027
  {
    pattern: `${MONTH_NAME}${WORD_SEPARATOR}${DAY}[ ,./-]{1,3}${YEAR}`,
    toDate: ([month, day, year]) => buildDate(year, month, day),
  },
];

/** Eight digits in running text are usually an identifier, so these apply only to a value that is a date as a whole. */
export const COMPACT_FORMATS: DateFormat[] = [
  { pattern: String.raw`${FULL_YEAR}(0\d|1[0-2])(\d\d)`, toDate: buildYearFirstDate },
  { pattern: String.raw`(\d\d)(\d\d)(20\d\d)`, toDate: buildOrderedDate },
];

/** A month without a day gives its last day. */
export const MONTH_FORMATS: DateFormat[] = [
  { pattern: `${NUMBER} ?[-/.] ?${FULL_YEAR}`, toDate: ([month, year]) => buildMonthEnd(year, month) },
  { pattern: `${FULL_YEAR} ?[-/.年] ?${NUMBER}月?`, toDate: ([year, month]) => buildMonthEnd(year, month) },
  { pattern: `${MONTH_NAME}${WORD_SEPARATOR}${FULL_YEAR}`, toDate: ([month, year]) => buildMonthEnd(year, month) },
  // 02/28, as on payment cards
  { pattern: String.raw`(\d\d) ?/ ?(\d\d)`, toDate: ([month, year]) => buildMonthEnd(year, month) },
];
