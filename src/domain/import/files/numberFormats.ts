import { addDays } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

import { listSymbolCurrencies } from '../vocabulary/currencySymbols';

/** What a workbook's number format says about a cell's value. */
export interface NumberFormat {
  isDate: boolean;
  /** The decimals shown; null when the format does not fix them. */
  decimalCount: number | null;
  /** A currency symbol or code, or the empty string. */
  symbol: string;
}

/** The day before serial number 1, given that spreadsheets count a 29 February 1900. */
const SERIAL_EPOCH = '1899-12-30';
const MAX_SERIAL_NUMBER = 401_768;
/** Workbooks in the 1904 date system count from this serial number. */
export const SERIAL_OFFSET_1904 = 1462;

/** Literal text, bracketed conditions and locales, and padding. */
const LITERAL_PATTERN = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const SYMBOL_PATTERN = /\[\$([^\]-]+)[^\]]*\]|"([^"]+)"|([$€£¥₹])(?!-)/g;

/** The formats that workbooks use without defining them. The currency ones depend on the reader's locale. */
export function getBuiltInFormatCode(formatId: number): string {
  const isInRange = (first: number, last: number): boolean => formatId >= first && formatId <= last;
  if (isInRange(14, 17) || formatId === 22 || isInRange(27, 31) || formatId === 36 || isInRange(50, 58)) return 'ymd';
  return [2, 4, 7, 8, 39, 40, 43, 44].includes(formatId) ? '0.00' : 'General';
}

export function parseNumberFormat(code: string): NumberFormat {
  const [positiveSection = ''] = code.split(';');
  const pattern = positiveSection.replace(LITERAL_PATTERN, '');
  const symbols = [...positiveSection.replace(/\\/g, '').matchAll(SYMBOL_PATTERN)].map((match) =>
    (match[1] ?? match[2] ?? match[3] ?? '').trim(),
  );
  return {
    isDate: /[dy]/i.test(pattern),
    decimalCount: /\.(0{2,4})(?![0#])/.exec(pattern)?.[1]?.length ?? null,
    symbol: symbols.find((symbol) => listSymbolCurrencies(symbol).length > 0) ?? '',
  };
}

/** Converts a spreadsheet's count of days, and drops the time. Returns null outside the years 1900 to 2999. */
export function convertSerialNumber(serialNumber: number): IsoDate | null {
  const dayCount = Math.floor(serialNumber);
  return dayCount > 60 && dayCount <= MAX_SERIAL_NUMBER ? addDays(SERIAL_EPOCH, dayCount) : null;
}

/** Writes a numeric cell as text that has one reading: an ISO date, or a number with a decimal point. */
export function formatNumericCell(value: number, format: NumberFormat | undefined, serialOffset: number): string {
  const date = format?.isDate ? convertSerialNumber(value + serialOffset) : null;
  if (date) return date;
  const decimalCount = format?.decimalCount;
  // Spreadsheets show 15 significant digits, which hides the binary rounding of a formula.
  const number = decimalCount ? value.toFixed(decimalCount) : String(Number(value.toPrecision(15)));
  // Three decimals could be taken for a thousands group.
  const unambiguousNumber = number.at(-4) === '.' ? `${number}0` : number;
  return format?.symbol ? `${unambiguousNumber} ${format.symbol}` : unambiguousNumber;
}
