import type { Item } from './item';
import { buildItemIndex } from './itemFilter';
import { buildListRows, type ItemListRow, type ListOptions } from './itemListRows';
import { buildDocument, buildItem } from './testing/buildItem';

const TODAY = '2027-01-10';
const OPTIONS: ListOptions = { kind: null, sortOrder: 'date', cardsPerRow: 2, defaultCurrency: 'EUR', today: TODAY };

function buildRows(items: Item[], options: Partial<ListOptions> = {}): ItemListRow[] {
  return buildListRows(buildItemIndex(items, TODAY), { ...OPTIONS, ...options });
}

/** Gives a header's key in brackets, and the names of any other row. */
function describeRows(items: Item[], options?: Partial<ListOptions>): string[] {
  return buildRows(items, options).map((row) => {
    if (row.type === 'header') return `[${row.key}]`;
    return row.type === 'item' ? row.item.name : row.items.map(({ name }) => name).join(' + ');
  });
}

test('by date, groups overdue items, months, undated items and ended ones', () => {
  const items = [
    buildItem({ name: 'Old', cancelled: true }),
    buildDocument({ name: 'Birth certificate', nextDate: null }),
    buildItem({ name: 'Rent' }),
    buildItem({ name: 'Late', nextDate: '2027-01-07' }),
  ];

  expect(describeRows(items)).toEqual([
    '[overdue]',
    'Late',
    '[2027-02]',
    'Rent',
    '[noDate]',
    'Birth certificate',
    '[ended]',
    'Old',
  ]);
});

test('by name, ignores case and diacritics', () => {
  const items = ['Zoo', 'élan', 'Auto'].map((name) => buildItem({ name }));

  expect(describeRows(items, { sortOrder: 'name' })).toEqual(['[all]', 'Auto', 'élan', 'Zoo']);
});

test('by cost, compares a year and keeps currencies apart', () => {
  const items = [
    buildItem({ name: 'Yearly 100', amountMinor: 10_000, cycle: 'yearly' }),
    buildItem({ name: 'Monthly 10' }),
    buildItem({ name: 'Crowns', amountMinor: 90_000, currency: 'CZK' }),
    buildItem({ name: 'Cancelled', amountMinor: 99_000, cancelled: true }),
  ];

  expect(describeRows(items, { sortOrder: 'cost' })).toEqual([
    '[EUR]',
    'Monthly 10',
    'Yearly 100',
    '[CZK]',
    'Crowns',
    '[noCost]',
    'Cancelled',
  ]);
});

test('documents are rows of cards by holder, with those of nobody last', () => {
  const items = [
    buildDocument({ name: 'Warranty' }),
    ...['A', 'B', 'C'].map((name) => buildDocument({ name, holderName: name === 'B' ? 'EVA' : 'Eva' })),
  ];

  expect(describeRows(items, { kind: 'document' })).toEqual(['[person:eva]', 'A + B', 'C', '[person]', 'Warranty']);
});

test('vehicle items are grouped by plate', () => {
  const items = ['4AB 2291', '4ab-2291'].map((vehiclePlate) =>
    buildItem({ kind: 'vehicle', name: 'Car', vehiclePlate }),
  );

  expect(describeRows(items, { kind: 'vehicle' })).toEqual(['[vehicle:4ab2291]', 'Car', 'Car']);
});

test('marks the first and the last row of a group', () => {
  expect(buildRows([buildItem(), buildItem()]).slice(1)).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
