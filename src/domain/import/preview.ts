import type { IsoDate, Item } from '@/domain/item';

import {
  findExistingItems,
  findItemsWithoutUpdate,
  findPriceUpdates,
  listRepeatedEntries,
  listSupersededEntries,
} from './duplicates';
import type { ConversionResult } from './rowConversion';
import type { ImportEntry, ImportPreview, TableFormat } from './types';

function toRowNumbers(entries: Iterable<ImportEntry>): Set<number> {
  return new Set(Array.from(entries, (entry) => entry.rowNumber));
}

export function buildTablePreview(
  { entries, problems }: ConversionResult,
  format: TableFormat,
  items: readonly Item[],
  today: IsoDate,
): ImportPreview {
  const existingItems = findExistingItems(entries, items, today);
  // In an app's export, equal rows were separate items. In a spreadsheet they are more likely pasted twice.
  const repeatedEntries =
    format === 'spreadsheet' ? [...listRepeatedEntries(entries), ...listSupersededEntries(entries, today)] : [];
  const duplicateRowNumbers = toRowNumbers([...existingItems.keys(), ...repeatedEntries]);

  const matchedItems = new Set(existingItems.values());
  const otherEntries = entries.filter(({ rowNumber }) => !duplicateRowNumbers.has(rowNumber));
  const otherItems = items.filter((item) => !matchedItems.has(item));
  const updates = findPriceUpdates(otherEntries, otherItems, today);
  const updatedIds = new Set(Array.from(updates.values(), ({ itemId }) => itemId));
  const unchangedItems = otherItems.filter(({ id }) => !updatedIds.has(id));
  for (const { rowNumber } of findItemsWithoutUpdate(otherEntries, unchangedItems, today).keys()) {
    duplicateRowNumbers.add(rowNumber);
  }
  return {
    entries: entries.map((entry) => (updates.has(entry) ? { ...entry, update: updates.get(entry) } : entry)),
    problems,
    duplicateRowNumbers,
  };
}

/** An archive's price is older than the item's, so an entry at another price is a duplicate and no update. */
export function buildArchivePreview(entries: ImportEntry[], items: readonly Item[], today: IsoDate): ImportPreview {
  const preview = buildTablePreview({ entries, problems: [] }, 'foredue', items, today);
  const repricedRowNumbers = toRowNumbers(preview.entries.filter(({ update }) => update));
  return {
    entries,
    problems: [],
    duplicateRowNumbers: new Set([...preview.duplicateRowNumbers, ...repricedRowNumbers]),
  };
}
