// The patches that change an item's schedule and price from now on, and leave its past months as they are.
import { buildAssumedChargesPatch, buildSkipPatch, type RecordContext } from './chargePatches';
import { addDays, ALL_DATES, type DateRange, getDayOfMonth, getEarlierDate, MAX_DATE } from './dates';
import type { IsoDate, ItemFields, PriceChange } from './item';
import { applyItemPatch, combinePatches, type ItemPatch } from './itemPatch';
import { listPauses } from './pauses';
import { findPriceChangeDate, getPrice, hasSameBasis, listPriceChanges } from './prices';
import { isAutoRenewing, isRecurring } from './recurrence';
import {
  getAnchorAt,
  getContinuationDate,
  listOutstandingDates,
  listUnrecordedOccurrences,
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
  const hasEarlierDate = listUnrecordedOccurrences(edited, { ...ALL_DATES, to: addDays(dueDate, -1) }, 1).length > 0;
  return hasSameCycle && !hasEarlierDate ? {} : getAnchorAt(item, dueDate);
}

/** A new currency or cycle starts a new series of prices at `amountMinor`; steps of the old one remain as history. */
function buildNewSeriesPatch(item: ItemFields, edited: ItemFields, changes: ItemPatch, today: IsoDate): ItemPatch {
  if (hasSameBasis(item, edited)) return {};
  const staleChanges = listPriceChanges(item).filter(([date, change]) => date > today || hasSameBasis(edited, change));
  return {
    ...(changes.amountMinor === undefined && { amountMinor: getPrice(item, today)?.amountMinor ?? null }),
    ...(staleChanges.length > 0 && { priceChanges: Object.fromEntries(staleChanges.map(([date]) => [date, null])) }),
  };
}

/**
 * Completes `changes` with what keeps the past as it is. Every edit of a schedule, a cycle or a currency goes through
 * this. The anchor is written only if `changes` has it or cannot do without it, so another phone's date survives.
 */
export function buildEditPatch(item: ItemFields, changes: ItemPatch, today: IsoDate): ItemPatch {
  // A first amount is a correction: it applies to the past too.
  const names = SCHEDULE_FIELD_NAMES.filter((name) => name !== 'currency' || item.currency !== null);
  const isScheduleChanged = names.some(
    (name) => changes[name] !== undefined && String(changes[name]) !== String(item[name]),
  );
  if (!isScheduleChanged) return changes;

  const assumedCharges = buildAssumedChargesPatch(item, today);
  const edited = applyItemPatch(item, combinePatches(assumedCharges, changes));
  const anchor = changes.nextDate === undefined ? getRequiredAnchor(item, edited, today) : {};
  return combinePatches(assumedCharges, buildNewSeriesPatch(item, edited, changes, today), anchor, changes);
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
  if (owesOpenCharges) return { ...patch, cancelled: isAutoRenewing(item) };
  return { ...patch, ...buildSkipPatch(item, openDates, context) };
}

/** Keeps the item running up to and including `lastPaymentDate`. */
export function buildScheduledCancellationPatch(lastPaymentDate: IsoDate): ItemPatch {
  return { cancelled: false, cancellationDate: lastPaymentDate };
}

/** Continues the item from `nextDate`. A last payment that is still ahead, such as a loan's, is kept. */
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
  return buildEditPatch(item, changes, today);
}
