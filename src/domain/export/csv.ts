import { getChargeState, listSettledCharges } from '@/domain/charges';
import { MAX_DATE } from '@/domain/dates';
import { type Cycle, type IsoDate, type ItemFields, OPTIONAL_TEXT_FIELD_NAMES } from '@/domain/item';
import { toDecimalString } from '@/domain/money';
import { listPauses } from '@/domain/pauses';
import { getPrice, listPriceSteps } from '@/domain/prices';
import { getAnchorAt, getContinuationDate } from '@/domain/schedule';
import { getItemStatus } from '@/domain/status';

import { CSV_COLUMNS, formatCsvHeader, formatCsvRows, PAYMENT_COLUMNS } from './csvText';

/** `summary` has ten columns, `full` every field, and `payments` one row per settled charge. */
export type CsvFormat = 'summary' | 'full' | 'payments';

type CellValue = string | number | boolean | null;
type CellReader = (item: ItemFields, today: IsoDate) => CellValue;

const PLURAL_UNITS_BY_CYCLE: Partial<Record<Cycle, string>> = {
  daily: 'days',
  weekly: 'weeks',
  monthly: 'months',
  quarterly: 'quarters',
  yearly: 'years',
};

function formatCycle({ kind, cycle, cycleInterval }: ItemFields): string {
  if (cycle === null || kind === 'document') return '';
  const unit = PLURAL_UNITS_BY_CYCLE[cycle];
  return unit && cycleInterval > 1 ? `every ${cycleInterval} ${unit}` : cycle;
}

function formatAmount(amountMinor: number | null | undefined, currency: string | null | undefined): string {
  if (amountMinor === null || amountMinor === undefined || !currency) return '';
  return `${amountMinor < 0 ? '-' : ''}${toDecimalString(Math.abs(amountMinor), currency)}`;
}

/** A cancelled item keeps its own date, and a paused one the date on which it would continue. */
function getExportedDate(item: ItemFields, today: IsoDate): IsoDate | null {
  return (item.cancelled ? null : getContinuationDate(item, today)) ?? item.nextDate;
}

const SUMMARY_READERS: Record<(typeof CSV_COLUMNS)[number], CellReader> = {
  name: (item) => item.name,
  category: (item) => item.category,
  kind: (item) => item.kind,
  amount: (item, today) => formatAmount(getPrice(item, today)?.amountMinor, item.currency),
  currency: (item, today) => getPrice(item, today)?.currency ?? null,
  cycle: formatCycle,
  nextDate: getExportedDate,
  status: getItemStatus,
  visibility: (item) => item.visibility,
  notes: (item) => item.notes,
};

/** Fields whose stored value is their cell. */
const PLAIN_FIELD_NAMES = [
  'autoRenew',
  'dateEstimated',
  'amountVaries',
  'startDate',
  'termEndDate',
  'trialEndDate',
  'cancellationDate',
  'reminderDays',
  'responsibleUserId',
  ...OPTIONAL_TEXT_FIELD_NAMES,
] as const satisfies (keyof ItemFields)[];

/** Prices, pauses and tasks are those still ahead, one per line. The past is in the payments CSV and the archive. */
const FULL_READERS: Record<string, CellReader> = {
  ...SUMMARY_READERS,
  ...Object.fromEntries(PLAIN_FIELD_NAMES.map((name): [string, CellReader] => [name, (item) => item[name]])),
  billingDay: (item) => getAnchorAt(item, null).billingDay,
  billingMonths: (item) => item.billingMonths.join(' '),
  finalPaymentDate: (item) => item.lastPaymentDate,
  noticePeriod: ({ noticePeriodCount, noticePeriodUnit }) =>
    noticePeriodCount === null ? null : `${noticePeriodCount} ${noticePeriodUnit}${noticePeriodCount === 1 ? '' : 's'}`,
  extraReminderDays: (item) => item.extraReminderDays.join(' '),
  reimbursement: (item) => formatAmount(item.reimbursementMinor, item.currency),
  warrantyLength: ({ warrantyMonths }) => warrantyMonths && `${warrantyMonths} months`,
  priceChanges: (item, today) =>
    listPriceSteps(item)
      .filter(({ date }) => date > today)
      .map(({ date, amountMinor, currency }) => `${date} ${formatAmount(amountMinor, currency)}`)
      .join('\n'),
  pauses: (item, today) =>
    listPauses(item)
      .filter(({ to }) => to >= today)
      .map(({ from, to }) => (to === MAX_DATE ? from : `${from} ${to}`))
      .join('\n'),
  tasks: (item) =>
    Object.values(item.tasks)
      .filter(({ completedAt }) => completedAt === null)
      .map(({ title }) => title)
      .join('\n'),
  statementDescriptors: (item) => item.statementDescriptors.join('\n'),
};

/** An automatic charge that nobody recorded has the source `assumed`. A refund is negative. */
function listPaymentRows(item: ItemFields, today: IsoDate): CellValue[][] {
  return listSettledCharges(item, today).map((event) => [
    event.date,
    event.charge?.paidDate ?? null,
    item.name,
    item.category,
    formatAmount(event.amount?.amountMinor, event.amount?.currency),
    event.amount?.currency ?? null,
    getChargeState(item, event, today),
    event.charge?.source ?? 'assumed',
    item.paymentMethod,
    item.holderName,
    item.vehiclePlate,
  ]);
}

function toCells(values: CellValue[]): string[] {
  return values.map((value) => String(value ?? ''));
}

export function buildCsvHeader(format: CsvFormat): string {
  return formatCsvHeader({ summary: CSV_COLUMNS, full: Object.keys(FULL_READERS), payments: PAYMENT_COLUMNS }[format]);
}

/** Returns the lines of `items`, without a header, so that a long file can be written in parts. */
export function buildCsvRows(format: CsvFormat, items: readonly ItemFields[], today: IsoDate): string {
  if (format === 'payments') {
    const rows = items.flatMap((item) => listPaymentRows(item, today));
    return formatCsvRows(rows.map(toCells), { allowsNegativeNumbers: true });
  }
  const readers = Object.values(format === 'full' ? FULL_READERS : SUMMARY_READERS);
  return formatCsvRows(items.map((item) => toCells(readers.map((readCell) => readCell(item, today)))));
}
