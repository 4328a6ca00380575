import { compareDates } from './dates';
import type { IsoDate, ItemFields, PriceChange } from './item';
import type { Money } from './money';

export type PriceFields = Pick<
  ItemFields,
  'kind' | 'amountMinor' | 'currency' | 'cycle' | 'cycleInterval' | 'priceChanges' | 'earlierDueDates'
>;
type PriceBasis = Pick<ItemFields, 'currency' | 'cycle' | 'cycleInterval'>;

export interface PriceStep extends Money {
  date: IsoDate;
  /** Null when the item had no price before. */
  previousAmountMinor: number | null;
}

/** Amounts are comparable only in one currency and for one cycle. */
export function hasSameBasis(first: PriceBasis, second: PriceBasis): boolean {
  return (
    first.currency === second.currency && first.cycle === second.cycle && first.cycleInterval === second.cycleInterval
  );
}

/** Returns the key in `priceChanges` that sets the price on `date`, or null while `amountMinor` applies. */
export function findPriceChangeDate(item: PriceFields, date: IsoDate): IsoDate | null {
  let latestDate: IsoDate | null = null;
  for (const changeDate in item.priceChanges) {
    if (changeDate > date || (latestDate !== null && changeDate < latestDate)) continue;
    if (hasSameBasis(item, item.priceChanges[changeDate] as PriceChange)) latestDate = changeDate;
  }
  return latestDate;
}

function toMoney({ amountMinor, currency }: Pick<ItemFields, 'amountMinor' | 'currency'>): Money | null {
  return amountMinor === null || currency === null ? null : { amountMinor, currency };
}

/** Returns the amount of one charge on `date`, or null for a document or an item without an amount. */
export function getPrice(item: PriceFields, date: IsoDate): Money | null {
  const { kind, currency } = item;
  if (kind === 'document') return null;
  const earlierPrice = item.earlierDueDates[date];
  if (earlierPrice) return toMoney(earlierPrice);
  const changeDate = findPriceChangeDate(item, date);
  const amountMinor = changeDate === null ? item.amountMinor : (item.priceChanges[changeDate]?.amountMinor ?? null);
  return toMoney({ amountMinor, currency });
}

/** Lists the changes that apply to the item's currency and cycle and alter the amount, oldest first. */
export function listPriceSteps(item: PriceFields): PriceStep[] {
  if (item.kind === 'document') return [];
  const steps: PriceStep[] = [];
  let previousAmountMinor = item.amountMinor;
  for (const [date, change] of listPriceChanges(item)) {
    if (!hasSameBasis(item, change) || change.amountMinor === previousAmountMinor) continue;
    steps.push({ date, amountMinor: change.amountMinor, currency: change.currency, previousAmountMinor });
    previousAmountMinor = change.amountMinor;
  }
  return steps;
}

export function isPriceRise({ amountMinor, previousAmountMinor }: PriceStep): boolean {
  return previousAmountMinor !== null && amountMinor > previousAmountMinor;
}

/** Lists every stored change, those of an earlier currency or cycle included, oldest first. */
export function listPriceChanges(item: Pick<ItemFields, 'priceChanges'>): [IsoDate, PriceChange][] {
  return Object.entries(item.priceChanges).sort(([first], [second]) => compareDates(first, second));
}

/** Returns today's price relative to the first one, as a ratio of change, or null when there is nothing to compare. */
export function getPriceTrend(item: PriceFields, today: IsoDate): number | null {
  const firstAmountMinor = item.amountMinor ?? listPriceSteps(item)[0]?.amountMinor;
  const price = getPrice(item, today);
  if (!firstAmountMinor || price === null || price.amountMinor === firstAmountMinor) return null;
  return price.amountMinor / firstAmountMinor - 1;
}
