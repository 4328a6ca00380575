import { listExpiringSoon } from './expiringSoon';
import { buildDocument, buildItem } from './testing/buildItem';

const TODAY = '2027-01-10';

test('includes the thirtieth day and not the thirty-first', () => {
  const items = [buildItem({ nextDate: '2027-02-09' }), buildItem({ nextDate: '2027-02-10' })];

  expect(listExpiringSoon(items, TODAY).map(({ date }) => date)).toEqual(['2027-02-09']);
});

test('puts what needs action before earlier automatic charges', () => {
  const items = [
    buildItem({ name: 'Automatic', nextDate: '2027-01-11', autoRenew: true }),
    buildDocument({ nextDate: '2027-02-02' }),
    buildItem({ name: 'Overdue', nextDate: '2026-06-01' }),
  ];

  expect(listExpiringSoon(items, TODAY).map(({ item }) => item.name)).toEqual(['Overdue', 'Passport', 'Automatic']);
});

test('lists a contract once, by its deadline rather than its automatic charge', () => {
  const item = buildItem({
    nextDate: '2027-01-12',
    autoRenew: true,
    noticePeriodCount: 3,
    noticePeriodUnit: 'month',
    termEndDate: '2027-04-14',
  });

  expect(listExpiringSoon([item], TODAY)).toEqual([
    { item, date: '2027-01-14', reason: 'cancellationDeadline', needsAction: true },
  ]);
});

test('lists a trial by its last day', () => {
  const item = buildItem({ nextDate: '2027-01-21', autoRenew: true, trialEndDate: '2027-01-20' });

  expect(listExpiringSoon([item], TODAY)).toEqual([
    { item, date: '2027-01-20', reason: 'trialEnd', needsAction: true },
  ]);
});

test.each([{ cancelled: true }, { deleted: true }, { lastPaymentDate: '2027-01-09' }])(
  'leaves out an item with %j',
  (overrides) => {
    expect(listExpiringSoon([buildItem({ nextDate: '2027-01-05', ...overrides })], TODAY)).toEqual([]);
  },
);

test.each([
  ['2027-01-31', true],
  ['2027-02-01', false],
])('for a monthly charge on %s with two weeks of notice, needing action is %s', (nextDate, needsAction) => {
  const item = buildItem({ nextDate, autoRenew: true, noticePeriodCount: 2, noticePeriodUnit: 'week' });

  expect(listExpiringSoon([item], TODAY)).toMatchObject([{ reason: 'cancellationDeadline', needsAction }]);
});
