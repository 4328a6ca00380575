import { calculateLeftToPay } from './forecast';
import type { IsoDate, ItemFields } from './item';
import { calculateTotals, type CurrencyTotal } from './totals';

export interface DashboardTotal extends CurrencyTotal {
  leftToPayMinor: number;
}

/**
 * Returns the currencies with a recurring cost, `defaultCurrency` first, then those with only one-time charges left
 * this month. Without either, it returns zeros in `defaultCurrency`.
 */
export function calculateDashboardTotals(
  items: readonly ItemFields[],
  today: IsoDate,
  defaultCurrency: string,
): [DashboardTotal, ...DashboardTotal[]] {
  const buildZeroTotal = (currency: string): CurrencyTotal => ({ currency, monthlyMinor: 0, yearlyMinor: 0 });
  const addLeftToPay = (total: CurrencyTotal): DashboardTotal => ({
    ...total,
    leftToPayMinor: calculateLeftToPay(items, today, total.currency),
  });

  const recurringTotals = calculateTotals(items, today, defaultCurrency).map(addLeftToPay);
  const oneTimeTotals = [...new Set(items.map((item) => item.currency))]
    .filter((currency) => currency !== null)
    .filter((currency) => !recurringTotals.some((total) => total.currency === currency))
    .sort()
    .map((currency) => addLeftToPay(buildZeroTotal(currency)))
    .filter((total) => total.leftToPayMinor > 0);
  const [firstTotal = addLeftToPay(buildZeroTotal(defaultCurrency)), ...otherTotals] = [
    ...recurringTotals,
    ...oneTimeTotals,
  ];
  return [firstTotal, ...otherTotals];
}
