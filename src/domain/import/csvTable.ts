import Papa from 'papaparse';

import { CSV_COLUMNS } from '@/domain/export/csv';

import { matchHeader } from './columnMapping';
import { parseDate } from '@/domain/dateText/dateText';
import { ImportError } from './errors';
import type { ImportTable, TableRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for among this many first rows. */
const HEADER_SEARCH_ROW_COUNT = 30;
const EXPORTED_HEADER_LINE = `${CSV_COLUMNS.join(',')}\r\n`;

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  fieldCount: number;
  cellCount: number;
}

function isFilled(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== '';
}

function hasDate(cells: string[]): boolean {
  return cells.some((cell) => (parseDate(cell) ?? parseDate(cell, 'monthFirst')) !== null);
}

/** Rates each of the first rows as a header. One matching cell is not enough, since a value can spell a header. */
function listHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
  return data.map((cells, rowIndex) => {
    const fieldCount = hasDate(cells) ? 0 : new Set(cells.map(matchHeader).filter(Boolean)).size;
    return {
      delimiter,
      rowIndex,
      fieldCount: fieldCount > 1 ? fieldCount : 0,
      cellCount: cells.filter(isFilled).length,
    };
  });
}

/**
 * Finds the delimiter and the row that name the most fields, or failing that, the first of the widest rows.
 * Papa's own guess expects rows of equal length, which title rows and decimal commas defeat.
 */
function findHeader(text: string): HeaderCandidate | undefined {
  return DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter)).sort(
    (first, second) =>
      second.fieldCount - first.fieldCount || second.cellCount - first.cellCount || first.rowIndex - second.rowIndex,
  )[0];
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const newline = text.startsWith(EXPORTED_HEADER_LINE) ? '\r\n' : '\n';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new ImportError('unbalancedQuotes', { rowNumber: (quoteError.row ?? 0) + 1 });
  return data.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

/** Drops columns that have neither a header nor a value, such as those after trailing delimiters. */
function removeEmptyColumns(headers: string[], rows: TableRow[]): Omit<ImportTable, 'format'> {
  const isUsed = headers.map((header, index) => isFilled(header) || rows.some(({ cells }) => isFilled(cells[index])));
  const keepUsed = (cells: string[]): string[] => cells.filter((_, index) => isUsed[index] ?? true);
  return { headers: keepUsed(headers), rows: rows.map((row) => ({ ...row, cells: keepUsed(row.cells) })) };
}

/** Splits delimited text into a header and data rows. Title rows, empty rows and repeated headers are dropped. */
export function readCsvTable(fileText: string): Omit<ImportTable, 'format'> {
  // An untouched export keeps the carriage returns in its notes. Other files may mix line ends.
  const text = fileText.startsWith(EXPORTED_HEADER_LINE) ? fileText : fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) return { headers: [], rows: [] };

  const rows = parseRows(text, header.delimiter);
  const headerCells = rows[header.rowIndex]?.cells ?? [];
  const isHeaderless = hasDate(headerCells);
  const dataRows = (isHeaderless ? rows : rows.slice(header.rowIndex + 1)).filter(
    ({ cells }) => cells.some(isFilled) && (isHeaderless || cells.some((cell, index) => cell !== headerCells[index])),
  );
  return removeEmptyColumns(
    headerCells.map((cell) => (isHeaderless ? '' : cell.trim())),
    dataRows,
  );
}
