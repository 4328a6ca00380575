import type { Item } from '../item';
import { buildItem } from '../testing/buildItem';
import { listSilencedItemIds } from './responsibility';

const HOUSEHOLD = { userId: 'eva', group: { members: [{ userId: 'eva' }, { userId: 'tomas' }] } };

function isSilenced(overrides: Partial<Item>, followedItemIds: string[] = []): boolean {
  const item = buildItem({ id: 'rent', visibility: 'family', ...overrides });
  return listSilencedItemIds([item], HOUSEHOLD, { mutedItemIds: [], followedItemIds }).includes('rent');
}

test('silences an item for which another member is responsible', () => {
  expect(isSilenced({ responsibleUserId: 'tomas' })).toBe(true);
});

test("reminds of another member's item after an opt-in", () => {
  expect(isSilenced({ responsibleUserId: 'tomas' }, ['rent'])).toBe(false);
});

test.each<[string, Partial<Item>]>([
  ['nobody is responsible', {}],
  ['the user is responsible', { responsibleUserId: 'eva' }],
  ['the responsible person has left', { responsibleUserId: 'jan' }],
  ['the item has become private', { responsibleUserId: 'tomas', visibility: 'private' }],
])('reminds when %s', (_description, overrides) => {
  expect(isSilenced(overrides)).toBe(false);
});
