import { readDateCell } from './cellText';
import { fitsField, inferFieldFromValues, listSampleRows, sampleColumn } from './columnValues';
import { CONFIDENCE, type FieldCandidate, interpretHeader, splitHeaderWords } from './headerText';
import { hasNonZeroAmount, listMonthColumns, type MonthColumn } from './monthColumns';
import {
  type ColumnMapping,
  type ColumnTarget,
  CYCLE_AMOUNT_FIELDS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportTable,
  SCHEDULE_FIELDS,
  type TableFormat,
} from './types';
import { toTermKey } from './vocabulary/termLookup';
import { findKeyword } from './vocabulary/values';

/** Columns that say nothing new: imported items are private, and SubTrackr's schedule names its own interval. */
const SKIPPED_HEADER_KEYS: Partial<Record<TableFormat, string[]>> = {
  foredue: ['visibility', 'responsibleuserid'],
  subtrackr: ['scheduleinterval'],
};

const AMOUNT_FIELDS: ImportField[] = ['amount', ...CYCLE_AMOUNT_FIELDS];
/** The columns that can name the items of a table that has no better one, by preference and then from the left. */
const NAME_SUBSTITUTES: ColumnTarget[][] = [['appendToNotes'], ['category', 'kind', 'paymentMethod'], ['notes']];

/** The days from 2020 to 2036. */
const RECENT_SERIAL_NUMBER_PATTERN = /^4[4-9]\d{3}$/;

interface Column {
  header: string;
  sample: string[];
  /** False when its header says nothing that its values bear out, so that only the values can tell. */
  isKnown: boolean;
  /** True when its header names something that no field holds, such as a balance. */
  isExcluded: boolean;
  candidates: FieldCandidate[];
}

function describeColumn(format: TableFormat, header: string, sample: string[]): Column {
  const exportedField = format === 'foredue' ? IMPORT_FIELDS.find((field) => field === header) : undefined;
  if (exportedField) {
    return {
      header,
      sample,
      isKnown: true,
      isExcluded: false,
      candidates: [{ field: exportedField, confidence: CONFIDENCE.wholeHeader }],
    };
  }

  const { candidates, isExcluded } = interpretHeader(header);
  const fitting =
    sample.length > 0 ? candidates.filter(({ field }) => fitsField(sample, field)) : candidates.slice(0, 1);
  // Values that fit nothing stay with a field that the header names outright, so that each is reported.
  const isNamedOutright = ({ field, confidence }: FieldCandidate): boolean =>
    confidence === CONFIDENCE.wholeHeader ||
    (field === 'cycle' && confidence === CONFIDENCE.word && sample.some((cell) => fitsField([cell], field)));
  const kept =
    fitting.length > 0
      ? fitting
      : candidates.filter(isNamedOutright).map(({ field }) => ({ field, confidence: CONFIDENCE.headerOnly }));
  // A column of few distinct values groups the items rather than names them.
  const isRepetitive = new Set(sample).size * 2 < sample.length;
  return {
    header,
    sample,
    isKnown: isExcluded || kept.length > 0,
    isExcluded,
    candidates: kept.map(({ field, confidence }) => ({
      field,
      confidence: field === 'name' && isRepetitive ? CONFIDENCE.values : confidence,
    })),
  };
}

/** Gives each field to its surest column. A column that loses a field can still take its next candidate. */
function assignCandidates(columns: Column[], mapping: ColumnMapping): void {
  const claims = columns
    .flatMap(({ candidates, sample }, index) =>
      candidates.map((candidate, rank) => ({ ...candidate, index, rank, valueCount: sample.length })),
    )
    .sort(
      (first, second) =>
        Math.sign(second.valueCount) - Math.sign(first.valueCount) ||
        second.confidence - first.confidence ||
        first.rank - second.rank ||
        second.valueCount - first.valueCount ||
        first.index - second.index,
    );
  for (const { field, index } of claims) {
    if (mapping[index] === 'appendToNotes' && !mapping.includes(field)) mapping[index] = field;
  }
}

function getLatestDate({ sample }: Column): string {
  return sample.reduce((latest, cell) => [latest, readDateCell(cell) ?? ''].sort()[1] ?? '', '');
}

/** Fills the main fields that no header has named. Of several date columns, the latest holds the due dates. */
function assignByValues(columns: Column[], mapping: ColumnMapping): void {
  const unknownColumns = columns
    .map((column, index) => ({ index, field: inferFieldFromValues(column.sample), date: getLatestDate(column) }))
    .filter(({ index }) => mapping[index] === 'appendToNotes' && !columns[index]?.isKnown)
    .sort((first, second) =>
      first.field === 'nextDate' && second.field === 'nextDate' ? second.date.localeCompare(first.date) : 0,
    );
  for (const { field, index } of unknownColumns) {
    const equivalentFields: (ColumnTarget | undefined)[] = field === 'amount' ? AMOUNT_FIELDS : [field];
    if (field && !mapping.some((target) => equivalentFields.includes(target))) mapping[index] = field;
  }
}

function assignName(columns: Column[], mapping: ColumnMapping): void {
  const indexes = NAME_SUBSTITUTES.flatMap((targets) =>
    mapping.flatMap((target, index) => (targets.includes(target) ? [index] : [])),
  );
  const index = indexes.find((candidateIndex) => {
    const { sample = [], isExcluded } = columns[candidateIndex] ?? {};
    // One account pays many bills, and then it names none of them.
    const isShared = mapping[candidateIndex] === 'paymentMethod' && new Set(sample).size < sample.length;
    return !isExcluded && !isShared && sample.length > 0 && fitsField(sample, 'name');
  });
  if (index !== undefined) mapping[index] = 'name';
}

/** "Provider" names the items only when no column of distinct labels stands before it. */
function assignNameBeforeProvider(columns: Column[], mapping: ColumnMapping): void {
  const nameIndex = mapping.indexOf('name');
  const provider = columns[nameIndex];
  if (!provider?.candidates.some(({ field }) => field === 'providerName')) return;
  const index = columns.findIndex(
    ({ isKnown, sample }, columnIndex) =>
      columnIndex < nameIndex &&
      !isKnown &&
      sample.length >= provider.sample.length &&
      new Set(sample).size === sample.length &&
      fitsField(sample, 'name'),
  );
  if (index === -1 || mapping.includes('providerName')) return;
  mapping[index] = 'name';
  mapping[nameIndex] = 'providerName';
}

/** Amounts per month or per cycle replace a "Total" column. The last month's column stands for all months. */
function assignAmountsOverTotal(columns: Column[], mapping: ColumnMapping, monthColumns: MonthColumn[]): void {
  const monthIndex = monthColumns.findLast(({ index }) => columns[index]?.sample.some(hasNonZeroAmount))?.index;
  if (monthIndex === undefined && !hasAnyField(mapping, CYCLE_AMOUNT_FIELDS)) return;
  const amountIndex = mapping.indexOf('amount');
  const isTotal = splitHeaderWords(columns[amountIndex]?.header ?? '').some((word) => findKeyword(word) === 'total');
  if (isTotal) mapping[amountIndex] = 'appendToNotes';
  if (monthIndex !== undefined && !mapping.includes('amount')) mapping[monthIndex] = 'amount';
}

/** In a table with currencies or without a header, whole numbers after the name are amounts; those before it are ids. */
function assignWholeAmounts(columns: Column[], mapping: ColumnMapping): void {
  const index = columns.findIndex(
    ({ header, sample, isKnown }, columnIndex) =>
      (header === '' || (!isKnown && mapping.includes('currency'))) &&
      columnIndex > mapping.indexOf('name') &&
      mapping[columnIndex] === 'appendToNotes' &&
      sample.length > 0 &&
      fitsField(sample, 'amount'),
  );
  if (index !== -1) mapping[index] = 'amount';
}

/** Once the amounts are found elsewhere, unlabelled numbers of five digits are a spreadsheet's serial dates. */
function assignSerialDates(columns: Column[], mapping: ColumnMapping): void {
  const index = columns.findIndex(
    ({ isKnown, sample }, columnIndex) =>
      !isKnown &&
      mapping[columnIndex] === 'appendToNotes' &&
      sample.length > 0 &&
      sample.every((cell) => RECENT_SERIAL_NUMBER_PATTERN.test(cell)),
  );
  if (index !== -1) mapping[index] = 'nextDate';
}

function hasAnyField(mapping: ColumnMapping, fields: ImportField[]): boolean {
  return fields.some((field) => mapping.includes(field));
}

/** Maps each column by the words of its header and by its values. A column without a field goes to the notes. */
export function matchColumns(table: ImportTable): ColumnMapping {
  const rows = listSampleRows(table);
  const monthColumns = listMonthColumns(table);
  const columns = table.headers.map((header, index): Column => {
    const sample = sampleColumn(rows, index);
    return monthColumns.some((column) => column.index === index)
      ? { header, sample, isKnown: true, isExcluded: true, candidates: [] }
      : describeColumn(table.format, header, sample);
  });
  const mapping: ColumnMapping = columns.map(({ header }) =>
    SKIPPED_HEADER_KEYS[table.format]?.includes(toTermKey(header)) ? 'skip' : 'appendToNotes',
  );
  assignCandidates(columns, mapping);
  assignByValues(columns, mapping);
  assignAmountsOverTotal(columns, mapping, monthColumns);
  if (mapping.includes('name')) assignNameBeforeProvider(columns, mapping);
  else assignName(columns, mapping);
  if (!hasAnyField(mapping, AMOUNT_FIELDS)) assignWholeAmounts(columns, mapping);
  if (!hasAnyField(mapping, SCHEDULE_FIELDS)) assignSerialDates(columns, mapping);
  return mapping;
}

/** Gives `target` to one column. A column that held that field before goes to the notes. */
export function assignColumn(mapping: ColumnMapping, columnIndex: number, target: ColumnTarget): ColumnMapping {
  return mapping.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target && target !== 'skip' ? 'appendToNotes' : currentTarget;
  });
}

/** A payment's date can be estimated, so a date column is needed only where there are no amounts. */
export function listMissingFields(mapping: ColumnMapping): ('name' | 'nextDate')[] {
  return [
    ...(mapping.includes('name') ? [] : (['name'] as const)),
    ...(hasAnyField(mapping, [...SCHEDULE_FIELDS, ...AMOUNT_FIELDS]) ? [] : (['nextDate'] as const)),
  ];
}
