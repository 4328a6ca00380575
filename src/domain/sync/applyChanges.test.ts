import { buildItem } from '../testing/buildItem';
import { applyChanges, getEditTimestamp } from './applyChanges';
import type { ChangedFields, ItemChange } from './types';

function buildChange(changedFields: ChangedFields): ItemChange {
  return { id: 'change-1', itemId: 'item-1', updatedAt: '2027-01-10T12:00:00.000Z', changedFields };
}

test('a deletion sets deletedAt', () => {
  expect(applyChanges(buildItem(), [buildChange({ deleted: true })]).deletedAt).toBe('2027-01-10T12:00:00.000Z');
});

test('a restoration clears deletedAt', () => {
  const item = buildItem({ deleted: true, deletedAt: '2027-01-05T00:00:00Z' });

  expect(applyChanges(item, [buildChange({ deleted: false })]).deletedAt).toBeNull();
});

test('making an item private clears its group and leaves updatedAt', () => {
  const item = buildItem({ visibility: 'family', groupId: 'group-1' });

  expect(applyChanges(item, [buildChange({ visibility: 'private' })])).toMatchObject({
    groupId: null,
    visibilityChangeId: 'change-1',
    updatedAt: '2027-01-01T00:00:00.000Z',
  });
});

test("an edit is stamped after the server's microsecond timestamp when the clock is behind it", () => {
  const item = { updatedAt: '2027-01-10T12:00:00.123987+00:00' };

  expect(getEditTimestamp(item, Date.parse('2027-01-10T11:00:00Z'))).toBe('2027-01-10T12:00:00.124Z');
});
