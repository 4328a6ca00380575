import { addMonths, getDayOfMonth } from '@/domain/dates';
import { DEFAULT_ITEM_FIELDS, type IsoDate, type ItemFields } from '@/domain/item';
import {
  MAX_EXTRA_REMINDER_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_DAYS,
  MAX_TEXT_FIELD_LENGTH,
} from '@/domain/limits';
import { parseInteger } from '@/domain/text';

import { parseImportedAmount, splitAmount } from './amountText';
import { parseCycle, parseNoticePeriod } from './cycleText';
import { parseDate } from '@/domain/dateText/dateText';
import { RowError } from './errors';
import { classifyRow, createRowReader, getCurrencySymbol, type RowValues } from './rowReader';
import type {
  ColumnMapping,
  ImportConventions,
  ImportEntry,
  ImportField,
  ImportTable,
  RowProblem,
  TableRow,
} from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findAnswer, findCategory, findKind, findStatus } from './vocabulary/values';

/** Returns the fields that a cell sets, or null when the cell cannot be read. */
type OptionalCellParser = (text: string, fields: ItemFields) => Partial<ItemFields> | null;

const DOCUMENT_IGNORED_FIELDS: ImportField[] = ['amount', 'currency', 'cycle'];
const SPLIT_AMOUNT_PATTERN = /^\D*\d+,\d{2,3}(?:\.\d+)?\D*$/;

function parseReminderDays(text: string): Partial<ItemFields> | null {
  const dayCount = parseInteger(text, 0, MAX_EXTRA_REMINDER_DAYS);
  if (dayCount === null) return null;
  return dayCount > MAX_REMINDER_DAYS ? { extraReminderDays: [dayCount] } : { reminderDays: dayCount };
}

/** A billing day matters only where a short month has moved the next date before it. */
function parseBillingDay(text: string, { nextDate }: ItemFields): Partial<ItemFields> | null {
  const day = parseInteger(text, 1, 31);
  if (day === null || nextDate === null) return null;
  return day > getDayOfMonth(nextDate) && addMonths(nextDate, 0, day) === nextDate ? { billingDay: day } : {};
}

const OPTIONAL_CELL_PARSERS: [ImportField, OptionalCellParser][] = [
  ['status', (text) => (findStatus(text) ? { cancelled: findStatus(text) === 'cancelled' } : null)],
  [
    'active',
    (text, fields) => (findAnswer(text) ? { cancelled: fields.cancelled || findAnswer(text) === 'no' } : null),
  ],
  ['autoRenew', (text) => (findAnswer(text) ? { autoRenew: findAnswer(text) === 'yes' } : null)],
  ['reminderDays', parseReminderDays],
  ['billingDay', parseBillingDay],
  ['noticePeriod', parseNoticePeriod],
  ['noticeDays', (text) => (text === '0' ? {} : parseNoticePeriod(`${text} days`))],
];

function readText(text: string, maxLength: number): string | null {
  if (text.length > maxLength) throw new RowError('textTooLong', text);
  return text.trim() === '' ? null : text;
}

function readDate(text: string, conventions: ImportConventions): IsoDate | null {
  if (text === '') return null;
  const date = parseDate(text, conventions.dateOrder);
  if (date === null) throw new RowError('invalidDate', text);
  return date;
}

function readCurrency(values: RowValues, amountSymbol: string, conventions: ImportConventions): string {
  const symbol = getCurrencySymbol(values);
  const currency =
    symbol === null ? undefined : (conventions.currenciesBySymbol?.[symbol] ?? listSymbolCurrencies(symbol)[0]);
  if (currency === undefined) throw new RowError('invalidCurrency', values.currency);
  const symbolCurrencies = listSymbolCurrencies(amountSymbol);
  if (values.currency === '' || amountSymbol === '' || amountSymbol === values.currency) return currency;
  // Beside a stated currency, an unknown symbol is a multiplier or a minor unit: `5k`, `2万`, `50p`.
  if (symbolCurrencies.length === 0) throw new RowError('invalidAmount', values.amount);
  if (!symbolCurrencies.includes(currency)) {
    throw new RowError('conflictingCurrency', `${values.amount} (${values.currency})`);
  }
  return currency;
}

function readPrice(values: RowValues, conventions: ImportConventions): Partial<ItemFields> {
  if (values.amount === '') return {};
  const amount = splitAmount(values.amount);
  if (!amount || amount.isNegative) throw new RowError('invalidAmount', values.amount);
  const currency = readCurrency(values, amount.symbol, conventions);
  const amountMinor = parseImportedAmount(amount.number, currency, conventions.decimalSeparator);
  if (amountMinor === null) throw new RowError('invalidAmount', values.amount);
  return { amountMinor, currency };
}

function readCycle(values: RowValues, conventions: ImportConventions): Partial<ItemFields> {
  if (values.cycle === '') return { cycle: values.amount === '' ? null : (conventions.defaultCycle ?? null) };
  const cycle = parseCycle(values.cycle);
  if (!cycle) throw new RowError('invalidCycle', values.cycle);
  return cycle;
}

/** Reads the fields that make a row unusable when they are wrong. */
function readCoreFields(values: RowValues, conventions: ImportConventions): ItemFields {
  const name = readText(values.name, MAX_NAME_LENGTH);
  if (name === null) throw new RowError('missingName');
  const nextDate = readDate(values.nextDate, conventions);
  if (nextDate === null) throw new RowError('missingDate');
  const { kind, category } = classifyRow(values);

  return {
    ...DEFAULT_ITEM_FIELDS,
    ...(kind !== 'document' && { ...readPrice(values, conventions), ...readCycle(values, conventions) }),
    kind,
    category,
    name,
    nextDate,
    startDate: readDate(values.startDate, conventions),
    termEndDate: readDate(values.termEndDate, conventions),
    vehiclePlate: kind === 'vehicle' ? readText(values.vehiclePlate, MAX_TEXT_FIELD_LENGTH) : null,
    documentNumber: kind === 'document' ? readText(values.documentNumber, MAX_TEXT_FIELD_LENGTH) : null,
    holderName: kind === 'document' ? readText(values.holderName, MAX_TEXT_FIELD_LENGTH) : null,
  };
}

/** Lists the fields whose text the item has no place for. */
function listUnusedFields(values: RowValues, { kind, category }: ItemFields): ImportField[] {
  const fields: ImportField[] = kind === 'document' ? [...DOCUMENT_IGNORED_FIELDS] : ['documentNumber', 'holderName'];
  if (kind !== 'vehicle') fields.push('vehiclePlate');
  if (!findCategory(values.category)) fields.push('category');
  if (findKind(values.kind) !== kind && findCategory(values.kind) !== category) fields.push('kind');
  return fields;
}

function checkCellCount(cells: string[], mapping: ColumnMapping): void {
  if (cells.length <= mapping.length) return;
  const extraCell = cells.slice(mapping.length).find((cell) => cell !== '');
  if (extraCell !== undefined) throw new RowError('extraCells', extraCell);
  // The surplus cell is empty too when an unquoted `9,99` has pushed an empty last cell out of the table.
  const amountIndex = mapping.indexOf('amount');
  const joinedCells = amountIndex === -1 ? '' : cells.slice(amountIndex, amountIndex + 2).join(',');
  if (SPLIT_AMOUNT_PATTERN.test(joinedCells)) throw new RowError('extraCells', joinedCells);
}

function buildNotes(notes: string, labelledCells: { header: string; cell: string }[]): string {
  const lines = labelledCells.map(({ header, cell }) => (header === '' ? cell : `${header}: ${cell}`));
  const text = [notes, lines.join('\n')].filter((part) => part !== '').join('\n\n');
  if (text.length > MAX_NOTES_LENGTH) throw new RowError('notesTooLong');
  return text;
}

export interface ConversionResult {
  entries: ImportEntry[];
  problems: RowProblem[];
}

/** Turns each row into a private item or a problem. `conventions` must answer every question of `analyzeTable`. */
export function convertRows(
  table: ImportTable,
  mapping: ColumnMapping,
  conventions: ImportConventions,
): ConversionResult {
  const readRow = createRowReader(table, mapping);

  function convertRow({ rowNumber, cells }: TableRow, values: RowValues): ImportEntry {
    checkCellCount(cells, mapping);
    const fields = readCoreFields(values, conventions);
    const unreadFields: ImportField[] = [];
    for (const [field, parseCell] of OPTIONAL_CELL_PARSERS) {
      const changes = values[field] === '' ? {} : parseCell(values[field], fields);
      if (changes) Object.assign(fields, changes);
      else unreadFields.push(field);
    }
    // SubTrackr moves an active subscription's date by itself, whatever its Autopay column says.
    if (table.format === 'subtrackr') fields.autoRenew = !fields.cancelled;

    const noteTargets: ColumnMapping = ['appendToNotes', ...unreadFields, ...listUnusedFields(values, fields)];
    const labelledCells = mapping.flatMap((target, index) => {
      const cell = cells[index] ?? '';
      return cell !== '' && noteTargets.includes(target) ? [{ header: table.headers[index] ?? '', cell }] : [];
    });
    fields.notes = buildNotes(values.notes, labelledCells);
    return { rowNumber, fields, unreadValues: unreadFields.map((field) => values[field]), attachments: [] };
  }

  const result: ConversionResult = { entries: [], problems: [] };
  for (const row of table.rows) {
    const values = readRow(row);
    try {
      result.entries.push(convertRow(row, values));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.problems.push({ rowNumber: row.rowNumber, name: values.name, cause: error.code, value: error.value });
    }
  }
  return result;
}
