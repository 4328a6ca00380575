import { buildPaymentPatch, getAnchorAfterPayment, type RecordContext } from './chargePatches';
import { getDaysBetween, getLaterDate } from './dates';
import type { IsoDate, ItemFields } from './item';
import { buildEditPatch, buildPricePatch } from './itemChanges';
import { combinePatches, type ItemPatch } from './itemPatch';
import { isAutoRenewing, isOneTimePayment } from './recurrence';
import { getOutstandingDate, listOutstandingDates } from './schedule';

export interface PaymentInput {
  dueDates: IsoDate[];
  paidDate: IsoDate;
  /** The amount of each charge; null takes the price of its date. */
  amountMinor: number | null;
  isNewPrice: boolean;
  /** Counts the next cycle from `paidDate`, not from the due date. */
  restartsCycle: boolean;
}

const MIN_RENEWAL_LEAD_DAYS = 30;

/** Returns whether a person has to renew or pay the item now, or soon enough to have been reminded. */
export function needsRenewal(item: ItemFields, today: IsoDate): boolean {
  const dueDate = getOutstandingDate(item, today);
  if (dueDate === null || isAutoRenewing(item)) return false;
  const leadDays = Math.max(MIN_RENEWAL_LEAD_DAYS, item.reminderDays, ...item.extraReminderDays);
  return isOneTimePayment(item) || getDaysBetween(today, dueDate) <= leadDays;
}

/** Lists the charges that "Mark renewed" offers: all that have fallen due, or else the next one. */
export function listPayableDates(item: ItemFields, today: IsoDate): IsoDate[] {
  return listOutstandingDates(item, today, getLaterDate(today, getOutstandingDate(item, today) ?? today));
}

export function buildMarkRenewedPatch(item: ItemFields, input: PaymentInput, context: RecordContext): ItemPatch {
  const { paidDate, amountMinor, isNewPrice, restartsCycle } = input;
  // A restarted cycle could return to a future due date, which must not count as paid then.
  const isEarlyRestart =
    restartsCycle && !(paidDate in item.charges) && input.dueDates.every((date) => date > paidDate);
  const dueDates = isEarlyRestart ? [paidDate] : input.dueDates;
  const [firstDate = paidDate] = dueDates;
  const changes = combinePatches(
    buildPaymentPatch(item, dueDates, context, { paidDate, ...(amountMinor !== null && { amountMinor }) }),
    isNewPrice && amountMinor !== null ? buildPricePatch(item, amountMinor, firstDate) : {},
    restartsCycle ? getAnchorAfterPayment(item, paidDate) : {},
  );
  return buildEditPatch(item, changes, context.today);
}
