import { isIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

import type { DateOrder } from './types';
import { findMonth } from './vocabulary/months';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
/** A two-digit year from this one on is in the 20th century. */
const TWO_DIGIT_YEAR_PIVOT = 70;
/** Other apps write year 1 or 1899 for "no date". */
const YEAR_PATTERN = /^(?:19|2\d)\d\d$/;

const TIME_PATTERN = /(?:T|,?\s+)\d{1,2}:\d{2}.*$/;
const POLISH_YEAR_SUFFIX_PATTERN = /(?<=\d)\s*r\.?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})\s*[日.]?|(\d{2})(\d{2}))$/;
const NUMERIC_PATTERN = /^(\d{1,2})\s*[-/.]\s*(\d{1,2})\s*[-/.]\s*(\d{4}|\d{2})$/;

function buildIsoDate(year = '', month = '', day = ''): IsoDate | null {
  const fullYear = year.length === 2 ? `${Number(year) < TWO_DIGIT_YEAR_PIVOT ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return YEAR_PATTERN.test(fullYear) && isIsoDate(date) ? date : null;
}

function removeSuffixes(text: string): string {
  return text.normalize('NFKC').replace(TIME_PATTERN, '').replace(POLISH_YEAR_SUFFIX_PATTERN, '').trim();
}

/** Reads "1 Feb 2027", "February 1st, 2027", "01-Feb-27" and "lundi 1 février 2027". */
function parseDateWithMonthName(text: string): IsoDate | null {
  const numbers = text.match(/\d+/g) ?? [];
  // The last match is taken because a leading weekday can spell a month: Spanish "mar" is also Tuesday.
  const month = (text.match(/[^\d\s,./-]+/g) ?? []).map(findMonth).filter(Boolean).pop();
  if (month === undefined || numbers.length !== 2) return null;
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  return buildIsoDate(year, month, day);
}

/** `order` applies only to dates of three numbers that do not begin with a four-digit year. */
export function parseDate(text: string, order: DateOrder = 'dayFirst'): IsoDate | null {
  const dateText = removeSuffixes(text);
  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirst) return buildIsoDate(yearFirst[1], yearFirst[2] ?? yearFirst[4], yearFirst[3] ?? yearFirst[5]);

  const [isNumeric, first, second, third] = NUMERIC_PATTERN.exec(dateText) ?? [];
  if (!isNumeric) return parseDateWithMonthName(dateText);
  if (order === 'dayFirst') return buildIsoDate(third, second, first);
  return order === 'monthFirst' ? buildIsoDate(third, first, second) : buildIsoDate(first, second, third);
}

export type DateOrderEvidence = { order: DateOrder } | { example: string; options: DateOrder[] };

/** Finds the one order that fits every date in `texts`, or the choice that remains. */
export function inferDateOrder(texts: string[]): DateOrderEvidence {
  const readings = [...new Set(texts)]
    .filter((text) => NUMERIC_PATTERN.test(removeSuffixes(text)))
    .map((text) => ({ text, orders: DATE_ORDERS.filter((order) => parseDate(text, order) !== null) }))
    .filter(({ orders }) => orders.length > 0);
  const commonOrders = DATE_ORDERS.filter((order) => readings.every(({ orders }) => orders.includes(order)));

  // No region writes the month first with points.
  if (commonOrders.includes('dayFirst') && readings.every(({ text }) => removeSuffixes(text).includes('.'))) {
    return { order: 'dayFirst' };
  }
  const options =
    commonOrders.length > 0
      ? commonOrders
      : DATE_ORDERS.filter((order) => readings.some(({ orders }) => orders.includes(order)));
  const disputed = readings.find(({ text }) => new Set(options.map((order) => parseDate(text, order))).size > 1);
  return disputed ? { example: disputed.text, options } : { order: options[0] ?? 'dayFirst' };
}
