import { buildItem } from '../testing/buildItem';
import { applyChanges, getEditTimestamp } from './applyChanges';
import type { ChangedFields, ItemChange } from './types';

function buildChange(changedFields: ChangedFields): ItemChange {
  return { id: 'change-1', itemId: 'item-1', updatedAt: '2027-01-10T12:00:00.000Z', changedFields };
}

test('a pending renewal with a new price adds both history entries', () => {
  const item = applyChanges(buildItem(), [buildChange({ amountMinor: 1200, nextDate: '2027-03-15' })], 'user-1');

  expect(item.changeHistory).toMatchObject([
    { field: 'price', userId: 'user-1', previousAmountMinor: 1000, amountMinor: 1200, nextDate: null },
    { field: 'date', previousNextDate: '2027-02-15', nextDate: '2027-03-15', amountMinor: null },
  ]);
});

test('a change that the history already holds adds no entry', () => {
  const change = buildChange({ amountMinor: 1200 });
  const pulledItem = { ...applyChanges(buildItem(), [change], 'user-1'), amountMinor: 1500 };

  expect(applyChanges(pulledItem, [change], 'user-1').changeHistory).toHaveLength(1);
});

test('a deletion sets deletedAt', () => {
  expect(applyChanges(buildItem(), [buildChange({ deleted: true })], 'user-1').deletedAt).toBe(
    '2027-01-10T12:00:00.000Z',
  );
});

test('a restoration clears deletedAt', () => {
  const item = buildItem({ deleted: true, deletedAt: '2027-01-05T00:00:00Z' });

  expect(applyChanges(item, [buildChange({ deleted: false })], 'user-1').deletedAt).toBeNull();
});

test('making an item private clears its group and leaves updatedAt', () => {
  const item = buildItem({ visibility: 'family', groupId: 'group-1' });

  expect(applyChanges(item, [buildChange({ visibility: 'private' })], 'user-1')).toMatchObject({
    groupId: null,
    visibilityChangeId: 'change-1',
    updatedAt: '2027-01-01T00:00:00.000Z',
  });
});

test("an edit is stamped after the server's microsecond timestamp when the clock is behind it", () => {
  const item = { updatedAt: '2027-01-10T12:00:00.123987+00:00' };

  expect(getEditTimestamp(item, Date.parse('2027-01-10T11:00:00Z'))).toBe('2027-01-10T12:00:00.124Z');
});
