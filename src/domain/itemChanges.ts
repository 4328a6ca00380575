// The patches that change an item's schedule and price from now on, and leave its past months as they are.
import { buildAssumedChargesPatch, buildSkipPatch, type RecordContext } from './chargePatches';
import { isDueDateKey, isWronglyAssumed } from './charges';
import {
  addDays,
  ALL_DATES,
  type DateRange,
  getDayOfMonth,
  getEarlierDate,
  getMonth,
  getMonthRange,
  MAX_DATE,
} from './dates';
import type { Charge, IsoDate, ItemFields, PriceChange } from './item';
import { applyItemPatch, combinePatches, type ItemPatch } from './itemPatch';
import type { Money } from './money';
import { buildEarlierDueDatesPatch, listDisplacedOverdueDates } from './overdueCharges';
import { listPauses } from './pauses';
import { findPriceChangeDate, getPrice, hasSameBasis, listPriceChanges } from './prices';
import { getDateAtIndex, getRecurrence, isAutoRenewing, isOneTimePayment, isRecurring } from './recurrence';
import { buildEarlierReimbursementPatch } from './reimbursements';
import {
  getAnchorAt,
  getContinuationDate,
  listOutstandingDates,
  listOwedEarlierDates,
  listScheduledDates,
  type ScheduleAnchor,
} from './schedule';

/** A change of one of these could move, add or reprice an occurrence in the past. */
const SCHEDULE_FIELD_NAMES = [
  'kind',
  'currency',
  'cycle',
  'cycleInterval',
  'billingMonths',
  'billingDay',
  'nextDate',
  'autoRenew',
  'trialEndDate',
  'lastPaymentDate',
  'cancellationDate',
  'cancelled',
] as const satisfies (keyof ItemFields)[];

/** Returns the anchor to store when the old one would give `edited` an open date before the item's due date. */
function getRequiredAnchor(item: ItemFields, edited: ItemFields, today: IsoDate): Partial<ScheduleAnchor> {
  const dueDate = getContinuationDate(item, today);
  if (dueDate === null || dueDate === item.nextDate) return {};
  const hasSameCycle =
    item.kind === edited.kind && item.cycle === edited.cycle && item.cycleInterval === edited.cycleInterval;
  // A month that the edit adds is charged even if it comes before the due date.
  const hasNewMonths = hasSameCycle && String(item.billingMonths) !== String(edited.billingMonths);
  const [firstDate = dueDate] = hasNewMonths ? listScheduledDates(edited, { from: today, to: dueDate }, 1) : [];
  const hasEarlierDate = listScheduledDates(edited, { ...ALL_DATES, to: addDays(firstDate, -1) }, 1).length > 0;
  return hasSameCycle && !hasEarlierDate ? {} : getAnchorAt(item, firstDate);
}

/** A new currency or cycle starts a new series of prices at `amountMinor`; steps of the old one remain as history. */
function buildNewSeriesPatch(item: ItemFields, changes: ItemPatch, today: IsoDate): ItemPatch {
  const edited = applyItemPatch(item, changes);
  if (hasSameBasis(item, edited)) return {};
  const staleChanges = listPriceChanges(item).filter(([date, change]) => date > today || hasSameBasis(edited, change));
  return {
    ...(changes.amountMinor === undefined && { amountMinor: getPrice(item, today)?.amountMinor ?? null }),
    ...(staleChanges.length > 0 && { priceChanges: Object.fromEntries(staleChanges.map(([date]) => [date, null])) }),
  };
}

/**
 * Returns the last day on which an occurrence counts as charged. When a real date replaces an estimate, an occurrence
 * after the month of the previous real charge is the one that the new date stands for.
 */
function getLastChargedDate(item: ItemFields, { nextDate, dateEstimated }: ItemPatch, today: IsoDate): IsoDate {
  const yesterday = addDays(today, -1);
  const recurrence = item.dateEstimated && dateEstimated === false && nextDate && getRecurrence({ ...item, nextDate });
  if (!recurrence) return yesterday;
  return getEarlierDate(yesterday, getMonthRange(getMonth(getDateAtIndex(recurrence, -1))).to);
}

/** A one-time payment's record follows its date. Only a move from a past month to a day ahead is another bill. */
function buildMovedPaymentPatch(item: ItemFields, edited: ItemFields, today: IsoDate): ItemPatch {
  const [oldDate, newDate] = [item.nextDate, edited.nextDate];
  if (!isOneTimePayment(item) || !isOneTimePayment(edited) || oldDate === null || newDate === null) return {};
  const charge = item.charges[oldDate];
  const isAnotherBill = getMonth(oldDate) < getMonth(today) && newDate >= today;
  if (!charge || newDate in item.charges || isAnotherBill) return {};
  return { charges: { [oldDate]: null, [newDate]: charge } };
}

/** A charge that was wrongly assumed after the cancellation would count again once `edited` has none. */
function buildRevivedChargesRemovalPatch(item: ItemFields, edited: ItemFields): ItemPatch {
  const entries = Object.entries(item.charges).filter(
    ([date, charge]) => isWronglyAssumed(item, date, charge) && !isWronglyAssumed(edited, date, charge),
  );
  return entries.length === 0 ? {} : { charges: Object.fromEntries(entries.map(([date]) => [date, null])) };
}

export interface EditOptions {
  /** The old schedule was a mistake, so its overdue charges follow the new one. By default they stay owed. */
  replacesOverdueCharges?: boolean;
}

/**
 * Completes `changes` with what keeps the past as it is. Every edit of a schedule, a cycle or a currency goes through
 * this. The anchor is written only if `changes` has it or cannot do without it, so another phone's date survives.
 */
export function buildEditPatch(
  item: ItemFields,
  changes: ItemPatch,
  today: IsoDate,
  options: EditOptions = {},
): ItemPatch {
  const amountsPatch = combinePatches(
    buildNewSeriesPatch(item, changes, today),
    buildEarlierReimbursementPatch(item, applyItemPatch(item, changes), today),
  );
  // A first amount is a correction: it applies to the past too.
  const names = SCHEDULE_FIELD_NAMES.filter((name) => name !== 'currency' || item.currency !== null);
  const isScheduleChanged = names.some(
    (name) => changes[name] !== undefined && String(changes[name]) !== String(item[name]),
  );
  if (!isScheduleChanged) return combinePatches(amountsPatch, changes);

  const assumedCharges = buildAssumedChargesPatch(item, getLastChargedDate(item, changes, today));
  const owedDates = options.replacesOverdueCharges ? [] : listDisplacedOverdueDates(item, changes, today);
  const pastPatch = combinePatches(assumedCharges, buildEarlierDueDatesPatch(item, owedDates));
  const recordedItem = applyItemPatch(item, pastPatch);
  const edited = applyItemPatch(recordedItem, changes);
  return combinePatches(
    pastPatch,
    buildMovedPaymentPatch(item, edited, today),
    buildRevivedChargesRemovalPatch(item, edited),
    amountsPatch,
    changes.nextDate === undefined ? getRequiredAnchor(recordedItem, edited, today) : {},
    changes,
  );
}

function buildPriceChange(item: ItemFields, amountMinor: number): PriceChange {
  const { currency, cycle, cycleInterval } = item;
  if (currency === null) throw new Error('currency must be set before a price change, got null');
  return { amountMinor, currency, cycle, cycleInterval };
}

/** Sets the price from `date`, past or future. */
export function buildPricePatch(item: ItemFields, amountMinor: number, date: IsoDate): ItemPatch {
  return { priceChanges: { [date]: buildPriceChange(item, amountMinor) } };
}

/** Replaces the price that applies on `date` and leaves no step, as for a typing mistake. */
export function buildPriceCorrectionPatch(item: ItemFields, amountMinor: number, date: IsoDate): ItemPatch {
  const changeDate = findPriceChangeDate(item, date);
  return changeDate === null ? { amountMinor } : buildPricePatch(item, amountMinor, changeDate);
}

/** Returns the price that `edited` has on `date`, if it is new and `amount` was the price that `item` had. */
function findNewPrice(
  item: ItemFields,
  edited: ItemFields,
  date: IsoDate,
  amount: Pick<Charge, 'amountMinor' | 'currency'>,
): Money | null {
  const oldPrice = getPrice({ ...item, earlierDueDates: {} }, date) ?? { amountMinor: null, currency: null };
  const price = getPrice({ ...edited, earlierDueDates: {} }, date);
  const hasOldPrice = amount.amountMinor === oldPrice.amountMinor && amount.currency === oldPrice.currency;
  return hasOldPrice && price?.amountMinor !== amount.amountMinor ? price : null;
}

/**
 * Adds to `pricePatch` the new amounts of the automatic and overdue charges that a schedule edit recorded at the old
 * price, so that they follow a correction or a backdated price as unrecorded ones do.
 */
export function addRepricedCharges(item: ItemFields, pricePatch: ItemPatch): ItemPatch {
  const edited = applyItemPatch(item, pricePatch);
  const charges: ItemFields['charges'] = {};
  for (const [date, charge] of Object.entries(item.charges)) {
    if (charge.state !== 'paid' || charge.paidDate !== null || !isDueDateKey(date)) continue;
    const price = findNewPrice(item, edited, date, charge);
    // An assumed charge could not replace the stored one.
    if (price) charges[date] = { ...charge, ...price, source: 'user' };
  }
  const earlierDueDates: ItemFields['earlierDueDates'] = {};
  for (const [date, amount] of Object.entries(item.earlierDueDates)) {
    const price = findNewPrice(item, edited, date, amount);
    if (price) earlierDueDates[date] = price;
  }
  return {
    ...pricePatch,
    ...(Object.keys(charges).length > 0 && { charges }),
    ...(Object.keys(earlierDueDates).length > 0 && { earlierDueDates }),
  };
}

/** `pause.to` is `MAX_DATE` for a pause that lasts until the user resumes. */
export function buildPausePatch(pause: DateRange): ItemPatch {
  return { pauses: { [pause.from]: pause.to } };
}

/** Ends a running pause yesterday, and removes one that has not begun. */
export function buildResumePatch(item: ItemFields, today: IsoDate): ItemPatch {
  const openPauses = listPauses(item).filter(({ to }) => to >= today);
  return { pauses: Object.fromEntries(openPauses.map(({ from }) => [from, from < today ? addDays(today, -1) : null])) };
}

/** Lists the charges up to today that cancelling now leaves to be paid or skipped. */
export function listChargesOpenAtCancellation(item: ItemFields, today: IsoDate): IsoDate[] {
  return isRecurring(item) ? listOutstandingDates(item, today, today) : [];
}

/** Cancels today. Open charges are skipped unless they are still owed; a manual item is then overdue until paid. */
export function buildCancellationPatch(item: ItemFields, context: RecordContext, owesOpenCharges: boolean): ItemPatch {
  const openDates = listChargesOpenAtCancellation(item, context.today);
  const patch = { cancelled: true, cancellationDate: getEarlierDate(context.today, item.cancellationDate ?? MAX_DATE) };
  if (openDates.length === 0) return patch;
  if (owesOpenCharges) return { ...patch, cancelled: isAutoRenewing(item) && listOwedEarlierDates(item).length === 0 };
  return { ...patch, ...buildSkipPatch(item, openDates, context) };
}

/** Keeps the item running up to and including `lastPaymentDate`. */
export function buildScheduledCancellationPatch(lastPaymentDate: IsoDate): ItemPatch {
  return { cancelled: false, cancellationDate: lastPaymentDate };
}

/** Continues the item from `nextDate`, and ends its pause. A last payment that is still ahead, such as a loan's, is kept. */
export function buildReactivationPatch(item: ItemFields, nextDate: IsoDate | null, today: IsoDate): ItemPatch {
  const isLastPaymentPast = nextDate !== null && item.lastPaymentDate !== null && item.lastPaymentDate < nextDate;
  const anchor =
    nextDate === getContinuationDate(item, today)
      ? getAnchorAt(item, nextDate)
      : { nextDate, billingDay: nextDate === null ? null : getDayOfMonth(nextDate) };
  const changes = {
    ...anchor,
    cancelled: false,
    cancellationDate: null,
    ...(isLastPaymentPast && { lastPaymentDate: null }),
  };
  return combinePatches(buildEditPatch(item, changes, today), buildResumePatch(item, today));
}
