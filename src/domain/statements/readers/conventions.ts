// Settles how one account's dates, amounts and signs are written, or lists what must be asked.
import { inferDateOrder } from '@/domain/dateText/dateText';
import { inferDecimalSeparator } from '@/domain/import/amountText';
import type { ProgressCallback } from '@/domain/import/files/progress';
import { listSymbolCurrencies } from '@/domain/import/vocabulary/currencySymbols';

import { forEachWithProgress } from '../progress';
import { CARD_REPAYMENT_PATTERN, INCOME_PATTERN } from '../vocabulary/cellTerms';
import type { Direction, StatementConventions, StatementQuestion, StatementRecord, StatementSource } from './types';

const DATE_SAMPLE_SIZE = 100;
const MAX_CURRENCY_OPTION_COUNT = 4;
/** Further unknown symbols are damaged cells, and their rows are reported as unread. */
const MAX_CURRENCY_QUESTION_COUNT = 3;

export interface AccountAnalysis {
  sources: StatementSource[];
  conventions: StatementConventions;
  questions: StatementQuestion[];
}

interface Evidence {
  dateTexts: Set<string>;
  /** One number for each position of the separators. */
  numbersByShape: Map<string, string>;
  recordsBySymbol: Map<string, StatementRecord>;
  negativeCount: number;
  /** Amounts with no sign, flag or column that tells their direction. */
  unsignedRecords: StatementRecord[];
  markedDirections: Set<Direction>;
  hasCardRepayment: boolean;
  hasUnsignedIncome: boolean;
}

async function collectEvidence(records: StatementRecord[], onProgress: ProgressCallback): Promise<Evidence> {
  const evidence: Evidence = {
    dateTexts: new Set(),
    numbersByShape: new Map(),
    recordsBySymbol: new Map(),
    negativeCount: 0,
    unsignedRecords: [],
    markedDirections: new Set(),
    hasCardRepayment: false,
    hasUnsignedIncome: false,
  };
  await forEachWithProgress(records, onProgress, (record) => {
    const { number, symbol, isNegative } = record.amount;
    evidence.dateTexts.add(record.dateText);
    evidence.numbersByShape.set(
      `${number[0] === '0'} ${number.length} ${number.indexOf('.')} ${number.indexOf(',')}`,
      number,
    );
    if (!evidence.recordsBySymbol.has(symbol)) evidence.recordsBySymbol.set(symbol, record);
    if (record.direction) evidence.markedDirections.add(record.direction);
    else if (isNegative) evidence.negativeCount += 1;
    else evidence.unsignedRecords.push(record);
    if (record.direction) return;
    if (isNegative) evidence.hasCardRepayment ||= CARD_REPAYMENT_PATTERN.test(record.descriptor);
    else evidence.hasUnsignedIncome ||= INCOME_PATTERN.test(record.descriptor);
  });
  return evidence;
}

/** A household pays more often than it is paid, so mostly positive amounts need further evidence or a question. */
function inferPositiveDirection(evidence: Evidence): Direction | undefined {
  const { negativeCount, unsignedRecords, markedDirections, hasCardRepayment, hasUnsignedIncome } = evidence;
  if (unsignedRecords.length <= negativeCount || (negativeCount > 0 && hasUnsignedIncome)) return 'in';
  if (negativeCount === 0 && markedDirections.size === 1) return markedDirections.has('in') ? 'out' : 'in';
  return hasCardRepayment ? 'out' : undefined;
}

function listCurrencyQuestions({ recordsBySymbol }: Evidence): StatementQuestion[] {
  return [...recordsBySymbol]
    .map(([symbol, record]) => ({ symbol, record, options: listSymbolCurrencies(symbol) }))
    .filter(({ options }) => options.length !== 1)
    .slice(0, MAX_CURRENCY_QUESTION_COUNT)
    .map(({ symbol, record, options }) => ({
      type: 'currency',
      symbol,
      options: options.slice(0, MAX_CURRENCY_OPTION_COUNT),
      example: record.descriptor,
    }));
}

function sampleEvenly(texts: string[]): string[] {
  const step = Math.ceil(texts.length / DATE_SAMPLE_SIZE);
  return texts.filter((_, index) => index % step === 0);
}

/** `sources` share an `accountKey`, so what one file proves holds for the others. */
export async function analyzeAccount(
  sources: StatementSource[],
  onProgress: ProgressCallback,
): Promise<AccountAnalysis> {
  const evidence = await collectEvidence(
    sources.flatMap((source) => source.records),
    onProgress,
  );
  const conventions = { ...sources[0]?.conventions };
  const questions: StatementQuestion[] = [];

  if (!conventions.dateOrder) {
    const dates = inferDateOrder(sampleEvenly([...evidence.dateTexts]));
    if ('order' in dates) conventions.dateOrder = dates.order;
    else questions.push({ type: 'dateOrder', ...dates });
  }
  if (!conventions.decimalSeparator) {
    const decimals = inferDecimalSeparator([...evidence.numbersByShape.values()]);
    if ('separator' in decimals) conventions.decimalSeparator = decimals.separator;
    else questions.push({ type: 'decimalSeparator', ...decimals });
  }
  questions.push(...listCurrencyQuestions(evidence));

  conventions.positiveDirection ??= inferPositiveDirection(evidence);
  const [example] = evidence.unsignedRecords;
  if (!conventions.positiveDirection && example) {
    questions.push({ type: 'positiveDirection', example: example.descriptor, amountText: example.amount.number });
  }
  return { sources, conventions, questions };
}
