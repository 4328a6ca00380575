import { type CategoryAmount, sumByCategory } from '../categoryCosts';
import { listAvoidedCharges, listRecordedEvents } from '../charges';
import { addDays, getMonth, getMonthRange, type IsoMonth, shiftMonth } from '../dates';
import type { IsoDate, Item } from '../item';
import { compareCurrencies } from '../money';
import { getOwnShareMinor, hasReimbursement } from '../reimbursements';
import {
  collectCharges,
  filterByCurrency,
  getPastYearStart,
  getYearRange,
  type ItemCharge,
  type ItemChargeSum,
  listChargesToPay,
  listPaidCharges,
  sumByItem,
} from '../spending';
import { type CancellableItem, listCancellableItems, listPriceRises, type PriceRise } from './contracts';
import { listPeaks, type MonthSpending, type Peak, sumByMonth } from './months';
import { compareWithPreviousYear, findFirstRecordMonth, type YearComparison } from './yearComparison';

/** `past` is what was paid in the twelve months up to the current one; `future` what is to pay in the twelve from it. */
export type InsightPeriod = 'past' | 'future';

export interface InsightOptions {
  period: InsightPeriod;
  defaultCurrency: string;
  /** Falls back to the first of `currencies` when nothing is priced in it. */
  currency: string;
}

/** Every amount is in `currency`. A figure is the sum of its rows. */
export interface Insights {
  currency: string;
  /** Empty when no item has an amount. */
  currencies: string[];
  firstMonth: IsoMonth;
  rows: ItemChargeSum[];
  months: MonthSpending[];
  peaks: Peak[];
  categories: CategoryAmount<ItemChargeSum>[];
  /** `rows` less what others pay back, or null when nobody does. */
  ownShareRows: ItemChargeSum[] | null;
  savings: ItemChargeSum[];
  priceRises: PriceRise[];
  cancellableItems: CancellableItem[];
  /** Null for the future, and without a paid charge. */
  firstRecordMonth: IsoMonth | null;
  comparison: YearComparison | null;
}

function listCurrencies(items: readonly Item[], charges: readonly ItemCharge[], defaultCurrency: string): string[] {
  const currencies = new Set(charges.map(({ amount }) => amount.currency));
  for (const { kind, currency } of items) {
    if (kind !== 'document' && currency !== null) currencies.add(currency);
  }
  return [...currencies].sort((first, second) => compareCurrencies(first, second, defaultCurrency));
}

function calculateOwnShares(rows: readonly ItemChargeSum[]): ItemChargeSum[] | null {
  if (!rows.some(({ item }) => hasReimbursement(item))) return null;
  return rows.map((row) => ({
    ...row,
    amountMinor: row.charges.reduce((sum, { event }) => sum + getOwnShareMinor(row.item, event), 0),
  }));
}

/** A charge counts in its due month, so a later month includes what was paid for it in advance. */
function listFutureCharges(items: readonly Item[], today: IsoDate, to: IsoDate): ItemCharge[] {
  const { from } = getMonthRange(shiftMonth(getMonth(today), 1));
  const prepaidCharges = collectCharges(items, (item) => listRecordedEvents(item, { from, to }));
  return [...listChargesToPay(items, today, to), ...prepaidCharges];
}

export function calculateInsights(items: readonly Item[], today: IsoDate, options: InsightOptions): Insights {
  const isPast = options.period === 'past';
  const firstMonth = isPast ? getPastYearStart(today) : getMonth(today);
  const yearRange = getYearRange(firstMonth);
  // Today divides the current month, so that no saving or price rise counts in both periods.
  const range = isPast ? { ...yearRange, to: today } : { ...yearRange, from: addDays(today, 1) };

  const allCharges = isPast ? listPaidCharges(items, today, yearRange) : listFutureCharges(items, today, yearRange.to);
  const currencies = listCurrencies(items, allCharges, options.defaultCurrency);
  const currency = currencies.includes(options.currency) ? options.currency : (currencies[0] ?? options.currency);
  const charges = filterByCurrency(allCharges, currency);
  const itemsInCurrency = items.filter((item) => item.currency === currency);

  const rows = sumByItem(charges);
  const months = sumByMonth(charges, firstMonth);
  const firstRecordMonth = isPast ? findFirstRecordMonth(items, today, currency) : null;
  return {
    currency,
    currencies,
    firstMonth,
    rows,
    months,
    peaks: listPeaks(months),
    categories: sumByCategory(rows),
    ownShareRows: calculateOwnShares(rows),
    savings: sumByItem(collectCharges(itemsInCurrency, (item) => listAvoidedCharges(item, range))),
    priceRises: listPriceRises(itemsInCurrency, today, range),
    cancellableItems: listCancellableItems(itemsInCurrency, today),
    firstRecordMonth,
    comparison:
      firstRecordMonth === null ? null : compareWithPreviousYear(items, today, { charges, currency, firstRecordMonth }),
  };
}
