import { findAttention, findComingChargeDate, listAttentionItems } from './attention';
import { buildDocument, buildItem } from './testing/buildItem';
import { buildTask } from './testing/buildTask';

const TODAY = '2027-01-11';

test('an automatic charge tomorrow needs nobody', () => {
  expect(findAttention(buildItem({ autoRenew: true, nextDate: '2027-01-12' }), TODAY)).toBeNull();
});

test('an automatic charge beyond 30 days is listed once its reminder has fired', () => {
  const item = buildItem({ autoRenew: true, cycle: 'yearly', nextDate: '2027-03-01', reminderDays: 60 });

  expect(findAttention(item, TODAY)).toEqual({ reason: 'due', date: '2027-03-01' });
});

test.each([
  ['2027-01-08', { reason: 'overdue', date: '2027-01-08' }],
  ['2027-02-10', { reason: 'due', date: '2027-02-10' }],
  ['2027-02-11', null],
])('a manual bill due on %s gives %j', (nextDate, expectedAttention) => {
  expect(findAttention(buildItem({ nextDate }), TODAY)).toEqual(expectedAttention);
});

test.each([
  ['2027-07-10', 'expiry'],
  ['2027-07-11', undefined],
])('a passport with a 180-day reminder that expires on %s gives %s', (nextDate, expectedReason) => {
  expect(findAttention(buildDocument({ nextDate, extraReminderDays: [180] }), TODAY)?.reason).toBe(expectedReason);
});

test('an automatic item needs a person once its early reminder has fired', () => {
  const item = buildItem({ autoRenew: true, cycle: 'yearly', nextDate: '2027-03-01', extraReminderDays: [60] });

  expect(findAttention(item, TODAY)?.reason).toBe('due');
});

test('a document that never expires needs nobody', () => {
  expect(findAttention(buildDocument({ nextDate: null }), TODAY)).toBeNull();
});

test('an expired warranty needs nobody', () => {
  expect(findAttention(buildDocument({ category: 'warranty', nextDate: '2026-12-01' }), TODAY)).toBeNull();
});

test("a yearly contract's deadline counts within 30 days", () => {
  const notice = { noticePeriodCount: 1, noticePeriodUnit: 'month' } as const;
  const item = buildItem({ autoRenew: true, cycle: 'yearly', nextDate: '2027-03-01', ...notice });

  expect(findAttention(item, TODAY)).toEqual({ reason: 'deadline', date: '2027-01-31' });
});

test("a monthly contract's deadline counts only within the reminder days", () => {
  const item = buildItem({ autoRenew: true, nextDate: '2027-02-01', noticePeriodCount: 1, noticePeriodUnit: 'day' });

  expect(findAttention(item, TODAY)).toBeNull();
});

test('a trial that ends on the day of the first charge is the reason', () => {
  const item = buildItem({ nextDate: '2027-01-20', trialEndDate: '2027-01-20' });

  expect(findAttention(item, TODAY)?.reason).toBe('trialEnd');
});

test('a cancelled item with an open task still needs a person', () => {
  expect(findAttention(buildItem({ cancelled: true, tasks: { a: buildTask() } }), TODAY)?.reason).toBe('task');
});

test.each([
  [{ autoRenew: true, nextDate: '2027-02-10' }, '2027-02-10'],
  [{ autoRenew: true, nextDate: '2027-02-11' }, null],
  [{ autoRenew: false, nextDate: '2027-02-10' }, null],
])('the coming charge of %j is on %s', (overrides, expectedDate) => {
  expect(findComingChargeDate(buildItem(overrides), TODAY)).toBe(expectedDate);
});

test('lists items by date, with tasks last', () => {
  const items = [
    buildItem({ name: 'Task', autoRenew: true, tasks: { a: buildTask() } }),
    buildItem({ name: 'Due', nextDate: '2027-01-20' }),
    buildItem({ name: 'Automatic', autoRenew: true }),
    buildItem({ name: 'Overdue', nextDate: '2027-01-09' }),
  ];

  expect(listAttentionItems(items, TODAY).map(({ name }) => name)).toEqual(['Overdue', 'Due', 'Task']);
});

test.each([
  ['2027-03-24', 1200, null],
  ['2027-03-25', 1200, 'priceRise'],
  ['2027-03-25', 900, null],
  ['2027-04-01', 1200, null],
])('on %s, a price of %i from 2027-04-01 gives the reason %s', (today, amountMinor, expectedReason) => {
  const priceChanges = { '2027-04-01': { amountMinor, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } };

  expect(findAttention(buildItem({ autoRenew: true, priceChanges }), today)?.reason ?? null).toBe(expectedReason);
});
