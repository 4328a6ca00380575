import { getDaysBetween } from './dates';
import type { IsoDate, ItemFields, ItemStatus } from './item';
import { getLastPaymentDate, getOutstandingDate, type ScheduleFields } from './schedule';

/** Returns whether the user cancelled the item, or its last payment has passed. */
export function isCancelled(item: Pick<ItemFields, 'kind' | 'cancelled' | 'lastPaymentDate'>, today: IsoDate): boolean {
  const lastPaymentDate = getLastPaymentDate(item);
  return item.cancelled || (lastPaymentDate !== null && lastPaymentDate < today);
}

export function getItemStatus(item: ScheduleFields & Pick<ItemFields, 'reminderDays'>, today: IsoDate): ItemStatus {
  if (isCancelled(item, today)) return 'cancelled';
  const dueDate = getOutstandingDate(item, today);
  if (dueDate === null) return 'active';
  if (dueDate < today) return 'overdue';
  return getDaysBetween(today, dueDate) <= item.reminderDays ? 'expiring' : 'active';
}
