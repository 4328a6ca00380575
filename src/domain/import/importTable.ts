import { decode as decodeHtmlEntities } from 'html-entities';

import { CSV_COLUMNS, unescapeFormula } from '@/domain/export/csv';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/limits';

import { readCsvTable } from './csvTable';
import { ImportError } from './errors';
import { readJsonTable } from './jsonTable';
import type { ImportTable, TableFormat } from './types';
import { toTermKey } from './vocabulary/termLookup';

/** The headers that every version of each format has. */
const SIGNATURE_HEADERS: [TableFormat, string[]][] = [
  ['foredue', CSV_COLUMNS],
  ['wallos', ['Name', 'Payment Cycle', 'Next Payment', 'Price']],
  ['subtrackr', ['Name', 'Cost', 'Schedule', 'Status', 'Renewal Date']],
];

const JSON_START_PATTERN = /^\s*(?:\{\s*["}]|\[\s*[{\]])/;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('wrongEncoding', {}, { cause });
  }
}

function detectFormat(headerKeys: string[]): TableFormat {
  const match = SIGNATURE_HEADERS.find(([, headers]) =>
    headers.every((header) => headerKeys.includes(toTermKey(header))),
  );
  return match?.[0] ?? 'spreadsheet';
}

/** Undoes the escaping that the file's writer applied. */
function cleanCell(cell: string, headerKey: string | undefined, format: TableFormat): string {
  // Text that Foredue exported is the user's own, surrounding spaces included.
  if (format === 'foredue' && (headerKey === 'name' || headerKey === 'notes')) return unescapeFormula(cell);
  const text = unescapeFormula(cell.trim());
  const isHtml = format === 'wallos' && (headerKey === 'name' || headerKey === 'url');
  return isHtml ? decodeHtmlEntities(text, { scope: 'strict' }) : text;
}

/** Reads a CSV or JSON file into rows of plain text. Throws `ImportError` when the whole file is unusable. */
export function readImportTable(bytes: Uint8Array): ImportTable {
  const text = decodeText(bytes);
  // The server cannot store NUL, and no UTF-8 table contains it.
  if (text.includes('\0')) throw new ImportError('wrongEncoding');

  const { headers, rows } = JSON_START_PATTERN.test(text) ? readJsonTable(text) : readCsvTable(text);
  if (rows.length === 0) throw new ImportError('noRows');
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
