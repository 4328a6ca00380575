import { calculateCategoryCosts } from './categoryCosts';
import { buildItem } from './testing/buildItem';
import { calculateTotals } from './totals';

const TODAY = '2027-02-01';

function listAmounts(items, unit = 'month') {
  const [total] = calculateTotals(items, TODAY, 'EUR');
  return calculateCategoryCosts(items, TODAY, total, unit).map(({ category, amountMinor, rows }) => [
    category,
    amountMinor,
    rows.map((row) => row.amountMinor),
  ]);
}

test('lists categories and their items highest first', () => {
  const items = [buildItem({ amountMinor: 500 }), buildItem(), buildItem({ category: 'rent', amountMinor: 85_000 })];

  expect(listAmounts(items, 'year')).toEqual([
    ['rent', 1_020_000, [1_020_000]],
    ['streaming', 18_000, [12_000, 6000]],
  ]);
});

test('three yearly items of 100.00 add up to a monthly 25.00', () => {
  const items = Array.from({ length: 3 }, () => buildItem({ cycle: 'yearly', amountMinor: 10_000 }));

  expect(listAmounts(items)).toEqual([['streaming', 2500, [834, 833, 833]]]);
});

test('rounding never changes a monthly price', () => {
  const yearlyItems = Array.from({ length: 3 }, () => buildItem({ cycle: 'yearly', amountMinor: 10_000 }));

  expect(listAmounts([buildItem({ category: 'music', amountMinor: 1399 }), ...yearlyItems])[1]).toEqual([
    'music',
    1399,
    [1399],
  ]);
});

test.each([
  { currency: 'CZK' },
  { cancelled: true },
  { cycle: 'one_time' },
  { pauses: { '2027-01-01': '9999-12-31' } },
])('has no row for an item with %j', (overrides) => {
  expect(listAmounts([buildItem(), buildItem(overrides)])).toEqual([['streaming', 1000, [1000]]]);
});
