import { findComingChargeDate } from './attention';
import { compareDates } from './dates';
import type { IsoDate, Item } from './item';
import type { Money } from './money';
import { getPrice } from './prices';

export interface ComingCharge {
  item: Item;
  date: IsoDate;
  price: Money | null;
}

/** Lists the next charge of each automatic item that has one within 30 days, by date. */
export function listComingCharges(items: readonly Item[], today: IsoDate): ComingCharge[] {
  const charges: ComingCharge[] = [];
  for (const item of items) {
    const date = findComingChargeDate(item, today);
    if (date !== null) charges.push({ item, date, price: getPrice(item, date) });
  }
  return charges.sort((first, second) => compareDates(first.date, second.date));
}
