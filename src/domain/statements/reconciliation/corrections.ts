// What a statement shows to be different from a running item: its schedule and its price.
import { isDueDateKey } from '@/domain/charges';
import { addDays, getDaysBetween, getLaterDate, getMonth } from '@/domain/dates';
import type { IsoDate, Item } from '@/domain/item';
import { buildEditPatch, buildPricePatch } from '@/domain/itemChanges';
import type { ItemPatch } from '@/domain/itemPatch';
import { findPriceChangeDate, getPrice } from '@/domain/prices';
import { findIndexFrom, getDateAtIndex, getRecurrence, isAutoRenewing } from '@/domain/recurrence';

import { CADENCES, MONTHLY } from '../detection/cadences';
import { getGraceDays } from '../detection/confidence';
import { MAX_SHIFT_DAYS } from '../detection/dueDates';
import { getPriceFields, getSchedule, listChargeKeys } from '../seriesFields';
import { getPriceHistory } from '../seriesPrices';
import type { KeyedDebit } from './chargeKeys';
import { getCycleDays, getDaysOffSchedule, getLastConfirmedDate, hasCadence } from './itemSchedule';
import type { ItemDifference, ItemMatch } from './types';

/** A statement older than this, beyond one cycle, says nothing about today's price or date. */
const MAX_STATEMENT_AGE_DAYS = 60;

type Correction<Type> = { difference: Extract<ItemDifference, { type: Type }>; patch: ItemPatch };

/** Returns whether the match's latest debit is the latest that is known of the item. */
export function isCurrentEvidence({ item, debits, series }: ItemMatch, today: IsoDate): boolean {
  const latest = debits.at(-1);
  if (!latest || series?.status === 'ended') return false;
  const cycleDays = series?.cadence.meanDays ?? getCycleDays(item);
  const daysToConfirmed = getDaysBetween(latest.date, getLastConfirmedDate(item) ?? latest.date);
  return (
    daysToConfirmed <= getGraceDays(cycleDays) &&
    getDaysBetween(latest.date, today) <= cycleDays + MAX_STATEMENT_AGE_DAYS
  );
}

/** Moves `anchor` past the charges that the user has recorded since the statement's end. */
function skipRecordedCycles(item: Item, schedule: ReturnType<typeof getSchedule>, halfCycleDays: number): IsoDate {
  const userKeys = Object.keys(item.charges).filter(
    (key) => isDueDateKey(key) && item.charges[key]?.source !== 'statement',
  );
  const recurrence = getRecurrence({ ...item, ...schedule });
  if (!recurrence || userKeys.length === 0) return schedule.nextDate;
  return getDateAtIndex(recurrence, findIndexFrom(recurrence, addDays(userKeys.reduce(getLaterDate), halfCycleDays)));
}

export function findScheduleCorrection(
  match: ItemMatch,
): (Correction<'scheduleChanged'> & { dueDates: IsoDate[] }) | null {
  const { item, debits, series } = match;
  const ownCadence = CADENCES.find((candidate) => hasCadence(item, candidate));
  const isCycleChanged = series?.status === 'confident' && series.debits.length > 2 && series.cadence !== ownCadence;
  const cadence = isCycleChanged ? series.cadence : ownCadence;
  if (!cadence || getRecurrence(item) === null) return null;
  // A manual bill is paid early or late without changing its due date.
  const isDayChanged =
    isAutoRenewing(item) && debits.slice(-2).every((debit) => getDaysOffSchedule(item, debit.date) > MAX_SHIFT_DAYS);
  if (!isCycleChanged && !isDayChanged && !item.dateEstimated) return null;

  const chain = { cadence, debits };
  const observed = getSchedule(chain);
  const halfCycleDays = Math.ceil(cadence.meanDays / 2);
  const schedule = {
    ...observed,
    ...(!isCycleChanged && { cycle: item.cycle, cycleInterval: item.cycleInterval }),
    nextDate: skipRecordedCycles(item, observed, halfCycleDays),
  };
  const dueDates = listChargeKeys(chain);
  // From the cycle of its first debit on, the statement replaces the charges that the old schedule would give.
  const cutoffDate = cadence === MONTHLY ? `${getMonth(dueDates[0]!)}-01` : addDays(dueDates[0]!, -halfCycleDays);
  const patch = buildEditPatch(item, { ...schedule, dateEstimated: false }, cutoffDate);
  return { difference: { type: 'scheduleChanged', schedule }, patch, dueDates };
}

/** An item that was only typed in has no history that the statement's could contradict. */
function hasNoHistory(item: Item, keyedDebits: KeyedDebit[]): boolean {
  const isBlank = Object.keys(item.charges).length === 0 && Object.keys(item.priceChanges).length === 0;
  return isBlank && keyedDebits.length > 1 && (item.nextDate ?? '') >= keyedDebits[0]!.key;
}

/** `item` already has any corrected cycle. The difference is null where only earlier prices are added. */
export function findPriceCorrection(
  item: Item,
  keyedDebits: KeyedDebit[],
): { difference: Correction<'priceChanged'>['difference'] | null; patch: ItemPatch } | null {
  const debits = keyedDebits.map(({ debit }) => debit);
  const keys = keyedDebits.map(({ key }) => key);
  const { currency } = debits[0]!;
  const lastKey = keys.at(-1)!;
  const price = getPrice(item, lastKey);
  const { prices, amountVaries } = getPriceHistory(debits);
  const { amountMinor, startIndex } = prices.at(-1)!;
  if (price && (price.currency !== currency || item.amountVaries)) return null;

  const previousAmountMinor = price?.amountMinor ?? null;
  const isChanged = previousAmountMinor !== amountMinor;
  const difference = isChanged ? { type: 'priceChanged' as const, previousAmountMinor, amountMinor, currency } : null;
  if (!price || hasNoHistory(item, keyedDebits)) return { difference, patch: getPriceFields(debits, keys, item) };
  if (!isChanged || amountVaries) return null;
  const stepDate = getLaterDate(keys[startIndex]!, findPriceChangeDate(item, lastKey) ?? keys[startIndex]!);
  return { difference, patch: buildPricePatch(item, amountMinor, stepDate) };
}
