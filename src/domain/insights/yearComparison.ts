import {
  addDays,
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthRange,
  type IsoMonth,
  MIN_DATE,
  MONTHS_PER_YEAR,
  shiftMonth,
} from '../dates';
import { groupBy } from '../groupBy';
import type { IsoDate, Item } from '../item';
import { getOutstandingDate } from '../schedule';
import {
  filterByCurrency,
  getPastYearStart,
  type ItemAmount,
  type ItemCharge,
  listPaidCharges,
  sortByAmount,
  sumAmounts,
  sumItemCharges,
} from '../spending';

/** `amountMinor` is the item's change. */
export interface ItemChange extends ItemAmount {
  previousMinor: number;
  currentMinor: number;
}

export interface YearComparison {
  /** The first day that has records a year earlier. The comparison runs from it to the current month. */
  firstDate: IsoDate;
  changeMinor: number;
  rows: ItemChange[];
}

/** Returns the month of the first paid charge in `currency`, or null when there is none. */
export function findFirstRecordMonth(items: readonly Item[], today: IsoDate, currency: string): IsoMonth | null {
  let firstMonth: IsoMonth | null = null;
  let to = getMonthRange(getMonth(today)).to;
  for (const item of items) {
    // Only an earlier month can change the result, so the range shrinks and most items list nothing.
    const [firstCharge] = filterByCurrency(listPaidCharges([item], today, { from: MIN_DATE, to }), currency);
    if (!firstCharge) continue;
    firstMonth = firstCharge.month;
    to = getMonthRange(shiftMonth(firstMonth, -1)).to;
  }
  return firstMonth;
}

/** Last year's counterpart of a charge that is not paid yet is left out, so that both periods have the same length. */
function getPreviousYearEnd(item: Item, paidCharges: readonly ItemCharge[], today: IsoDate): IsoDate {
  const monthEnd = getMonthRange(shiftMonth(getMonth(today), -MONTHS_PER_YEAR)).to;
  const outstandingDate = getOutstandingDate(item, today);
  if (outstandingDate === null) {
    const lastDate = paidCharges.map(({ event }) => event.date).reduce(getLaterDate, today);
    return addMonths(lastDate, -MONTHS_PER_YEAR);
  }
  return getEarlierDate(monthEnd, addDays(addMonths(outstandingDate, -MONTHS_PER_YEAR), -1));
}

interface ComparisonInput {
  /** The last twelve months' paid charges in `currency`. */
  charges: readonly ItemCharge[];
  currency: string;
  firstRecordMonth: IsoMonth;
}

/** Compares with the same period a year earlier. Returns null when none of it has records. */
export function compareWithPreviousYear(
  items: readonly Item[],
  today: IsoDate,
  { charges, currency, firstRecordMonth }: ComparisonInput,
): YearComparison | null {
  // Records can start in the middle of a month, as those of a year's bank statement do.
  const firstRecordDate = filterByCurrency(listPaidCharges(items, today, getMonthRange(firstRecordMonth)), currency)
    .map(({ event }) => event.date)
    .reduce(getEarlierDate);
  const firstComparableDate = addMonths(firstRecordDate, MONTHS_PER_YEAR);
  if (firstComparableDate > today) return null;
  const firstDate = getLaterDate(firstComparableDate, getMonthRange(getPastYearStart(today)).from);
  const from = getMonthRange(shiftMonth(getMonth(firstDate), -MONTHS_PER_YEAR)).from;
  const chargesByItem = groupBy(
    charges.filter(({ event }) => event.date >= firstDate),
    ({ item }) => item,
  );

  const rows = items
    .map((item): ItemChange => {
      const currentCharges = chargesByItem.get(item) ?? [];
      const to = getPreviousYearEnd(item, currentCharges, today);
      const previousCharges = listPaidCharges([item], today, { from, to });
      const previousMinor = sumItemCharges(filterByCurrency(previousCharges, currency));
      const currentMinor = sumItemCharges(currentCharges);
      return { item, previousMinor, currentMinor, amountMinor: currentMinor - previousMinor };
    })
    .filter(({ amountMinor }) => amountMinor !== 0);
  return { firstDate, changeMinor: sumAmounts(rows), rows: sortByAmount(rows) };
}
