import { createDateParser } from '@/domain/dateText/dateText';
import { parseImportedAmount } from '@/domain/import/amountText';
import type { ProgressCallback } from '@/domain/import/files/progress';
import { listSymbolCurrencies } from '@/domain/import/vocabulary/currencySymbols';

import { StatementError } from '../errors';
import { forEachWithProgress } from '../progress';
import type { Statement, Transaction } from '../types';
import type { StatementConventions, StatementRecord, StatementSource, UnreadRow } from './types';

/** With more unread rows than this share, the columns were misunderstood and the rest cannot be trusted. */
const MAX_UNREAD_SHARE = 0.3;

function isMoneyOut({ direction, amount }: StatementRecord, { positiveDirection }: StatementConventions): boolean {
  return direction ? direction === 'out' : amount.isNegative !== (positiveDirection === 'out');
}

/** Rejects with `StatementError` when too many rows cannot be read. */
export async function convertRecords(
  source: StatementSource,
  conventions: StatementConventions,
  onProgress: ProgressCallback,
): Promise<{ statement: Statement; unreadRows: UnreadRow[] }> {
  const parseDate = createDateParser(conventions.dateOrder ?? 'dayFirst');
  const currenciesBySymbol = new Map(Object.entries(conventions.currenciesBySymbol ?? {}));
  const transactions: Transaction[] = [];
  const unreadRows = [...source.unreadRows];

  await forEachWithProgress(source.records, onProgress, (record) => {
    const { rowNumber, dateText, amount, descriptor, details, typeText } = record;
    const date = parseDate(dateText);
    const currency = currenciesBySymbol.get(amount.symbol) ?? listSymbolCurrencies(amount.symbol)[0];
    const size = currency ? parseImportedAmount(amount.number, currency, conventions.decimalSeparator) : null;
    if (date === null || !currency || size === null) {
      unreadRows.push({ rowNumber, value: date === null ? dateText : `${amount.number} ${amount.symbol}`.trim() });
    } else if (size > 0) {
      currenciesBySymbol.set(amount.symbol, currency);
      const amountMinor = isMoneyOut(record, conventions) ? -size : size;
      transactions.push({ date, amountMinor, currency, descriptor, details, typeText });
    }
  });

  unreadRows.sort((first, second) => first.rowNumber - second.rowNumber);
  if (unreadRows.length > MAX_UNREAD_SHARE * (transactions.length + unreadRows.length)) {
    throw new StatementError('unreadableRows', unreadRows[0]);
  }
  return { statement: { accountKey: source.accountKey, transactions }, unreadRows };
}
