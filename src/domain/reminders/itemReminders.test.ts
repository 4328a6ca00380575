import { buildDocument, buildItem } from '../testing/buildItem';
import { isRenewable } from './itemReminders';
import type { ReminderEvent } from './types';

const TODAY = '2027-02-08';
const EVENT: ReminderEvent = { itemId: buildItem().id, subject: 'dueDate', eventDate: '2027-02-15' };

test('a manual item with a cycle is renewable from the reminder of its due date', () => {
  expect(isRenewable(buildItem(), EVENT, TODAY)).toBe(true);
});

test('an overdue item is renewable from an old reminder', () => {
  expect(isRenewable(buildItem(), EVENT, '2027-04-01')).toBe(true);
});

test.each([
  ['has been renewed already', buildItem({ nextDate: '2027-03-15' })],
  ['renews automatically', buildItem({ autoRenew: true })],
  ['has no cycle', buildDocument()],
  ['is cancelled', buildItem({ cancelled: true })],
  ['is deleted', buildItem({ deleted: true })],
])('an item that %s is not renewable from the reminder', (_state, item) => {
  expect(isRenewable(item, EVENT, TODAY)).toBe(false);
});
