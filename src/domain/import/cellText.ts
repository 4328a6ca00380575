// Readers for the forms that a cell takes in a hand-kept sheet, beside a plain amount or a whole date.
import { MONTHS_PER_YEAR } from '@/domain/dates';
import { type DateOrder, findDates, normalizeDateText, parseDate } from '@/domain/dateText/dateText';
import { MONTH_BY_NAME } from '@/domain/dateText/months';
import type { IsoDate } from '@/domain/item';
import { normalizeSearchText, parseInteger } from '@/domain/text';

import { type AmountText, isCurrencySymbol, splitAmount } from './amountText';
import { parseCycle } from './cycleText';
import { convertSerialNumber } from './files/numberFormats';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findKeyword } from './vocabulary/values';

const MAX_VALUE_LENGTH = 60;
const LAST_DAY_OF_MONTH = 31;

/** Dashes, question marks and "n/a" stand for an empty cell. */
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|n\/a|null|none)$/i;
/** The days from 1954 to 2091. */
const SERIAL_NUMBER_PATTERN = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const DAY_PREFIX = '(?:(?:on|by|around|every|the|day|do|k|am|zum|bis|le|el|dia) |每月|~)*';
/** Of a range such as `21st-23rd`, the first day counts. */
const DAY_SUFFIX = String.raw`(?:(?:st|nd|rd|th)(?: ?[-–] ?\d\d?[a-z]{2})?|er|-?go|[.°o日号]| तारीख)?`;
const MONTH_SUFFIX =
  '(?: (?:(?:of|each|every|the|des|du|de|cada|v|dne|dnia) )*(?:month|monats|mois|mes|mesici|miesiaca))?';
const DAY_PATTERN = new RegExp(String.raw`^${DAY_PREFIX}(\d\d?)${DAY_SUFFIX}${MONTH_SUFFIX}$`);
const APPROXIMATION_PATTERN = /^(?:[~≈]|(?:ca|cca|approx|about|env|aprox|ok)\b\.?)\s*/i;
/** A cycle follows an amount after a slash or a space, and ends with a word. */
const CYCLE_SEPARATOR_PATTERN = /[\s/](?=.*\D$)/g;

export interface AmountCell {
  amount: AmountText;
  /** The cycle in `9.99/month`, or the empty string. */
  cycleText: string;
  isApproximate: boolean;
}

export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Reads `€9.99`, `~50` and `$9.99/month`. */
export function readAmountCell(cell: string): AmountCell | null {
  if (cell === '' || cell.length > MAX_VALUE_LENGTH) return null;
  const text = cell.replace(APPROXIMATION_PATTERN, '');
  const isApproximate = text !== cell;
  const separator = [...text.matchAll(CYCLE_SEPARATOR_PATTERN)].find(
    ({ index }) => /\d/.test(text.slice(0, index)) && parseCycle(text.slice(index + 1).trim()),
  );
  const amount = splitAmount(text.slice(0, separator?.index).trim());
  return amount && { amount, cycleText: separator ? text.slice(separator.index + 1).trim() : '', isApproximate };
}

/** Unlike `readAmountCell`, it does not take "Gym 24" for an amount in an unknown currency. */
export function isAmount(cell: string): boolean {
  const symbol = readAmountCell(cell)?.amount.symbol;
  return symbol !== undefined && (symbol === '' || listSymbolCurrencies(symbol).length > 0);
}

/** Reduces `$ (USD)` or `EUR - Euro` to its code. Returns null for text that is no currency. */
export function readCurrencyCell(cell: string): string | null {
  if (cell.length > MAX_VALUE_LENGTH) return null;
  const text = cell.normalize('NFKC');
  if (isCurrencySymbol(text)) return text;
  return text.match(/\b[A-Z]{3}\b/g)?.find((code) => listSymbolCurrencies(code).length > 0) ?? null;
}

/** Reads a whole date, or a spreadsheet's serial number for one. */
export function readDateCell(cell: string, order?: DateOrder): IsoDate | null {
  if (cell === '' || cell.length > MAX_VALUE_LENGTH) return null;
  return SERIAL_NUMBER_PATTERN.test(cell) ? convertSerialNumber(parseInt(cell, 10)) : parseDate(cell, order);
}

/** True for a whole date in any order of day and month. A serial number does not count, as it may be an amount. */
export function isDate(cell: string): boolean {
  return cell.length <= MAX_VALUE_LENGTH && (parseDate(cell) ?? parseDate(cell, 'monthFirst')) !== null;
}

/** Reads `06/2027` or `Jun 2027` as the month's last day. */
export function readMonthCell(cell: string): IsoDate | null {
  const text = normalizeDateText(cell.slice(0, MAX_VALUE_LENGTH));
  return (
    findDates(text)
      .find((match) => !match.hasDay && match.text === text)
      ?.toDate('dayFirst') ?? null
  );
}

/** Reads `March`, `Sept.` or `3月` as a number from 1 to 12. */
export function readMonthName(text: string): number | null {
  const numeral = /^(1[0-2]|[1-9])月$/.exec(text)?.[1];
  return numeral ? Number(numeral) : (MONTH_BY_NAME.get(normalizeSearchText(text).replace(/\.$/, '')) ?? null);
}

/** Reads a list of months by name or number, such as `Jan, Jul` or `3 9`. Returns null for any other text. */
export function readMonthList(cell: string): number[] | null {
  if (cell.length > 2 * MAX_VALUE_LENGTH) return null;
  const months = cell.split(/[\s,;&]+/).map((part) => readMonthName(part) ?? parseInteger(part, 1, MONTHS_PER_YEAR));
  return months.every((month) => month !== null) ? [...new Set(months)] : null;
}

/** Reads `3`, `3rd`, `am 3.`, `15th of the month` and `last day`. */
export function readDayOfMonth(cell: string): number | null {
  if (cell === '' || cell.length > MAX_VALUE_LENGTH) return null;
  if (findKeyword(cell) === 'lastDay') return LAST_DAY_OF_MONTH;
  const day = Number(DAY_PATTERN.exec(normalizeSearchText(cell))?.[1]);
  return day >= 1 && day <= LAST_DAY_OF_MONTH ? day : null;
}

/**
 * Appends `year` to a day and month such as `3/15`, `15.3.`, `15-Mar` or `March 15`, and returns null for other text.
 * `Mar-15` is left out, because spreadsheets write a month of 2015 that way.
 */
export function appendYear(cell: string, year: number): string | null {
  if (/^\d\d?\. ?\d\d?\.$/.test(cell)) return `${cell}${year}`;
  if (/^\d\d?月\d\d?[日号]$/.test(cell)) return `${year}年${cell.slice(0, -1)}日`;
  const separator = /^\d\d?([/-])(?:\d\d?|[^\d\s]{3,12})$/.exec(cell)?.[1];
  if (separator) return `${cell}${separator}${year}`;
  return /^(?:\d\d?[a-z.]{0,2} \D{3,16}|[^\d\s]{3,12} \d\d?[a-z]{0,2})$/i.test(cell) ? `${cell} ${year}` : null;
}
