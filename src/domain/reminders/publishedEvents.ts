import { listEarlyReminderDays } from '../attention';
import { addDays, addMonths, getLaterDate, MONTHS_PER_YEAR } from '../dates';
import { type ItemEvent, type ItemEventType, listItemEvents } from '../events';
import type { IsoDate, ItemFields } from '../item';
import { type Money, toDecimalString } from '../money';
import { isAutoRenewing } from '../recurrence';
import { getOutstandingDate } from '../schedule';
import { listReminderOffsets } from './itemReminders';

const PUBLISHED_MONTH_COUNT = 2 * MONTHS_PER_YEAR;
/** The feed keeps this many past days, and mail still reports an open charge or an expiry within them. */
const PAST_DAY_COUNT = 30;
const MAX_EVENT_COUNT = 1000;

/** An event as the server stores it for e-mail and the calendar feed. */
export interface PublishedEvent {
  type: ItemEventType;
  date: IsoDate;
  amount?: { value: string; currency: string };
  isAutomatic?: boolean;
  /** Empty for an event that needs no action. */
  reminderDates: IsoDate[];
}

function getAmount(event: ItemEvent): Money | null {
  if (event.type === 'charge') return event.amount;
  return event.type === 'priceChange' ? event : null;
}

/** A recorded charge is settled, and a deadline that recurs every month commits the user to nothing. */
function isOpen(event: ItemEvent): boolean {
  return event.type === 'charge' ? event.charge === null : event.type !== 'deadline' || event.isBinding;
}

function toPublishedEvent(item: ItemFields, event: ItemEvent): PublishedEvent {
  const amount = getAmount(event);
  const isAutomatic = event.type === 'charge' && isAutoRenewing(item);
  const offsets = isAutomatic ? listEarlyReminderDays(item) : listReminderOffsets(item, event);
  return {
    type: event.type,
    date: event.date,
    ...(amount && {
      amount: { value: toDecimalString(amount.amountMinor, amount.currency), currency: amount.currency },
    }),
    ...(isAutomatic && { isAutomatic }),
    reminderDates: offsets.map((dayCount) => addDays(event.date, -dayCount)),
  };
}

/** Lists the item's open events for 24 months from `fromDate`, and later ones up to its next due date or term end. */
export function listPublishedEvents(item: ItemFields, fromDate: IsoDate): PublishedEvent[] {
  const from = addDays(fromDate, -PAST_DAY_COUNT);
  const rangeEnd = addMonths(fromDate, PUBLISHED_MONTH_COUNT);
  const oneOffEnd = [rangeEnd, getOutstandingDate(item, fromDate), item.termEndDate]
    .filter((date) => date !== null)
    .reduce(getLaterDate);
  return listItemEvents(item, { from, to: oneOffEnd })
    .filter(isOpen)
    .slice(0, MAX_EVENT_COUNT)
    .map((event) => toPublishedEvent(item, event));
}
