import type { Item } from '@/domain/item';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { matchColumns } from './columnMapping';
import { buildTablePreview } from './preview';
import { readTableText } from './testing/importText';

function listDuplicateRowNumbers(rows: string[], existingItems: Item[]): number[] {
  const table = readTableText(['Name,Amount,Cycle,Due,Category', ...rows].join('\n'));
  return [...buildTablePreview(table, matchColumns(table), {}, existingItems).duplicateRowNumbers];
}

test('marks a payment that the user has, though its date has moved and its case differs', () => {
  expect(listDuplicateRowNumbers(['FILM STREAMING,€10,monthly,2026-11-15,'], [buildItem()])).toEqual([2]);
});

test('does not mark a payment of the same name at another price', () => {
  expect(listDuplicateRowNumbers(['Film streaming,€12,monthly,2027-02-15,'], [buildItem()])).toEqual([]);
});

test('tells documents of one name apart by their expiry', () => {
  const rows = ['Passport,,,2031-01-01,passport', 'Passport,,,2027-02-15,passport'];

  expect(listDuplicateRowNumbers(rows, [buildDocument()])).toEqual([3]);
});

test('marks only as many rows as the user has items', () => {
  const rows = ['Film streaming,€10,monthly,2027-02-15,', 'Film streaming,€10,monthly,2027-02-20,'];

  expect(listDuplicateRowNumbers(rows, [buildItem()])).toEqual([2]);
});

test("marks a spreadsheet's row that repeats an earlier one", () => {
  expect(listDuplicateRowNumbers(['Gym,€39,monthly,2027-02-15,', 'Gym,€39,monthly,2027-02-15,'], [])).toEqual([3]);
});
