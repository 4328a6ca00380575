import { getChargeState, isSettled } from '../charges';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDayOfWeek,
  getMonthRange,
  type IsoMonth,
} from '../dates';
import { listItemEvents } from '../events';
import type { DateReason } from '../expiringSoon';
import type { IsoDate, Item } from '../item';
import { compareCurrencies, type Money } from '../money';
import { isAutoRenewing } from '../recurrence';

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

export function listCalendarEntries(item: Item, today: IsoDate, range: DateRange): CalendarEntry[] {
  return listItemEvents(item, range).flatMap((event): CalendarEntry[] => {
    const { type, date } = event;
    const openState = date < today ? 'overdue' : 'upcoming';
    if (event.type === 'charge') {
      const state = isSettled(getChargeState(item, event, today)) ? 'settled' : openState;
      return [{ item, date, reason: 'due', state, price: event.amount }];
    }
    if (type === 'expiry') return [{ item, date, reason: 'due', state: openState, price: null }];
    if (date < today || (type !== 'deadline' && type !== 'trialEnd')) return [];
    return [
      { item, date, reason: type === 'deadline' ? 'cancellationDeadline' : type, state: 'upcoming', price: null },
    ];
  });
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
  const entries = items.flatMap((item) => listCalendarEntries(item, today, range));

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
