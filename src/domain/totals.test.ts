import { buildDocument, buildItem } from './testing/buildItem';
import { calculateTotals, getYearlyCost } from './totals';

const TODAY = '2027-02-01';

describe('calculateTotals', () => {
  test('adds a monthly 10.00 and a yearly 120.00 to 20.00 a month', () => {
    const items = [buildItem(), buildItem({ cycle: 'yearly', amountMinor: 12_000 })];

    expect(calculateTotals(items, TODAY)).toEqual([{ currency: 'EUR', monthlyMinor: 2000, yearlyMinor: 24_000 }]);
  });

  test.each([
    ['weekly', 1, 1000, 4333, 52_000],
    ['yearly', 1, 10_000, 833, 10_000],
    ['daily', 1, 100, 3042, 36_500],
    ['quarterly', 1, 1000, 333, 4000],
    ['monthly', 6, 41_280, 6880, 82_560],
  ] as const)('converts %s × %i at %i', (cycle, cycleInterval, amountMinor, monthlyMinor, yearlyMinor) => {
    const items = [buildItem({ cycle, cycleInterval, amountMinor })];

    expect(calculateTotals(items, TODAY)).toEqual([{ currency: 'EUR', monthlyMinor, yearlyMinor }]);
  });

  test('rounds once, after summing', () => {
    const item = buildItem({ cycle: 'yearly', amountMinor: 10_000 });

    expect(calculateTotals([item, item, item], TODAY)[0]?.monthlyMinor).toBe(2500);
  });

  test('rounds an exact half up when it is a sum of thirds and sixths', () => {
    const items = [buildItem({ amountMinor: 1, cycleInterval: 3 }), buildItem({ amountMinor: 1, cycleInterval: 6 })];

    expect(calculateTotals(items, TODAY)[0]?.monthlyMinor).toBe(1);
  });

  test('stays exact at the largest amount', () => {
    const items = [
      buildItem({ cycle: 'daily', amountMinor: 10 ** 12, cycleInterval: 7 }),
      buildItem({ amountMinor: 1 }),
    ];

    expect(calculateTotals(items, TODAY)).toEqual([
      { currency: 'EUR', monthlyMinor: 4_345_238_095_239, yearlyMinor: 52_142_857_142_869 },
    ]);
  });

  test('counts a vehicle item', () => {
    const items = [buildItem({ kind: 'vehicle', category: 'leasing', amountMinor: 21_900 })];

    expect(calculateTotals(items, TODAY)[0]?.monthlyMinor).toBe(21_900);
  });

  test.each([
    ['a document', buildDocument({ amountMinor: 500, currency: 'EUR', cycle: 'monthly' })],
    ['a one-time item', buildItem({ cycle: 'one_time' })],
    ['an item without an amount', buildItem({ amountMinor: null })],
    ['a cancelled item', buildItem({ cancelled: true })],
    ['a deleted item', buildItem({ deleted: true })],
  ])('leaves out %s', (_, item) => {
    expect(calculateTotals([item], TODAY)).toEqual([]);
  });

  test('counts an overdue item', () => {
    expect(calculateTotals([buildItem()], '2027-09-01')[0]?.monthlyMinor).toBe(1000);
  });

  test('counts an item through the day of its last payment', () => {
    const items = [buildItem({ amountMinor: 3900, lastPaymentDate: '2027-06-15' })];

    expect(calculateTotals(items, '2027-06-15')[0]?.monthlyMinor).toBe(3900);
  });

  test('leaves out an item from the day after its last payment', () => {
    expect(calculateTotals([buildItem({ autoRenew: true, lastPaymentDate: '2027-06-15' })], '2027-06-16')).toEqual([]);
  });

  test('leaves out a paused item', () => {
    expect(calculateTotals([buildItem({ pauses: { '2027-01-01': '2027-03-31' } })], '2027-02-01')).toEqual([]);
  });

  test('counts only the billing months', () => {
    const item = buildItem({ amountMinor: 10_000, billingMonths: [9, 10, 11, 12] });

    expect(calculateTotals([item], '2027-02-01')).toEqual([
      { currency: 'EUR', monthlyMinor: 3333, yearlyMinor: 40_000 },
    ]);
  });

  test('keeps currencies apart, with the default one first', () => {
    const items = ['USD', 'PLN', 'CZK'].map((currency) => buildItem({ currency }));

    expect(calculateTotals(items, TODAY, 'PLN').map(({ currency }) => currency)).toEqual(['PLN', 'CZK', 'USD']);
  });
});

test('the yearly cost of a monthly 39.00 is 468.00', () => {
  expect(getYearlyCost(buildItem({ amountMinor: 3900 }))).toBe(46_800);
});

test('a one-time item has no yearly cost', () => {
  expect(getYearlyCost(buildItem({ cycle: 'one_time' }))).toBeNull();
});

test('a cancelled item whose last charge is still owed is left out of the totals', () => {
  expect(calculateTotals([buildItem({ nextDate: '2027-01-15', cancellationDate: TODAY })], TODAY)).toEqual([]);
});
