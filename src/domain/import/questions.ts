import { inferDateOrder } from '@/domain/dateText/dateText';
import type { Cycle, IsoDate } from '@/domain/item';
import { getCurrencyDigits } from '@/domain/money';

import { inferDecimalSeparator } from './amountText';
import { appendYear } from './cellText';
import { getStatedClassification } from './rowCategory';
import { isTotalRow } from './rowConversion';
import { hasImpliedCycle } from './rowPrice';
import { getCurrencySymbol, readSheetRows, type SheetRow } from './rowReader';
import type { ColumnMapping, ImportConventions, ImportField, ImportQuestion, ImportTable, TableFormat } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';

export const CYCLE_OPTIONS: Cycle[] = ['monthly', 'yearly', 'quarterly', 'weekly', 'one_time'];

const MAX_CURRENCY_OPTION_COUNT = 4;
/** A column of noise must not become hundreds of questions. Rows with a further symbol are listed as problems. */
const MAX_CURRENCY_QUESTION_COUNT = 12;
const MAX_DATE_TEXT_LENGTH = 60;
const ORDER_DEPENDENT_DATE_PATTERN = /^\d\d?[/-]\d\d?[/-]\d/;
const DATE_FIELDS: ImportField[] = [
  'nextDate',
  'startDate',
  'previousDate',
  'termEndDate',
  'trialEndDate',
  'finalPaymentDate',
  'cancellationDate',
];

export interface TableAnalysis {
  /** What the file settles by itself. */
  conventions: ImportConventions;
  questions: ImportQuestion[];
}

function listCurrencyQuestions(pricedRows: SheetRow[]): ImportQuestion[] {
  const examplesBySymbol = new Map<string, string>();
  for (const row of pricedRows) {
    const symbol = getCurrencySymbol(row);
    if (symbol !== null && !examplesBySymbol.has(symbol)) examplesBySymbol.set(symbol, row.values.name);
  }
  const fileCurrencies = [...new Set([...examplesBySymbol.keys()].flatMap(listSymbolCurrencies))];

  return [...examplesBySymbol]
    .filter(([symbol]) => listSymbolCurrencies(symbol).length !== 1)
    .slice(0, MAX_CURRENCY_QUESTION_COUNT)
    .map(([symbol, example]) => {
      const options = symbol === '' ? fileCurrencies : listSymbolCurrencies(symbol);
      return { type: 'currency', symbol, options: options.slice(0, MAX_CURRENCY_OPTION_COUNT), example };
    });
}

/** A day and month without a year count only where no whole date shows the order: 12/27 may be a card's expiry. */
function listDateTexts(rows: SheetRow[], today: IsoDate): string[] {
  const texts = rows
    .flatMap(({ values }) => DATE_FIELDS.map((field) => values[field]))
    .filter((text) => text !== '' && text.length <= MAX_DATE_TEXT_LENGTH);
  if (texts.some((text) => ORDER_DEPENDENT_DATE_PATTERN.test(text))) return texts;
  const year = Number(today.slice(0, 4));
  return [...texts, ...rows.flatMap(({ values }) => appendYear(values.nextDate, year) ?? [])];
}

/** Foredue writes three decimals only for a currency that has them; otherwise a spreadsheet app saved the file again. */
function isWrittenWithPoint(format: TableFormat, pricedRows: SheetRow[]): boolean {
  if (format !== 'foredue') return format !== 'spreadsheet';
  return pricedRows.every(
    ({ price, statedSymbol }) =>
      !/[.,]\d{3}$/.test(price?.amount.number ?? '') || getCurrencyDigits(statedSymbol ?? '') === 3,
  );
}

function areMostAmountsNegative(pricedRows: SheetRow[]): boolean {
  const amounts = pricedRows.filter(({ price }) => /[1-9]/.test(price?.amount.number ?? ''));
  const negativeCount = amounts.filter(({ price }) => price?.amount.isNegative).length;
  return negativeCount > 0 && negativeCount * 2 >= amounts.length;
}

/** Lists what must be asked, once each, before the rows can be read without a guess. */
export function analyzeTable(table: ImportTable, mapping: ColumnMapping, today: IsoDate): TableAnalysis {
  const rows = readSheetRows(table, mapping).filter((row) => row.values.name !== '' && !isTotalRow(row));
  const pricedRows = rows.filter((row) => row.price && getStatedClassification(row).kind !== 'document');
  const conventions: ImportConventions = { areCostsNegative: areMostAmountsNegative(pricedRows) };
  const questions: ImportQuestion[] = [];

  const dates = inferDateOrder(listDateTexts(rows, today));
  if ('order' in dates) conventions.dateOrder = dates.order;
  else questions.push({ type: 'dateOrder', ...dates });

  const decimals = inferDecimalSeparator(pricedRows.map(({ price }) => price?.amount.number ?? ''));
  if ('separator' in decimals) conventions.decimalSeparator = decimals.separator;
  else if (decimals.example.includes('.') && isWrittenWithPoint(table.format, pricedRows)) {
    conventions.decimalSeparator = '.';
  } else questions.push({ type: 'decimalSeparator', ...decimals });

  questions.push(...listCurrencyQuestions(pricedRows));

  // An amount without a cycle would be left out of the totals. Foredue's own export means exactly that.
  const rowWithoutCycle = pricedRows.find((row) => row.cycleText === '' && !hasImpliedCycle(row));
  if (rowWithoutCycle && table.format !== 'foredue') {
    questions.push({ type: 'cycle', example: rowWithoutCycle.values.name });
  }
  return { conventions, questions };
}

export function isAnswered(question: ImportQuestion, answers: ImportConventions): boolean {
  switch (question.type) {
    case 'dateOrder':
      return answers.dateOrder !== undefined;
    case 'decimalSeparator':
      return answers.decimalSeparator !== undefined;
    case 'currency':
      return answers.currenciesBySymbol?.[question.symbol] !== undefined;
    case 'cycle':
      return answers.defaultCycle !== undefined;
  }
}
