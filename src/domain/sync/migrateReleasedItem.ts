// Converts an item of release 1.0. The server's migration applies the same rules to its own rows.
import { addDays, DAYS_PER_WEEK, getEarlierDate, MAX_DATE } from '../dates';
import {
  type Charge,
  type Cycle,
  DEFAULT_ITEM_FIELDS,
  type IsoDate,
  type IsoTimestamp,
  type ItemFields,
  type PriceChange,
} from '../item';
import { CONTENT_LIMITS, MAX_NOTICE_PERIOD_COUNT } from '../limits';
import { hasSameBasis } from '../prices';
import { findIndexFrom, getDateAtIndex, getRecurrence, isAutoRenewing } from '../recurrence';

const DAYS_PER_MONTH = 30;
const MAX_CHARGE_COUNT = CONTENT_LIMITS.charges.maxProperties;

/** One change of the price or of `nextDate`. The other field's values are null or absent. */
export interface ReleasedHistoryEntry {
  changeId?: string;
  changedAt: IsoTimestamp;
  userId?: string | null;
  field: 'price' | 'date';
  previousAmountMinor?: number | null;
  amountMinor?: number | null;
  previousCurrency?: string | null;
  currency?: string | null;
  previousCycle?: Cycle | null;
  cycle?: Cycle | null;
  previousCycleInterval?: number | null;
  cycleInterval?: number | null;
  previousNextDate?: IsoDate | null;
  nextDate?: IsoDate | null;
}

export interface ReleasedItem
  extends Partial<typeof DEFAULT_ITEM_FIELDS>, Pick<ItemFields, 'kind' | 'category' | 'name' | 'nextDate'> {
  updatedAt: IsoTimestamp;
  /** Oldest first. */
  changeHistory: ReleasedHistoryEntry[];
}

type NullablePrice = { [Name in keyof PriceChange]?: PriceChange[Name] | null };

const getUtcDate = (timestamp: IsoTimestamp): IsoDate => new Date(timestamp).toISOString().slice(0, 10);

function toPrice({
  amountMinor = null,
  currency = null,
  cycle = null,
  cycleInterval,
}: NullablePrice): PriceChange | null {
  if (amountMinor === null || currency === null) return null;
  return { amountMinor, currency, cycle, cycleInterval: cycleInterval ?? 1 };
}

function getPreviousPrice(entry: ReleasedHistoryEntry): PriceChange | null {
  return toPrice({
    amountMinor: entry.previousAmountMinor,
    currency: entry.previousCurrency,
    cycle: entry.previousCycle,
    cycleInterval: entry.previousCycleInterval,
  });
}

function convertPrices(
  item: ItemFields,
  entries: ReleasedHistoryEntry[],
): Pick<ItemFields, 'amountMinor' | 'currency' | 'priceChanges'> {
  const [firstEntry] = entries;
  const firstPrice = firstEntry && getPreviousPrice(firstEntry);
  const priceChanges: ItemFields['priceChanges'] = {};
  if (firstPrice && !hasSameBasis(item, firstPrice)) {
    priceChanges[addDays(getUtcDate(firstEntry.changedAt), -1)] = firstPrice;
  }
  for (const entry of entries) {
    const price = toPrice(entry === entries.at(-1) ? item : entry);
    if (price) priceChanges[getUtcDate(entry.changedAt)] = price;
  }
  if (item.amountMinor === null) return { amountMinor: null, currency: null, priceChanges };
  const oldestPrice = [firstPrice, ...Object.values(priceChanges)].find((price) => price && hasSameBasis(item, price));
  return { amountMinor: oldestPrice?.amountMinor ?? item.amountMinor, currency: item.currency, priceChanges };
}

/** Lists the due dates that `entry` moved past. A move off the schedule was a correction, and gives none. */
function listRenewedDates(item: ItemFields, { previousNextDate, nextDate }: ReleasedHistoryEntry): IsoDate[] {
  if (!previousNextDate || !nextDate || nextDate <= previousNextDate) return [];
  // A renewal that was undone left the stored date before the entry's.
  const endDate = getEarlierDate(nextDate, item.nextDate ?? MAX_DATE);
  const lastDate = getEarlierDate(addDays(endDate, -1), item.lastPaymentDate ?? MAX_DATE);
  const recurrence = getRecurrence({ ...item, nextDate: previousNextDate });
  if (recurrence === null) return previousNextDate <= lastDate ? [previousNextDate] : [];

  const renewedCount = findIndexFrom(recurrence, nextDate);
  if (getDateAtIndex(recurrence, renewedCount) !== nextDate) return [];
  return Array.from({ length: Math.min(renewedCount, MAX_CHARGE_COUNT) }, (_, index) =>
    getDateAtIndex(recurrence, index),
  ).filter((date) => date <= lastDate && date > (item.trialEndDate ?? ''));
}

/** Returns `item` with the cycle that it had just before `entry`. */
function withCycleBefore(
  item: ItemFields,
  entry: ReleasedHistoryEntry,
  priceEntries: ReleasedHistoryEntry[],
): ItemFields {
  const laterEntry = priceEntries.find(({ changedAt }) => Date.parse(changedAt) >= Date.parse(entry.changedAt));
  if (laterEntry === undefined) return item;
  return { ...item, cycle: laterEntry.previousCycle ?? null, cycleInterval: laterEntry.previousCycleInterval ?? 1 };
}

function convertRenewals(
  item: ItemFields,
  dateEntries: ReleasedHistoryEntry[],
  priceEntries: ReleasedHistoryEntry[],
): ItemFields['charges'] {
  const isAssumed = isAutoRenewing(item);
  const charges = dateEntries.flatMap((entry) =>
    listRenewedDates(withCycleBefore(item, entry, priceEntries), entry).map((date): [IsoDate, Charge] => {
      const laterEntry = priceEntries.find(({ changedAt }) => getUtcDate(changedAt) > date);
      const price = item.kind === 'document' ? null : laterEntry ? getPreviousPrice(laterEntry) : toPrice(item);
      const charge: Charge = {
        state: 'paid',
        amountMinor: price?.amountMinor ?? null,
        currency: price?.currency ?? null,
        paidDate: isAssumed ? null : getUtcDate(entry.changedAt),
        recordedBy: isAssumed ? null : (entry.userId ?? null),
        source: isAssumed ? 'assumed' : 'user',
        documentNumber: null,
      };
      return [date, charge];
    }),
  );
  return Object.fromEntries(charges.slice(-MAX_CHARGE_COUNT));
}

/** Release 1.0's server accepted counts up to 999. They are rounded up to the next larger unit. */
function convertNoticePeriod(item: ItemFields): Partial<ItemFields> {
  const { noticePeriodCount: count, noticePeriodUnit: unit } = item;
  if (count === null || count <= MAX_NOTICE_PERIOD_COUNT) return {};
  if (unit === 'day') return { noticePeriodCount: Math.ceil(count / DAYS_PER_WEEK), noticePeriodUnit: 'week' };
  if (unit === 'month') return { noticePeriodCount: MAX_NOTICE_PERIOD_COUNT };
  return { noticePeriodCount: Math.ceil((count * DAYS_PER_WEEK) / DAYS_PER_MONTH), noticePeriodUnit: 'month' };
}

/** Turns the history into `priceChanges` and `charges`. `cancelledAt` is when `cancelled` was last written. */
export function migrateReleasedItem(
  { changeHistory, ...releasedFields }: ReleasedItem,
  cancelledAt: IsoTimestamp = releasedFields.updatedAt,
): ItemFields {
  const item = { ...DEFAULT_ITEM_FIELDS, ...releasedFields };
  const priceEntries = changeHistory.filter((entry) => entry.field === 'price');
  // Cancelling an automatic item also left a date entry, which passes its charges so far.
  const dateEntries = changeHistory.filter((entry) => entry.field === 'date');
  return {
    ...item,
    ...convertPrices(item, priceEntries),
    ...convertNoticePeriod(item),
    charges: convertRenewals(item, dateEntries, priceEntries),
    cancellationDate: item.cancelled ? getUtcDate(cancelledAt) : null,
  };
}
