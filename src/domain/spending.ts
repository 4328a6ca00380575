// The charges of many items, and their sums. The Dashboard, the calendar and Insights all add up these lists.
import { type ChargeEvent, getChargeState, isSettled, listChargeEvents, listOutstandingCharges } from './charges';
import { type DateRange, getMonth, getMonthRange, type IsoMonth, MONTHS_PER_YEAR, shiftMonth } from './dates';
import { groupBy } from './groupBy';
import type { IsoDate, Item } from './item';
import type { Money } from './money';

export interface ItemCharge {
  item: Item;
  event: ChargeEvent;
  /** Negative for a refund. */
  amount: Money;
  /** The month that it counts in. */
  month: IsoMonth;
}

/** One item's part of a figure. */
export interface ItemAmount {
  item: Item;
  amountMinor: number;
}

export interface ItemChargeSum extends ItemAmount {
  charges: ItemCharge[];
}

/** Returns twelve consecutive months. */
export function listYearMonths(firstMonth: IsoMonth): IsoMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(firstMonth, index));
}

export function getYearRange(firstMonth: IsoMonth): DateRange {
  return { from: getMonthRange(firstMonth).from, to: getMonthRange(shiftMonth(firstMonth, MONTHS_PER_YEAR - 1)).to };
}

/** Returns the first of the twelve months that end with the current one. */
export function getPastYearStart(today: IsoDate): IsoMonth {
  return shiftMonth(getMonth(today), 1 - MONTHS_PER_YEAR);
}

/** Lists the events of each item that have an amount. */
export function collectCharges(items: readonly Item[], listEvents: (item: Item) => ChargeEvent[]): ItemCharge[] {
  const charges: ItemCharge[] = [];
  for (const item of items) {
    for (const event of listEvents(item)) {
      if (event.amount !== null) charges.push({ item, event, amount: event.amount, month: getMonth(event.date) });
    }
  }
  return charges;
}

export function listPaidCharges(items: readonly Item[], today: IsoDate, range: DateRange): ItemCharge[] {
  return collectCharges(items, (item) =>
    listChargeEvents(item, range).filter((event) => isSettled(getChargeState(item, event, today))),
  );
}

/** Lists what is still to pay up to `to`. An overdue charge counts in the current month. */
export function listChargesToPay(items: readonly Item[], today: IsoDate, to: IsoDate): ItemCharge[] {
  return collectCharges(items, (item) => listOutstandingCharges(item, today, to)).map((charge) =>
    charge.event.date < today ? { ...charge, month: getMonth(today) } : charge,
  );
}

export function filterByCurrency(charges: readonly ItemCharge[], currency: string): ItemCharge[] {
  return charges.filter(({ amount }) => amount.currency === currency);
}

/** The charges must share one currency. */
export function sumItemCharges(charges: readonly ItemCharge[]): number {
  let totalMinor = 0;
  for (const { amount } of charges) totalMinor += amount.amountMinor;
  return totalMinor;
}

export function sumAmounts(rows: readonly { amountMinor: number }[]): number {
  return rows.reduce((totalMinor, { amountMinor }) => totalMinor + amountMinor, 0);
}

export function sortByAmount<Row extends { amountMinor: number }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => second.amountMinor - first.amountMinor);
}

/** Returns one row for each item, highest first. The charges must share one currency. */
export function sumByItem(charges: readonly ItemCharge[]): ItemChargeSum[] {
  return sortByAmount(
    [...groupBy(charges, ({ item }) => item)].map(([item, itemCharges]) => ({
      item,
      charges: itemCharges,
      amountMinor: sumItemCharges(itemCharges),
    })),
  );
}
