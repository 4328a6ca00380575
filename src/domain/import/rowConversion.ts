import { zItemResponse } from '@/api/generated/zod.gen';
import { getCardLabelFields } from '@/domain/cardNumbers';
import { getCategoryKind, type ItemFields } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';

import { RowError } from './errors';
import { type CellContext, OPTIONAL_CELL_PARSERS } from './optionalCells';
import { type Classification, classifyRow, getStatedClassification } from './rowCategory';
import { readDueDate } from './rowDueDate';
import { readPriceAndCycle } from './rowPrice';
import { readSheetRows, type SheetRow } from './rowReader';
import {
  type ColumnMapping,
  CYCLE_AMOUNT_FIELDS,
  type ImportContext,
  type ImportConventions,
  type ImportEntry,
  type ImportField,
  type ImportTable,
  type RowProblem,
} from './types';
import { findCategory, findKeyword, findKind } from './vocabulary/values';

const DOCUMENT_IGNORED_FIELDS: ImportField[] = ['amount', ...CYCLE_AMOUNT_FIELDS, 'currency', 'cycle', 'cycleCount'];
const SPLIT_AMOUNT_PATTERN = /^\D{0,4}\d{1,12},\d{2,3}(?:\.\d+)?\D{0,4}$/;

export interface ConversionResult {
  entries: ImportEntry[];
  problems: RowProblem[];
}

/** A sum below the list is called "Total", or has such a word in its name and no date. */
export function isTotalRow({ values }: SheetRow): boolean {
  if (findKeyword(values.name) === 'total') return true;
  return values.nextDate === '' && values.name.split(/[\s:]+/, 4).some((word) => findKeyword(word) === 'total');
}

function checkRow(row: SheetRow, mapping: ColumnMapping): void {
  const { cells, values, amountField } = row;
  if (cells.length > mapping.length) {
    const extraCell = cells.slice(mapping.length).find((cell) => cell !== '');
    if (extraCell !== undefined) throw new RowError('extraCells', extraCell);
    // The surplus cell is empty too when an unquoted `9,99` has pushed an empty last cell out of the table.
    const amountIndex = mapping.indexOf(amountField);
    const joinedCells = amountIndex === -1 ? '' : cells.slice(amountIndex, amountIndex + 2).join(',');
    if (SPLIT_AMOUNT_PATTERN.test(joinedCells)) throw new RowError('extraCells', joinedCells);
  }
  if (values.name.trim() === '') throw new RowError('missingName');
  if (!zItemResponse.shape.name.safeParse(values.name).success) throw new RowError('textTooLong', values.name);
}

/** Lists the fields whose text the item does not hold. */
function listUnusedFields(row: SheetRow, { kind, category, cycle }: ItemFields): ImportField[] {
  const { values, amountField } = row;
  const fields: ImportField[] = kind === 'document' ? [...DOCUMENT_IGNORED_FIELDS] : [];
  fields.push(...CYCLE_AMOUNT_FIELDS.filter((field) => field !== amountField || field !== `${cycle}Amount`));
  if (values.nextDate !== '') fields.push('previousDate');
  if (findCategory(values.category) !== category) fields.push('category');
  if (findKind(values.kind) !== kind && findCategory(values.kind) !== category) fields.push('kind');
  return fields;
}

function buildNotes(row: SheetRow, table: ImportTable, mapping: ColumnMapping, noteTargets: ColumnMapping): string {
  const lines = mapping.flatMap((target, index) => {
    const [header, cell] = [table.headers[index], row.cells[index]];
    if (!cell || !noteTargets.includes(target)) return [];
    return header ? `${header}: ${cell}` : cell;
  });
  const text = [row.values.notes, lines.join('\n')].filter((part) => part !== '').join('\n\n');
  if (!zItemResponse.shape.notes.safeParse(text).success) throw new RowError('notesTooLong');
  return text;
}

/** Foredue's own export states each item's category, and its other fields are not to be completed. */
function classifyExportedRow(row: SheetRow): Classification {
  const { category = 'other', kind = getCategoryKind(category) } = getStatedClassification(row);
  return { kind, category };
}

function convertRow(row: SheetRow, table: ImportTable, mapping: ColumnMapping, context: CellContext): ImportEntry {
  const { values, rowNumber } = row;
  const isExport = table.format === 'foredue';
  checkRow(row, mapping);
  if (!isExport && isTotalRow(row)) throw new RowError('totalRow');

  const classification = isExport ? classifyExportedRow(row) : classifyRow(row);
  const known: Classification & Partial<ItemFields> = {
    ...classification,
    ...(classification.kind !== 'document' && readPriceAndCycle(row, context.conventions)),
    // An empty cell in this column means no extra reminder, not the category's default.
    ...(mapping.includes('extraReminderDays') && { extraReminderDays: [] }),
  };
  const unreadFields: ImportField[] = [];
  for (const [field, parseCell] of OPTIONAL_CELL_PARSERS) {
    if (values[field] === '') continue;
    const changes = parseCell(values[field], known, context);
    if (changes) Object.assign(known, changes);
    else unreadFields.push(field);
  }
  // SubTrackr moves an active subscription's date by itself, whatever its Autopay column says.
  if (table.format === 'subtrackr') known.autoRenew = !known.cancelled;

  const fields = buildItemFields({ ...known, name: values.name, ...readDueDate(row, known, { ...context, isExport }) });
  fields.notes = buildNotes(row, table, mapping, ['appendToNotes', ...unreadFields, ...listUnusedFields(row, fields)]);
  Object.assign(fields, getCardLabelFields(fields));
  const mayBeIncome = context.conventions.areCostsNegative && row.price?.amount.isNegative === false;
  return { rowNumber, fields, unreadValues: unreadFields.map((field) => values[field]), attachments: [], mayBeIncome };
}

/** Turns each row into a private item or a problem. `conventions` must answer every question of `analyzeTable`. */
export function convertRows(
  table: ImportTable,
  mapping: ColumnMapping,
  conventions: ImportConventions,
  context: ImportContext,
): ConversionResult {
  const result: ConversionResult = { entries: [], problems: [] };
  for (const row of readSheetRows(table, mapping)) {
    try {
      result.entries.push(convertRow(row, table, mapping, { ...context, conventions }));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.problems.push({ rowNumber: row.rowNumber, name: row.values.name, cause: error.code, value: error.value });
    }
  }
  return result;
}
