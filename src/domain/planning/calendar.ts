import { listCancellationDeadlines } from '../cancellation';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDayOfWeek,
  getLaterDate,
  getMonthRange,
  isInRange,
  type IsoMonth,
} from '../dates';
import type { DateReason } from '../expiringSoon';
import { listOutstandingOccurrences } from '../forecast';
import type { IsoDate, Item } from '../item';
import { compareCurrencies, getPrice, type Money } from '../money';
import { isAutoRenewing, listOccurrences } from '../schedule';
import { getPendingTrialEndDate } from '../trial';
import { getPriceOnDate, listRenewedDates } from './history';

export interface CalendarEntry {
  item: Item;
  date: IsoDate;
  reason: DateReason;
  /** `settled` is an automatic charge in the past, or a date that the user has marked renewed. */
  state: 'overdue' | 'upcoming' | 'settled';
  /** The charge on this date; null for deadlines, trial ends and items without an amount. */
  price: Money | null;
}

export interface MonthTotal {
  currency: string;
  totalMinor: number;
  outstandingMinor: number;
}

export interface CalendarMonth {
  /** Only days with an entry have a key. Within a day, what needs action comes first. */
  entriesByDate: Map<IsoDate, CalendarEntry[]>;
  totals: MonthTotal[];
}

/** Lists the item's outstanding due dates, cancellation deadlines and trial end in `range`. */
export function listOutstandingEntries(
  item: Item,
  today: IsoDate,
  range: DateRange,
  listDeadlines: typeof listCancellationDeadlines,
): CalendarEntry[] {
  const price = getPrice(item);
  const entries = listOutstandingOccurrences(item, today, range).map((date): CalendarEntry => ({
    item,
    date,
    reason: 'due',
    state: date < today ? 'overdue' : 'upcoming',
    price,
  }));
  for (const date of listDeadlines(item, { from: getLaterDate(range.from, today), to: range.to })) {
    entries.push({ item, date, reason: 'cancellationDeadline', state: 'upcoming', price: null });
  }
  const trialEndDate = getPendingTrialEndDate(item, today);
  if (trialEndDate !== null && isInRange(trialEndDate, range)) {
    entries.push({ item, date: trialEndDate, reason: 'trialEnd', state: 'upcoming', price: null });
  }
  return entries;
}

function listSettledEntries(item: Item, today: IsoDate, range: DateRange): CalendarEntry[] {
  const chargedDates =
    isAutoRenewing(item) && item.nextDate < today && range.from < today
      ? listOccurrences(item, range).filter((date) => date < today)
      : [];
  return [...listRenewedDates(item, range), ...chargedDates].map((date) => ({
    item,
    date,
    reason: 'due',
    state: 'settled',
    price: getPriceOnDate(item, date),
  }));
}

function getUrgencyRank({ item, reason, state }: CalendarEntry): number {
  if (state === 'settled') return 3;
  if (reason !== 'due') return 0;
  return isAutoRenewing(item) ? 2 : 1;
}

function sumByCurrency(entries: readonly CalendarEntry[], defaultCurrency: string): MonthTotal[] {
  const totals = new Map<string, MonthTotal>();
  for (const { price, state } of entries) {
    if (price === null) continue;
    const total = totals.get(price.currency) ?? { currency: price.currency, totalMinor: 0, outstandingMinor: 0 };
    total.totalMinor += price.amountMinor;
    if (state !== 'settled') total.outstandingMinor += price.amountMinor;
    totals.set(price.currency, total);
  }
  return [...totals.values()].sort((first, second) =>
    compareCurrencies(first.currency, second.currency, defaultCurrency),
  );
}

export function buildCalendarMonth(
  items: readonly Item[],
  today: IsoDate,
  month: IsoMonth,
  defaultCurrency: string,
): CalendarMonth {
  const range = getMonthRange(month);
  const entries = items
    .filter((item) => !item.deleted)
    .flatMap((item) => [
      ...listOutstandingEntries(item, today, range, listCancellationDeadlines),
      ...listSettledEntries(item, today, range),
    ]);

  const entriesByDate = new Map<IsoDate, CalendarEntry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDate.get(entry.date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(entry.date, dayEntries);
  }
  for (const dayEntries of entriesByDate.values()) {
    dayEntries.sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second));
  }
  return { entriesByDate, totals: sumByCurrency(entries, defaultCurrency) };
}

/** Returns the grid's rows of seven dates, padded with adjacent months' days. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(month: IsoMonth, firstWeekday: number): IsoDate[][] {
  const { from, to } = getMonthRange(month);
  const leadingDayCount = (getDayOfWeek(from) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDayOfMonth(to)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(from, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
