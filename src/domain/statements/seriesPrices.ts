import { getMedian } from './collections';
import { YEARLY } from './detection/cadences';
import { getFixedShare } from './detection/chainMeasures';
import type { Debit } from './types';

const RECENT_CHARGE_COUNT = 6;
const TYPICAL_CHARGE_COUNT = 3;

export interface ObservedPrice {
  amountMinor: number;
  /** The index of the first debit at this price. */
  startIndex: number;
}

export interface PriceHistory {
  /** Oldest first; the last one is the current price. */
  prices: ObservedPrice[];
  amountVaries: boolean;
}

/** A price is an amount that was charged twice in a row. A single other amount between them is an extra. */
function listRepeatedPrices(amounts: number[]): ObservedPrice[] {
  const prices: ObservedPrice[] = [];
  amounts.forEach((amountMinor, startIndex) => {
    const isNewPrice = amountMinor === amounts[startIndex + 1] && amountMinor !== prices.at(-1)?.amountMinor;
    if (isNewPrice) prices.push({ amountMinor, startIndex });
  });
  return prices;
}

function isChargedYearly(debits: Debit[]): boolean {
  return debits.length > 1 && debits.at(-1)!.day - debits.at(-2)!.day >= YEARLY.meanDays - YEARLY.toleranceDays;
}

/** A yearly premium changes with each renewal, so each amount is a price. */
function listYearlyPrices(amounts: number[]): ObservedPrice[] {
  return amounts.flatMap((amountMinor, startIndex) =>
    amountMinor === amounts[startIndex - 1] ? [] : { amountMinor, startIndex },
  );
}

export function getPriceHistory(debits: Debit[]): PriceHistory {
  const amounts = debits.map((debit) => debit.amountMinor);
  const typicalAmounts = amounts.slice(-TYPICAL_CHARGE_COUNT);
  if (isChargedYearly(debits)) return { prices: listYearlyPrices(amounts), amountVaries: false };
  const isSettled = amounts.length < TYPICAL_CHARGE_COUNT || new Set(typicalAmounts).size === 1;
  if (!isSettled && getFixedShare(debits.slice(-RECENT_CHARGE_COUNT)) < 0.5) {
    return { prices: [{ amountMinor: getMedian(typicalAmounts), startIndex: 0 }], amountVaries: true };
  }

  const prices = listRepeatedPrices(amounts);
  const latest = { amountMinor: amounts.at(-1)!, startIndex: amounts.length - 1 };
  // Where the price has returned after extras more than once, one more other amount is another extra.
  const extraCount = amounts.filter(
    (amount, index) => amount !== amounts[index - 1] && amounts[index - 1] === amounts[index + 1],
  ).length;
  const isLatestExtra = extraCount >= 2 && typicalAmounts.includes(prices.at(-1)?.amountMinor ?? 0);
  if (latest.amountMinor !== prices.at(-1)?.amountMinor && !isLatestExtra) prices.push(latest);
  return { prices, amountVaries: false };
}
