import { CATEGORIES_BY_KIND, type Category, getCategoryKind, type ItemKind } from '@/domain/item';

import { isCurrencySymbol, splitAmount } from './amountText';
import { splitHeader } from './columnMapping';
import { type ColumnMapping, IMPORT_FIELDS, type ImportField, type ImportTable, type TableRow } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findCategory, findKind } from './vocabulary/values';

/** A row's text by field. An unmapped field and an empty cell are both the empty string. */
export type RowValues = Record<ImportField, string>;

/** Dashes and "n/a" stand for an empty cell. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|n\/a|null)$/i;
const FREE_TEXT_FIELDS: ImportField[] = ['name', 'notes'];

export function createRowReader(table: ImportTable, mapping: ColumnMapping): (row: TableRow) => RowValues {
  const columns = IMPORT_FIELDS.map((field) => ({ field, index: mapping.indexOf(field) }));
  const headerSymbol = splitHeader(table.headers[mapping.indexOf('amount')] ?? '').symbol;

  return ({ cells }) => {
    const values = {} as RowValues;
    for (const { field, index } of columns) {
      const cell = index === -1 ? '' : (cells[index] ?? '');
      values[field] = PLACEHOLDER_PATTERN.test(cell) && !FREE_TEXT_FIELDS.includes(field) ? '' : cell;
    }
    if (table.format !== 'foredue') values.name = values.name.replace(/\s+/g, ' ');
    values.currency = (values.currency || headerSymbol).normalize('NFKC');
    return values;
  };
}

/** The category decides the kind, except for `other`, which every kind has. A "Type" column may hold either. */
export function classifyRow(values: RowValues): { kind: ItemKind; category: Category } {
  const category = findCategory(values.category) ?? findCategory(values.kind) ?? 'other';
  const kind = findKind(values.kind);
  const kindCategories: readonly Category[] = kind ? CATEGORIES_BY_KIND[kind] : [];
  return { category, kind: kind && kindCategories.includes(category) ? kind : getCategoryKind(category) };
}

/** Returns the more specific of the currency cell and the amount's own symbol; null when the cell is no currency. */
export function getCurrencySymbol(values: RowValues): string | null {
  const amountSymbol = splitAmount(values.amount)?.symbol ?? '';
  if (values.currency === '') return amountSymbol;
  if (!isCurrencySymbol(values.currency)) return null;
  const isCellAmbiguous = listSymbolCurrencies(values.currency).length !== 1;
  return isCellAmbiguous && listSymbolCurrencies(amountSymbol).length === 1 ? amountSymbol : values.currency;
}
