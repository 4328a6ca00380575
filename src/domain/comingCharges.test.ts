import { listComingCharges } from './comingCharges';
import { buildItem } from './testing/buildItem';

const TODAY = '2027-01-10';

test('lists automatic charges up to the thirtieth day, by date', () => {
  const items = ['2027-02-10', '2027-02-09', '2027-01-10'].map((nextDate) => buildItem({ nextDate, autoRenew: true }));

  expect(listComingCharges(items, TODAY).map(({ date }) => date)).toEqual(['2027-01-10', '2027-02-09']);
});

test('leaves out a manual payment', () => {
  expect(listComingCharges([buildItem({ nextDate: '2027-01-15' })], TODAY)).toEqual([]);
});

test("gives the price of the charge's own date", () => {
  const priceChanges = { '2027-01-12': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } };
  const item = buildItem({ nextDate: '2027-01-15', autoRenew: true, priceChanges });

  expect(listComingCharges([item], TODAY)[0].price).toEqual({ amountMinor: 1200, currency: 'EUR' });
});
