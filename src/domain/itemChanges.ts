import { getDayOfMonth } from './dates';
import type { IsoDate, ItemFields } from './item';
import { getCurrentAnchor, getRenewedAnchor, type ScheduleAnchor } from './schedule';

export interface RenewalInput {
  /** Required for an item without a cycle; otherwise it replaces the date one cycle ahead. */
  nextDate?: IsoDate;
  /** A new price, in the item's currency. */
  amountMinor?: number;
}

function resolveRenewedAnchor(item: ItemFields, today: IsoDate, nextDate: IsoDate | undefined): ScheduleAnchor {
  const renewedAnchor = getRenewedAnchor(item, today);
  if (nextDate !== undefined && nextDate !== renewedAnchor?.nextDate) {
    return { nextDate, billingDay: getDayOfMonth(nextDate) };
  }
  if (renewedAnchor === null) {
    throw new Error(`nextDate is required to renew an item with kind ${item.kind} and cycle ${item.cycle}`);
  }
  return renewedAnchor;
}

/** Returns the changes of "Mark renewed". */
export function getRenewalChanges(item: ItemFields, today: IsoDate, input: RenewalInput = {}): Partial<ItemFields> {
  const anchor = resolveRenewedAnchor(item, today, input.nextDate);
  if (input.amountMinor === undefined) return anchor;
  // The amount is meant in the currency and cycle that the user saw, even if another phone has changed them since.
  const { currency, cycle, cycleInterval } = item;
  return { ...anchor, amountMinor: input.amountMinor, currency, cycle, cycleInterval };
}

/** Returns the changes of "Mark cancelled": at once when `lastPaymentDate` is null, otherwise after that date. */
export function getCancellationChanges(
  item: ItemFields,
  today: IsoDate,
  lastPaymentDate: IsoDate | null,
): Partial<ItemFields> {
  const anchor = getCurrentAnchor(item, today);
  return lastPaymentDate === null ? { ...anchor, cancelled: true } : { ...anchor, lastPaymentDate };
}

/** Returns the changes of "Reactivate". A last payment that is still ahead, such as a loan's, is kept. */
export function getReactivationChanges(item: ItemFields, today: IsoDate): Partial<ItemFields> {
  const hasLastPaymentPassed = item.lastPaymentDate !== null && item.lastPaymentDate < today;
  return hasLastPaymentPassed ? { cancelled: false, lastPaymentDate: null } : { cancelled: false };
}
