import { addDays, addMonths, type DateRange, getDayOfMonth, getLaterDate, MONTHS_PER_YEAR } from '../dates';
import { type ItemEvent, listItemEvents } from '../events';
import type { IsoDate, Item } from '../item';
import type { Money } from '../money';
import { findIndexFrom, getDateAtIndex, getRecurrence, type Recurrence } from '../recurrence';
import { getOutstandingDate } from '../schedule';

/** An iCalendar rule skips a month that lacks the day, where a payment moves to the month's last day. */
const MAX_SERIES_DAY_OF_MONTH = 28;

/** `count` dates, each `step` units after the previous one. */
export interface Series extends Pick<Recurrence, 'unit' | 'step'> {
  count: number;
}

export interface ExportEvent {
  /** Stable across exports, so that a calendar app can update the event instead of doubling it. */
  id: string;
  date: IsoDate;
  reason: 'due' | 'cancellationDeadline' | 'trialEnd' | 'termEnd' | 'priceChange';
  price: Money | null;
  /** Repeats the event from `date`; null for a single date. */
  series: Series | null;
}

/** An event that an item has only once keeps its id when its date changes. */
function toExportEvent(item: Item, event: ItemEvent): ExportEvent | null {
  const { date } = event;
  const buildEvent = (reason: ExportEvent['reason'], isUnique: boolean, price: Money | null = null): ExportEvent => ({
    id: isUnique ? `${item.id}-${reason}` : `${item.id}-${reason}-${date}`,
    date,
    reason,
    price,
    series: null,
  });
  switch (event.type) {
    case 'charge':
      return event.charge ? null : buildEvent('due', getRecurrence(item) === null, event.amount);
    case 'expiry':
      return buildEvent('due', true);
    case 'deadline':
      return event.isBinding ? buildEvent('cancellationDeadline', event.endDate === item.termEndDate) : null;
    case 'trialEnd':
    case 'termEnd':
      return buildEvent(event.type, true);
    case 'priceChange':
      return buildEvent(event.type, false, event);
    case 'pauseEnd':
      return null;
  }
}

/** Returns one event for all `charges` if a recurrence rule gives exactly their dates and they have one price. */
function buildSeriesEvent(item: Item, charges: Extract<ItemEvent, { type: 'charge' }>[]): ExportEvent | null {
  const [first, last] = [charges[0], charges.at(-1)];
  const recurrence = getRecurrence(item);
  if (!first || !last || !recurrence) return null;
  const { unit, step, dayOfMonth } = recurrence;
  const count = charges.length;
  const isRegular =
    (unit === 'day' || (dayOfMonth <= MAX_SERIES_DAY_OF_MONTH && dayOfMonth === getDayOfMonth(first.date))) &&
    getDateAtIndex(recurrence, findIndexFrom(recurrence, first.date) + count - 1) === last.date &&
    charges.every(({ amount }) => amount?.amountMinor === first.amount?.amountMinor);
  if (!isRegular) return null;
  const series = count > 1 ? { unit, step, count } : null;
  return { id: `${item.id}-due`, date: first.date, reason: 'due', price: first.amount, series };
}

/** The coming year. */
export function getExportRange(today: IsoDate): DateRange {
  return { from: today, to: addDays(addMonths(today, MONTHS_PER_YEAR), -1) };
}

/** Lists an item's events for another calendar app: those in `range`, and later ones up to its next date or term end. */
export function listExportEvents(item: Item, { from, to }: DateRange): ExportEvent[] {
  const lastDate = getLaterDate(getOutstandingDate(item, from) ?? to, item.termEndDate ?? to);
  const events = listItemEvents(item, { from, to: getLaterDate(to, lastDate) });
  const seriesEvent = buildSeriesEvent(
    item,
    events.filter((event) => event.type === 'charge').filter(({ charge }) => charge === null),
  );
  const exportEvents = seriesEvent ? [seriesEvent] : [];
  for (const event of events) {
    const exportEvent = seriesEvent && event.type === 'charge' ? null : toExportEvent(item, event);
    if (exportEvent) exportEvents.push(exportEvent);
  }
  return exportEvents;
}
