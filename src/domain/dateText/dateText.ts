// The one date parser for spreadsheets, statements and scans, in the app's eight languages.
import type { IsoDate } from '@/domain/item';

import { COMPACT_FORMATS, DAY_FORMATS, MONTH_FORMATS, normalizeDateText, type DateOrder } from './formats';

export { normalizeDateText, type DateOrder };

export type DateOrderEvidence = { order: DateOrder } | { example: string; options: DateOrder[] };

export interface DateMatch {
  text: string;
  startIndex: number;
  endIndex: number;
  /** False for a month without a day, whose date is the month's last day. */
  hasDay: boolean;
  /** Returns null when the date does not exist in that order. */
  toDate(order: DateOrder): IsoDate | null;
}

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

const WEEKDAY_PREFIX = String.raw`(?:[^\d ]+ )?`;
/** A final point, the Polish "r.", a Chinese weekday, and a time. */
const SUFFIX = String.raw`(?: ?r)?\.?(?: ?星期.)?(?:(?:t|,? |,? at )\d\d?:\d\d.*)?`;
const VALUE_FORMATS = [...DAY_FORMATS, ...COMPACT_FORMATS].map(({ pattern, toDate }) => ({
  pattern: new RegExp(`^${WEEKDAY_PREFIX}${pattern}${SUFFIX}$`),
  toDate,
}));

// The lookarounds exclude a part of a longer number, such as a telephone, account or version number.
const SEARCH_FORMATS = [...DAY_FORMATS, ...MONTH_FORMATS].map((format) => ({
  pattern: new RegExp(String.raw`(?:(?<!\d[./]?)(?=\d)|(?<![a-z\d])(?!\d))${format.pattern}(?![./]?\d)`, 'g'),
  toDate: format.toDate,
  hasDay: DAY_FORMATS.includes(format),
}));

function matchValue(text: string): DateMatch['toDate'] | null {
  const normalizedText = normalizeDateText(text);
  for (const { pattern, toDate } of VALUE_FORMATS) {
    const groups = pattern.exec(normalizedText)?.slice(1);
    if (groups) return (order) => toDate(groups, order);
  }
  return null;
}

/** Parses a value that is one date. `order` applies only to three numbers that do not begin with a four-digit year. */
export function parseDate(text: string, order: DateOrder = 'dayFirst'): IsoDate | null {
  return matchValue(text)?.(order) ?? null;
}

/** Returns a memoized `parseDate`, for a long column in which dates repeat. */
export function createDateParser(order: DateOrder): (text: string) => IsoDate | null {
  const datesByText = new Map<string, IsoDate | null>();
  return (text) => {
    if (!datesByText.has(text)) datesByText.set(text, parseDate(text, order));
    return datesByText.get(text) ?? null;
  };
}

/** Finds the dates in running text, in reading order. `normalizedText` is a result of `normalizeDateText`. */
export function findDates(normalizedText: string): DateMatch[] {
  if (!/\d\d/.test(normalizedText)) return [];
  const candidates = SEARCH_FORMATS.flatMap(({ pattern, toDate, hasDay }) =>
    Array.from(normalizedText.matchAll(pattern), (match): DateMatch => {
      const [text, ...groups] = match;
      const startIndex = match.index;
      return { text, startIndex, endIndex: startIndex + text.length, hasDay, toDate: (order) => toDate(groups, order) };
    }),
  );
  // Of two candidates that overlap, one with a day wins, and then the leftmost one.
  candidates.sort(
    (first, second) => Number(second.hasDay) - Number(first.hasDay) || first.startIndex - second.startIndex,
  );
  const matches: DateMatch[] = [];
  for (const candidate of candidates) {
    if (matches.every((match) => match.endIndex <= candidate.startIndex || match.startIndex >= candidate.endIndex)) {
      matches.push(candidate);
    }
  }
  return matches
    .filter((match) => DATE_ORDERS.some((order) => match.toDate(order)))
    .sort((first, second) => first.startIndex - second.startIndex);
}

/** Finds the one of `candidateOrders` that fits every date in `texts`, or the choice that remains. */
export function inferDateOrder(texts: string[], candidateOrders: DateOrder[] = DATE_ORDERS): DateOrderEvidence {
  const readings = [...new Set(texts)].flatMap((text) => {
    const toDate = matchValue(text);
    if (!toDate) return [];
    const orders = candidateOrders.filter((order) => toDate(order) !== null);
    const dependsOnOrder = new Set(candidateOrders.map(toDate)).size > 1;
    return dependsOnOrder ? [{ text, toDate, orders }] : [];
  });
  const commonOrders = candidateOrders.filter((order) => readings.every(({ orders }) => orders.includes(order)));

  // No region writes the month first with points or spaces.
  if (commonOrders.includes('dayFirst') && readings.every(({ text }) => /^\D*\d\d?(?:\.| \d)/.test(text))) {
    return { order: 'dayFirst' };
  }
  const options =
    commonOrders.length > 0
      ? commonOrders
      : candidateOrders.filter((order) => readings.some(({ orders }) => orders.includes(order)));
  const ambiguousDate = readings.find(({ toDate }) => new Set(options.map(toDate)).size > 1);
  return ambiguousDate ? { example: ambiguousDate.text, options } : { order: options[0] ?? 'dayFirst' };
}
