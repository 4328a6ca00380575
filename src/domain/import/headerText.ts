import { normalizeSearchText } from '@/domain/text';

import type { CycleAmountField, ImportField } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findFieldByHeader } from './vocabulary/headers';
import { AMOUNT_CYCLE_PATTERNS, HEADER_RULES, OTHER_CYCLE_PATTERN } from './vocabulary/headerWords';

const MAX_HEADER_LENGTH = 80;
const WORD_SEPARATOR_PATTERN = /[\s_\-–.,:;/()[\]?#*'’]+/;

/** How sure a match of a column to a field is. A higher value wins the field. */
export const CONFIDENCE = { values: 0, genericWord: 1, headerOnly: 2, word: 3, wholeHeader: 4 } as const;

export interface FieldCandidate {
  field: ImportField;
  confidence: number;
}

export interface HeaderMeaning {
  /** The likeliest first. */
  candidates: FieldCandidate[];
  /** True when it names something that no field holds, such as a balance, whatever its values look like. */
  isExcluded: boolean;
}

/** Splits `nextRun`, `abo_name` and `Price (EUR)` alike. */
export function splitHeaderWords(header: string): string[] {
  const spacedHeader = header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return spacedHeader.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

/** Returns the text that the patterns of `headerWords.ts` match. */
export function normalizeHeaderWords(header: string): string {
  return normalizeSearchText(splitHeaderWords(header).join(' '));
}

/** Returns the currency in "Price (EUR)", "cost_usd" or "€ per month", or the empty string. */
export function findHeaderSymbol(header: string): string {
  const words = splitHeaderWords(header);
  // ALL and TOP are currency codes too, so a leading word counts only when it is not all letters.
  const symbols = words.filter((word, index) => index > 0 || words.length === 1 || /[^a-z]/i.test(word));
  return symbols.filter((word) => listSymbolCurrencies(word).length > 0).at(-1) ?? '';
}

function findAmountField(words: string): CycleAmountField | 'amount' {
  const cycleField = AMOUNT_CYCLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  return cycleField && !OTHER_CYCLE_PATTERN.test(words) ? cycleField : 'amount';
}

/** Lists the fields that a header can mean, by the whole header and then by its words. */
export function interpretHeader(header: string): HeaderMeaning {
  const words = normalizeHeaderWords(header);
  const wholeHeaderField = findFieldByHeader(header);
  const rule = HEADER_RULES.find(({ pattern }) => pattern.test(words));
  const amountField = findAmountField(words);
  const confidence = rule?.isGeneric ? CONFIDENCE.genericWord : CONFIDENCE.word;
  // "Monthly" and "EUR" head a column of amounts without saying so.
  const impliesAmount = !rule && (amountField !== 'amount' || findHeaderSymbol(header) !== '');
  const wordFields = rule?.fields ?? (impliesAmount ? ['amount' as const] : []);

  const candidates = [
    ...(wholeHeaderField ? [{ field: wholeHeaderField, confidence: CONFIDENCE.wholeHeader }] : []),
    ...wordFields.map((field) => ({ field: field === 'amount' ? amountField : field, confidence })),
  ];
  return { candidates, isExcluded: rule?.fields.length === 0 };
}
