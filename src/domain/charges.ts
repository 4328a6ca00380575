import { addDays, compareDates, type DateRange, getEarlierDate, getLaterDate, MIN_DATE } from './dates';
import type { Charge, IsoDate, ItemFields } from './item';
import type { Money } from './money';
import { isPaused } from './pauses';
import { getPrice } from './prices';
import { isAutoRenewing, isRecurring, isRenewedWithNewDate } from './recurrence';
import {
  getLastPaymentDate,
  listOutstandingDates,
  listOwedEarlierDates,
  listScheduledDates,
  listUnrecordedOccurrences,
  NO_END,
} from './schedule';

/** One payment of an item: recorded, or derived from its schedule. */
export interface ChargeEvent {
  type: 'charge';
  /** The due date, or the payment date of an extra charge or a refund. The charge counts in this date's month. */
  date: IsoDate;
  /** The key in `charges` that it has, or gets when it is recorded. */
  key: string;
  /** Negative for a refund; null for a skipped charge or an unknown amount. */
  amount: Money | null;
  /** Null while it is only derived. */
  charge: Charge | null;
}

export type ChargeState = Charge['state'] | 'overdue' | 'upcoming';

const ISO_DATE_LENGTH = 10;

/** The other keys are the ids of extra charges and refunds. */
export function isDueDateKey(key: string): boolean {
  return key.length === ISO_DATE_LENGTH;
}

function getRecordedAmount({ state, amountMinor, currency }: Charge): Money | null {
  if (state === 'skipped' || amountMinor === null || currency === null) return null;
  return { amountMinor: state === 'refunded' ? -amountMinor : amountMinor, currency };
}

function toDerivedEvent(item: ItemFields, date: IsoDate): ChargeEvent {
  return { type: 'charge', date, key: date, amount: getPrice(item, date), charge: null };
}

/** A phone that was offline can assume a charge that another phone had already cancelled or paused. */
export function isWronglyAssumed(item: ItemFields, date: IsoDate, { source }: Charge): boolean {
  return source === 'assumed' && (date > (item.cancellationDate ?? date) || isPaused(item, date));
}

/** Lists the entries of `charges` that count in `range`, in no particular order. */
export function listRecordedEvents(item: ItemFields, { from, to }: DateRange): ChargeEvent[] {
  if (item.deleted) return [];
  const { charges } = item;
  // An expiry date that is set again is open again, so the record of its renewal does not count.
  const openKey = isRenewedWithNewDate(item) ? item.nextDate : null;
  const events: ChargeEvent[] = [];
  for (const key in charges) {
    const date = key.length === ISO_DATE_LENGTH ? key : charges[key]?.paidDate;
    if (!date || date < from || date > to || key === openKey) continue;
    const charge = charges[key] as Charge;
    if ((item.kind === 'document' && charge.amountMinor === null) || isWronglyAssumed(item, date, charge)) continue;
    events.push({ type: 'charge', date, key, amount: getRecordedAmount(charge), charge });
  }
  return events;
}

/** Lists the recorded and the derived charges in `range`, by date. A deleted item has none. */
export function listChargeEvents(item: ItemFields, range: DateRange): ChargeEvent[] {
  if (item.deleted) return [];
  const dates = item.kind === 'document' ? [] : listUnrecordedOccurrences(item, range);
  return [...listRecordedEvents(item, range), ...dates.map((date) => toDerivedEvent(item, date))].sort(
    (first, second) => compareDates(first.date, second.date),
  );
}

/** Lists what is still to pay up to `to`, overdue charges of earlier months included. */
export function listOutstandingCharges(item: ItemFields, today: IsoDate, to: IsoDate): ChargeEvent[] {
  if (item.kind === 'document') return [];
  const dates = isAutoRenewing(item)
    ? [...listOwedEarlierDates(item, to), ...listScheduledDates(item, { from: today, to })]
    : listOutstandingDates(item, today, to);
  return dates.map((date) => toDerivedEvent(item, date));
}

/** An automatic charge counts as paid from the day after its date; a manual one is overdue until it is recorded. */
export function getChargeState(item: ItemFields, event: ChargeEvent, today: IsoDate): ChargeState {
  if (event.charge !== null) return event.charge.state;
  if (event.date >= today) return 'upcoming';
  return isAutoRenewing(item) && !(event.date in item.earlierDueDates) ? 'paid' : 'overdue';
}

export function isSettled(state: ChargeState): boolean {
  return state !== 'overdue' && state !== 'upcoming';
}

/** Lists the paid, skipped and refunded charges, payments made in advance included, by date. */
export function listSettledCharges(item: ItemFields, today: IsoDate): ChargeEvent[] {
  const lastDate = Object.entries(item.charges).reduce(
    (date, [key, charge]) => getLaterDate(date, isDueDateKey(key) ? key : (charge.paidDate ?? date)),
    today,
  );
  return listChargeEvents(item, { from: MIN_DATE, to: lastDate }).filter((event) =>
    isSettled(getChargeState(item, event, today)),
  );
}

/** Returns one sum per currency, in order of first appearance. */
export function sumCharges(events: readonly ChargeEvent[]): Money[] {
  const sums = new Map<string, number>();
  for (const { amount } of events) {
    if (amount) sums.set(amount.currency, (sums.get(amount.currency) ?? 0) + amount.amountMinor);
  }
  return [...sums].map(([currency, amountMinor]) => ({ currency, amountMinor }));
}

/** Lists the charges in `range` that a cancellation has avoided. Those after a natural last payment are no saving. */
export function listAvoidedCharges(item: ItemFields, range: DateRange): ChargeEvent[] {
  if (item.cancellationDate === null || !isRecurring(item)) return [];
  const from = getLaterDate(range.from, addDays(item.cancellationDate, 1));
  const to = getEarlierDate(range.to, getLastPaymentDate(item) ?? range.to);
  return listUnrecordedOccurrences({ ...item, ...NO_END }, { from, to }).map((date) => toDerivedEvent(item, date));
}
