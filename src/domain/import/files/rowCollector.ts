import { ImportError } from '../errors';
import type { TableRow } from '../types';

export const MAX_TABLE_COLUMN_COUNT = 200;
/** Room for the longest statement with 40 columns. */
export const MAX_TABLE_CELL_COUNT = 2_000_000;
/** Blank rows count too. Room for the longest statement with a blank row after each transaction. */
const MAX_TABLE_LINE_COUNT = 120_000;

export interface RowCollector {
  rows: TableRow[];
  /** Drops a blank row. Throws `ImportError` once the table exceeds a limit. */
  addRow(rowNumber: number, cells: string[]): void;
}

export function isFilled(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== '';
}

export function createRowCollector(): RowCollector {
  const rows: TableRow[] = [];
  let lineCount = 0;
  let cellCount = 0;

  function addRow(rowNumber: number, cells: string[]): void {
    lineCount += 1;
    cellCount += cells.length;
    // Spreadsheet apps can write thousands of empty cells after the last column.
    if (cells.length > MAX_TABLE_COLUMN_COUNT && cells.splice(MAX_TABLE_COLUMN_COUNT).some(isFilled)) {
      throw new ImportError('tooManyColumns');
    }
    if (lineCount > MAX_TABLE_LINE_COUNT || cellCount > MAX_TABLE_CELL_COUNT) throw new ImportError('tableTooLarge');
    if (cells.some(isFilled)) rows.push({ rowNumber, cells });
  }

  return { rows, addRow };
}
