import { buildDocument, buildItem } from '../testing/buildItem';
import { listExportEvents } from './exportEvents';

const TODAY = '2027-02-10';

test('covers one year of a monthly payment with one series', () => {
  expect(listExportEvents([buildItem({ nextDate: TODAY })], TODAY)).toMatchObject([
    { date: '2027-02-10', series: { unit: 'month', step: 1, count: 12 } },
  ]);
});

test('lists each date of a payment whose billing day some months lack', () => {
  const item = buildItem({ nextDate: '2027-03-31', lastPaymentDate: '2027-04-30' });

  expect(listExportEvents([item], TODAY)).toMatchObject([
    { date: '2027-03-31', series: null },
    { date: '2027-04-30', series: null },
  ]);
});

test('includes an expiry that is years away', () => {
  expect(listExportEvents([buildDocument({ nextDate: '2034-05-01' })], TODAY)).toMatchObject([{ date: '2034-05-01' }]);
});

test('keeps the id of a series in a later export', () => {
  const item = buildItem({ id: 'rent', autoRenew: true });

  const events = [...listExportEvents([item], TODAY), ...listExportEvents([item], '2027-06-20')];

  expect(events.map(({ id }) => id)).toEqual(['rent-due', 'rent-due']);
});
