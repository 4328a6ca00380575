import { buildPaymentPatch, getAnchorAfterPayment, type RecordContext } from './chargePatches';
import { isDueDateKey, listSettledCharges } from './charges';
import { getDaysBetween, getLaterDate } from './dates';
import type { IsoDate, ItemFields } from './item';
import { buildEditPatch, buildPricePatch } from './itemChanges';
import { combinePatches, type ItemPatch } from './itemPatch';
import { getPrice } from './prices';
import { isAutoRenewing, isOneTimePayment } from './recurrence';
import { getOutstandingDate, listOutstandingDates } from './schedule';

interface Payment {
  dueDates: IsoDate[];
  paidDate: IsoDate;
}

export interface PaymentInput extends Payment {
  /** The amount of each charge; null takes the price of its date. */
  amountMinor: number | null;
  isNewPrice: boolean;
  /** Counts the next cycle from `paidDate`, not from the due date. It requires `canRestartCycle`. */
  restartsCycle: boolean;
}

const MIN_RENEWAL_LEAD_DAYS = 30;

/** Returns whether a person has to renew or pay the item now, or soon enough to have been reminded. */
export function needsRenewal(item: ItemFields, today: IsoDate): boolean {
  const dueDate = getOutstandingDate(item, today);
  if (dueDate === null) return false;
  if (isAutoRenewing(item)) return dueDate < today;
  const leadDays = Math.max(MIN_RENEWAL_LEAD_DAYS, item.reminderDays, ...item.extraReminderDays);
  return isOneTimePayment(item) || getDaysBetween(today, dueDate) <= leadDays;
}

/** Lists the charges that "Mark renewed" offers: all that have fallen due, or else the next one. */
export function listPayableDates(item: ItemFields, today: IsoDate): IsoDate[] {
  return listOutstandingDates(item, today, getLaterDate(today, getOutstandingDate(item, today) ?? today));
}

/** A restarted cycle could return to a due date that is paid early, so that charge is recorded on `paidDate`. */
function isPaidEarly({ dueDates, paidDate }: Payment): boolean {
  return dueDates.length === 1 && dueDates.every((date) => date > paidDate);
}

/** Returns whether counting the next cycle from `paidDate` loses no open charge and repeats no paid period. */
export function canRestartCycle(item: ItemFields, payment: Payment, today: IsoDate): boolean {
  const { dueDates, paidDate } = payment;
  const { nextDate } = getAnchorAfterPayment(item, paidDate);
  if (nextDate === null || dueDates.length !== listPayableDates(item, today).length) return false;
  const settledDates = listSettledCharges(item, today)
    .map(({ key }) => key)
    .filter(isDueDateKey);
  return isPaidEarly(payment)
    ? settledDates.every((date) => date < paidDate)
    : [...settledDates, ...dueDates].every((date) => date < nextDate);
}

export function buildMarkRenewedPatch(item: ItemFields, input: PaymentInput, context: RecordContext): ItemPatch {
  const { paidDate, amountMinor, isNewPrice, restartsCycle } = input;
  const isEarlyRestart = restartsCycle && isPaidEarly(input);
  const dueDates = isEarlyRestart ? [paidDate] : input.dueDates;
  const [firstDate = paidDate] = dueDates;
  const values = {
    paidDate,
    ...(isEarlyRestart && getPrice(item, input.dueDates[0] ?? paidDate)),
    ...(amountMinor !== null && { amountMinor }),
  };
  const changes = combinePatches(
    buildPaymentPatch(item, dueDates, context, values),
    isNewPrice && amountMinor !== null ? buildPricePatch(item, amountMinor, firstDate) : {},
    restartsCycle ? { ...getAnchorAfterPayment(item, paidDate), dateEstimated: false } : {},
  );
  return buildEditPatch(item, changes, context.today);
}
