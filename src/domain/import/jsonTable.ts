import { z } from 'zod/v3';

import { getDayOfMonth } from '@/domain/dates';
import { parseDate } from '@/domain/dateText/dateText';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/limits';

import { ImportError } from './errors';
import { parseBoundedJson } from './files/boundedJson';
import { MAX_TABLE_COLUMN_COUNT } from './files/rowCollector';
import type { ImportTable } from './types';

const cellSchema = z.union([z.string(), z.number(), z.boolean()]).nullish();
type Cell = z.infer<typeof cellSchema>;

const recordsSchema = z.array(z.record(z.string(), cellSchema));
/** Finds the list without validating its elements, so that its length is checked first. */
const listSchema = z.custom<unknown[]>(Array.isArray);
const subscriptionListSchema = z.union([
  listSchema,
  z.object({ subscriptions: listSchema }).transform(({ subscriptions }) => subscriptions),
]);

const wallosDataSchema = z.object({
  format: z.literal('wallos-user-data'),
  currencies: z.array(z.object({ id: cellSchema, code: cellSchema })).optional(),
  categories: z.array(z.object({ id: cellSchema, name: cellSchema })).optional(),
  subscriptions: z.array(
    z.object({
      name: cellSchema,
      price: cellSchema,
      currency_id: cellSchema,
      cycle: cellSchema,
      frequency: cellSchema,
      next_payment: cellSchema,
      anchor_date: cellSchema,
      start_date: cellSchema,
      auto_renew: cellSchema,
      inactive: cellSchema,
      notify_days_before: cellSchema,
      category_ids: z.array(cellSchema).nullish(),
      notes: cellSchema,
      url: cellSchema,
    }),
  ),
});
type WallosData = z.infer<typeof wallosDataSchema>;

const WALLOS_UNITS_BY_CYCLE = new Map([
  ['1', 'days'],
  ['2', 'weeks'],
  ['3', 'months'],
  ['4', 'years'],
]);
const WALLOS_ONE_TIME_CYCLE = '5';

function toText(cell: Cell): string {
  return String(cell ?? '');
}

function formatWallosCycle(cycle: string, frequency: Cell): string {
  if (cycle === WALLOS_ONE_TIME_CYCLE) return 'One-time';
  const unit = WALLOS_UNITS_BY_CYCLE.get(cycle);
  return unit ? `Every ${frequency ?? 1} ${unit}` : cycle;
}

/** Restates the database export in the columns of Wallos's CSV export, so that one converter reads both. */
function toWallosRecords({ currencies = [], categories = [], subscriptions }: WallosData): Record<string, Cell>[] {
  const codesById = new Map(currencies.map(({ id, code }) => [toText(id), code]));
  const categoryNamesById = new Map(categories.map(({ id, name }) => [toText(id), name]));

  return subscriptions.map((subscription) => {
    const [category, ...otherCategories] = (subscription.category_ids ?? []).map((id) =>
      categoryNamesById.get(toText(id)),
    );
    const anchorDate = parseDate(toText(subscription.anchor_date));
    return {
      Name: subscription.name,
      'Payment Cycle': formatWallosCycle(toText(subscription.cycle), subscription.frequency),
      'Next Payment': subscription.next_payment,
      Renewal: subscription.auto_renew,
      Category: category,
      Price: subscription.price,
      Currency: codesById.get(toText(subscription.currency_id)),
      Notes: subscription.notes,
      URL: subscription.url,
      'Other Categories': otherCategories.join(', '),
      State: ['1', 'true'].includes(toText(subscription.inactive)) ? 'Disabled' : 'Enabled',
      'Start Date': subscription.start_date,
      'Billing Day': anchorDate && getDayOfMonth(anchorDate),
      'Reminder Days': Number(subscription.notify_days_before) < 0 ? null : subscription.notify_days_before,
    };
  });
}

/** Reads an array of flat records, or Wallos's database export. */
export function readJsonTable(text: string): Omit<ImportTable, 'format'> {
  const json = parseBoundedJson(text, 'invalidJson');
  const { data: subscriptions } = subscriptionListSchema.safeParse(json);
  if (!subscriptions) throw new ImportError('unknownJson');
  if (subscriptions.length > MAX_IMPORT_ROW_COUNT) throw new ImportError('tooManyRows');
  const wallosData = wallosDataSchema.safeParse(json).data;
  const records = wallosData ? toWallosRecords(wallosData) : recordsSchema.safeParse(subscriptions).data;
  if (!records) throw new ImportError('unknownJson');

  const headers = [...new Set(records.flatMap((record) => Object.keys(record)))];
  if (headers.length > MAX_TABLE_COLUMN_COUNT) throw new ImportError('tooManyColumns');
  const rows = records.map((record, index) => ({
    rowNumber: index + 1,
    cells: headers.map((header) => (Object.hasOwn(record, header) ? toText(record[header]) : '')),
  }));
  return { headers, rows };
}
