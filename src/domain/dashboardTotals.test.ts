import { calculateDashboardTotals, calculateMonthlyTrend } from './dashboardTotals';
import { buildItem } from './testing/buildItem';

const TODAY = '2027-02-10';

test('an account without items has zeros in the default currency', () => {
  expect(calculateDashboardTotals([], TODAY, 'CZK')).toMatchObject([
    { currency: 'CZK', monthlyMinor: 0, yearlyMinor: 0, leftToPayMinor: 0 },
  ]);
});

test('a currency with only a one-time charge this month follows the recurring ones', () => {
  const items = [buildItem({ cycle: 'one_time', currency: 'CHF', amountMinor: 4000 }), buildItem()];

  expect(calculateDashboardTotals(items, TODAY, 'EUR')).toMatchObject([
    { currency: 'EUR', monthlyMinor: 1000, yearlyMinor: 12000, leftToPayMinor: 1000 },
    { currency: 'CHF', monthlyMinor: 0, yearlyMinor: 0, leftToPayMinor: 4000 },
  ]);
});

test('a one-time charge in a later month adds no currency', () => {
  const items = [buildItem({ cycle: 'one_time', currency: 'CHF', nextDate: '2027-06-01' }), buildItem()];

  expect(calculateDashboardTotals(items, TODAY, 'EUR').map(({ currency }) => currency)).toEqual(['EUR']);
});

describe('left to pay', () => {
  test.each([
    [
      'each weekly charge until the end of the month',
      { cycle: 'weekly', nextDate: '2027-02-01', autoRenew: true },
      2000,
    ],
    ['no automatic charge earlier in the month', { nextDate: '2027-02-09', autoRenew: true }, 0],
    ["last month's overdue charge", { nextDate: '2027-01-28' }, 2000],
    ['an unpaid last instalment', { nextDate: '2027-02-05', lastPaymentDate: '2027-02-05' }, 1000],
  ])('counts %s', (_title, overrides, expectedMinor) => {
    expect(calculateDashboardTotals([buildItem(overrides)], TODAY, 'EUR')[0].leftToPayMinor).toBe(expectedMinor);
  });
});

test("the trend's last month includes what is left to pay", () => {
  const items = [buildItem({ amountMinor: 9, nextDate: '2026-12-15', autoRenew: true })];
  const [total] = calculateDashboardTotals(items, TODAY, 'EUR');

  expect(calculateMonthlyTrend(items, TODAY, total)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 9, 9, 9]);
});
