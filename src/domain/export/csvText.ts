import Papa from 'papaparse';

/** The columns of the short CSV. The full one starts with them. */
export const CSV_COLUMNS = [
  'name',
  'category',
  'kind',
  'amount',
  'currency',
  'cycle',
  'nextDate',
  'status',
  'visibility',
  'notes',
] as const;

export const PAYMENT_COLUMNS = [
  'dueDate',
  'paidDate',
  'name',
  'category',
  'amount',
  'currency',
  'state',
  'source',
  'paymentMethod',
  'holderName',
  'vehiclePlate',
];

/** Spreadsheets run text with one of these first characters as a formula, or drop the character. */
const FORMULA_PATTERN = /^[=+\-@'\t\r]/;
/** A refund's amount has to stay a number. */
const ESCAPED_CELL_PATTERN = /^(?!-\d+(?:\.\d+)?$)[=+\-@'\t\r]/;

interface CsvOptions {
  allowsNegativeNumbers?: boolean;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsvHeader(columns: readonly string[]): string {
  return `${Papa.BYTE_ORDER_MARK}${columns.join(',')}\r\n`;
}

export function formatCsvRows(rows: string[][], { allowsNegativeNumbers }: CsvOptions = {}): string {
  const escapeFormulae = allowsNegativeNumbers ? ESCAPED_CELL_PATTERN : FORMULA_PATTERN;
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae })}\r\n` : '';
}

/** Removes the apostrophe that `formatCsvRows`, or another app, put before formula-like text. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
