import type { ItemFields } from '../item';
import { buildItem } from '../testing/buildItem';
import { listCreationChanges, listEditChanges } from './changedFields';

test.each<[Partial<ItemFields>, object]>([
  [{ amountMinor: 1200 }, { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 }],
  [{ category: 'gym' }, { kind: 'payment', category: 'gym' }],
  [{ nextDate: '2027-03-15' }, { nextDate: '2027-03-15', billingDay: null, dateEstimated: false }],
  [{ noticePeriodCount: 3 }, { noticePeriodCount: 3, noticePeriodUnit: null }],
])('the edit %j carries its whole field group', (changes, expected) => {
  expect(listEditChanges(buildItem(), buildItem(changes))).toEqual([expected]);
});

test('an edit of a map carries only the keys that changed', () => {
  const before = buildItem({ pauses: { '2027-01-01': '2027-01-31', '2027-03-01': '2027-03-31' } });
  const after = buildItem({ pauses: { '2027-01-01': '2027-01-31', '2027-05-01': '2027-05-31' } });

  expect(listEditChanges(before, after)).toEqual([{ pauses: { '2027-03-01': null, '2027-05-01': '2027-05-31' } }]);
});

test('an equal list of reminder days is no change', () => {
  expect(listEditChanges(buildItem({ extraReminderDays: [30] }), buildItem({ extraReminderDays: [30] }))).toEqual([]);
});

test('making an item private comes before the edit saved with it', () => {
  const item = buildItem({ visibility: 'family', groupId: 'group-1' });

  expect(listEditChanges(item, { ...item, visibility: 'private', notes: 'secret' })).toEqual([
    { visibility: 'private' },
    { notes: 'secret' },
  ]);
});

test('a share comes after the edit saved with it, and names the last visibility change', () => {
  const item = buildItem({ notes: 'secret', visibilityChangeId: 'change-1' });

  expect(listEditChanges(item, { ...item, visibility: 'family', groupId: 'group-1', notes: '' })).toEqual([
    { notes: '' },
    { visibility: 'family', groupId: 'group-1', previousVisibilityChangeId: 'change-1' },
  ]);
});

test('a new family item is created first and shared second', () => {
  const [creation, share] = listCreationChanges(buildItem({ visibility: 'family', groupId: 'group-1' }));

  expect(creation).not.toHaveProperty('visibility');
  expect(share).toEqual({ visibility: 'family', groupId: 'group-1', previousVisibilityChangeId: null });
});
