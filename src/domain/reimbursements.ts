// What others pay back. `reimbursementMinor` is today's amount, and `earlierReimbursements` holds those before it.
import { type ChargeEvent, isDueDateKey, listChargeEvents } from './charges';
import { addDays, compareDates, MIN_DATE } from './dates';
import type { IsoDate, ItemFields } from './item';
import type { ItemPatch } from './itemPatch';
import { isOneTimePayment } from './recurrence';

type Reimbursement = ItemFields['earlierReimbursements'][IsoDate];

function getCurrentReimbursement({ reimbursementMinor, currency }: ItemFields): Reimbursement {
  return { amountMinor: reimbursementMinor, currency };
}

function getReimbursement(item: ItemFields, date: IsoDate): Reimbursement {
  const [lastDate] = Object.keys(item.earlierReimbursements)
    .filter((key) => key >= date)
    .sort(compareDates);
  return item.earlierReimbursements[lastDate ?? ''] ?? getCurrentReimbursement(item);
}

/** Returns the part of a charge that stays with the household after others have paid back theirs. */
export function getOwnShareMinor(item: ItemFields, event: ChargeEvent): number {
  if (event.amount === null) return 0;
  const { amountMinor, currency } = event.amount;
  const reimbursement = getReimbursement(item, event.date);
  const isShared = isDueDateKey(event.key) && amountMinor > 0 && currency === reimbursement.currency;
  return isShared ? Math.max(0, amountMinor - (reimbursement.amountMinor ?? 0)) : amountMinor;
}

export function hasReimbursement(item: ItemFields): boolean {
  return [getCurrentReimbursement(item), ...Object.values(item.earlierReimbursements)].some(
    ({ amountMinor }) => amountMinor,
  );
}

/** Keeps the amount of the charges before today when `edited` replaces it. A one-time payment's is only corrected. */
export function buildEarlierReimbursementPatch(item: ItemFields, edited: ItemFields, today: IsoDate): ItemPatch {
  const isReplaced =
    item.reimbursementMinor !== edited.reimbursementMinor ||
    (item.reimbursementMinor !== null && item.currency !== edited.currency);
  if (!isReplaced || item.currency === null || (isOneTimePayment(item) && isOneTimePayment(edited))) return {};
  const lastDate = addDays(today, -1);
  const isRecorded = Object.keys(item.earlierReimbursements).some((key) => key >= lastDate);
  if (isRecorded || listChargeEvents(item, { from: MIN_DATE, to: lastDate }).length === 0) return {};
  return { earlierReimbursements: { [lastDate]: getCurrentReimbursement(item) } };
}

/** Applies the current amount to every earlier charge in its currency. */
export function buildReimbursementCorrectionPatch(item: ItemFields): ItemPatch {
  const entries = Object.entries(item.earlierReimbursements).filter(([, { currency }]) => currency === item.currency);
  return { earlierReimbursements: Object.fromEntries(entries.map(([date]) => [date, null])) };
}
