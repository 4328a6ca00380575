// Reads a budget that has one column per month, filled with amounts or ticks.
import { MONTHS_PER_YEAR } from '@/domain/dates';

import { readAmountCell, readMonthName } from './cellText';
import { splitHeaderWords } from './headerText';
import type { ImportTable } from './types';
import { findAnswer } from './vocabulary/values';

const MIN_MONTH_COLUMN_COUNT = 3;

export interface MonthColumn {
  index: number;
  /** From 1 to 12. */
  month: number;
}

function readHeaderMonth(header: string): number | null {
  const [word = '', ...otherWords] = splitHeaderWords(header);
  return otherWords.every((year) => /^\d+$/.test(year)) ? readMonthName(word) : null;
}

/** Lists the columns headed by a month's name, or by all numbers from 1 to 12. */
export function listMonthColumns({ headers }: ImportTable): MonthColumn[] {
  const numberedColumns = Array.from({ length: MONTHS_PER_YEAR }, (_, offset) => ({
    index: headers.indexOf(String(offset + 1)),
    month: offset + 1,
  }));
  if (numberedColumns.every(({ index }) => index !== -1)) return numberedColumns;
  const namedColumns = headers.flatMap((header, index) => {
    const month = readHeaderMonth(header);
    return month === null ? [] : { index, month };
  });
  return namedColumns.length >= MIN_MONTH_COLUMN_COUNT ? namedColumns : [];
}

export function hasNonZeroAmount(cell: string): boolean {
  return /[1-9]/.test(readAmountCell(cell)?.amount.number ?? '');
}

/** Returns the row's last amount in `columns`, or the empty string. */
export function findLatestMonthAmount(cells: string[], columns: MonthColumn[]): string {
  return columns.map(({ index }) => cells[index] ?? '').findLast(hasNonZeroAmount) ?? '';
}

/**
 * Lists the months in which a row is paid, or none for every month. `columns` are those that any row has filled.
 * A run up to the last of them is a contract that began during the year.
 */
export function listPaidMonths(cells: string[], columns: MonthColumn[]): number[] {
  const isPaid = ({ index }: MonthColumn): boolean =>
    findAnswer(cells[index] ?? '') === 'yes' || hasNonZeroAmount(cells[index] ?? '');
  const paidColumns = columns.filter(isPaid);
  const isRunToEnd = paidColumns.length > 1 && columns.slice(-paidColumns.length).every(isPaid);
  const isMostlyPaid = paidColumns.length * 2 > columns.length;
  const hasEvidence = columns.length >= (isMostlyPaid ? MONTHS_PER_YEAR : MONTHS_PER_YEAR / 2);
  return isRunToEnd || !hasEvidence ? [] : [...new Set(paidColumns.map(({ month }) => month))];
}
