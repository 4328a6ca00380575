import type { ItemFields } from '@/domain/item';
import { isRecurring } from '@/domain/recurrence';
import { normalizeSearchText } from '@/domain/text';

import type { ImportEntry } from './types';

/** A recurring item's date moves with each renewal, so it does not tell two items apart. */
function getIdentityKey(item: ItemFields): string {
  const schedule = isRecurring(item) ? [item.cycle, item.cycleInterval] : item.nextDate;
  return JSON.stringify([normalizeSearchText(item.name), item.amountMinor, item.currency, schedule]);
}

/**
 * Lists the entries that the user already has. Each existing item accounts for one entry, so that a second phone
 * plan of the same name and price still arrives.
 */
export function listExistingEntries(entries: ImportEntry[], existingItems: readonly ItemFields[]): ImportEntry[] {
  const countsByKey = new Map<string, number>();
  for (const key of existingItems.map(getIdentityKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);

  return entries.filter(({ fields }) => {
    const key = getIdentityKey(fields);
    const count = countsByKey.get(key) ?? 0;
    countsByKey.set(key, count - 1);
    return count > 0;
  });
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
