import { getCancellationOption } from '../cancellation';
import { addDays, addMonths, getDayOfMonth, getLaterDate, MONTHS_PER_YEAR } from '../dates';
import type { IsoDate, Item } from '../item';
import { getRecurrence, type Recurrence } from '../recurrence';
import { getOutstandingDate } from '../schedule';
import { type CalendarEntry, listCalendarEntries } from './calendar';

/** An iCalendar rule skips a month that lacks the day, where a payment moves to the month's last day. */
const MAX_SERIES_DAY_OF_MONTH = 28;

/** `count` dates, each `step` units after the previous one. */
export interface Series extends Pick<Recurrence, 'unit' | 'step'> {
  count: number;
}

export interface ExportEvent extends CalendarEntry {
  /** Stable across exports, so that a calendar app can update the event instead of doubling it. */
  id: string;
  /** Repeats the event from `date`; null for a single date. */
  series: Series | null;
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
    const entries = listCalendarEntries(item, today, range).filter(
      ({ reason, date, state }) =>
        state !== 'settled' && (reason !== 'cancellationDeadline' || getCancellationOption(item, date)?.isBinding),
    );
    const dueEntries = entries.filter(({ reason }) => reason === 'due');
    const otherEntries = entries.filter(({ reason }) => reason !== 'due');
    return [...toDueEvents(item, dueEntries), ...otherEntries.map(toSingleEvent)];
  });
}
