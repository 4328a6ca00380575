import { MONTHS_PER_YEAR } from './dates';
import { groupBy } from './groupBy';
import type { Category, IsoDate, Item } from './item';
import { type ItemAmount, sortByAmount, sumAmounts } from './spending';
import { countsInTotals, type CurrencyTotal, getUnroundedYearlyCost } from './totals';

export interface CategoryAmount<Row extends ItemAmount = ItemAmount> {
  category: Category;
  amountMinor: number;
  rows: Row[];
}

/** Returns the categories highest first. Each keeps the order of its `rows`. */
export function sumByCategory<Row extends ItemAmount>(rows: readonly Row[]): CategoryAmount<Row>[] {
  return sortByAmount(
    [...groupBy(rows, ({ item }) => item.category)].map(([category, categoryRows]) => ({
      category,
      amountMinor: sumAmounts(categoryRows),
      rows: categoryRows,
    })),
  );
}

/** Rounds by the largest remainder method, so that the amounts add up to `totalMinor` and whole ones do not change. */
function roundToTotal(rows: ItemAmount[], totalMinor: number): ItemAmount[] {
  const roundedUpCount = totalMinor - rows.reduce((sum, { amountMinor }) => sum + Math.floor(amountMinor), 0);
  return rows
    .sort((first, second) => (second.amountMinor % 1) - (first.amountMinor % 1))
    .map(({ item, amountMinor }, index) => ({
      item,
      amountMinor: Math.floor(amountMinor) + (index < roundedUpCount ? 1 : 0),
    }));
}

/** Splits the average cost in `total` by category and item. The rows add up to their category, and those to `total`. */
export function calculateCategoryCosts(
  items: readonly Item[],
  today: IsoDate,
  total: CurrencyTotal,
  unit: 'month' | 'year',
): CategoryAmount[] {
  const rows: ItemAmount[] = [];
  for (const item of items) {
    if (item.currency !== total.currency || !countsInTotals(item, today)) continue;
    const yearlyMinor = getUnroundedYearlyCost(item, today);
    if (yearlyMinor) rows.push({ item, amountMinor: unit === 'year' ? yearlyMinor : yearlyMinor / MONTHS_PER_YEAR });
  }
  return sumByCategory(sortByAmount(roundToTotal(rows, unit === 'year' ? total.yearlyMinor : total.monthlyMinor)));
}
