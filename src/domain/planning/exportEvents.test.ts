import { buildDocument, buildItem } from '../testing/buildItem';
import { getExportRange, listExportEvents } from './exportEvents';

const TODAY = '2027-02-10';

test('covers one year of a monthly payment with one series', () => {
  expect(listExportEvents(buildItem({ nextDate: TODAY }), getExportRange(TODAY))).toMatchObject([
    { date: '2027-02-10', series: { unit: 'month', step: 1, count: 12 } },
  ]);
});

test('lists each date of a payment whose billing day some months lack', () => {
  const item = buildItem({ nextDate: '2027-03-31', lastPaymentDate: '2027-04-30' });

  expect(listExportEvents(item, getExportRange(TODAY))).toMatchObject([
    { date: '2027-03-31', series: null },
    { date: '2027-04-30', series: null },
  ]);
});

test('includes an expiry that is years away', () => {
  expect(listExportEvents(buildDocument({ nextDate: '2034-05-01' }), getExportRange(TODAY))).toMatchObject([
    { date: '2034-05-01' },
  ]);
});

test('keeps the id of a series in a later export', () => {
  const item = buildItem({ id: 'rent', autoRenew: true });

  const events = [
    ...listExportEvents(item, getExportRange(TODAY)),
    ...listExportEvents(item, getExportRange('2027-06-20')),
  ];

  expect(events.map(({ id }) => id)).toEqual(['rent-due', 'rent-due']);
});

test.each([
  ['an expiry', buildDocument(), { nextDate: '2031-01-01' }],
  ['a one-time payment', buildItem({ cycle: 'one_time' }), { nextDate: '2027-05-01' }],
  ["a term's end", buildItem({ termEndDate: '2027-12-31' }), { termEndDate: '2028-12-31' }],
])('keeps the id of %s whose date changes', (_description, item, changes) => {
  const listIds = (fields: typeof item): string[] =>
    listExportEvents(fields, getExportRange(TODAY)).map(({ id }) => id);

  expect(listIds({ ...item, ...changes })).toEqual(listIds(item));
});

test('lists each date with its own price when the price changes', () => {
  const priceChanges = {
    '2027-03-01': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 },
  } as const;

  expect(
    listExportEvents(buildItem({ priceChanges, lastPaymentDate: '2027-03-15' }), getExportRange(TODAY)),
  ).toMatchObject([
    { date: '2027-02-15', price: { amountMinor: 1000 } },
    { date: '2027-03-01', reason: 'priceChange' },
    { date: '2027-03-15', price: { amountMinor: 1200 } },
  ]);
});
