import { sumAmounts } from '../spending';
import { buildItem } from '../testing/buildItem';
import { buildPaidCharge } from '../testing/buildPaidCharge';
import { calculateInsights } from './insights';

const TODAY = '2027-01-11';

function getInsights(items, period = 'past', currency = 'EUR') {
  return calculateInsights(items, TODAY, { period, currency, defaultCurrency: 'EUR' });
}

/** 10.00 EUR on the 5th of each month since January 2025. */
function buildSubscription(overrides = {}) {
  return buildItem({ autoRenew: true, nextDate: '2025-01-05', ...overrides });
}

function buildPriceChanges(date, amountMinor) {
  return { [date]: { amountMinor, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } };
}

function listMonthAmounts(items, period) {
  return getInsights(items, period).months.map(({ amountMinor }) => amountMinor);
}

describe('the last 12 months', () => {
  test('hold each charge at the price of its date', () => {
    const item = buildSubscription({ amountMinor: 8, priceChanges: buildPriceChanges('2026-11-01', 9) });

    expect(listMonthAmounts([item], 'past')).toEqual([8, 8, 8, 8, 8, 8, 8, 8, 8, 9, 9, 9]);
  });

  test('leave out a skipped charge and subtract a refund', () => {
    const charges = {
      '2026-03-05': buildPaidCharge({ state: 'skipped' }),
      '00000000-0000-4000-8000-0000000000f1': buildPaidCharge({
        state: 'refunded',
        amountMinor: 300,
        paidDate: '2026-04-20',
      }),
    };

    expect(sumAmounts(getInsights([buildSubscription({ charges })]).rows)).toBe(10_700);
  });

  test('leave out an overdue charge', () => {
    expect(getInsights([buildItem({ nextDate: '2026-12-05' })]).rows).toEqual([]);
  });

  test('say in which month the records start', () => {
    const items = [
      buildSubscription({ nextDate: '2026-06-05' }),
      buildSubscription({ nextDate: '2024-03-31' }),
      buildSubscription(),
    ];

    expect(getInsights(items).firstRecordMonth).toBe('2024-03');
  });
});

describe('the comparison with the year before', () => {
  test('is the sum of what changed', () => {
    const items = [buildSubscription({ priceChanges: buildPriceChanges('2026-11-01', 1200) }), buildSubscription()];

    expect(getInsights(items).comparison).toMatchObject({
      firstDate: '2026-02-01',
      changeMinor: 600,
      rows: [{ previousMinor: 12_000, currentMinor: 12_600 }],
    });
  });

  test.each(['2025-01-11', '2025-01-20'])('shows no change for an unchanged price due since %s', (nextDate) => {
    expect(getInsights([buildSubscription({ nextDate })]).comparison.changeMinor).toBe(0);
  });

  test('covers only the months that have records in both years', () => {
    expect(getInsights([buildSubscription({ nextDate: '2025-10-05' })]).comparison).toMatchObject({
      firstDate: '2026-10-05',
      changeMinor: 0,
    });
  });

  test('counts no charge of a cancelled item whose day has not come yet this year', () => {
    const item = buildSubscription({ nextDate: '2025-01-20', cancelled: true, cancellationDate: '2026-12-31' });

    expect(getInsights([item]).comparison).toMatchObject({ changeMinor: 0 });
  });

  test('leaves out the days before the first record in its month', () => {
    const items = [buildSubscription({ nextDate: '2025-10-20' }), buildSubscription({ nextDate: '2025-11-01' })];

    expect(getInsights(items).comparison).toMatchObject({ firstDate: '2026-10-20', changeMinor: 0 });
  });

  test('is absent after a statement of exactly one year', () => {
    const items = [buildSubscription({ nextDate: '2026-01-13' }), buildSubscription({ nextDate: '2026-02-01' })];

    expect(getInsights(items).comparison).toBeNull();
  });

  test('is absent with under 13 months of records', () => {
    expect(getInsights([buildSubscription({ nextDate: '2026-02-05' })]).comparison).toBeNull();
  });
});

describe('the next 12 months', () => {
  test('put a quarterly charge in its own months', () => {
    expect(listMonthAmounts([buildItem({ cycle: 'quarterly', amountMinor: 9 })], 'future')).toEqual([
      0, 9, 0, 0, 9, 0, 0, 9, 0, 0, 9, 0,
    ]);
  });

  test('charge nothing during a trial or after the last payment', () => {
    const item = buildItem({ amountMinor: 9, trialEndDate: '2027-03-31', lastPaymentDate: '2027-06-15' });

    expect(listMonthAmounts([item], 'future')).toEqual([0, 0, 0, 9, 9, 9, 0, 0, 0, 0, 0, 0]);
  });

  test('count an overdue charge in the current month', () => {
    expect(listMonthAmounts([buildItem({ cycle: 'one_time', nextDate: '2026-12-30' })], 'future')[0]).toBe(1000);
  });

  test('cost 359.88 for 19.99 that becomes 39.99 in July', () => {
    const item = buildSubscription({
      nextDate: '2027-01-20',
      amountMinor: 1999,
      priceChanges: buildPriceChanges('2027-07-01', 3999),
    });

    expect(sumAmounts(getInsights([item], 'future').rows)).toBe(35_988);
  });

  test('name a peak by its largest irregular cost', () => {
    const buildYearlyItem = (name, amountMinor) =>
      buildItem({ name, amountMinor, cycle: 'yearly', nextDate: '2027-06-01' });
    const items = [
      buildSubscription({ amountMinor: 85_000 }),
      buildYearlyItem('Domain', 1200),
      buildYearlyItem('Car insurance', 61_200),
    ];

    expect(getInsights(items, 'future').peaks).toMatchObject([
      { month: '2027-06', item: { name: 'Car insurance' }, amountMinor: 61_200 },
    ]);
  });
});

test('the own share of 17.99 with 6.00 paid back is 11.99', () => {
  const item = buildSubscription({ nextDate: '2027-01-05', amountMinor: 1799, reimbursementMinor: 600 });

  expect(getInsights([item])).toMatchObject({ rows: [{ amountMinor: 1799 }], ownShareRows: [{ amountMinor: 1199 }] });
});

describe('saved by cancelling', () => {
  test('is 298.80 for 24.90 a month that was last paid on 2026-01-02', () => {
    const item = buildSubscription({
      nextDate: '2025-01-02',
      amountMinor: 2490,
      cancelled: true,
      cancellationDate: '2026-01-10',
    });

    expect(sumAmounts(getInsights([item]).savings)).toBe(29_880);
  });

  test('leaves out a loan that ran out', () => {
    expect(getInsights([buildSubscription({ lastPaymentDate: '2026-01-05' })]).savings).toEqual([]);
  });
});

describe('price rises', () => {
  test('give the yearly cost of the whole rise in the period', () => {
    const priceChanges = {
      ...buildPriceChanges('2025-06-01', 1199),
      ...buildPriceChanges('2026-03-01', 1299),
      ...buildPriceChanges('2026-09-01', 1399),
    };

    expect(getInsights([buildSubscription({ priceChanges })]).priceRises).toMatchObject([
      { previousPriceMinor: 1199, priceMinor: 1399, amountMinor: 2400 },
    ]);
  });

  test.each([
    ['a reduction', { priceChanges: buildPriceChanges('2026-09-01', 900) }],
    ['a future rise', { priceChanges: buildPriceChanges('2027-01-12', 1200) }],
    ['a cancelled item', { priceChanges: buildPriceChanges('2026-09-01', 1200), cancelled: true }],
  ])('of the last 12 months leave out %s', (_title, overrides) => {
    expect(getInsights([buildSubscription(overrides)]).priceRises).toEqual([]);
  });
});

test('lists what can be cancelled next with its yearly cost, soonest first', () => {
  const items = [
    buildSubscription({
      amountMinor: 3900,
      noticePeriodCount: 3,
      noticePeriodUnit: 'month',
      termEndDate: '2027-12-31',
    }),
    buildSubscription({ nextDate: '2027-02-09', trialEndDate: '2027-02-09' }),
    buildSubscription(),
  ];

  expect(getInsights(items).cancellableItems).toMatchObject([
    { type: 'trialEnd', date: '2027-02-09', amountMinor: 12_000 },
    { type: 'deadline', date: '2027-09-30', amountMinor: 46_800 },
  ]);
});

describe('currencies', () => {
  test('stay apart', () => {
    const insights = getInsights(
      [buildSubscription({ currency: 'CZK', amountMinor: 5 }), buildSubscription()],
      'past',
      'CZK',
    );

    expect([insights.currencies, sumAmounts(insights.rows)]).toEqual([['EUR', 'CZK'], 60]);
  });

  test('include one that an item was paid in earlier', () => {
    const item = buildItem({ charges: { '2026-12-15': buildPaidCharge({ currency: 'USD' }) } });

    expect(getInsights([item]).currencies).toEqual(['EUR', 'USD']);
  });
});

test('a charge that is paid in advance counts in its due month among the next twelve', () => {
  const charges = { '2027-06-05': buildPaidCharge({ amountMinor: 42000, paidDate: TODAY }) };
  const item = buildItem({ cycle: 'yearly', nextDate: '2027-06-05', charges });

  expect(getInsights([item], 'future').peaks).toMatchObject([{ month: '2027-06', amountMinor: 42000 }]);
});
