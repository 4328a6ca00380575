// Splits a sheet that holds several tables, above or beside each other.
import { isAmount } from './cellText';
import { isFilled } from './files/rowCollector';
import { interpretHeader } from './headerText';
import { countNamedFields, findHeaderIndex } from './tableHeader';
import { CYCLE_AMOUNT_FIELDS, type ImportField, type TableRow } from './types';

const AMOUNT_FIELDS: (ImportField | undefined)[] = ['amount', ...CYCLE_AMOUNT_FIELDS];
/** More headers than this are a repeated page header or noise. */
const MAX_REGION_COUNT = 12;

function getField(header = ''): ImportField | undefined {
  return interpretHeader(header).candidates[0]?.field;
}

/** "Phone, Monthly" also names two fields, but no amount stands below its second cell. */
function isPriceListHeader(cells: string[], nextCells: string[] = []): boolean {
  return (
    !cells.some((cell) => /\d/.test(cell)) &&
    cells.some((cell, index) => isAmount(nextCells[index]?.trim() ?? '') && AMOUNT_FIELDS.includes(getField(cell))) &&
    countNamedFields(cells.filter(isFilled)) > 0
  );
}

/** Starts a region at each header that gives the columns another meaning, and drops one that repeats their meaning. */
function splitVertically(rows: TableRow[]): TableRow[][] {
  const regions: TableRow[][] = [[]];
  let currentFields: string | undefined;
  for (const [index, row] of rows.entries()) {
    if (isPriceListHeader(row.cells, rows[index + 1]?.cells)) {
      const fields = row.cells.map(getField).join().replace(/,+$/, '');
      if (fields === currentFields) continue;
      if (currentFields !== undefined) regions.push([]);
      currentFields = fields;
    }
    regions.at(-1)!.push(row);
  }
  return regions.length <= MAX_REGION_COUNT ? regions : [rows];
}

function sliceColumns(rows: TableRow[], startIndex: number, endIndex?: number): TableRow[] {
  return rows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.slice(startIndex, endIndex) }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** Splits at each empty column that has a list of names and amounts on both sides. */
function splitHorizontally(rows: TableRow[]): TableRow[][] {
  const headerIndex = findHeaderIndex(rows);
  const headers = rows[headerIndex]?.cells ?? [];
  const nextCells = rows[headerIndex + 1]?.cells ?? [];
  const gapIndex = headers.findIndex(
    (header, index) =>
      !isFilled(header) &&
      getField(headers[index + 1]) === 'name' &&
      isPriceListHeader(headers.slice(0, index), nextCells) &&
      isPriceListHeader(headers.slice(index), nextCells.slice(index)),
  );
  if (gapIndex === -1) return [rows];
  return [sliceColumns(rows, 0, gapIndex), ...splitHorizontally(sliceColumns(rows, gapIndex + 1))];
}

/** Returns the rows of each table in a sheet, titles and header included. */
export function splitSheetRegions(rows: TableRow[]): TableRow[][] {
  return splitHorizontally(rows).flatMap(splitVertically);
}
