import type { Item } from '@/domain/item';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { buildArchivePreview, buildTablePreview } from './preview';
import { IMPORT_DATE, importText } from './testing/importText';
import type { ImportPreview } from './types';

async function previewRows(rows: string[], existingItems: Item[]): Promise<ImportPreview> {
  const result = await importText(['Name,Amount,Cycle,Due,Category,Holder', ...rows].join('\n'));
  return buildTablePreview(result, 'spreadsheet', existingItems, IMPORT_DATE);
}

async function listDuplicateRowNumbers(rows: string[], existingItems: Item[]): Promise<number[]> {
  return [...(await previewRows(rows, existingItems)).duplicateRowNumbers];
}

test('marks a payment that the user has, though its date has moved and its case differs', async () => {
  expect(await listDuplicateRowNumbers(['FILM STREAMING,€10,monthly,2026-11-15,'], [buildItem()])).toEqual([2]);
});

test('does not mark a payment of the same name at another price', async () => {
  expect(await listDuplicateRowNumbers(['Film streaming,€12,monthly,2027-02-15,'], [buildItem()])).toEqual([]);
});

test('tells documents of one name apart by their expiry', async () => {
  const rows = ['Passport,,,2031-01-01,passport', 'Passport,,,2027-02-15,passport'];

  expect(await listDuplicateRowNumbers(rows, [buildDocument()])).toEqual([3]);
});

test('marks only as many rows as the user has items', async () => {
  const rows = ['Film streaming,€10,monthly,2027-02-15,', 'Film streaming,€10,monthly,2027-02-20,'];

  expect(await listDuplicateRowNumbers(rows, [buildItem()])).toEqual([2]);
});

test("marks a spreadsheet's row that repeats an earlier one", async () => {
  expect(await listDuplicateRowNumbers(['Gym,€39,monthly,2027-02-15,', 'Gym,€39,monthly,2027-02-15,'], [])).toEqual([
    3,
  ]);
});

test('tells documents of one name and expiry apart by their holder', async () => {
  const rows = ['Passport,,,2027-02-15,,Anna', 'Passport,,,2027-02-15,,BEN'];

  expect(await listDuplicateRowNumbers(rows, [buildDocument({ holderName: 'Ben' })])).toEqual([3]);
});

test('marks a row without a holder whose item has one', async () => {
  expect(await listDuplicateRowNumbers(['Passport,,,2027-02-15,,'], [buildDocument({ holderName: 'Ben' })])).toEqual([
    2,
  ]);
});

test('turns a changed price into a step from today on the existing item', async () => {
  const item = buildItem();

  const { entries } = await previewRows(['Film streaming,€12,monthly,2027-02-15,'], [item]);

  expect(entries[0]?.update).toEqual({
    itemId: item.id,
    previousPrice: { amountMinor: 1000, currency: 'EUR' },
    patch: {
      priceChanges: { '2027-01-11': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } },
    },
  });
});

test('gives an item without an amount the one that its row now has', async () => {
  const item = buildItem({ amountMinor: null, currency: null });

  const { entries } = await previewRows(['Film streaming,€12,monthly,2027-02-15,'], [item]);

  expect(entries[0]?.update).toMatchObject({ itemId: item.id, patch: { amountMinor: 1200, currency: 'EUR' } });
});

test('marks a row without an amount whose item has one', async () => {
  expect(await listDuplicateRowNumbers(['Film streaming,varies,monthly,2027-02-15,'], [buildItem()])).toEqual([2]);
});

test('adds a second plan at another price when the first is in the sheet too', async () => {
  const rows = ['Film streaming,€12,monthly,2027-02-15,', 'Film streaming,€10,monthly,2027-02-15,'];

  const { entries } = await previewRows(rows, [buildItem()]);

  expect(entries.map(({ update }) => update)).toEqual([undefined, undefined]);
});

test("marks an archive's item as a duplicate when its price has changed since", () => {
  const entry = { rowNumber: 1, fields: buildItem({ amountMinor: 800 }), unreadValues: [], attachments: [] };

  expect(buildArchivePreview([entry], [buildItem()], IMPORT_DATE)).toEqual({
    entries: [entry],
    problems: [],
    duplicateRowNumbers: new Set([1]),
  });
});

test('marks the earlier months of a log as duplicates', async () => {
  const result = await importText(
    'Bill,Amount,Cycle,Due\nGas,€88,monthly,2026-11-17\nGas,€95,monthly,2026-12-17\nGas,€91,monthly,2027-01-17',
  );

  expect(buildTablePreview(result, 'spreadsheet', [], '2027-01-11').duplicateRowNumbers).toEqual(new Set([2, 3]));
});
