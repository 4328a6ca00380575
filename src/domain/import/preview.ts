import type { ItemFields } from '@/domain/item';

import { listExistingEntries, listRepeatedEntries } from './duplicates';
import { convertRows } from './rowConversion';
import type { ColumnMapping, ImportConventions, ImportEntry, ImportPreview, ImportTable } from './types';

function toRowNumbers(entries: ImportEntry[]): Set<number> {
  return new Set(entries.map((entry) => entry.rowNumber));
}

export function buildTablePreview(
  table: ImportTable,
  mapping: ColumnMapping,
  conventions: ImportConventions,
  existingItems: readonly ItemFields[],
): ImportPreview {
  const { entries, problems } = convertRows(table, mapping, conventions);
  // In an app's export, equal rows were separate items. In a spreadsheet they are more likely pasted twice.
  const repeatedEntries = table.format === 'spreadsheet' ? listRepeatedEntries(entries) : [];
  const duplicateRowNumbers = toRowNumbers([...listExistingEntries(entries, existingItems), ...repeatedEntries]);
  return { entries, problems, duplicateRowNumbers };
}

export function buildArchivePreview(entries: ImportEntry[], existingItems: readonly ItemFields[]): ImportPreview {
  return { entries, problems: [], duplicateRowNumbers: toRowNumbers(listExistingEntries(entries, existingItems)) };
}
