import { getCancellationOption } from './cancellation';
import { addDays, compareDates, type DateRange, getDaysBetween } from './dates';
import type { IsoDate, Item } from './item';
import { isAutoRenewing } from './recurrence';
import { getOutstandingDate } from './schedule';
import { getPendingTrialEndDate } from './trial';

export const EXPIRING_SOON_DAYS = 30;

export type DateReason = 'due' | 'cancellationDeadline' | 'trialEnd';

export interface ExpiringEntry {
  item: Item;
  date: IsoDate;
  reason: DateReason;
  /** False for an automatic charge, and for a monthly deadline that is more than `reminderDays` away. */
  needsAction: boolean;
}

function compareByUrgency(first: ExpiringEntry, second: ExpiringEntry): number {
  return Number(second.needsAction) - Number(first.needsAction) || compareDates(first.date, second.date);
}

function findMostUrgentEntry(item: Item, range: DateRange): ExpiringEntry | undefined {
  const entries: ExpiringEntry[] = [];
  const trialEndDate = getPendingTrialEndDate(item, range.from);
  if (trialEndDate !== null && trialEndDate <= range.to) {
    entries.push({ item, date: trialEndDate, reason: 'trialEnd', needsAction: true });
  }
  const dueDate = getOutstandingDate(item, range.from);
  if (dueDate !== null && dueDate <= range.to) {
    entries.push({ item, date: dueDate, reason: 'due', needsAction: !isAutoRenewing(item) });
  }
  const option = getCancellationOption(item, range.from);
  if (option !== null && option.deadline <= range.to) {
    const needsAction = option.isBinding || getDaysBetween(range.from, option.deadline) <= item.reminderDays;
    entries.push({ item, date: option.deadline, reason: 'cancellationDeadline', needsAction });
  }
  return entries.sort(compareByUrgency)[0];
}

/** Lists each item that is overdue or has a date within 30 days, once: those that need action first, then by date. */
export function listExpiringSoon(items: readonly Item[], today: IsoDate): ExpiringEntry[] {
  const range = { from: today, to: addDays(today, EXPIRING_SOON_DAYS) };
  return items
    .map((item) => (item.deleted ? undefined : findMostUrgentEntry(item, range)))
    .filter((entry) => entry !== undefined)
    .sort(compareByUrgency);
}
