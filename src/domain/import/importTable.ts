import { decode as decodeHtmlEntities } from 'html-entities';

import { CSV_COLUMNS, unescapeFormula } from '@/domain/export/csvText';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/limits';

import { ImportError } from './errors';
import type { FileContent } from './files/fileContent';
import type { Sheet } from './files/workbookRows';
import { readJsonTable } from './jsonTable';
import { splitSheetRegions } from './sheetRegions';
import { splitHeaderRow } from './tableHeader';
import type { ImportTable, TableFormat } from './types';
import { toTermKey } from './vocabulary/termLookup';

/** The headers that every version of each format has. */
const SIGNATURE_HEADERS: [TableFormat, readonly string[]][] = [
  ['foredue', CSV_COLUMNS],
  ['wallos', ['Name', 'Payment Cycle', 'Next Payment', 'Price']],
  ['subtrackr', ['Name', 'Cost', 'Schedule', 'Status', 'Renewal Date']],
];

/** The user's own text, whose surrounding spaces Foredue's export keeps. */
const VERBATIM_HEADER_KEYS = ['name', 'notes'];

function detectFormat(headerKeys: string[]): TableFormat {
  const match = SIGNATURE_HEADERS.find(([, headers]) =>
    headers.every((header) => headerKeys.includes(toTermKey(header))),
  );
  return match?.[0] ?? 'spreadsheet';
}

export function isAppExport(headers: string[]): boolean {
  return detectFormat(headers.map(toTermKey)) !== 'spreadsheet';
}

/** Undoes the escaping that the file's writer applied. */
function cleanCell(cell: string, headerKey: string | undefined, format: TableFormat): string {
  if (format === 'foredue' && VERBATIM_HEADER_KEYS.includes(headerKey ?? '')) return unescapeFormula(cell);
  // A JSON string can spell NUL, which the server cannot store.
  const text = unescapeFormula(cell.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim());
  const isHtml = format === 'wallos' && (headerKey === 'name' || headerKey === 'url');
  return isHtml ? decodeHtmlEntities(text, { scope: 'strict' }) : text;
}

function buildTable({ headers, rows }: Omit<ImportTable, 'format'>): ImportTable {
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new ImportError('tooManyRows');

  const headerKeys = headers.map(toTermKey);
  const format = detectFormat(headerKeys);
  return {
    format,
    headers,
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.map((cell, index) => cleanCell(cell, headerKeys[index], format)),
    })),
  };
}

export interface NamedTable {
  /** The sheet's name in a workbook, and the first header of a table that shares its sheet; else the empty string. */
  sheetName: string;
  table: ImportTable;
}

function listSheetTables({ name, rows }: Sheet): (Omit<ImportTable, 'format'> & { name: string })[] {
  const tables = splitSheetRegions(rows).map(splitHeaderRow);
  return tables.map((table) => ({
    ...table,
    name: [name, tables.length > 1 && table.headers[0]].filter(Boolean).join(' · '),
  }));
}

/** Lists the tables of a file that have data rows, as plain text. Throws `ImportError` when there is none. */
export function listImportTables(content: FileContent): NamedTable[] {
  if (content.type === 'markup') throw new ImportError('unknownFormat');
  const sheets =
    content.type === 'table' ? content.sheets.flatMap(listSheetTables) : [{ name: '', ...readJsonTable(content.text) }];
  const tables = sheets
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ sheetName: sheet.name, table: buildTable(sheet) }));
  if (tables.length === 0) throw new ImportError('noRows');
  return tables;
}
