import { isDueDateKey } from '@/domain/charges';
import { getDaysBetween } from '@/domain/dates';
import type { IsoDate, ItemFields } from '@/domain/item';
import { listOwedEarlierDates } from '@/domain/schedule';

import { findMaximum } from '../collections';
import type { Debit } from '../types';
import { getDueWindow, isSamePaymentDate } from './itemSchedule';

export interface KeyedDebit {
  debit: Debit;
  /** The debit's key in the item's `charges`. */
  key: IsoDate;
  /** True when an earlier statement has recorded it. */
  isRecorded: boolean;
}

/**
 * Finds each debit's key: the one that it already has, else that of a charge that the user or a schedule edit
 * recorded for the same cycle, else `dueDates` at its index. So no cycle gets two entries.
 */
export function assignChargeKeys(item: ItemFields, debits: Debit[], dueDates: IsoDate[]): KeyedDebit[] {
  const entries = Object.entries(item.charges).filter(([key]) => isDueDateKey(key));
  const confirmedEntries = entries.filter(([, charge]) => charge.source === 'statement');
  const keysByPayment = new Map(confirmedEntries.map(([key, { paidDate }]) => [paidDate, key]));
  const usedKeys = new Set(confirmedEntries.map(([key]) => key));
  const openKeys = [...entries.map(([key]) => key), ...listOwedEarlierDates(item)].filter((key) => !usedKeys.has(key));

  return debits.map((debit, index) => {
    const recordedKey = keysByPayment.get(debit.date);
    if (recordedKey) return { debit, key: recordedKey, isRecorded: true };
    const dueDate = dueDates[index]!;
    const { from, to } = getDueWindow(item, dueDate);
    const candidates = openKeys.filter((key) => key >= from && key <= to && !usedKeys.has(key));
    const key = findMaximum(candidates, (candidate) => -Math.abs(getDaysBetween(candidate, dueDate))) ?? dueDate;
    const { amountMinor, paidDate } = item.charges[key] ?? {};
    const isRecorded =
      usedKeys.has(key) && amountMinor === debit.amountMinor && isSamePaymentDate(paidDate ?? key, debit.date);
    const freeKey = usedKeys.has(key) && !isRecorded ? debit.date : key;
    usedKeys.add(freeKey);
    return { debit, key: freeKey, isRecorded };
  });
}
