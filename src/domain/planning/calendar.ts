import { type ChargeState, getChargeState, isSettled, listOutstandingCharges } from '../charges';
import {
  addDays,
  compareDates,
  type DateRange,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDayOfWeek,
  getMonthRange,
  isInRange,
  type IsoMonth,
} from '../dates';
import { type ItemEvent, listItemEvents } from '../events';
import { groupBy } from '../groupBy';
import type { IsoDate, Item } from '../item';
import { compareCurrencies } from '../money';
import { isAutoRenewing } from '../recurrence';

export interface CalendarEntry {
  item: Item;
  event: ItemEvent;
  /** An event other than a charge is `upcoming`, or `overdue` for an expiry that has passed. */
  state: ChargeState;
}

export interface MonthTotal {
  currency: string;
  paidMinor: number;
  toPayMinor: number;
}

export interface CalendarMonth {
  /** By date; within a day, what needs action comes first. The current month starts with earlier overdue charges. */
  entries: CalendarEntry[];
  entriesByDate: Map<IsoDate, CalendarEntry[]>;
  totals: MonthTotal[];
}

function listEntries(item: Item, today: IsoDate, range: DateRange): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  for (const event of listItemEvents(item, range)) {
    if (event.type === 'charge') entries.push({ item, event, state: getChargeState(item, event, today) });
    else if (event.date >= today) entries.push({ item, event, state: 'upcoming' });
    else if (event.type === 'expiry') entries.push({ item, event, state: 'overdue' });
  }
  return entries;
}

function listOverdueEntries(item: Item, today: IsoDate, to: IsoDate): CalendarEntry[] {
  return listOutstandingCharges(item, today, to).map((event) => ({ item, event, state: 'overdue' }));
}

function getUrgencyRank({ item, event, state }: CalendarEntry): number {
  if (isSettled(state)) return 3;
  if (event.type === 'priceChange' || event.type === 'pauseEnd') return 2;
  if (event.type !== 'charge') return 0;
  return isAutoRenewing(item) ? 2 : 1;
}

function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  return compareDates(first.event.date, second.event.date) || getUrgencyRank(first) - getUrgencyRank(second);
}

function sumByCurrency(entries: readonly CalendarEntry[], defaultCurrency: string): MonthTotal[] {
  const totals = new Map<string, MonthTotal>();
  for (const { event, state } of entries) {
    if (event.type !== 'charge' || event.amount === null) continue;
    const { currency, amountMinor } = event.amount;
    const total = totals.get(currency) ?? { currency, paidMinor: 0, toPayMinor: 0 };
    total[isSettled(state) ? 'paidMinor' : 'toPayMinor'] += amountMinor;
    totals.set(currency, total);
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
  const previousMonthEnd = addDays(range.from, -1);
  const overdueEntries = isInRange(today, range)
    ? items.flatMap((item) => listOverdueEntries(item, today, previousMonthEnd))
    : [];
  const entries = overdueEntries.concat(items.flatMap((item) => listEntries(item, today, range))).sort(compareEntries);
  return {
    entries,
    entriesByDate: groupBy(entries, ({ event }) => event.date),
    totals: sumByCurrency(entries, defaultCurrency),
  };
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
