import { addDays, type DateRange, getEarlierDate, MAX_DATE } from '../dates';
import type { HistoryEntry, IsoDate, IsoTimestamp, Item, ItemFields } from '../item';
import { getPrice, type Money } from '../money';
import { isRecurring, listOccurrences } from '../schedule';
import { getYearlyCost } from '../totals';

export interface CyclePrice extends Money, Pick<ItemFields, 'cycle' | 'cycleInterval'> {}

interface HistoryEventBase {
  key: string;
  changedAt: IsoTimestamp;
  userId: string | null;
}

export interface PriceEvent extends HistoryEventBase {
  type: 'price';
  previousPrice: CyclePrice | null;
  price: CyclePrice | null;
}

export interface DateEvent extends HistoryEventBase {
  /** A renewal moves the date forward along the schedule; any other move is a correction. */
  type: 'renewal' | 'dateChange';
  previousDate: IsoDate;
  date: IsoDate;
}

export type HistoryEvent = PriceEvent | DateEvent;

export interface PriceTrend {
  /** Negative when the price fell. */
  differenceMinor: number;
  currency: string;
  /** The difference relative to the old price; null when that was zero. */
  ratio: number | null;
  /** `year` when the cycle changed too, so that only yearly costs are comparable. */
  period: 'charge' | 'year';
  since: IsoTimestamp;
}

function toPriceEvent(entry: HistoryEntry): PriceEvent {
  const { previousAmountMinor, previousCurrency, amountMinor, currency } = entry;
  return {
    type: 'price',
    key: `${entry.changeId}:price`,
    changedAt: entry.changedAt,
    userId: entry.userId,
    previousPrice:
      previousAmountMinor === null || previousCurrency === null
        ? null
        : {
            amountMinor: previousAmountMinor,
            currency: previousCurrency,
            cycle: entry.previousCycle,
            cycleInterval: entry.previousCycleInterval ?? 1,
          },
    price:
      amountMinor === null || currency === null
        ? null
        : { amountMinor, currency, cycle: entry.cycle, cycleInterval: entry.cycleInterval ?? 1 },
  };
}

function listPriceEvents(item: Item): PriceEvent[] {
  return item.changeHistory.filter((entry) => entry.field === 'price').map(toPriceEvent);
}

/** Lists the occurrences in `range` as they stood when `nextDate` was the stored date. */
function listFormerOccurrences(item: Item, nextDate: IsoDate, range: DateRange): IsoDate[] {
  return listOccurrences({ ...item, nextDate, cancelled: false, deleted: false, lastPaymentDate: null }, range);
}

function isRenewal(item: Item, previousDate: IsoDate, date: IsoDate): boolean {
  if (date <= previousDate) return false;
  return !isRecurring(item) || listFormerOccurrences(item, previousDate, { from: date, to: date }).length > 0;
}

/** Lists the item's renewals, date changes and price changes, newest first. */
export function listHistoryEvents(item: Item): HistoryEvent[] {
  const events: HistoryEvent[] = [];
  for (const entry of item.changeHistory) {
    const { changeId, changedAt, userId, previousNextDate: previousDate, nextDate: date } = entry;
    if (entry.field === 'price') {
      const event = toPriceEvent(entry);
      if (event.price !== null || event.previousPrice !== null) events.push(event);
    } else if (previousDate !== null && date !== null) {
      const type = isRenewal(item, previousDate, date) ? 'renewal' : 'dateChange';
      events.push({ type, key: `${changeId}:date`, changedAt, userId, previousDate, date });
    }
  }
  return events.reverse();
}

/** Lists the occurrences in `range` that a renewal has moved the stored date past. An undone renewal adds none. */
export function listRenewedDates(item: Item, range: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (const { previousNextDate, nextDate } of item.changeHistory) {
    if (previousNextDate === null || nextDate === null) continue;
    const endDate = getEarlierDate(nextDate, item.nextDate);
    if (previousNextDate > range.to || endDate <= range.from || !isRenewal(item, previousNextDate, nextDate)) continue;
    const to = getEarlierDate(getEarlierDate(addDays(endDate, -1), range.to), item.lastPaymentDate ?? MAX_DATE);
    dates.push(...listFormerOccurrences(item, previousNextDate, { from: range.from, to }));
  }
  return dates.filter((date, index) => dates.indexOf(date) === index);
}

/** Returns the price that applied on `date`, as far as the history shows. */
export function getPriceOnDate(item: Item, date: IsoDate): Money | null {
  const laterEntry = item.changeHistory.find((entry) => entry.field === 'price' && entry.changedAt.slice(0, 10) > date);
  if (laterEntry === undefined) return getPrice(item);
  return getPrice({
    kind: item.kind,
    amountMinor: laterEntry.previousAmountMinor,
    currency: laterEntry.previousCurrency,
  });
}

/** Returns the amounts to compare, or null when the two prices have no common period. */
function getComparableAmounts(
  item: Item,
  price: Money,
  previousPrice: CyclePrice,
): { previousMinor: number; currentMinor: number; period: PriceTrend['period'] } | null {
  if (previousPrice.currency !== price.currency) return null;
  if (previousPrice.cycle === item.cycle && previousPrice.cycleInterval === item.cycleInterval) {
    return { previousMinor: previousPrice.amountMinor, currentMinor: price.amountMinor, period: 'charge' };
  }
  const previousMinor = getYearlyCost({ kind: item.kind, ...previousPrice });
  const currentMinor = getYearlyCost(item);
  return previousMinor === null || currentMinor === null ? null : { previousMinor, currentMinor, period: 'year' };
}

/** Compares the current price with the oldest comparable one. Returns null when there is none, or no difference. */
export function getPriceTrend(item: Item): PriceTrend | null {
  const price = getPrice(item);
  if (price === null) return null;
  for (const { previousPrice, changedAt } of listPriceEvents(item)) {
    const amounts = previousPrice && getComparableAmounts(item, price, previousPrice);
    if (amounts === null) continue;
    const differenceMinor = amounts.currentMinor - amounts.previousMinor;
    if (differenceMinor === 0) return null;
    const ratio = amounts.previousMinor === 0 ? null : differenceMinor / amounts.previousMinor;
    return { differenceMinor, currency: price.currency, ratio, period: amounts.period, since: changedAt };
  }
  return null;
}
