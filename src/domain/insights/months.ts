import { isDueDateKey } from '../charges';
import type { IsoMonth } from '../dates';
import { groupBy } from '../groupBy';
import { getBillingMonths, repeatsAtLeastMonthly } from '../recurrence';
import { type ItemAmount, type ItemCharge, listYearMonths, sortByAmount, sumByItem, sumItemCharges } from '../spending';

export interface MonthSpending {
  month: IsoMonth;
  amountMinor: number;
  /** The part of `amountMinor` that does not come every month. */
  irregularMinor: number;
  charges: ItemCharge[];
}

/** The largest irregular cost of a month that stands out. */
export interface Peak extends ItemAmount {
  month: IsoMonth;
}

const MAX_PEAK_COUNT = 3;
/** Irregular costs below this share of their month do not make a peak. */
const MIN_PEAK_SHARE = 0.1;

function isIrregular({ item, event }: ItemCharge): boolean {
  return !isDueDateKey(event.key) || !repeatsAtLeastMonthly(item) || getBillingMonths(item).length > 0;
}

/** Returns twelve months from `firstMonth`. The charges must share one currency. */
export function sumByMonth(charges: readonly ItemCharge[], firstMonth: IsoMonth): MonthSpending[] {
  const chargesByMonth = groupBy(charges, ({ month }) => month);
  return listYearMonths(firstMonth).map((month) => {
    const monthCharges = chargesByMonth.get(month) ?? [];
    const irregularMinor = sumItemCharges(monthCharges.filter(isIrregular));
    return { month, amountMinor: sumItemCharges(monthCharges), irregularMinor, charges: monthCharges };
  });
}

/** Names the most expensive months that have irregular costs, highest first. */
export function listPeaks(months: readonly MonthSpending[]): Peak[] {
  const peakMonths = months.filter(
    ({ amountMinor, irregularMinor }) => irregularMinor > 0 && irregularMinor >= MIN_PEAK_SHARE * amountMinor,
  );
  return sortByAmount(peakMonths)
    .slice(0, MAX_PEAK_COUNT)
    .flatMap(({ month, charges }) =>
      sumByItem(charges.filter(isIrregular))
        .slice(0, 1)
        .map(({ item, amountMinor }) => ({ month, item, amountMinor })),
    );
}
