import type { DateOrder } from '@/domain/dateText/dateText';
import type { ArchivedAttachment } from '@/domain/export/archiveManifest';
import {
  type Cycle,
  type IsoDate,
  type ItemFields,
  OPTIONAL_TEXT_FIELD_NAMES,
  PROVIDER_FIELD_NAMES,
} from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';
import type { Money } from '@/domain/money';

/** What a column can hold, in the order that the mapping step offers. */
export const SELECTABLE_FIELDS = [
  'name',
  'nextDate',
  'amount',
  'weeklyAmount',
  'monthlyAmount',
  'quarterlyAmount',
  'yearlyAmount',
  'currency',
  'cycle',
  'cycleCount',
  'category',
  'kind',
  'notes',
  'status',
  'active',
  'autoRenew',
  'startDate',
  'previousDate',
  'billingDay',
  'billingMonths',
  'reminderDays',
  'noticePeriod',
  'noticeDays',
  'termEndDate',
  'trialEndDate',
  'finalPaymentDate',
  'reimbursement',
  'paymentMethod',
  'holderName',
  'vehiclePlate',
  'documentNumber',
  'warrantyLength',
  ...PROVIDER_FIELD_NAMES,
] as const;
export type SelectableField = (typeof SELECTABLE_FIELDS)[number];

/** The other columns of Foredue's full CSV. Some text fields are selectable too. */
const FULL_CSV_FIELDS = [
  'extraReminderDays',
  'cancellationDate',
  'dateEstimated',
  'amountVaries',
  'priceChanges',
  'pauses',
  'tasks',
  'statementDescriptors',
  ...OPTIONAL_TEXT_FIELD_NAMES,
] as const;

export const IMPORT_FIELDS = [...new Set([...SELECTABLE_FIELDS, ...FULL_CSV_FIELDS])];
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The columns whose header gives the amount's cycle. A row without a cycle takes the first that it fills. */
export const CYCLES_BY_AMOUNT_FIELD = {
  monthlyAmount: 'monthly',
  yearlyAmount: 'yearly',
  quarterlyAmount: 'quarterly',
  weeklyAmount: 'weekly',
} as const satisfies Partial<Record<ImportField, Cycle>>;
export type CycleAmountField = keyof typeof CYCLES_BY_AMOUNT_FIELD;
export const CYCLE_AMOUNT_FIELDS = Object.keys(CYCLES_BY_AMOUNT_FIELD) as CycleAmountField[];

/** The columns from which a due date can be derived. */
export const SCHEDULE_FIELDS: ImportField[] = ['nextDate', 'billingDay', 'previousDate', 'startDate', 'termEndDate'];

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
  /** True when at least half of the amounts have a minus sign, which then marks a cost. */
  areCostsNegative?: boolean;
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
  | 'income'
  | 'totalRow'
  | 'invalidCurrency'
  | 'conflictingCurrency'
  | 'invalidCycle'
  | 'conflictingCycle'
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
  isMuted?: boolean;
  /** True for an amount without a minus in a table whose costs have one. */
  mayBeIncome?: boolean;
  /** When set, importing the entry creates no item. */
  update?: PriceUpdate;
}

/** An existing item whose price a row changes. */
export interface PriceUpdate {
  itemId: string;
  previousPrice: Money | null;
  patch: ItemPatch;
}

export interface ImportContext {
  today: IsoDate;
  createId(): string;
}

export interface ImportPreview {
  entries: ImportEntry[];
  duplicateRowNumbers: ReadonlySet<number>;
  problems: RowProblem[];
}
