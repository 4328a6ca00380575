import { MONTHS_PER_YEAR } from './dates';
import type { IsoDate, ItemFields } from './item';
import { compareCurrencies } from './money';
import { isPaused } from './pauses';
import { getPrice } from './prices';
import { getBillingMonths, getRecurringCycle, type RecurringCycle } from './recurrence';
import { isCancelled } from './status';

export interface Cost {
  monthlyMinor: number;
  yearlyMinor: number;
}

export interface CurrencyTotal extends Cost {
  currency: string;
}

type CycleFields = Pick<ItemFields, 'kind' | 'cycle' | 'cycleInterval' | 'billingMonths'>;

/** An exact yearly cost as a sum of fractions: each key is a `cycleInterval`, the denominator of its value. */
type YearlySum = Map<number, bigint>;

const CHARGES_PER_YEAR: Record<RecurringCycle, bigint> = {
  daily: 365n,
  weekly: 52n,
  monthly: 12n,
  quarterly: 4n,
  yearly: 1n,
};

/** Returns the yearly cost of `amountMinor` multiplied by `cycleInterval`, or null for an item without a cycle. */
function getYearlyNumerator(item: CycleFields, amountMinor: number): bigint | null {
  const cycle = getRecurringCycle(item);
  if (cycle === null) return null;
  const monthCount = getBillingMonths(item).length;
  return BigInt(amountMinor) * (monthCount > 0 ? BigInt(monthCount) : CHARGES_PER_YEAR[cycle]);
}

/** An item past its cancellation date has no running cost, even while its last charge is owed. */
export function countsInTotals(item: ItemFields, today: IsoDate): boolean {
  const isPastCancellation = item.cancellationDate !== null && item.cancellationDate <= today;
  return !item.deleted && !isPastCancellation && !isCancelled(item, today) && !isPaused(item, today);
}

function divideRoundingHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function roundSum(sum: YearlySum): Cost {
  let numerator = 0n;
  let denominator = 1n;
  for (const [cycleInterval, termNumerator] of sum) {
    numerator = numerator * BigInt(cycleInterval) + termNumerator * denominator;
    denominator *= BigInt(cycleInterval);
  }
  return {
    monthlyMinor: divideRoundingHalfUp(numerator, denominator * BigInt(MONTHS_PER_YEAR)),
    yearlyMinor: divideRoundingHalfUp(numerator, denominator),
  };
}

/** Returns one total for each currency that has a recurring cost: `defaultCurrency` first, then alphabetically. */
export function calculateTotals(
  items: readonly ItemFields[],
  today: IsoDate,
  defaultCurrency?: string,
): CurrencyTotal[] {
  const sums = new Map<string, YearlySum>();
  for (const item of items) {
    const price = countsInTotals(item, today) ? getPrice(item, today) : null;
    const numerator = price && getYearlyNumerator(item, price.amountMinor);
    if (price === null || numerator === null) continue;
    const sum: YearlySum = sums.get(price.currency) ?? new Map();
    sums.set(price.currency, sum.set(item.cycleInterval, (sum.get(item.cycleInterval) ?? 0n) + numerator));
  }
  return [...sums]
    .map(([currency, sum]) => ({ currency, ...roundSum(sum) }))
    .sort((first, second) => compareCurrencies(first.currency, second.currency, defaultCurrency));
}

/** Returns what `amountMinor` per charge adds up to in a year, or null for an item without a cycle. */
export function getYearlyAmount(item: CycleFields, amountMinor: number): number | null {
  const numerator = getYearlyNumerator(item, amountMinor);
  return numerator === null ? null : divideRoundingHalfUp(numerator, BigInt(item.cycleInterval));
}

/** Returns the cost of a year at the price of `date`, whatever the status, or null without a recurring price. */
export function getYearlyCost(item: ItemFields, date: IsoDate): number | null {
  const price = getPrice(item, date);
  return price && getYearlyAmount(item, price.amountMinor);
}

/** Returns `getYearlyCost` with its fraction of a minor unit, for a caller that rounds several costs together. */
export function getUnroundedYearlyCost(item: ItemFields, date: IsoDate): number | null {
  const price = getPrice(item, date);
  const numerator = price && getYearlyNumerator(item, price.amountMinor);
  return numerator === null ? null : Number(numerator) / item.cycleInterval;
}
