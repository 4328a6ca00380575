import type { IsoDate, Item, ItemFields } from '@/domain/item';
import { buildPriceCorrectionPatch, buildPricePatch } from '@/domain/itemChanges';
import { getPrice } from '@/domain/prices';
import { isRecurring } from '@/domain/recurrence';
import { getSubjectKey } from '@/domain/subjects';

import type { ImportEntry, PriceUpdate } from './types';

/** A recurring item's date moves with each renewal, so it does not tell two items apart. */
function getIdentityKey(item: ItemFields): string {
  const names = [item.name, item.holderName, item.vehiclePlate].map((text) => getSubjectKey(text ?? ''));
  return JSON.stringify([names, isRecurring(item) ? [item.cycle, item.cycleInterval] : item.nextDate]);
}

/** Pairs entries with items of the same key. Each item accounts for one entry, so a second phone plan still arrives. */
function pairByKey(
  entries: ImportEntry[],
  items: readonly Item[],
  getKey: (item: ItemFields) => string,
): Map<ImportEntry, Item> {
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

/** Finds the item that the user already has for an entry, at the same price. */
export function findExistingItems(
  entries: ImportEntry[],
  items: readonly Item[],
  today: IsoDate,
): Map<ImportEntry, Item> {
  return pairByKey(entries, items, (item) => getIdentityKey(item) + JSON.stringify(getPrice(item, today)));
}

/** Finds the running item whose price an entry changes. A recurring one gets a step from today. */
export function findPriceUpdates(
  entries: ImportEntry[],
  items: readonly Item[],
  today: IsoDate,
): Map<ImportEntry, PriceUpdate> {
  const isRunningAndPriced = (item: ItemFields): boolean => !item.cancelled && getPrice(item, today) !== null;
  const pairs = pairByKey(
    entries.filter(({ fields }) => isRunningAndPriced(fields)),
    items.filter(isRunningAndPriced),
    (item) => getIdentityKey(item) + item.currency,
  );
  return new Map(
    [...pairs].map(([entry, item]) => {
      const buildPatch = isRecurring(item) ? buildPricePatch : buildPriceCorrectionPatch;
      const patch = buildPatch(item, entry.fields.amountMinor ?? 0, today);
      return [entry, { itemId: item.id, previousPrice: getPrice(item, today), patch }];
    }),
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
