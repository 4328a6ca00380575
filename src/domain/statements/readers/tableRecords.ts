import { type AmountText, splitAmount } from '@/domain/import/amountText';
import type { ProgressCallback } from '@/domain/import/files/progress';
import { isFilled } from '@/domain/import/files/rowCollector';
import type { TableRow } from '@/domain/import/types';
import { listSymbolCurrencies } from '@/domain/import/vocabulary/currencySymbols';

import { MAX_TRANSACTION_COUNT, StatementError } from '../errors';
import { forEachWithProgress } from '../progress';
import { findDirection, findRowKind } from '../vocabulary/cellTerms';
import type { TableLayout } from './tableLayout';
import type { Direction, StatementRecord, StatementSource } from './types';

const TIME_SUFFIX_PATTERN = /[ T]\d\d?:\d\d.*/;
const CREDIT_MARK_PATTERN = /\+|cr\W*$/i;
const CURRENCY_MARK_PATTERN = /\b[A-Z]{3}\b|[€£₹$]|Kč|zł|元/g;
/** Longer text is a payee, so the lookup of summary and status terms skips it. */
const MAX_TERM_LENGTH = 24;

type RowAmount = Pick<StatementRecord, 'amount' | 'direction'>;

/** Memoizes a lookup for cells, which repeat down a column. */
function createCellLookup<Value>(lookup: (text: string) => Value | undefined): (text: string) => Value | undefined {
  const valuesByText = new Map<string, Value | undefined>();
  return (text) => {
    if (text.length > MAX_TERM_LENGTH) return undefined;
    if (!valuesByText.has(text)) valuesByText.set(text, lookup(text));
    return valuesByText.get(text);
  };
}

function getCell(cells: string[], index: number | undefined): string {
  return (index === undefined ? undefined : cells[index]?.trim()) ?? '';
}

function joinCells(cells: string[], indexes: number[]): string {
  return indexes
    .map((index) => getCell(cells, index))
    .filter(Boolean)
    .join('\n');
}

/** Finds the currency that the amount's header names, or the only one that the rows above the header name. */
function findTableSymbol(rows: TableRow[], layout: TableLayout): string {
  const listSymbols = (text: string): string[] =>
    [...new Set(text.match(CURRENCY_MARK_PATTERN))].filter((symbol) => listSymbolCurrencies(symbol).length > 0);
  const leadingRows = rows.slice(0, layout.startIndex);
  const [headerSymbol] = listSymbols(getCell(leadingRows.at(-1)?.cells ?? [], layout.amounts[0]));
  // Words such as ALL and TOP are currency codes too, so a code in a title counts only alone or after a number.
  const titleCells = leadingRows.flatMap(({ cells }) => cells.map((cell) => cell.trim()));
  const titleSymbols = listSymbols(titleCells.filter((cell) => cell.length <= 3 || splitAmount(cell)).join(' '));
  return headerSymbol ?? (titleSymbols.length === 1 ? titleSymbols[0]! : '');
}

/** Returns null for a row that moved no money, and the cell's text for an amount that cannot be read. */
function readAmount(cells: string[], layout: TableLayout, flag: Direction | undefined): RowAmount | string | null {
  for (const [position, index] of layout.amounts.entries()) {
    const text = getCell(cells, index);
    if (text.length <= 1 && !/\d/.test(text)) continue;
    const amount: AmountText | null = splitAmount(text);
    if (!amount) return text;
    if (!/[1-9]/.test(amount.number)) continue;
    if (layout.amounts.length === 2) return { amount, direction: position === 0 ? 'out' : 'in' };
    return { amount, direction: flag ?? (CREDIT_MARK_PATTERN.test(text) ? 'in' : null) };
  }
  return null;
}

export async function readTableRecords(
  rows: TableRow[],
  layout: TableLayout,
  onProgress: ProgressCallback,
): Promise<StatementSource> {
  const getRowKind = createCellLookup(findRowKind);
  const getFlag = createCellLookup(findDirection);
  const tableSymbol = findTableSymbol(rows, layout);
  const [tableCurrency = ''] = listSymbolCurrencies(tableSymbol);
  // The table's currency also settles a symbol that several currencies share.
  const getSymbol = createCellLookup((symbol) =>
    symbol === '' || listSymbolCurrencies(symbol).includes(tableCurrency) ? tableSymbol : symbol,
  );
  const headerCells = layout.headers.length > 0 ? rows[layout.startIndex - 1]?.cells : undefined;
  const source: StatementSource = {
    accountKey: layout.headers.join() || `${layout.date} ${layout.amounts.join()}`,
    records: [],
    unreadRows: [],
    conventions: {},
  };

  await forEachWithProgress(rows.slice(layout.startIndex), onProgress, ({ rowNumber, cells }) => {
    const dateText = getCell(cells, layout.date).replace(TIME_SUFFIX_PATTERN, '');
    const descriptorIndex = layout.descriptors.find((index) => isFilled(cells[index]));
    const descriptor = getCell(cells, descriptorIndex);
    const isRepeatedHeader = headerCells !== undefined && cells[layout.date] === headerCells[layout.date];
    const kindCells = [
      descriptor,
      getCell(cells, layout.status),
      getCell(cells, layout.direction),
      /\d/.test(dateText) ? '' : dateText,
    ];
    if (isRepeatedHeader || kindCells.some(getRowKind)) return;

    const money = readAmount(cells, layout, getFlag(getCell(cells, layout.direction)));
    const previousRecord = source.records.at(-1);
    if (money === null) {
      // Some banks continue a description in a row of its own.
      if (dateText === '' && previousRecord?.rowNumber === rowNumber - 1) previousRecord.details += ` ${descriptor}`;
    } else if (typeof money === 'string') {
      if (/\d{2}/.test(dateText + money)) source.unreadRows.push({ rowNumber, value: money });
    } else if (cells.length > layout.columnCount && cells.slice(layout.columnCount).some(isFilled)) {
      source.unreadRows.push({ rowNumber, value: cells.join() });
    } else if (dateText !== '' || descriptor !== '') {
      const symbol = getCell(cells, layout.currency) || getSymbol(money.amount.symbol) || money.amount.symbol;
      source.records.push({
        rowNumber,
        dateText,
        amount: { ...money.amount, symbol },
        direction: money.direction,
        descriptor,
        details: joinCells(
          cells,
          layout.details.filter((index) => index !== descriptorIndex),
        ),
        typeText: `${joinCells(cells, layout.types)}${getCell(cells, layout.mandate) && ' mandate'}`,
      });
    }
    if (source.records.length > MAX_TRANSACTION_COUNT) throw new StatementError('tooManyTransactions');
  });
  return source;
}
