// Finds what each column of a statement holds, from its header and its values.
import { parseDate } from '@/domain/dateText/dateText';
import { splitAmount } from '@/domain/import/amountText';
import { isFilled } from '@/domain/import/files/rowCollector';
import { listSymbolCurrencies } from '@/domain/import/vocabulary/currencySymbols';
import { normalizeSearchText } from '@/domain/text';

import { findMaximum, getMedian, getShare } from '../collections';
import { findDirection } from '../vocabulary/cellTerms';
import { type ColumnRole, HEADER_RULES } from '../vocabulary/headerPatterns';

/** The header and the first transactions must lie within this many rows. */
export const LAYOUT_ROW_COUNT = 100;
const SAMPLE_ROW_COUNT = 40;
const MAX_HEADER_LENGTH = 60;
const DATE_SHAPE_PATTERN = /^(?=.{6,40}$).*\d.*\d.*\d/;
const WORD_PATTERN = /(?:^|[\s*/.-])[^\d\s.,:/+-]{2}(?!\d)/;

/** Column indexes. */
export interface TableLayout {
  /** Normalized; empty for a table without a recognized header. */
  headers: string[];
  /** The index of the first row after the header. */
  startIndex: number;
  columnCount: number;
  date: number;
  hasDates: boolean;
  /** One signed or flagged amount, or the debit column followed by the credit column. */
  amounts: [signed: number] | [debit: number, credit: number];
  direction: number | undefined;
  currency: number | undefined;
  status: number | undefined;
  mandate: number | undefined;
  hasBalance: boolean;
  /** A row's descriptor is the first of these cells that is filled; its details are the other `details` cells. */
  descriptors: number[];
  details: number[];
  types: number[];
}

interface Column {
  index: number;
  role: ColumnRole | undefined;
  rank: number;
  /** The filled cells of the sample. */
  values: string[];
}

function isDateText(text: string): boolean {
  return DATE_SHAPE_PATTERN.test(text) && (parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst')) !== null;
}

function isAmountText(text: string): boolean {
  const symbol = splitAmount(text)?.symbol;
  return symbol === '' || (symbol !== undefined && listSymbolCurrencies(symbol).length > 0);
}

function holdsMostly({ values }: Column, test: (text: string) => boolean): boolean {
  return getShare(values, test) >= 0.6;
}

export function normalizeHeader(cell: string): string {
  const words = cell.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeSearchText(words)
    .replace(/[\s_#"]+/g, ' ')
    .trim();
}

function findHeaderRank(header: string): number {
  return header === '' ? -1 : HEADER_RULES.findIndex(({ pattern }) => pattern.test(header));
}

function isHeaderRow(cells: string[]): boolean {
  if (cells.filter(isFilled).length < 3 || cells.some((cell) => isDateText(cell.trim()))) return false;
  const roles = cells.map((cell) => HEADER_RULES[findHeaderRank(normalizeHeader(cell))]?.role);
  return roles.includes('date') && roles.some((role) => role === 'amount' || role === 'debit' || role === 'credit');
}

function isTransactionRow(cells: string[]): boolean {
  const dateIndex = cells.findIndex((cell) => isDateText(cell.trim()));
  return dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && isAmountText(cell.trim()));
}

function listColumns(headers: string[], sample: string[][]): Column[] {
  const columnCount = Math.max(headers.length, ...sample.map((cells) => cells.length));
  // A description can continue in the columns after it, under empty headers.
  const lastHeaderIndex = headers.findLastIndex(Boolean);
  const lastRank = findHeaderRank(headers[lastHeaderIndex] ?? '');
  const trailingRank = HEADER_RULES[lastRank]?.role === 'details' ? lastRank : -1;
  return Array.from({ length: columnCount }, (_, index) => {
    const rank = index > lastHeaderIndex ? trailingRank : findHeaderRank(headers[index] ?? '');
    const values = sample.map((cells) => cells[index]?.trim() ?? '').filter(Boolean);
    return { index, role: HEADER_RULES[rank]?.role, rank, values };
  });
}

function selectColumns(columns: Column[], ...roles: ColumnRole[]): Column[] {
  return columns.filter(({ role }) => role && roles.includes(role)).sort((first, second) => first.rank - second.rank);
}

function findAmountsByHeader(columns: Column[]): Column[] {
  // A column that is empty in the sample can be filled further down; one of dashes has no digits either.
  const isUsable = ({ values }: Column): boolean =>
    values.some((text) => /\d/.test(text)) || values.every((text) => text.length === 1);
  const candidates = selectColumns(columns, 'amount');
  const amount = candidates.find((column) => holdsMostly(column, isAmountText)) ?? candidates.find(isUsable);
  const [debit, credit] = (['debit', 'credit'] as const).map((role) => selectColumns(columns, role).find(isUsable));
  const isSigned = amount?.values.some((text) => splitAmount(text)?.isNegative);
  if (debit && credit && !isSigned) return [debit, credit];
  return [amount ?? debit ?? credit].filter((column) => column !== undefined);
}

/** Without a header, money has decimals or a sign, and a balance follows the amount. */
function listMoneyColumns(columns: Column[]): Column[] {
  return columns.filter(
    (column) =>
      column.role === undefined &&
      holdsMostly(column, isAmountText) &&
      !holdsMostly(column, isDateText) &&
      column.values.some((text) => /[.,]\d\d?(?!\d)|^[-−(]/.test(text)),
  );
}

/** Two neighbours that never share a row are debits and credits, and a household has more debits. */
function findAmountsByValue([first, second]: Column[], rowCount: number): Column[] {
  if (!first) return [];
  if (!second || first.values.length + second.values.length > rowCount) return [first];
  return first.values.length >= second.values.length ? [first, second] : [second, first];
}

function findTextColumns(columns: Column[]): Pick<TableLayout, 'descriptors' | 'details' | 'types'> {
  const getIndexes = (selected: Column[]): number[] => selected.map((column) => column.index);
  const hasWords = (column: Column): boolean => column.values.some((text) => WORD_PATTERN.test(text));
  const countDistinct = (column: Column): number => new Set(column.values).size;
  const getLength = (column: Column): number => column.values.join().length;
  const unnamed = columns
    .filter((column) => column.role === undefined && hasWords(column) && !holdsMostly(column, isDateText))
    .sort((first, second) => countDistinct(second) - countDistinct(first) || getLength(second) - getLength(first));
  // A payee column without words holds account numbers.
  const namedPayees = selectColumns(columns, 'payee');
  const numberedPayees = namedPayees.filter((column) => column.values.length > 0 && !hasWords(column));
  const wordPayees = namedPayees.filter((column) => !numberedPayees.includes(column));
  const payees = wordPayees.length > 0 ? wordPayees : selectColumns(columns, 'name');
  const namedDetails = selectColumns(columns, 'details');
  const details = payees.length + namedDetails.length > 0 ? namedDetails : unnamed;
  const accounts = [...numberedPayees, ...selectColumns(columns, 'counterAccount')];
  const types = selectColumns(columns, 'type');
  return {
    descriptors: getIndexes([...payees, ...details, ...accounts, ...types]),
    details: getIndexes(details),
    types: getIndexes(types),
  };
}

/** Returns null unless `rows`, the first rows of a table, have a date and an amount column. */
export function findTableLayout(rows: string[][]): TableLayout | null {
  const headerIndex = rows.findIndex(isHeaderRow);
  const headers = rows[headerIndex]?.map(normalizeHeader) ?? [];
  const bodyRows = rows.slice(headerIndex + 1);
  const sample = (headerIndex === -1 ? bodyRows.filter(isTransactionRow) : bodyRows).slice(0, SAMPLE_ROW_COUNT);
  const columns = listColumns(headers, sample);

  const namedDateColumns = selectColumns(columns, 'date');
  const dateColumns =
    headerIndex === -1
      ? columns.filter((column) => holdsMostly(column, isDateText))
      : namedDateColumns.filter((column) => column.values.some(isDateText));
  const moneyColumns = headerIndex === -1 ? listMoneyColumns(columns) : [];
  const amounts = headerIndex === -1 ? findAmountsByValue(moneyColumns, sample.length) : findAmountsByHeader(columns);
  // A named column without a readable date is kept, so that the refusal can show its value.
  const date = dateColumns[0] ?? namedDateColumns[0];
  const [amount, credit] = amounts;
  if (!date || !amount) return null;

  const others = columns.filter((column) => !dateColumns.includes(column) && !amounts.includes(column));
  const direction = findMaximum(
    others.filter((column) => holdsMostly(column, (text) => findDirection(text) !== undefined)),
    (column) => column.values.filter(findDirection).length,
  );
  const currencies = others.filter(
    (column) =>
      (column.role ?? 'currency') === 'currency' &&
      holdsMostly(column, (text) => /^[A-Z]{3}$/.test(text) && listSymbolCurrencies(text).length > 0),
  );
  const currency = currencies.find((column) => column.index > amount.index) ?? currencies[0];
  return {
    headers,
    startIndex: headerIndex === -1 ? rows.indexOf(sample[0]!) : headerIndex + 1,
    columnCount: headerIndex === -1 ? Infinity : Math.max(headers.length, getMedian(sample.map((row) => row.length))),
    date: date.index,
    hasDates: dateColumns.length > 0,
    amounts: credit ? [amount.index, credit.index] : [amount.index],
    direction: direction?.index,
    currency: currency?.index,
    mandate: selectColumns(columns, 'mandate')[0]?.index,
    status: selectColumns(columns, 'status')[0]?.index,
    hasBalance: selectColumns(columns, 'balance').length > 0 || moneyColumns.length > amounts.length,
    ...findTextColumns(
      others.filter((column) => column.role || (column !== direction && !currencies.includes(column))),
    ),
  };
}
