import { getDaysBetween } from './dates';
import type { IsoDate, ItemFields, ItemStatus } from './item';
import { isOneTimePayment } from './recurrence';
import { getLastPaymentDate, getOutstandingDate, isExpiredWarranty, type ScheduleFields } from './schedule';

/** `cancelled` is the user's decision; `finished` is a paid one-time payment, a passed last instalment or an expired warranty. */
export type EndReason = 'cancelled' | 'finished';

/** Returns why the item is over, or null while it runs. An unpaid charge keeps it running past its end. */
export function getEndReason(item: ScheduleFields, today: IsoDate): EndReason | null {
  if (item.cancelled) return 'cancelled';
  if (isExpiredWarranty(item, today)) return 'finished';
  const lastPaymentDate = getLastPaymentDate(item);
  const isPastCancellation = item.cancellationDate !== null && item.cancellationDate <= today;
  const isPastLastPayment = lastPaymentDate !== null && lastPaymentDate < today;
  const isPaidOnce = isOneTimePayment(item) && item.nextDate !== null && item.nextDate in item.charges;
  if (!(isPastCancellation || isPastLastPayment || isPaidOnce) || getOutstandingDate(item, today) !== null) return null;
  return isPastCancellation ? 'cancelled' : 'finished';
}

/** Returns whether the item has the status `cancelled`, for either `EndReason`. */
export function isCancelled(item: ScheduleFields, today: IsoDate): boolean {
  return getEndReason(item, today) !== null;
}

export function getItemStatus(item: ScheduleFields & Pick<ItemFields, 'reminderDays'>, today: IsoDate): ItemStatus {
  if (isCancelled(item, today)) return 'cancelled';
  const dueDate = getOutstandingDate(item, today);
  if (dueDate === null) return 'active';
  if (dueDate < today) return 'overdue';
  return getDaysBetween(today, dueDate) <= item.reminderDays ? 'expiring' : 'active';
}
