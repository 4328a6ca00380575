import { getMonth, getMonthRange } from './dates';
import { groupBy } from './groupBy';
import type { IsoDate, Item } from './item';
import {
  filterByCurrency,
  getPastYearStart,
  getYearRange,
  type ItemCharge,
  listChargesToPay,
  listPaidCharges,
  listYearMonths,
  sumItemCharges,
} from './spending';
import { calculateTotals, type CurrencyTotal } from './totals';

export interface DashboardTotal extends CurrencyTotal {
  /** The current month's outstanding charges, overdue ones of earlier months included. */
  chargesToPay: ItemCharge[];
  leftToPayMinor: number;
}

/**
 * Returns the currencies with a recurring cost, `defaultCurrency` first, then those with only one-time charges left
 * this month. Without either, it returns zeros in `defaultCurrency`.
 */
export function calculateDashboardTotals(
  items: readonly Item[],
  today: IsoDate,
  defaultCurrency: string,
): [DashboardTotal, ...DashboardTotal[]] {
  const chargesByCurrency = groupBy(
    listChargesToPay(items, today, getMonthRange(getMonth(today)).to),
    ({ amount }) => amount.currency,
  );
  const buildZeroTotal = (currency: string): CurrencyTotal => ({ currency, monthlyMinor: 0, yearlyMinor: 0 });
  const addLeftToPay = (total: CurrencyTotal): DashboardTotal => {
    const chargesToPay = chargesByCurrency.get(total.currency) ?? [];
    return { ...total, chargesToPay, leftToPayMinor: sumItemCharges(chargesToPay) };
  };

  const recurringTotals = calculateTotals(items, today, defaultCurrency).map(addLeftToPay);
  const oneTimeTotals = [...chargesByCurrency.keys()]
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

/** Returns what each of the last twelve months cost, oldest first. The current one includes what is left to pay. */
export function calculateMonthlyTrend(items: readonly Item[], today: IsoDate, total: DashboardTotal): number[] {
  const firstMonth = getPastYearStart(today);
  const paidCharges = filterByCurrency(listPaidCharges(items, today, getYearRange(firstMonth)), total.currency);
  const chargesByMonth = groupBy(paidCharges.concat(total.chargesToPay), ({ month }) => month);
  return listYearMonths(firstMonth).map((month) => sumItemCharges(chargesByMonth.get(month) ?? []));
}
