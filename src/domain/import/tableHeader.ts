import { isAmount, isDate } from './cellText';
import { isFilled } from './files/rowCollector';
import { CONFIDENCE, interpretHeader } from './headerText';
import type { ImportTable, TableRow } from './types';

/** The header is looked for among this many first rows. */
const HEADER_SEARCH_ROW_COUNT = 30;

/** Counts the fields that a row names. One is not enough, since a value can spell a header. */
export function countNamedFields(cells: string[]): number {
  if (cells.some(isDate)) return 0;
  // A row with an amount is a header only if it names its fields outright, as one with a column "2026" can.
  const minConfidence = cells.some(isAmount) ? CONFIDENCE.wholeHeader : CONFIDENCE.genericWord;
  const namingCells = cells.filter((cell) =>
    interpretHeader(cell).candidates.some(({ confidence }) => confidence >= minConfidence),
  );
  const count = new Set(namingCells).size;
  return count > 1 ? count : 0;
}

/** Finds the row that names the most fields, else the first of the widest unless it holds values; -1 for none. */
export function findHeaderIndex(rows: TableRow[]): number {
  const [best] = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => {
      const cells = row.cells.filter(isFilled).map((cell) => cell.trim());
      return { index, cells, fieldCount: countNamedFields(cells) };
    })
    .sort(
      (first, second) =>
        second.fieldCount - first.fieldCount || second.cells.length - first.cells.length || first.index - second.index,
    );
  if (!best) return -1;
  return best.fieldCount > 0 || !best.cells.some((cell) => isDate(cell) || isAmount(cell)) ? best.index : -1;
}

/** Drops columns that have neither a header nor a value, such as those after trailing delimiters. */
function removeEmptyColumns(headers: string[], rows: TableRow[]): Omit<ImportTable, 'format'> {
  const isUsed = headers.map((header, index) => isFilled(header) || rows.some(({ cells }) => isFilled(cells[index])));
  const keepUsed = (cells: string[]): string[] => cells.filter((_, index) => isUsed[index] ?? true);
  return { headers: keepUsed(headers), rows: rows.map((row) => ({ ...row, cells: keepUsed(row.cells) })) };
}

/** Separates a sheet's header from its data. Title rows and repeated headers are dropped. */
export function splitHeaderRow(rows: TableRow[]): Omit<ImportTable, 'format'> {
  const headerIndex = findHeaderIndex(rows);
  const headerCells = rows[headerIndex]?.cells;
  if (!headerCells) {
    const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
    return removeEmptyColumns(Array<string>(columnCount).fill(''), rows);
  }
  return removeEmptyColumns(
    headerCells.map((cell) => cell.trim()),
    rows.slice(headerIndex + 1).filter(({ cells }) => cells.some((cell, index) => cell !== headerCells[index])),
  );
}
