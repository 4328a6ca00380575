import type { AmountText } from '@/domain/import/amountText';
import type { ImportConventions, ImportQuestion } from '@/domain/import/types';

import type { Transaction } from '../types';

export type Direction = 'out' | 'in';

/** A transaction whose date and amount are still text, because reading them can depend on the other rows. */
export interface StatementRecord extends Pick<Transaction, 'descriptor' | 'details' | 'typeText'> {
  /** The row that a spreadsheet shows; in OFX and CAMT, the entry's position from 1. */
  rowNumber: number;
  dateText: string;
  amount: AmountText;
  /** Null where only the amount's sign tells it. */
  direction: Direction | null;
}

export interface UnreadRow {
  rowNumber: number;
  value: string;
}

export interface StatementConventions extends Omit<ImportConventions, 'defaultCycle'> {
  /** The direction of an amount without a minus sign. Card statements often write charges that way. */
  positiveDirection?: Direction;
}

export type StatementQuestion =
  Exclude<ImportQuestion, { type: 'cycle' }> | { type: 'positiveDirection'; example: string; amountText: string };

/** One account's records in one file or sheet. */
export interface StatementSource {
  accountKey: string;
  records: StatementRecord[];
  unreadRows: UnreadRow[];
  /** What the format or the layout settles. */
  conventions: StatementConventions;
}
