import type { ItemFields } from '../item';
import { buildItem } from '../testing/buildItem';
import { listLostChanges, listRecreationChanges } from './recovery';
import type { VersionedSnapshot } from './types';

const SHARED = { visibility: 'family', groupId: 'group-1' } as const;
const JANUARY = '2027-01-01T00:00:00.000Z';
const FEBRUARY = '2027-02-01T00:00:00.000Z';
const MARCH = '2027-03-01T00:00:00.000Z';

function buildVersion(fields: Partial<ItemFields> = {}, writeTimes: Record<string, string> = {}): VersionedSnapshot {
  const byPath = Object.fromEntries(Object.entries(writeTimes).map(([path, time]) => [path, Date.parse(time)]));
  return { snapshot: buildItem(fields), timestamps: { initial: Date.parse(JANUARY), byPath } };
}

test('each lost field is sent with its own timestamp', () => {
  const local = buildVersion({ name: 'Flat', notes: 'Keys' }, { name: MARCH, notes: FEBRUARY });

  expect(listLostChanges(local, buildVersion())).toEqual([
    { updatedAt: FEBRUARY, changedFields: { notes: 'Keys' } },
    { updatedAt: MARCH, changedFields: { name: 'Flat' } },
  ]);
});

test('a map key that was removed after the backup is removed again', () => {
  const local = buildVersion({}, { 'pauses.2027-05-01': MARCH });
  const restored = buildVersion({ pauses: { '2027-05-01': '2027-05-31' } }, { 'pauses.2027-05-01': FEBRUARY });

  expect(listLostChanges(local, restored)).toEqual([
    { updatedAt: MARCH, changedFields: { pauses: { '2027-05-01': null } } },
  ]);
});

test('an item that is shared again is made private before its newer text is sent', () => {
  const changes = listLostChanges(buildVersion({ notes: 'secret' }, { notes: MARCH }), buildVersion(SHARED));

  expect(changes.map((change) => change.changedFields)).toEqual([{ visibility: 'private' }, { notes: 'secret' }]);
});

test('a lost share is not sent again', () => {
  expect(listLostChanges(buildVersion(SHARED), buildVersion())).toEqual([]);
});

test('a lost item is created at its first timestamp, and its edits follow', () => {
  expect(listRecreationChanges(buildVersion({ notes: 'Keys' }, { notes: MARCH }))).toMatchObject([
    { updatedAt: JANUARY, changedFields: { name: 'Film streaming' } },
    { updatedAt: MARCH, changedFields: { notes: 'Keys' } },
  ]);
});
