// A manual item's overdue charges are derived from its schedule, so an edit of the schedule would move or remove them.
import { addDays, getDaysBetween, getMonth, MIN_DATE } from './dates';
import type { IsoDate, ItemFields } from './item';
import { applyItemPatch, type ItemPatch } from './itemPatch';
import { getPrice, hasSameBasis } from './prices';
import { getDateAtIndex, getRecurrence, isAutoRenewing, isRecurring, isRenewedWithNewDate } from './recurrence';
import { listScheduledDates } from './schedule';

/** Returns whether `newDate` only corrects `dueDate`: it is in the same month, or within half a cycle after it. */
function isCorrectedDate(item: ItemFields, dueDate: IsoDate, newDate: IsoDate): boolean {
  const recurrence = getRecurrence({ ...item, nextDate: dueDate });
  if (recurrence === null || (recurrence.unit === 'month' && getMonth(dueDate) === getMonth(newDate))) return true;
  return 2 * getDaysBetween(dueDate, newDate) <= getDaysBetween(dueDate, getDateAtIndex(recurrence, 1));
}

/** Lists the overdue dates that `changes` would remove, move, reprice or count as paid. An estimate has none. */
export function listDisplacedOverdueDates(item: ItemFields, changes: ItemPatch, today: IsoDate): IsoDate[] {
  const edited = applyItemPatch(item, changes);
  if (!isRecurring(item) || isAutoRenewing(item) || item.dateEstimated || isRenewedWithNewDate(edited)) return [];
  const pastRange = { from: MIN_DATE, to: addDays(today, -1) };
  const dates = listScheduledDates({ ...item, charges: edited.charges }, pastRange);
  const { nextDate } = changes;
  if (nextDate) return dates.filter((date) => !isCorrectedDate(item, date, nextDate));

  const isUnchanged =
    !isAutoRenewing(edited) &&
    hasSameBasis({ ...item, currency: item.currency ?? edited.currency }, edited) &&
    listScheduledDates(edited, pastRange).join() === dates.join();
  return isUnchanged ? [] : dates;
}

/** Keeps each of `dueDates` owed at its present price, whatever the schedule becomes. */
export function buildEarlierDueDatesPatch(item: ItemFields, dueDates: readonly IsoDate[]): ItemPatch {
  const entries = dueDates.map((date) => [date, getPrice(item, date) ?? { amountMinor: null, currency: null }]);
  return dueDates.length === 0 ? {} : { earlierDueDates: Object.fromEntries(entries) };
}
