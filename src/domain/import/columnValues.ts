import {
  appendYear,
  isAmount,
  isDate,
  isPlaceholder,
  readCurrencyCell,
  readDateCell,
  readDayOfMonth,
  readMonthCell,
  readMonthList,
} from './cellText';
import { countCycleMonths, parseCycle } from './cycleText';
import type { ImportField, ImportTable, TableRow } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findAnswer, findCategory, findKeyword, findStatus, findWeekday } from './vocabulary/values';

const SAMPLE_SIZE = 40;
/** Any leap year, so that 29 February counts as a day and month. */
const LEAP_YEAR = 2000;

/** Such an amount is not read, but its column is recognized so that its row is reported. */
const EXPONENT_PATTERN = /^\d[.,]\d+E[+-]\d+$/i;

type ValueTest = (cell: string) => boolean;

const isInteger: ValueTest = (cell) => /^\d{1,3}(?:[.,]0+)?$/.test(cell.normalize('NFKC'));
const isWholeDate: ValueTest = (cell) => isDate(cell) || readDateCell(cell) !== null;
const isDateOrYear: ValueTest = (cell) => isWholeDate(cell) || /^(?:19|20)\d\d$/.test(cell);
const isAnswer: ValueTest = (cell) => findAnswer(cell) !== undefined;
/** A unit such as "weeks" counts too, since its count can stand in another column. */
const isCycle: ValueTest = (cell) => (parseCycle(cell) ?? parseCycle(`1 ${cell}`)) !== null;
const isPrice: ValueTest = (cell) => isAmount(cell) || findKeyword(cell) === 'varies' || findKeyword(cell) === 'free';

function isDueDate(cell: string): boolean {
  const isMonth = (readMonthCell(cell) ?? (/\d/.test(cell) ? null : readMonthCell(`${cell} ${LEAP_YEAR}`))) !== null;
  const isDay = readDayOfMonth(cell) !== null || findWeekday(cell) !== undefined;
  return isWholeDate(cell) || isMonth || isDay || isDate(appendYear(cell, LEAP_YEAR) ?? '');
}

function isLabel(cell: string): boolean {
  return !isAmount(cell.replace(/%$/, '')) && !isDueDate(cell) && !isCycle(cell) && !isAnswer(cell);
}

/** A field that is not listed takes any text. */
const VALUE_TESTS: Partial<Record<ImportField, ValueTest>> = {
  name: isLabel,
  nextDate: isDueDate,
  amount: isPrice,
  weeklyAmount: isPrice,
  monthlyAmount: isPrice,
  quarterlyAmount: isPrice,
  yearlyAmount: isPrice,
  currency: (cell) => listSymbolCurrencies(readCurrencyCell(cell) ?? '').length > 0,
  cycle: isCycle,
  cycleCount: isInteger,
  kind: (cell) => !isCycle(cell),
  status: (cell) => findStatus(cell) !== undefined,
  active: isAnswer,
  autoRenew: isAnswer,
  startDate: isDateOrYear,
  previousDate: isWholeDate,
  termEndDate: isDateOrYear,
  trialEndDate: isWholeDate,
  finalPaymentDate: isWholeDate,
  billingDay: (cell) => readDayOfMonth(cell) !== null,
  billingMonths: (cell) => readMonthList(cell) !== null,
  reminderDays: isInteger,
  paymentMethod: isLabel,
  holderName: isLabel,
  providerName: isLabel,
  warrantyLength: (cell) =>
    isInteger(cell) || countCycleMonths(parseCycle(cell) ?? { cycle: 'daily', cycleInterval: 1 }) !== null,
  providerPhone: (cell) => /^[+(]?\d[\d\s()/-]{5,}$/.test(cell),
  providerEmail: (cell) => cell.includes('@'),
};

/** What a column holds when nothing but its values can tell, tried in this order. */
const UNLABELLED_TESTS: [ImportField, ValueTest][] = [
  ['nextDate', (cell) => isDate(cell) || (readDayOfMonth(cell) !== null && !isAmount(cell))],
  ['cycle', isCycle],
  ['currency', (cell) => listSymbolCurrencies(cell).length > 0],
  ['status', (cell) => findStatus(cell) !== undefined],
  // A whole number without a currency could as well be an id or a count.
  ['amount', (cell) => (isAmount(cell) || EXPONENT_PATTERN.test(cell)) && !/^\d+(?:[.,]0)?$/.test(cell)],
  ['category', (cell) => findCategory(cell) !== undefined],
];

function isMajority(sample: string[], test: ValueTest): boolean {
  return sample.filter(test).length * 2 >= sample.length;
}

/** Without a header, title and footer rows are among the data. They fill at most half as many cells as an item. */
export function listSampleRows({ headers, rows }: ImportTable): TableRow[] {
  if (headers.some(Boolean)) return rows;
  const countFilledCells = ({ cells }: TableRow): number => cells.filter(Boolean).length;
  const maxCount = rows.reduce((count, row) => Math.max(count, countFilledCells(row)), 0);
  return rows.filter((row) => countFilledCells(row) * 2 > maxCount);
}

/** Returns the column's first values. */
export function sampleColumn(rows: TableRow[], columnIndex: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell && !isPlaceholder(cell) && sample.push(cell) === SAMPLE_SIZE) break;
  }
  return sample;
}

export function fitsField(sample: string[], field: ImportField): boolean {
  const test = VALUE_TESTS[field];
  if (!test) return true;
  // A status column mixes "Paid" and "Due" with the few values that end or pause an item.
  return field === 'status' ? sample.some(test) : isMajority(sample, test);
}

export function inferFieldFromValues(sample: string[]): ImportField | undefined {
  return sample.length > 0 ? UNLABELLED_TESTS.find(([, test]) => isMajority(sample, test))?.[0] : undefined;
}
