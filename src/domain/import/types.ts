import type { DateOrder } from '@/domain/dateText/dateText';
import type { ArchivedAttachment } from '@/domain/export/archiveManifest';
import type { Cycle, ItemFields } from '@/domain/item';

/** What a column can hold, in the order that the mapping step offers. */
export const IMPORT_FIELDS = [
  'name',
  'nextDate',
  'amount',
  'currency',
  'cycle',
  'category',
  'kind',
  'notes',
  'status',
  'active',
  'autoRenew',
  'startDate',
  'billingDay',
  'reminderDays',
  'noticePeriod',
  'noticeDays',
  'termEndDate',
  'vehiclePlate',
  'documentNumber',
  'holderName',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const REQUIRED_IMPORT_FIELDS = ['name', 'nextDate'] as const satisfies ImportField[];

export type ColumnTarget = ImportField | 'appendToNotes' | 'skip';

/** One target per column. A field occurs at most once. */
export type ColumnMapping = ColumnTarget[];

export type TableFormat = 'foredue' | 'wallos' | 'subtrackr' | 'spreadsheet';

export interface TableRow {
  /** The number that a spreadsheet shows beside the row; in JSON, the entry's position from 1. */
  rowNumber: number;
  cells: string[];
}

export interface ImportTable {
  format: TableFormat;
  /** A column without a header has an empty string. */
  headers: string[];
  rows: TableRow[];
}

export type DecimalSeparator = '.' | ',';

/** How to read what a file leaves open. The file settles what it can, and the user answers the rest. */
export interface ImportConventions {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** The empty symbol stands for amounts that have none. */
  currenciesBySymbol?: Record<string, string>;
  /** The cycle of amounts that have none. */
  defaultCycle?: Cycle;
}

/** `example` is a cell that raised the question. */
export type ImportQuestion =
  | { type: 'dateOrder'; example: string; options: DateOrder[] }
  | { type: 'decimalSeparator'; example: string }
  | { type: 'currency'; example: string; symbol: string; options: string[] }
  | { type: 'cycle'; example: string };

export type RowProblemCause =
  | 'missingName'
  | 'missingDate'
  | 'invalidDate'
  | 'invalidAmount'
  | 'invalidCurrency'
  | 'conflictingCurrency'
  | 'invalidCycle'
  | 'textTooLong'
  | 'notesTooLong'
  | 'extraCells';

export interface RowProblem {
  rowNumber: number;
  name: string;
  cause: RowProblemCause;
  /** The cell at fault. */
  value: string;
}

/** An item that is ready to import. */
export interface ImportEntry {
  rowNumber: number;
  fields: ItemFields;
  /** Cells of optional fields that could not be read. They are kept in the notes. */
  unreadValues: string[];
  attachments: Pick<ArchivedAttachment, 'path' | 'name' | 'sizeBytes'>[];
}

export interface ImportPreview {
  entries: ImportEntry[];
  duplicateRowNumbers: ReadonlySet<number>;
  problems: RowProblem[];
}
