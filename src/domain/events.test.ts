import { listItemEvents } from './events';
import { buildDocument, buildItem } from './testing/buildItem';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

function describeEvents(item) {
  return listItemEvents(item, MARCH).map(({ date, type }) => `${date} ${type}`);
}

test('lists every type of event by date', () => {
  const item = buildItem({
    trialEndDate: '2027-03-02',
    pauses: { '2027-02-20': '2027-03-04' },
    priceChanges: { '2027-03-10': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } },
    noticePeriodCount: 2,
    noticePeriodUnit: 'day',
  });

  expect(describeEvents(item)).toEqual([
    '2027-03-02 trialEnd',
    '2027-03-04 pauseEnd',
    '2027-03-10 priceChange',
    '2027-03-12 deadline',
    '2027-03-15 charge',
  ]);
});

test('lists the end of a term that has no notice period', () => {
  expect(describeEvents(buildItem({ cycle: 'yearly', termEndDate: '2027-03-31' }))).toEqual(['2027-03-31 termEnd']);
});

test('lists the expiry of a document', () => {
  expect(describeEvents(buildDocument({ nextDate: '2027-03-09' }))).toEqual(['2027-03-09 expiry']);
});

test('lists only the earlier charges of a cancelled item', () => {
  const item = buildItem({
    autoRenew: true,
    cancelled: true,
    cancellationDate: '2027-03-20',
    termEndDate: '2027-03-31',
  });

  expect(describeEvents(item)).toEqual(['2027-03-15 charge']);
});

test('lists no term end after a scheduled cancellation', () => {
  expect(describeEvents(buildItem({ termEndDate: '2027-03-31', cancellationDate: '2027-02-15' }))).toEqual([]);
});
