import { type AmountCell, isPlaceholder, readAmountCell, readCurrencyCell } from './cellText';
import { parseCycle } from './cycleText';
import { findHeaderSymbol, splitHeaderWords } from './headerText';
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

export function readSheetRows(table: ImportTable, mapping: ColumnMapping): SheetRow[] {
  const getHeader = (field: ImportField): string => table.headers[mapping.indexOf(field)] ?? '';
  const columns = IMPORT_FIELDS.map((field) => ({ field, index: mapping.indexOf(field) })).filter(
    ({ index }) => index !== -1,
  );
  const headerSymbols = new Map(
    (['amount', ...CYCLE_AMOUNT_FIELDS] as const).map((field) => [field, findHeaderSymbol(getHeader(field))]),
  );
  const headerUnit = splitHeaderWords(getHeader('cycleCount')).find((word) => parseCycle(`1 ${word}`)) ?? '';

  return table.rows.map(({ rowNumber, cells }) => {
    const values = { ...EMPTY_VALUES };
    for (const { field, index } of columns) {
      const cell = cells[index] ?? '';
      const isText = table.format === 'foredue' || FREE_TEXT_FIELDS.includes(field);
      values[field] = !isText && isPlaceholder(cell) ? '' : cell;
    }
    if (table.format !== 'foredue') values.name = values.name.replace(/\s+/g, ' ');

    const amountField = selectAmountField(values);
    const price = readAmountCell(values[amountField]);
    const columnCycle = amountField === 'amount' ? '' : CYCLES_BY_AMOUNT_FIELD[amountField];
    return {
      rowNumber,
      cells,
      values,
      amountField,
      price,
      statedSymbol: values.currency === '' ? (headerSymbols.get(amountField) ?? '') : readCurrencyCell(values.currency),
      cycleText: joinCycle(values, headerUnit) || price?.cycleText || columnCycle,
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
