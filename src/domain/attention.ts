import { getCancellationOption } from './cancellation';
import { compareDates, getDaysBetween, MAX_DATE } from './dates';
import type { IsoDate, ItemFields } from './item';
import { isPriceRise, listPriceSteps } from './prices';
import { isAutoRenewing } from './recurrence';
import { getOutstandingDate, listScheduledDates } from './schedule';
import { countsInTotals } from './totals';
import { getPendingTrialEndDate } from './trial';

/** How far ahead the Dashboard looks. An earlier reminder of an item extends it for that item. */
export const ATTENTION_DAYS = 30;

/** Why an item needs a person. For a `task`, `date` is the day on which the oldest open one was added. */
export interface Attention {
  reason: 'overdue' | 'due' | 'expiry' | 'deadline' | 'trialEnd' | 'priceRise' | 'task';
  date: IsoDate;
}

function compareAttention(first: Attention, second: Attention): number {
  return Number(first.reason === 'task') - Number(second.reason === 'task') || compareDates(first.date, second.date);
}

/** Lists the reminder offsets with which a user asks to be told of an automatic charge early enough to act. */
export function listEarlyReminderDays({ reminderDays, extraReminderDays }: ItemFields): number[] {
  const maxRegularDays = Math.min(reminderDays, ATTENTION_DAYS);
  return [...new Set([reminderDays, ...extraReminderDays])].filter((dayCount) => dayCount > maxRegularDays);
}

function findDueAttention(item: ItemFields, today: IsoDate): Attention | null {
  const date = getOutstandingDate(item, today);
  if (date === null) return null;
  if (date < today) return { reason: 'overdue', date };
  const leadDays = isAutoRenewing(item)
    ? listEarlyReminderDays(item)
    : [ATTENTION_DAYS, item.reminderDays, ...item.extraReminderDays];
  if (getDaysBetween(today, date) > Math.max(...leadDays)) return null;
  return { reason: item.kind === 'document' ? 'expiry' : 'due', date };
}

function findDeadlineAttention(item: ItemFields, today: IsoDate): Attention | null {
  const option = getCancellationOption(item, today);
  if (option === null) return null;
  // A monthly contract always has a deadline within 30 days, and missing one costs little.
  const leadDays = option.isBinding ? Math.max(ATTENTION_DAYS, item.reminderDays) : item.reminderDays;
  return getDaysBetween(today, option.deadline) <= leadDays ? { reason: 'deadline', date: option.deadline } : null;
}

function findTrialAttention(item: ItemFields, today: IsoDate): Attention | null {
  const date = getPendingTrialEndDate(item, today);
  return date !== null && getDaysBetween(today, date) <= ATTENTION_DAYS ? { reason: 'trialEnd', date } : null;
}

/** A rise counts from the day of its reminder, whose notification can open the Dashboard. */
function findPriceRiseAttention(item: ItemFields, today: IsoDate): Attention | null {
  const date = listPriceSteps(item).find((step) => step.date > today && isPriceRise(step))?.date;
  if (date === undefined || getDaysBetween(today, date) > item.reminderDays) return null;
  return countsInTotals(item, date) ? { reason: 'priceRise', date } : null;
}

/** Returns the most urgent reason for which the item needs a person. An automatic charge alone is none. */
export function findAttention(item: ItemFields, today: IsoDate): Attention | null {
  if (item.deleted) return null;
  const openTasks = Object.values(item.tasks).filter(({ completedAt }) => completedAt === null);
  const candidates = [
    findTrialAttention(item, today),
    findDeadlineAttention(item, today),
    findDueAttention(item, today),
    findPriceRiseAttention(item, today),
    ...openTasks.map(({ createdDate }): Attention => ({ reason: 'task', date: createdDate })),
  ];
  return candidates.filter((candidate) => candidate !== null).sort(compareAttention)[0] ?? null;
}

/** Returns the date of an automatic item's next charge when it is within `ATTENTION_DAYS`. */
export function findComingChargeDate(item: ItemFields, today: IsoDate): IsoDate | null {
  if (!isAutoRenewing(item) || item.cancelled) return null;
  const [date] = listScheduledDates(item, { from: today, to: MAX_DATE }, 1);
  return date !== undefined && getDaysBetween(today, date) <= ATTENTION_DAYS ? date : null;
}

/** Lists the items that need a person, by date, with those that only have open tasks last. */
export function listAttentionItems<Entry extends ItemFields>(items: readonly Entry[], today: IsoDate): Entry[] {
  return items
    .flatMap((item) => {
      const attention = findAttention(item, today);
      return attention ? [{ item, attention }] : [];
    })
    .sort((first, second) => compareAttention(first.attention, second.attention))
    .map(({ item }) => item);
}
