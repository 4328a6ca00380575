import { type AmountCell, isPlaceholder, readAmountCell, readCurrencyCell } from './cellText';
import { countCycleMonths, parseCycle } from './cycleText';
import { findHeaderSymbol, normalizeHeaderWords, splitHeaderWords } from './headerText';
import { findLatestMonthAmount, listMonthColumns, listPaidMonths } from './monthColumns';
import {
  type ColumnMapping,
  CYCLE_AMOUNT_FIELDS,
  type CycleAmountField,
  CYCLES_BY_AMOUNT_FIELD,
  IMPORT_FIELDS,
  type ImportField,
  type ImportTable,
  type TableRow,
} from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { MONTH_HEADER_PATTERN, PAYMENTS_PER_YEAR_PATTERN } from './vocabulary/headerWords';
import { findAnswer, findStatus } from './vocabulary/values';

/** A row's text by field. An unmapped field and an empty cell are both the empty string. */
export type RowValues = Record<ImportField, string>;

/** A row with its price and cycle gathered from wherever the sheet keeps them. */
export interface SheetRow extends TableRow {
  values: RowValues;
  /** The column that gives this row's price. */
  amountField: CycleAmountField | 'amount';
  price: AmountCell | null;
  /** The currency cell, else the symbol in the amount's header; null when the cell is no currency. */
  statedSymbol: string | null;
  cycleText: string;
}

const FREE_TEXT_FIELDS: ImportField[] = ['name', 'notes'];
/** Only in a column of cycles, since elsewhere "Y" means yes. */
const CYCLES_BY_INITIAL = new Map(
  Object.entries({ w: 'weekly', m: 'monthly', q: 'quarterly', y: 'yearly', a: 'yearly' }),
);
const EMPTY_VALUES = Object.fromEntries(IMPORT_FIELDS.map((field) => [field, ''])) as RowValues;

/** Prefers the amount of one charge, then the column for the row's cycle, then the first that is not zero. */
function selectAmountField(values: RowValues): SheetRow['amountField'] {
  const filledFields = CYCLE_AMOUNT_FIELDS.filter((field) => values[field] !== '');
  if (values.amount !== '' || filledFields.length === 0) return 'amount';
  const cycle = parseCycle(values.cycle)?.cycle;
  return (
    filledFields.find((field) => CYCLES_BY_AMOUNT_FIELD[field] === cycle) ??
    filledFields.find((field) => /[1-9]/.test(values[field])) ??
    filledFields[0] ??
    'amount'
  );
}

/** Joins a count with its unit, which stands in another column or, as in "Every (months)", in the count's header. */
function joinCycle({ cycle, cycleCount }: RowValues, headerUnit: string): string {
  if (cycleCount === '') return cycle;
  const unit = cycle || headerUnit;
  const parsedUnit = parseCycle(unit);
  const isComplete = parsedUnit !== null && (parsedUnit.cycleInterval > 1 || parsedUnit.cycle === 'one_time');
  return isComplete ? unit : `${cycleCount.replace(/[.,]0+$/, '')} ${unit}`.trim();
}

function isLongerThanMonth(cycleText: string): boolean {
  const cycle = parseCycle(cycleText);
  return cycle !== null && (countCycleMonths(cycle) ?? 0) > 1;
}

function readCountUnit(header: string): string {
  if (PAYMENTS_PER_YEAR_PATTERN.test(normalizeHeaderWords(header))) return 'times a year';
  return splitHeaderWords(header).find((word) => parseCycle(`1 ${word}`)) ?? '';
}

/** Under a header such as "Cancelled?", any value but a no means that status. */
function readStatus(cell: string, header: string): string {
  if (cell === '' || !findStatus(header) || findStatus(cell)) return cell;
  return findAnswer(cell) === 'no' ? '' : header;
}

/** Returns the cycle that a heading row such as "Yearly bills" gives the rows below it, or null. */
function findSectionCycle(cells: string[]): string | null {
  const [heading, ...otherCells] = cells.filter((cell) => cell !== '');
  return heading !== undefined && otherCells.length === 0 && parseCycle(heading) ? heading : null;
}

export function readSheetRows(table: ImportTable, mapping: ColumnMapping): SheetRow[] {
  const getHeader = (field: ImportField): string => table.headers[mapping.indexOf(field)] ?? '';
  const columns = IMPORT_FIELDS.map((field) => ({ field, index: mapping.indexOf(field) })).filter(
    ({ index }) => index !== -1,
  );
  const headerSymbols = new Map(
    (['amount', ...CYCLE_AMOUNT_FIELDS] as const).map((field) => [field, findHeaderSymbol(getHeader(field))]),
  );
  const headerUnit = readCountUnit(getHeader('cycleCount'));
  const warrantyUnit = readCountUnit(getHeader('warrantyLength'));
  const monthColumns = listMonthColumns(table).filter(
    ({ index }) => mapping[index] !== 'skip' && table.rows.some(({ cells }) => cells[index]),
  );
  const hasMonthAmounts = monthColumns.some(({ index }) => mapping[index] === 'amount');
  const hasMonthHeader = MONTH_HEADER_PATTERN.test(normalizeHeaderWords(getHeader('billingMonths')));
  let sectionCycle = findSectionCycle([getHeader('name')]) ?? '';

  return table.rows.flatMap(({ rowNumber, cells }) => {
    const headingCycle = findSectionCycle(cells);
    if (headingCycle !== null) {
      sectionCycle = headingCycle;
      return [];
    }

    const values = { ...EMPTY_VALUES };
    for (const { field, index } of columns) {
      const cell = cells[index] ?? '';
      const isText = table.format === 'foredue' || FREE_TEXT_FIELDS.includes(field);
      values[field] = !isText && isPlaceholder(cell) ? '' : cell;
    }
    if (table.format !== 'foredue') values.name = values.name.replace(/\s+/g, ' ');
    values.cycle = CYCLES_BY_INITIAL.get(values.cycle.toLowerCase()) ?? values.cycle;
    if (/^\d+$/.test(values.warrantyLength)) values.warrantyLength = `${values.warrantyLength} ${warrantyUnit}`.trim();
    values.status = readStatus(values.status, getHeader('status'));
    if (hasMonthAmounts) values.amount = findLatestMonthAmount(cells, monthColumns);
    const isByMonth = monthColumns.length > 0 && values.cycle === '' && values.cycleCount === '';
    if (isByMonth && selectAmountField(values) === 'amount') {
      values.cycle = 'monthly';
      values.billingMonths ||= listPaidMonths(cells, monthColumns).join(' ');
    }

    const amountField = selectAmountField(values);
    const price = readAmountCell(values[amountField]);
    const columnCycle = amountField === 'amount' ? '' : CYCLES_BY_AMOUNT_FIELD[amountField];
    const cycleText = joinCycle(values, headerUnit) || price?.cycleText || columnCycle || sectionCycle;
    // Beside a monthly bill, "Month" is the month of the budget.
    if (hasMonthHeader && !isLongerThanMonth(cycleText)) values.billingMonths = '';
    return {
      rowNumber,
      cells,
      values,
      amountField,
      price,
      statedSymbol: values.currency === '' ? (headerSymbols.get(amountField) ?? '') : readCurrencyCell(values.currency),
      cycleText,
    };
  });
}

/** Returns the more specific of the stated currency and the amount's own symbol; null when the cell is no currency. */
export function getCurrencySymbol({ price, statedSymbol }: SheetRow): string | null {
  const amountSymbol = price?.amount.symbol ?? '';
  if (statedSymbol === null) return null;
  if (statedSymbol === '') return amountSymbol;
  const isStatedAmbiguous = listSymbolCurrencies(statedSymbol).length !== 1;
  return isStatedAmbiguous && listSymbolCurrencies(amountSymbol).length === 1 ? amountSymbol : statedSymbol;
}
