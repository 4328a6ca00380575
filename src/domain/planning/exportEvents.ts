import { addDays, addMonths, type DateRange, getDayOfMonth, getLaterDate, MONTHS_PER_YEAR } from '../dates';
import { listItemEvents } from '../events';
import type { IsoDate, Item } from '../item';
import type { Money } from '../money';
import { getRecurrence, type Recurrence } from '../recurrence';
import { getOutstandingDate } from '../schedule';

/** An iCalendar rule skips a month that lacks the day, where a payment moves to the month's last day. */
const MAX_SERIES_DAY_OF_MONTH = 28;

/** `count` dates, each `step` units after the previous one. */
export interface Series extends Pick<Recurrence, 'unit' | 'step'> {
  count: number;
}

interface CalendarEntry {
  item: Item;
  date: IsoDate;
  reason: 'due' | 'cancellationDeadline' | 'trialEnd';
  price: Money | null;
}

export interface ExportEvent extends CalendarEntry {
  /** Stable across exports, so that a calendar app can update the event instead of doubling it. */
  id: string;
  /** Repeats the event from `date`; null for a single date. */
  series: Series | null;
}

function listOpenEntries(item: Item, range: DateRange): CalendarEntry[] {
  return listItemEvents(item, range).flatMap((event): CalendarEntry[] => {
    const entry = { item, date: event.date, price: null };
    if (event.type === 'charge') return event.charge ? [] : [{ ...entry, reason: 'due', price: event.amount }];
    if (event.type === 'deadline') return event.isBinding ? [{ ...entry, reason: 'cancellationDeadline' }] : [];
    if (event.type === 'trialEnd') return [{ ...entry, reason: 'trialEnd' }];
    return event.type === 'expiry' ? [{ ...entry, reason: 'due' }] : [];
  });
}

function toSingleEvent(entry: CalendarEntry): ExportEvent {
  return { ...entry, id: `${entry.item.id}-${entry.reason}-${entry.date}`, series: null };
}

/** Merges an item's consecutive due dates into one series wherever a recurrence rule gives exactly those dates. */
function toDueEvents(item: Item, dueEntries: CalendarEntry[]): ExportEvent[] {
  const [firstEntry] = dueEntries;
  const recurrence = getRecurrence(item);
  if (firstEntry === undefined || recurrence === null) return dueEntries.map(toSingleEvent);

  const { unit, step, dayOfMonth } = recurrence;
  const isRegular =
    unit === 'day' || (dayOfMonth <= MAX_SERIES_DAY_OF_MONTH && dayOfMonth === getDayOfMonth(firstEntry.date));
  if (!isRegular) return dueEntries.map(toSingleEvent);
  const count = dueEntries.length;
  return [{ ...firstEntry, id: `${item.id}-due`, series: count > 1 ? { unit, step, count } : null }];
}

/** Lists the events for another calendar app: the coming year, and each later next date. Monthly deadlines stay out. */
export function listExportEvents(items: readonly Item[], today: IsoDate): ExportEvent[] {
  const yearEnd = addDays(addMonths(today, MONTHS_PER_YEAR), -1);
  return items.flatMap((item) => {
    const range = { from: today, to: getLaterDate(yearEnd, getOutstandingDate(item, today) ?? yearEnd) };
    const entries = listOpenEntries(item, range);
    const dueEntries = entries.filter(({ reason }) => reason === 'due');
    const otherEntries = entries.filter(({ reason }) => reason !== 'due');
    return [...toDueEvents(item, dueEntries), ...otherEntries.map(toSingleEvent)];
  });
}
