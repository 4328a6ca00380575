import {
  type ColumnMapping,
  type ColumnTarget,
  type ImportField,
  type ImportTable,
  REQUIRED_IMPORT_FIELDS,
  type TableFormat,
} from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findFieldByGenericHeader, findFieldByHeader } from './vocabulary/headers';
import { toTermKey } from './vocabulary/termLookup';

/** Columns that say nothing new: imported items are private, and SubTrackr's schedule names its own interval. */
const SKIPPED_HEADER_KEYS: Partial<Record<TableFormat, string>> = {
  foredue: 'visibility',
  subtrackr: 'scheduleinterval',
};

const HEADER_CURRENCY_PATTERN = /^(.+?)(?:\s*[([]\s*|\s+(?:in|en|v|w)\s+|[\s_]+)([^\s()[\]]{1,4})\s*[)\]]?$/;

/** Splits "Price (EUR)" or "Betrag in €" into its title and currency symbol. */
export function splitHeader(header: string): { title: string; symbol: string } {
  const [, title, symbol] = HEADER_CURRENCY_PATTERN.exec(header.normalize('NFKC')) ?? [];
  return title && symbol && listSymbolCurrencies(symbol).length > 0 ? { title, symbol } : { title: header, symbol: '' };
}

export function matchHeader(header: string): ImportField | undefined {
  const field = findFieldByHeader(header) ?? findFieldByGenericHeader(header);
  if (field) return field;
  return findFieldByHeader(splitHeader(header).title) === 'amount' ? 'amount' : undefined;
}

/** Maps each column by its header. Of two columns for one field, the second goes to the notes. */
export function matchColumns({ format, headers }: ImportTable): ColumnMapping {
  const specificFields = headers.map(findFieldByHeader);
  const fields = headers.map((header) => {
    const genericField = findFieldByGenericHeader(header);
    return genericField && specificFields.includes(genericField) ? undefined : matchHeader(header);
  });
  return headers.map((header, index) => {
    if (toTermKey(header) === SKIPPED_HEADER_KEYS[format]) return 'skip';
    const field = fields[index];
    return field && fields.indexOf(field) === index ? field : 'appendToNotes';
  });
}

/** Gives `target` to one column. A column that held that field before goes to the notes. */
export function assignColumn(mapping: ColumnMapping, columnIndex: number, target: ColumnTarget): ColumnMapping {
  return mapping.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target && target !== 'skip' ? 'appendToNotes' : currentTarget;
  });
}

export function listMissingFields(mapping: ColumnMapping): ImportField[] {
  return REQUIRED_IMPORT_FIELDS.filter((field) => !mapping.includes(field));
}

/** Another app's extra columns are known to belong in the notes; a spreadsheet's may be fields under other names. */
export function needsMappingReview(table: ImportTable, mapping: ColumnMapping): boolean {
  return listMissingFields(mapping).length > 0 || (table.format === 'spreadsheet' && mapping.includes('appendToNotes'));
}
