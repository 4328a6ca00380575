import { splitAmount } from '@/domain/import/amountText';

import { MAX_TRANSACTION_COUNT, StatementError } from '../errors';
import type { StatementRecord, StatementSource } from './types';

export type MarkupEntry = Omit<StatementRecord, 'rowNumber' | 'amount'> & { amountText: string; currency: string };

export interface MarkupCollector {
  listSources(): StatementSource[];
  addEntry(accountKey: string, entry: MarkupEntry): void;
}

/** Collects the entries of an OFX or CAMT file by account. Both formats fix the order of dates and the sign. */
export function createMarkupCollector(): MarkupCollector {
  const sourcesByAccount = new Map<string, StatementSource>();
  let rowNumber = 0;

  function addEntry(accountKey: string, entry: MarkupEntry): void {
    const { dateText, amountText, currency, direction, descriptor, details, typeText } = entry;
    rowNumber += 1;
    if (rowNumber > MAX_TRANSACTION_COUNT) throw new StatementError('tooManyTransactions');
    const source = sourcesByAccount.get(accountKey) ?? {
      accountKey,
      records: [],
      unreadRows: [],
      conventions: { dateOrder: 'yearFirst', decimalSeparator: '.', positiveDirection: 'in' },
    };
    sourcesByAccount.set(accountKey, source);
    // OFX allows a decimal comma and no thousands separator.
    const amount = splitAmount(amountText.includes('.') ? amountText : amountText.replace(',', '.'));
    if (!amount) {
      source.unreadRows.push({ rowNumber, value: amountText });
      return;
    }
    amount.symbol = currency;
    source.records.push({ rowNumber, dateText, amount, direction, descriptor, details, typeText });
  }

  return { addEntry, listSources: () => [...sourcesByAccount.values()] };
}
