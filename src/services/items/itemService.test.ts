import { saveItemRows } from '@/database/queries/items';
import { listChanges } from '@/database/queries/outbox';
import { buildItem } from '@/domain/testing/buildItem';

import { listItemNames, type SyncDevice } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime } from '../../../dev/testing/createSyncFixture';

async function listQueuedFields(phone: SyncDevice): Promise<unknown[]> {
  return (await phone.database.read(listChanges)).map((change) => change.changedFields);
}

test('a new item is pending and belongs to the user', async () => {
  const { phone } = await createSyncFixture();

  const item = await phone.items.createItem(buildItem({ name: 'Gym' }));

  expect(item).toMatchObject({ ownerId: phone.userId, syncState: 'pending' });
});

test('items survive a restart', async () => {
  const { phone } = await createSyncFixture();
  await phone.items.createItem(buildItem({ name: 'Gym' }));

  expect(await listItemNames(await phone.restart())).toEqual(['Gym', 'Rent']);
});

test('text is stored as typed, however often it is saved', async () => {
  const { phone, item } = await createSyncFixture();
  for (const notes of ['1', '2', '3']) await phone.items.updateItem(item.id, { name: `AT&T <b> 'Ř' "100%"`, notes });

  expect(await listItemNames(await phone.restart())).toEqual([`AT&T <b> 'Ř' "100%"`]);
});

test.each(['💳 保险 बीमा', 'line\nbreak\ttab \\n \\u0041', 'NUL \u0000 and half an emoji \ud83d'])(
  'the notes %j are stored unchanged',
  async (notes) => {
    const { phone } = await createSyncFixture();

    const item = await phone.items.createItem(buildItem({ notes }));

    expect(item.notes).toBe(notes);
  },
);

test('createItems returns the items in the order given and reports progress', async () => {
  const { phone } = await createSyncFixture();
  const names = Array.from({ length: 600 }, (_, index) => `Item ${index}`);
  const onProgress = jest.fn();

  const items = await phone.items.createItems(
    names.map((name) => buildItem({ name })),
    onProgress,
  );

  expect(items.map((item) => item.name)).toEqual(names);
  expect(onProgress.mock.calls).toEqual([[500], [600]]);
});

test('createItems writes nothing when a later item fails', async () => {
  const { phone } = await createSyncFixture();
  const fieldsList = [...Array.from({ length: 500 }, () => buildItem()), buildItem({ visibility: 'family' })];

  await expect(phone.items.createItems(fieldsList)).rejects.toThrow('groupId must be set');
  expect(await listItemNames(await phone.restart())).toEqual(['Rent']);
});

test('refuses to own more than 10,000 items', async () => {
  const { phone } = await createSyncFixture();

  await expect(phone.items.createItems(Array(10_000).fill(buildItem()))).rejects.toMatchObject({
    code: 'item_limit_reached',
  });
});

test('a save queues only the fields that differ', async () => {
  const { phone, item } = await createSyncFixture();

  await phone.items.updateItem(item.id, { ...item, notes: 'new' });

  expect(await listQueuedFields(phone)).toEqual([{ notes: 'new' }]);
});

test('a save without a difference queues nothing and emits nothing', async () => {
  const { phone, item } = await createSyncFixture();
  const listener = jest.fn();
  phone.items.events.on('changed', listener);

  await phone.items.updateItem(item.id, { name: 'Rent', notes: undefined });

  expect([await listQueuedFields(phone), listener.mock.calls]).toEqual([[], []]);
});

test('a listener of `changed` reads the saved value', async () => {
  const { phone, item } = await createSyncFixture();
  await phone.items.listItems();
  const namesSeen = new Promise((resolve) => phone.items.events.on('changed', () => resolve(listItemNames(phone))));

  await phone.items.updateItem(item.id, { name: 'Flat' });

  expect(await namesSeen).toEqual(['Flat']);
});

test('a save keeps the identity of every other item', async () => {
  const { phone, item } = await createSyncFixture();
  const before = await phone.items.getItem(item.id);

  await phone.items.createItem(buildItem({ name: 'Gym' }));
  await phone.sync.synchronize();

  expect(await phone.items.getItem(item.id)).toBe(before);
});

test('a share names the pending change that made the item private', async () => {
  const { phone } = await createSyncFixture();
  const { id } = await phone.items.createItem(buildItem({ visibility: 'family', groupId: 'group-1' }));
  const { visibilityChangeId } = await phone.items.updateItem(id, { visibility: 'private' });

  await phone.items.updateItem(id, { visibility: 'family', groupId: 'group-1' });

  const [privateChange, share] = (await phone.database.read(listChanges)).slice(-2);
  expect([privateChange?.id, share?.changedFields.previousVisibilityChangeId]).toEqual([
    visibilityChangeId,
    visibilityChangeId,
  ]);
});

test("refuses to change the visibility of another member's item", async () => {
  const { phone } = await createSyncFixture();
  const snapshot = buildItem({ ownerId: 'partner', visibility: 'family', groupId: 'group-1' });
  await phone.database.write((connection) =>
    saveItemRows(connection, [{ id: snapshot.id, state: 'stored', snapshot, timestamps: { initial: 0, byPath: {} } }]),
  );

  await expect(phone.items.updateItem(snapshot.id, { visibility: 'private' })).rejects.toMatchObject({
    code: 'not_item_owner',
  });
});

test('a computed update sees the edit that was saved just before it', async () => {
  const { phone, item } = await createSyncFixture();
  const appendText = () => phone.items.updateItem(item.id, ({ notes }) => ({ notes: `${notes}x` }));

  await Promise.all([appendText(), appendText()]);

  expect(await phone.items.getItem(item.id)).toMatchObject({ notes: 'xx' });
});

test('updates by id and their new items are saved together or not at all', async () => {
  const { phone, item } = await createSyncFixture();
  const shareWithoutGroup = new Map([[item.id, { visibility: 'family' } as const]]);

  await expect(phone.items.updateItemsById(shareWithoutGroup, [buildItem({ name: 'Gym' })])).rejects.toThrow('groupId');

  expect(await listItemNames(await phone.restart())).toEqual(['Rent']);
});

test('refuses to update an item that is not on the phone', async () => {
  const { phone } = await createSyncFixture();

  await expect(phone.items.updateItem('missing', { name: 'Flat' })).rejects.toMatchObject({ code: 'item_not_found' });
});

test('updateItems skips items that are not on the phone', async () => {
  const { phone, item } = await createSyncFixture();

  await phone.items.updateItems(['missing', item.id], { deleted: true });

  expect(await listItemNames(phone)).toEqual([]);
});

test('lists the most recently deleted item first', async () => {
  const fixture = await createSyncFixture();
  const { phone, item } = fixture;
  const gym = await phone.items.createItem(buildItem({ name: 'Gym' }));
  await phone.items.updateItem(item.id, { deleted: true });
  setTime(fixture, '2027-01-11T12:00:00Z');
  await phone.items.updateItem(gym.id, { deleted: true });

  expect(await phone.items.listDeletedItems()).toMatchObject([{ name: 'Gym' }, { name: 'Rent' }]);
});
