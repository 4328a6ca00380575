import { getCancellationDeadline } from '../cancellation';
import { compareDates, type DateRange, getLaterDate, isInRange } from '../dates';
import type { IsoDate, Item } from '../item';
import { listPriceSteps } from '../prices';
import { type ItemAmount, sortByAmount } from '../spending';
import { countsInTotals, getYearlyAmount, getYearlyCost } from '../totals';
import { getPendingTrialEndDate } from '../trial';

/** `amountMinor` is what the rise costs in a year. */
export interface PriceRise extends ItemAmount {
  previousPriceMinor: number;
  priceMinor: number;
}

/** `amountMinor` is the item's yearly cost. */
export interface CancellableItem extends ItemAmount {
  type: 'deadline' | 'trialEnd';
  date: IsoDate;
}

function findPriceRise(item: Item, today: IsoDate, range: DateRange): PriceRise[] {
  const steps = listPriceSteps(item).filter(({ date }) => isInRange(date, range));
  const [firstStep] = steps;
  const lastStep = steps.at(-1);
  if (!firstStep || !lastStep || !countsInTotals(item, getLaterDate(today, lastStep.date))) return [];
  const previousPriceMinor = firstStep.previousAmountMinor ?? firstStep.amountMinor;
  const priceMinor = lastStep.amountMinor;
  const amountMinor = priceMinor > previousPriceMinor && getYearlyAmount(item, priceMinor - previousPriceMinor);
  return amountMinor ? [{ item, previousPriceMinor, priceMinor, amountMinor }] : [];
}

/** Lists the running items whose price is higher at the end of `range` than before it, costliest first. */
export function listPriceRises(items: readonly Item[], today: IsoDate, range: DateRange): PriceRise[] {
  return sortByAmount(items.flatMap((item) => findPriceRise(item, today, range)));
}

function findCancellableItem(item: Item, today: IsoDate): CancellableItem[] {
  const trialEndDate = getPendingTrialEndDate(item, today);
  const date = trialEndDate ?? getCancellationDeadline(item, today);
  const amountMinor = date && getYearlyCost(item, date);
  return date && amountMinor ? [{ item, type: trialEndDate ? 'trialEnd' : 'deadline', date, amountMinor }] : [];
}

/** Lists the recurring costs that have a trial or a last day to cancel ahead, soonest first. */
export function listCancellableItems(items: readonly Item[], today: IsoDate): CancellableItem[] {
  return items
    .flatMap((item) => findCancellableItem(item, today))
    .sort((first, second) => compareDates(first.date, second.date));
}
