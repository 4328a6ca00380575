import { buildItem } from '../testing/buildItem';
import { listLostChanges } from './recovery';

const SHARED = { visibility: 'family', groupId: 'group-1' } as const;

test('an item that is shared again is made private before its newer text is sent', () => {
  expect(listLostChanges(buildItem({ notes: 'secret' }), buildItem(SHARED))).toEqual([
    { visibility: 'private' },
    { notes: 'secret' },
  ]);
});

test('a lost share is not sent again', () => {
  expect(listLostChanges(buildItem(SHARED), buildItem())).toEqual([]);
});
