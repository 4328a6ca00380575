// The patches that record payments and renewals. None of them touches a charge other than its own.
import { ALL_DATES } from './dates';
import type { Charge, IsoDate, ItemFields } from './item';
import type { ItemPatch } from './itemPatch';
import { getPrice } from './prices';
import { getDateAtIndex, getRecurrence, isAutoRenewing } from './recurrence';
import { getAnchorAt, listScheduledDates, type ScheduleAnchor } from './schedule';

export interface RecordContext {
  today: IsoDate;
  /** Null for an assumed charge. */
  userId: string | null;
}

export function buildCharge(values: Partial<Charge>): Charge {
  return {
    state: 'paid',
    amountMinor: null,
    currency: null,
    paidDate: null,
    recordedBy: null,
    source: 'user',
    documentNumber: null,
    ...values,
  };
}

/** Records each of `dueDates`: as paid today at the price of its date, unless `values` says otherwise. */
export function buildPaymentPatch(
  item: ItemFields,
  dueDates: readonly IsoDate[],
  { today, userId }: RecordContext,
  values: Partial<Charge> = {},
): ItemPatch {
  const buildEntry = (date: IsoDate): [IsoDate, Charge] => [
    date,
    buildCharge({ ...getPrice(item, date), paidDate: today, recordedBy: userId, ...values }),
  ];
  return { charges: Object.fromEntries(dueDates.map(buildEntry)) };
}

export function buildSkipPatch(item: ItemFields, dueDates: readonly IsoDate[], context: RecordContext): ItemPatch {
  return buildPaymentPatch(item, dueDates, context, {
    state: 'skipped',
    amountMinor: null,
    currency: null,
    paidDate: null,
  });
}

/** Records an automatic item's occurrences up to `to`, so that an edit of its schedule cannot change them. */
export function buildAssumedChargesPatch(item: ItemFields, to: IsoDate): ItemPatch {
  if (!isAutoRenewing(item)) return {};
  const dates = listScheduledDates({ ...item, deleted: false }, { ...ALL_DATES, to });
  const context = { today: to, userId: null };
  return dates.length === 0 ? {} : buildPaymentPatch(item, dates, context, { source: 'assumed', paidDate: null });
}

/** Renews an item without a cycle: records the old date, with a document's old number, and sets the new ones. */
export function buildRenewalPatch(
  item: ItemFields,
  renewal: Pick<ItemFields, 'nextDate'> & Partial<Pick<ItemFields, 'documentNumber'>>,
  context: RecordContext,
  values: Partial<Charge> = {},
): ItemPatch {
  const oldDates = item.nextDate === null ? [] : [item.nextDate];
  return {
    ...buildPaymentPatch(item, oldDates, context, { documentNumber: item.documentNumber, ...values }),
    ...renewal,
    billingDay: null,
    dateEstimated: false,
  };
}

/** Returns the anchor one cycle after `date`, for a cycle that is counted from the day of its payment. */
export function getAnchorAfterPayment(item: ItemFields, date: IsoDate): ScheduleAnchor {
  const restartedItem = { ...item, nextDate: date, billingDay: null };
  const recurrence = getRecurrence(restartedItem);
  return getAnchorAt(restartedItem, recurrence && getDateAtIndex(recurrence, 1));
}
