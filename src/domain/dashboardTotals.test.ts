import { calculateDashboardTotals } from './dashboardTotals';
import { buildItem } from './testing/buildItem';

const TODAY = '2027-02-10';

test('an account without items has zeros in the default currency', () => {
  expect(calculateDashboardTotals([], TODAY, 'CZK')).toEqual([
    { currency: 'CZK', monthlyMinor: 0, yearlyMinor: 0, leftToPayMinor: 0 },
  ]);
});

test('a currency with only a one-time charge this month follows the recurring ones', () => {
  const items = [buildItem({ cycle: 'one_time', currency: 'CHF', amountMinor: 4000 }), buildItem()];

  expect(calculateDashboardTotals(items, TODAY, 'EUR')).toEqual([
    { currency: 'EUR', monthlyMinor: 1000, yearlyMinor: 12000, leftToPayMinor: 1000 },
    { currency: 'CHF', monthlyMinor: 0, yearlyMinor: 0, leftToPayMinor: 4000 },
  ]);
});

test('a one-time charge in a later month adds no currency', () => {
  const items = [buildItem({ cycle: 'one_time', currency: 'CHF', nextDate: '2027-06-01' }), buildItem()];

  expect(calculateDashboardTotals(items, TODAY, 'EUR').map(({ currency }) => currency)).toEqual(['EUR']);
});
