import { addDays, addMonths } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

/** `amount` is what left the account. */
export type Payment = [date: IsoDate, text: string, amount: number, type?: string];

export const STATEMENT_END_DATE = '2027-01-10';

/** Lists one payment per amount, a month apart, the last one on `lastDate`. */
export function listMonthlyPayments(text: string, lastDate: IsoDate, amounts: number[], type?: string): Payment[] {
  return amounts.map((amount, index) => [addMonths(lastDate, index + 1 - amounts.length), text, amount, type]);
}

/** Lists one payment per amount, `gapDays` apart, the last one on `lastDate`. */
export function listSpacedPayments(text: string, lastDate: IsoDate, gapDays: number, amounts: number[]): Payment[] {
  return amounts.map((amount, index) => [addDays(lastDate, (index + 1 - amounts.length) * gapDays), text, amount]);
}

export function repeatAmount(amount: number, count: number): number[] {
  return Array.from({ length: count }, () => amount);
}

/** Builds a CSV statement in EUR. Three purchases fix its end. */
export function buildStatement(payments: Payment[], endDate: IsoDate = STATEMENT_END_DATE): string {
  const purchases = ['Kiosk', 'Florist', 'Cinema'].map((text, index): Payment => [endDate, text, 12 + index]);
  const lines = [...payments, ...purchases].map(([date, text, amount, type = '']) =>
    [date, `"${text}"`, type, (-amount).toFixed(2)].join(),
  );
  return ['Date,Description,Type,Amount (EUR)', ...lines].join('\n');
}
