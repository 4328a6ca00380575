import Papa from 'papaparse';

import type { Cycle, IsoDate, ItemFields } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { toDecimalString } from '@/domain/money';
import { getNextDueDate } from '@/domain/schedule';
import { getItemStatus } from '@/domain/status';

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
];

/** Spreadsheets run text with one of these first characters as a formula, or drop the character. */
const FORMULA_PATTERN = /^[=+\-@'\t\r]/;

const PLURAL_UNITS_BY_CYCLE: Partial<Record<Cycle, string>> = {
  daily: 'days',
  weekly: 'weeks',
  monthly: 'months',
  quarterly: 'quarters',
  yearly: 'years',
};

function formatCycle({ cycle, cycleInterval }: ItemFields): string {
  if (cycle === null) return '';
  const unit = PLURAL_UNITS_BY_CYCLE[cycle];
  return unit && cycleInterval > 1 ? `every ${cycleInterval} ${unit}` : cycle;
}

function toCsvRow(item: ItemFields, today: IsoDate): string[] {
  const price = getPrice(item, today);
  return [
    item.name,
    item.category,
    item.kind,
    price ? toDecimalString(price.amountMinor, price.currency) : '',
    price?.currency ?? '',
    item.kind === 'document' ? '' : formatCycle(item),
    getNextDueDate(item, today),
    getItemStatus(item, today),
    item.visibility,
    item.notes,
  ];
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function buildCsv(items: readonly ItemFields[], today: IsoDate): string {
  const rows = [CSV_COLUMNS, ...items.map((item) => toCsvRow(item, today))];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `buildCsv`, or another app, put before formula-like text. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
