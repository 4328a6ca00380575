import { findDates } from '@/domain/dateText/dateText';
import { listSymbolCurrencies } from '@/domain/import/vocabulary/currencySymbols';
import type { Cycle } from '@/domain/item';
import { parseAmount, type Money } from '@/domain/money';

import { createLabelFinder, getAlignedValue, getLineSuffix, groupValues, type LabelGroup, type Span } from './labels';
import { compileTerms } from './termPattern';
import {
  AMOUNT_LABEL_TERMS,
  CREDIT_NOTE_TERMS,
  CYCLE_TERMS,
  TAX_TERMS,
  type AmountRole,
} from './vocabulary/amountLabels';

export interface BillAmount {
  amount: Money;
  cycle?: Cycle;
}

interface AmountValue extends Span {
  /** With a decimal point and no grouping. */
  decimalText: string;
  /** The currencies that the adjacent symbol can stand for; empty without one. */
  currencies: string[];
  isNegative: boolean;
}

type AmountGroup = LabelGroup<AmountRole, AmountValue>;

const NUMBER_PATTERN = new RegExp(
  String.raw`(?<![\d.,/]\d|\d[.,/]|\d)(` +
    [
      // 1,234.56 and the Indian 1,23,456.78
      String.raw`\d{1,3}(?:,\d\d)*(?:[,']\d{3})+(?:\.\d\d)?`,
      // 1.234,56 and 1 234,56. In "1 234.56" the first number is more often a quantity.
      String.raw`\d{1,3}(?:[. ]\d{3})+(?:,\d\d)?`,
      String.raw`\d+(?:[.,]\d\d)?`,
    ].join('|') +
    String.raw`)([,./]-)?(?![.,]?\d| ?%)`,
  'g',
);
const SYMBOL = String.raw`[a-z]{0,2}[$€£¥₹元]|(?:[a-z]{2,4}|रु)\.?`;
const LEADING_SYMBOL_PATTERN = new RegExp(`(?<![a-z])(${SYMBOL}) ?-?$`);
const TRAILING_SYMBOL_PATTERN = new RegExp(`^ ?(${SYMBOL})(?![a-z])`);
const PAGE_SYMBOL_PATTERN = /[$€£¥₹元]|\b(?:eur|usd|gbp|chf|czk|pln|inr|cny|cad|aud|mxn|kc|zl|rs)\b/g;
/** Currency codes that are also words. */
const WORD_PATTERN = /^(?:all|bob|cup|gel|mad|mop|pen|sos|top|try|ft|fr)\.?$/;
const MAX_SYMBOL_LENGTH = 7;

const findLabels = createLabelFinder(AMOUNT_LABEL_TERMS);
const CREDIT_NOTE_PATTERN = new RegExp(`^${compileTerms(CREDIT_NOTE_TERMS).source}(?!.*\\d[.,]\\d\\d\\b)`, 'm');
const CYCLE_PATTERNS = CYCLE_TERMS.map(([cycle, terms]) => ({ cycle, pattern: compileTerms(terms) }));
const TAX_PATTERNS = TAX_TERMS.map(([currency, terms]) => ({
  currency,
  pattern: compileTerms(terms),
}));

function matchSymbol(text: string, pattern: RegExp): { length: number; currencies: string[] } | null {
  const [match = '', symbol = ''] = pattern.exec(text) ?? [];
  const currencies = WORD_PATTERN.test(symbol) ? [] : listSymbolCurrencies(symbol.replace(/\.$/, ''));
  return currencies.length > 0 ? { length: match.length, currencies } : null;
}

/** Finds the numbers that have two decimals or a currency. */
function findAmountValues(text: string): AmountValue[] {
  const values: AmountValue[] = [];
  for (const match of text.matchAll(NUMBER_PATTERN)) {
    const [matchedText, number = '', wholeAmountSuffix] = match;
    const endIndex = match.index + matchedText.length;
    const prefixIndex = Math.max(values.at(-1)?.endIndex ?? 0, match.index - MAX_SYMBOL_LENGTH);
    const leading = matchSymbol(text.slice(prefixIndex, match.index), LEADING_SYMBOL_PATTERN);
    const suffix = text.slice(endIndex, endIndex + MAX_SYMBOL_LENGTH);
    const [, integer = number, fraction] = /^(.*)[.,](\d\d)$/.exec(number) ?? [];
    // In "1 $5.00" the symbol belongs to the second number.
    const trailing =
      leading || (!fraction && /^ \D{1,3} ?\d/.test(suffix)) ? null : matchSymbol(suffix, TRAILING_SYMBOL_PATTERN);
    if (!fraction && !leading && !trailing && !wholeAmountSuffix) continue;
    const startIndex = match.index - (leading?.length ?? 0);
    values.push({
      startIndex,
      endIndex: endIndex + (trailing?.length ?? 0),
      decimalText: `${integer.replace(/\D/g, '')}.${fraction ?? '00'}`,
      currencies: (leading ?? trailing)?.currencies ?? [],
      isNegative: text[match.index - 1] === '-' || text[startIndex - 1] === '-' || /^ ?cr\b/.test(suffix),
    });
  }
  return values;
}

/** Replaces each date by spaces, so that "amount due on 3 May 2027: 12.00" is a label and its value. */
function maskDates(text: string): string {
  return findDates(text)
    .filter((match) => match.hasDay)
    .reduce(
      (maskedText, { startIndex, endIndex }) =>
        maskedText.slice(0, startIndex) + ' '.repeat(endIndex - startIndex) + maskedText.slice(endIndex),
      text,
    );
}

/** A row of totals ends with the gross amount. */
function selectValue(group: AmountGroup, role: AmountRole): AmountValue | undefined {
  const [onlyRole, secondRole] = group.roles;
  if (onlyRole !== role || secondRole !== undefined || role === 'price') return getAlignedValue(group, role);
  const isOneCurrency = new Set(group.values.flatMap(({ currencies }) => currencies.slice(0, 1))).size <= 1;
  return isOneCurrency && role === 'total' ? findLargest(group.values) : group.values[0];
}

function findLargest(values: AmountValue[]): AmountValue | undefined {
  return [...values].sort((first, second) => Number(second.decimalText) - Number(first.decimalText))[0];
}

/** Reads "34.99 per month" without a label. Of several such prices none is known to be the contract's. */
function findOnlyRecurringValue(text: string, values: AmountValue[], groups: AmountGroup[]): AmountValue | undefined {
  const recurringValues = values.filter(
    (value) =>
      !groups.some((group) => group.values.includes(value)) &&
      CYCLE_PATTERNS.some(({ pattern }) => getLineSuffix(text, value.endIndex).trimStart().search(pattern) === 0),
  );
  return recurringValues.length === 1 ? recurringValues[0] : undefined;
}

/** A later deduction of the whole total is its payment. Any other leaves a different amount to pay. */
function isReduced(total: AmountValue, deductions: AmountValue[]): boolean {
  return deductions.some(
    ({ startIndex, decimalText }) => startIndex > total.startIndex && decimalText !== total.decimalText,
  );
}

function selectCurrency(text: string, value: AmountValue, defaultCurrency: string): string {
  const pageCurrencies = (text.match(PAGE_SYMBOL_PATTERN) ?? []).map(listSymbolCurrencies);
  const taxCurrencies = TAX_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(({ currency }) => currency);
  const candidates = value.currencies.length > 0 ? value.currencies : (pageCurrencies[0] ?? taxCurrencies);
  const namedCurrencies = [
    ...pageCurrencies.filter((currencies) => currencies.length === 1).flat(),
    ...(/[\u4e00-\u9fff]/.test(text) && !/[\u3040-\u30ff]/.test(text) ? ['CNY'] : []),
    ...taxCurrencies,
    defaultCurrency,
  ];
  return namedCurrencies.find((currency) => candidates.includes(currency)) ?? candidates[0] ?? defaultCurrency;
}

/**
 * Reads the amount to pay, or else the total, or else a recurring price, from normalized text. With `isContract` the price
 * precedes the total, because a contract's totals are sums insured, deposits and whole loans.
 */
export function readBillAmount(pageText: string, isContract: boolean, defaultCurrency: string): BillAmount | null {
  if (CREDIT_NOTE_PATTERN.test(pageText)) return null;
  const text = maskDates(pageText);
  const values = findAmountValues(text);
  const groups = groupValues(text, findLabels(text), values);
  const listValues = (role: AmountRole): AmountValue[] =>
    groups.flatMap((group) => selectValue(group, role) ?? []).filter((value) => Number(value.decimalText) > 0);
  const deductions = listValues('deduction');
  const listFinalValues = (role: AmountRole): AmountValue[] =>
    listValues(role).filter((total) => !isReduced(total, deductions));
  const [gross] = listFinalValues('gross');
  const price = listValues('price')[0] ?? findOnlyRecurringValue(text, values, groups);
  const value =
    listValues('payable')[0] ??
    (isContract ? (price ?? gross) : (gross ?? findLargest(listFinalValues('total')) ?? price));
  if (!value || value.isNegative) return null;

  const currency = selectCurrency(text, value, defaultCurrency);
  const amountMinor = parseAmount(value.decimalText, currency, 'en');
  if (amountMinor === null) return null;
  const label = groups.find((group) => group.values.includes(value))?.labels.at(-1) ?? value;
  const phrase = `${text.slice(label.startIndex, label.endIndex)} ${getLineSuffix(text, value.endIndex)}`;
  return {
    amount: { amountMinor, currency },
    cycle: CYCLE_PATTERNS.find(({ pattern }) => pattern.test(phrase))?.cycle,
  };
}
