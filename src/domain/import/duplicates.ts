import { getEarlierDate, getLaterDate, MIN_DATE } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import type { IsoDate, Item, ItemFields } from '@/domain/item';
import { buildPriceCorrectionPatch, buildPricePatch } from '@/domain/itemChanges';
import { getPrice } from '@/domain/prices';
import { isRecurring } from '@/domain/recurrence';
import { getSubjectKey } from '@/domain/subjects';

import type { ImportEntry, PriceUpdate } from './types';

type KeyReader = (item: ItemFields) => string;

/** A recurring item's date moves with each renewal, so it does not tell two items apart. */
function getIdentityKey(item: ItemFields): string {
  return JSON.stringify([
    getSubjectKey(item.name),
    isRecurring(item) ? [item.cycle, item.cycleInterval] : item.nextDate,
  ]);
}

function getSubjectsKey({ holderName, vehiclePlate }: ItemFields): string {
  return JSON.stringify([holderName, vehiclePlate].map((text) => getSubjectKey(text ?? '')));
}

function hasSubject({ holderName, vehiclePlate }: ItemFields): boolean {
  return holderName !== null || vehiclePlate !== null;
}

function isRunningAndPriced(item: ItemFields, today: IsoDate): boolean {
  return !item.cancelled && getPrice(item, today) !== null;
}

/** Pairs entries with items of the same key. Each item accounts for one entry, so a second phone plan still arrives. */
function pairByExactKey(entries: ImportEntry[], items: readonly Item[], getKey: KeyReader): Map<ImportEntry, Item> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of entries.length > 0 ? items : []) {
    const key = getKey(item);
    if (!itemsByKey.get(key)?.push(item)) itemsByKey.set(key, [item]);
  }
  const pairs = new Map<ImportEntry, Item>();
  for (const entry of itemsByKey.size > 0 ? entries : []) {
    const item = itemsByKey.get(getKey(entry.fields))?.pop();
    if (item) pairs.set(entry, item);
  }
  return pairs;
}

/** Pairs by key, holder and plate. An entry that states neither, as in the short CSV, takes any that is left. */
function pairByKey(entries: ImportEntry[], items: readonly Item[], getKey: KeyReader): Map<ImportEntry, Item> {
  const pairs = pairByExactKey(entries, items, (item) => getKey(item) + getSubjectsKey(item));
  const pairedItems = new Set(pairs.values());
  const otherEntries = entries.filter((entry) => !pairs.has(entry) && !hasSubject(entry.fields));
  const otherItems = items.filter((item) => !pairedItems.has(item) && hasSubject(item));
  return new Map([...pairs, ...pairByExactKey(otherEntries, otherItems, getKey)]);
}

/** Finds the item for an entry that has no amount, and so cannot change a price. */
export function findItemsWithoutUpdate(
  entries: ImportEntry[],
  items: readonly Item[],
  today: IsoDate,
): Map<ImportEntry, Item> {
  return pairByKey(
    entries.filter(({ fields }) => getPrice(fields, today) === null),
    items,
    getIdentityKey,
  );
}

/** Finds the item that the user already has for an entry, at the same price. */
export function findExistingItems(
  entries: ImportEntry[],
  items: readonly Item[],
  today: IsoDate,
): Map<ImportEntry, Item> {
  return pairByKey(entries, items, (item) => getIdentityKey(item) + JSON.stringify(getPrice(item, today)));
}

function buildPriceUpdate(item: Item, { amountMinor, currency }: ItemFields, today: IsoDate): PriceUpdate {
  const previousPrice = getPrice(item, today);
  const buildPatch = isRecurring(item) ? buildPricePatch : buildPriceCorrectionPatch;
  const patch = previousPrice ? buildPatch(item, amountMinor ?? 0, today) : { amountMinor, currency };
  return { itemId: item.id, previousPrice, patch };
}

/** Finds the running item whose price an entry changes or first states. A recurring one gets a step from today. */
export function findPriceUpdates(
  entries: ImportEntry[],
  items: readonly Item[],
  today: IsoDate,
): Map<ImportEntry, PriceUpdate> {
  const pricedEntries = entries.filter(({ fields }) => isRunningAndPriced(fields, today));
  const changedPairs = pairByKey(
    pricedEntries,
    items.filter((item) => isRunningAndPriced(item, today)),
    (item) => getIdentityKey(item) + item.currency,
  );
  const firstPricePairs = pairByKey(
    pricedEntries.filter((entry) => !changedPairs.has(entry)),
    items.filter((item) => !item.cancelled && getPrice(item, today) === null),
    getIdentityKey,
  );
  return new Map(
    [...changedPairs, ...firstPricePairs].map(([entry, item]) => [entry, buildPriceUpdate(item, entry.fields, today)]),
  );
}

/** Lists the entries that repeat an earlier one in every field. */
export function listRepeatedEntries(entries: ImportEntry[]): ImportEntry[] {
  const seenKeys = new Set<string>();
  return entries.filter(({ fields }) => {
    const key = JSON.stringify(fields);
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    return isRepeated;
  });
}

/** Lists the entries of a log with a row per month: the past dates of a recurring payment that a later month repeats. */
export function listSupersededEntries(entries: ImportEntry[], today: IsoDate): ImportEntry[] {
  const recurringEntries = entries.filter(({ fields }) => isRecurring(fields));
  const groups = groupBy(recurringEntries, ({ fields }) => getIdentityKey(fields) + getSubjectsKey(fields));
  return [...groups.values()].flatMap((group) => {
    const latestDate = group.reduce((date, { fields }) => getLaterDate(date, fields.nextDate ?? date), MIN_DATE);
    const latestMonthStart = `${latestDate.slice(0, 7)}-01`;
    return group.filter(({ fields }) => (fields.nextDate ?? today) < getEarlierDate(today, latestMonthStart));
  });
}
