import { buildItem } from '../testing/buildItem';
import { listPublishedEvents } from './publishedEvents';

const FROM_DATE = '2027-01-10';
const MONTHLY = { cycle: 'monthly', nextDate: '2027-01-20', amountMinor: 1299, currency: 'EUR' } as const;

test('lists 24 months of charges', () => {
  const events = listPublishedEvents(buildItem(MONTHLY), FROM_DATE);

  expect([events.length, events.at(-1)?.date]).toEqual([24, '2028-12-20']);
});

test('gives a manual charge its amount and reminder dates', () => {
  const [event] = listPublishedEvents(buildItem({ ...MONTHLY, autoRenew: false, reminderDays: 7 }), FROM_DATE);

  expect(event).toEqual({
    type: 'charge',
    date: '2027-01-20',
    amount: { value: '12.99', currency: 'EUR' },
    reminderDates: ['2027-01-13', '2027-01-20'],
  });
});

test('gives an automatic charge no reminder', () => {
  const [event] = listPublishedEvents(buildItem({ ...MONTHLY, autoRenew: true }), FROM_DATE);

  expect(event).toMatchObject({ isAutomatic: true, reminderDates: [] });
});

test('gives an automatic charge its early reminder', () => {
  const item = buildItem({ cycle: 'yearly', autoRenew: true, nextDate: '2027-06-01', extraReminderDays: [31] });

  expect(listPublishedEvents(item, FROM_DATE)[0]?.reminderDates).toEqual(['2027-05-01']);
});

test('leaves a recorded charge out', () => {
  const charge = {
    state: 'skipped',
    amountMinor: null,
    currency: null,
    paidDate: null,
    recordedBy: null,
    source: 'user',
    documentNumber: null,
  } as const;

  const [event] = listPublishedEvents(buildItem({ ...MONTHLY, charges: { '2027-01-20': charge } }), FROM_DATE);

  expect(event?.date).toBe('2027-02-20');
});

test('lists an expiry beyond the 24 months, with its early reminder', () => {
  const passport = buildItem({
    kind: 'document',
    category: 'passport',
    nextDate: '2035-07-01',
    reminderDays: 7,
    extraReminderDays: [180],
  });

  expect(listPublishedEvents(passport, FROM_DATE)).toEqual([
    { type: 'expiry', date: '2035-07-01', reminderDates: ['2035-06-24', '2035-01-02', '2035-07-01'] },
  ]);
});

test('reminds of the cancellation deadline of an automatic contract', () => {
  const contract = buildItem({
    ...MONTHLY,
    autoRenew: true,
    termEndDate: '2027-12-31',
    noticePeriodCount: 3,
    noticePeriodUnit: 'month',
    reminderDays: 7,
  });

  expect(listPublishedEvents(contract, FROM_DATE).find(({ type }) => type === 'deadline')).toEqual({
    type: 'deadline',
    date: '2027-09-30',
    reminderDates: ['2027-09-23'],
  });
});

test.each([
  ['a rise', 1599, ['2027-02-22']],
  ['a reduction', 999, []],
])('gives %s of the price the reminder dates of its notification', (_name, amountMinor, reminderDates) => {
  const priceChanges = { '2027-03-01': { amountMinor, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } } as const;

  const events = listPublishedEvents(buildItem({ ...MONTHLY, autoRenew: true, priceChanges }), FROM_DATE);

  expect(events.find(({ type }) => type === 'priceChange')?.reminderDates).toEqual(reminderDates);
});
