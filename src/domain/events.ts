import { type CancellationOption, getNoticePeriod, listCancellationOptions } from './cancellation';
import { type ChargeEvent, listChargeEvents } from './charges';
import { compareDates, type DateRange, isInRange, MAX_DATE } from './dates';
import type { IsoDate, ItemFields } from './item';
import { listPauses } from './pauses';
import { listPriceSteps, type PriceStep } from './prices';
import { getEndDate, listOccurrences } from './schedule';
import { getPendingTrialEndDate } from './trial';

/** A dated fact of one item. `termEnd` is the end of a term that has no notice period, and so no deadline. */
export type ItemEvent =
  | ChargeEvent
  | { type: 'expiry' | 'trialEnd' | 'termEnd' | 'pauseEnd'; date: IsoDate }
  | ({ type: 'deadline'; date: IsoDate } & Omit<CancellationOption, 'deadline'>)
  | ({ type: 'priceChange' } & PriceStep);

export type ItemEventType = ItemEvent['type'];

/** Lists what a running contract announces: everything except its charges. */
function listContractEvents(item: ItemFields, range: DateRange): ItemEvent[] {
  const events: ItemEvent[] = [];
  for (const { deadline, ...option } of listCancellationOptions(item, range)) {
    events.push({ type: 'deadline', date: deadline, ...option });
  }
  const trialEndDate = getPendingTrialEndDate(item, range.from);
  if (trialEndDate !== null) events.push({ type: 'trialEnd', date: trialEndDate });
  const endDate = getEndDate(item) ?? MAX_DATE;
  if (item.termEndDate !== null && item.termEndDate <= endDate && getNoticePeriod(item) === null) {
    events.push({ type: 'termEnd', date: item.termEndDate });
  }

  for (const step of listPriceSteps(item)) {
    if (step.date <= endDate) events.push({ type: 'priceChange', ...step });
  }
  for (const { to } of listPauses(item)) {
    if (to < endDate) events.push({ type: 'pauseEnd', date: to });
  }
  return events.filter(({ date }) => isInRange(date, range));
}

/**
 * Lists every dated event of the item in `range`, by date. The Dashboard, the calendar, Insights, reminders, calendar
 * files and e-mail all filter this list. `getChargeState` tells whether a charge is paid.
 */
export function listItemEvents(item: ItemFields, range: DateRange): ItemEvent[] {
  const charges = listChargeEvents(item, range);
  if (item.deleted || item.cancelled) return charges;
  const otherEvents =
    item.kind === 'document'
      ? listOccurrences(item, range).map((date): ItemEvent => ({ type: 'expiry', date }))
      : listContractEvents(item, range);
  if (otherEvents.length === 0) return charges;
  return [...otherEvents, ...charges].sort((first, second) => compareDates(first.date, second.date));
}
