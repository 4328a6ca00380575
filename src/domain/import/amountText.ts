import { parseAmount } from '@/domain/money';

import type { DecimalSeparator } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';

export interface AmountText {
  /** Digits and separators. */
  number: string;
  /** A currency symbol or code; empty when there is none. */
  symbol: string;
  isNegative: boolean;
}

const SYMBOL = String.raw`[^\d\s.,/()%=+\-−–]{1,4}\.?`;
const SYMBOL_PATTERN = new RegExp(`^${SYMBOL}$`);
/** `,-` closes a whole amount in Czech and German, and `/-` in India: `1 200,- Kč`, `Rs. 499/-`. */
const AMOUNT_PATTERN = new RegExp(String.raw`^(${SYMBOL})?\s*([.,]?\d[\d\s.,'’]*?)(?:[.,/][-–]+)?\s*(${SYMBOL})?$`);
const PLAIN_AMOUNT_PATTERN = /^([-+]?)(\d(?:[\d.,]*\d)?)$/;
const ACCOUNTING_MARK_PATTERN = /^([^-−–(]*\d[^-−–(]*?)\s*\(?(DR|CR)\.?\)?$/i;
const PARENTHESES_PATTERN = /^(\D*)\(([^()]*\d[^()]*)\)(\D*)$/;
const LEADING_SIGN_PATTERN = /^(\D*?)([-−–+])(.+)$/;
const TRAILING_SIGN_PATTERN = /^(.*\d)\s*([-−–+])(\D*)$/;
/** Spreadsheets show zero in the accounting format as a dash beside the symbol. */
const ACCOUNTING_ZERO_PATTERN = new RegExp(String.raw`^(${SYMBOL})\s*[-–]$|^[-–]\s*(${SYMBOL})$`);
const DIRECTION_MARK_PATTERN = /[\u200e\u200f]/g;
/** Bounds the backtracking of the patterns above. */
const MAX_AMOUNT_TEXT_LENGTH = 40;
/** One separator before three digits, which may be thousands or decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

export function isCurrencySymbol(text: string): boolean {
  return SYMBOL_PATTERN.test(text);
}

/** Removes a minus sign on either side, parentheses, or an accountant's `DR` or `CR`. */
function splitSign(text: string): { unsignedText: string; isNegative: boolean } {
  const [, beforeMark, mark] = ACCOUNTING_MARK_PATTERN.exec(text) ?? [];
  if (beforeMark && mark) return { unsignedText: beforeMark, isNegative: mark.toUpperCase() === 'DR' };
  const [, before, inside, after] = PARENTHESES_PATTERN.exec(text) ?? [];
  if (inside) return { unsignedText: `${before}${inside}${after}`.trim(), isNegative: true };
  const [, prefix, sign, rest] = LEADING_SIGN_PATTERN.exec(text) ?? TRAILING_SIGN_PATTERN.exec(text) ?? [];
  return sign
    ? { unsignedText: `${prefix}${rest}`.trim(), isNegative: sign !== '+' }
    : { unsignedText: text, isNegative: false };
}

/** Splits `Kč4380.5`, `-1.150,00 €` or `(5.00)`. Returns null for text of any other shape. */
export function splitAmount(text: string): AmountText | null {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return null;
  const [, minus, plainNumber] = PLAIN_AMOUNT_PATTERN.exec(text) ?? [];
  if (plainNumber) return { number: plainNumber, symbol: '', isNegative: minus === '-' };

  const normalizedText = text.normalize('NFKC').replace(DIRECTION_MARK_PATTERN, '').trim();
  const [, zeroPrefix, zeroSuffix] = ACCOUNTING_ZERO_PATTERN.exec(normalizedText) ?? [];
  if (zeroPrefix ?? zeroSuffix) return { number: '0', symbol: zeroPrefix ?? zeroSuffix ?? '', isNegative: false };

  const { unsignedText, isNegative } = splitSign(normalizedText);
  const [, prefix, number, suffix] = AMOUNT_PATTERN.exec(unsignedText) ?? [];
  if (number === undefined) return null;
  if (prefix && suffix) {
    // `$5 CAD` names its currency twice.
    return listSymbolCurrencies(prefix).includes(suffix) ? { number, symbol: suffix, isNegative } : null;
  }
  // Without a digit before it, the point of `Rs.500` or `kr.50` belongs to the symbol; that of `$.50` does not.
  if (prefix?.endsWith('.') && !/[a-z]\.$/i.test(prefix)) {
    return { number: `.${number}`, symbol: prefix.slice(0, -1), isNegative };
  }
  return { number, symbol: prefix ?? suffix ?? '', isNegative };
}

function findDecimalSeparator(number: string): DecimalSeparator | null {
  const separators: string[] = number.match(/[.,]/g) ?? [];
  const lastSeparator = separators.at(-1);
  if (lastSeparator === undefined || AMBIGUOUS_NUMBER_PATTERN.test(number)) return null;
  const isGroupSeparator = separators.indexOf(lastSeparator) < separators.length - 1;
  return (lastSeparator === '.') === isGroupSeparator ? ',' : '.';
}

export type DecimalSeparatorEvidence = { separator: DecimalSeparator } | { example: string };

/** Finds the separator that the unambiguous `numbers` agree on, or a number that cannot be read without one. */
export function inferDecimalSeparator(numbers: string[]): DecimalSeparatorEvidence {
  const ambiguousNumbers = numbers.filter((number) => AMBIGUOUS_NUMBER_PATTERN.test(number));
  const [example] = ambiguousNumbers;
  if (example === undefined) return { separator: '.' };
  const [separator, ...others] = new Set(numbers.map(findDecimalSeparator).filter((entry) => entry !== null));
  if (!separator || others.length > 0) return { example };
  // Three decimals are rarer than a table typed in two styles, so `12.5` does not prove that `1.150` is about one.
  const threeDecimalNumber = ambiguousNumbers.find((number) => number.includes(separator));
  return threeDecimalNumber === undefined ? { separator } : { example: threeDecimalNumber };
}

/** Rewrites a number of the form `1.150` so that it reads the same in every locale. */
function disambiguateNumber(number: string, decimalSeparator: DecimalSeparator): string {
  if (!/^\d+[.,]\d{3}$/.test(number)) return number;
  const separator = AMBIGUOUS_NUMBER_PATTERN.exec(number)?.[1] ?? decimalSeparator;
  return separator === decimalSeparator ? `${number.replace(',', '.')}0` : number.replace(separator, '');
}

export function parseImportedAmount(
  number: string,
  currency: string,
  decimalSeparator: DecimalSeparator = '.',
): number | null {
  return parseAmount(disambiguateNumber(number, decimalSeparator), currency, 'en');
}
