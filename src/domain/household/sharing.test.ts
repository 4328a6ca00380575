import { buildItem } from '../testing/buildItem';
import { getVisibilityFields, listItemsToChangeVisibility } from './sharing';

test('a family item takes the group', () => {
  expect(getVisibilityFields('family', 'group')).toEqual({ visibility: 'family', groupId: 'group' });
});

test('without a group an item is private', () => {
  expect(getVisibilityFields('family', null)).toEqual({ visibility: 'private', groupId: null });
});

test("making private leaves out other members' items and those that are private", () => {
  const items = [
    buildItem({ name: 'Mine', ownerId: 'eva', visibility: 'family' }),
    buildItem({ name: 'Private', ownerId: 'eva' }),
    buildItem({ name: 'His', ownerId: 'tomas', visibility: 'family' }),
  ];

  expect(listItemsToChangeVisibility(items, 'private', 'eva').map(({ name }) => name)).toEqual(['Mine']);
});
