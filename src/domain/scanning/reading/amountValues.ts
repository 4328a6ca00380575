// Finds the amounts in normalized text, and their currency.
import { listSymbolCurrencies } from '@/domain/import/vocabulary/currencySymbols';

import { getLineSuffix, type Span } from './labels';
import { compileTerms } from './termPattern';
import { CREDIT_SUFFIX_TERMS, TAX_TERMS } from './vocabulary/amountLabels';

export interface AmountValue extends Span {
  /** The amount without its sign, times 100 in any currency. */
  hundredths: number;
  /** The currencies that the adjacent symbol can stand for; empty without one. */
  currencies: string[];
  isNegative: boolean;
}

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

const CREDIT_SUFFIX_PATTERN = new RegExp(`^[ (]*${compileTerms(CREDIT_SUFFIX_TERMS).source}`);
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
export function findAmountValues(text: string): AmountValue[] {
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
    const symbolEndIndex = endIndex + (trailing?.length ?? 0);
    const isCredit = CREDIT_SUFFIX_PATTERN.test(getLineSuffix(text, symbolEndIndex));
    values.push({
      startIndex,
      endIndex: symbolEndIndex,
      hundredths: Number(`${integer.replace(/\D/g, '')}${fraction ?? '00'}`),
      currencies: (leading ?? trailing)?.currencies ?? [],
      isNegative: text[match.index - 1] === '-' || text[startIndex - 1] === '-' || isCredit,
    });
  }
  return values;
}

export function selectCurrency(text: string, value: AmountValue, defaultCurrency: string): string {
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
