import { buildItem } from '@/domain/testing/buildItem';

import { listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime, type SyncFixture } from '../../../dev/testing/createSyncFixture';

/** Takes a backup, lets `change` run and sync on the first phone a day later, then restores the backup. */
async function restoreAfter<T>(fixture: SyncFixture, change: () => Promise<T>): Promise<T> {
  const backup = fixture.server.createBackup();
  setTime(fixture, '2027-01-11T12:00:00Z');
  const result = await change();
  await synchronizeInOrder(fixture.phone);
  fixture.server.restoreBackup(backup);
  setTime(fixture, '2027-01-12T12:00:00Z');
  return result;
}

test('an item made after the backup returns to the server', async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone } = fixture;
  await restoreAfter(fixture, () => phone.items.createItem(buildItem({ name: 'Gym' })));

  await synchronizeInOrder(phone, otherPhone);

  expect(await listItemNames(otherPhone)).toEqual(['Gym', 'Rent']);
});

test('an item that both phones send again exists once', async () => {
  const fixture = await createSyncFixture();
  const { server, phone, otherPhone } = fixture;
  await restoreAfter(fixture, async () => {
    await otherPhone.items.createItem(buildItem({ name: 'Gym' }));
    await synchronizeInOrder(otherPhone);
  });

  await Promise.all([synchronizeInOrder(phone), synchronizeInOrder(otherPhone)]);

  expect(server.listItems()).toMatchObject([{ name: 'Rent' }, { name: 'Gym' }]);
});

test('a deletion made after the backup returns to the server', async () => {
  const fixture = await createSyncFixture();
  const { server, phone, item } = fixture;
  await restoreAfter(fixture, () => phone.items.updateItem(item.id, { deleted: true }));

  await synchronizeInOrder(phone);

  expect(server.listItems()).toMatchObject([{ deleted: true }]);
});

describe('an item that was erased after the backup', () => {
  let fixture: SyncFixture;

  beforeEach(async () => {
    fixture = await createSyncFixture();
    const { server, phone, item } = fixture;
    await restoreAfter(fixture, async () => {
      await phone.items.updateItem(item.id, { deleted: true });
      await synchronizeInOrder(phone);
      server.purgeDeletedItems();
    });
  });

  test('is erased again', async () => {
    await synchronizeInOrder(fixture.phone);

    expect(fixture.server.listItems()).toEqual([]);
    expect(await fixture.phone.items.listDeletedItems()).toEqual([]);
  });

  test('is only deleted if another phone has edited it since the restore', async () => {
    const { server, phone, otherPhone, item } = fixture;
    await otherPhone.items.updateItem(item.id, { name: 'Flat' });

    await synchronizeInOrder(otherPhone, phone, phone);

    expect(server.listItems()).toMatchObject([{ name: 'Flat', deleted: true }]);
  });

  test('stays if another phone has deleted and restored it since the restore', async () => {
    const { server, phone, otherPhone, item } = fixture;
    await otherPhone.items.updateItem(item.id, { deleted: true });
    await synchronizeInOrder(otherPhone);
    await otherPhone.items.updateItem(item.id, { deleted: false });

    await synchronizeInOrder(otherPhone, phone);

    expect(server.listItems()).toMatchObject([{ deleted: false }]);
  });
});

test('a phone that missed an edit does not undo it', async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await restoreAfter(fixture, () => phone.items.updateItem(item.id, { name: 'Flat' }));

  await synchronizeInOrder(phone, otherPhone);

  expect(await listItemNames(otherPhone)).toEqual(['Flat']);
});

test('a lost edit merges with an edit made after the restore', async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await restoreAfter(fixture, () => phone.items.updateItem(item.id, { name: 'Flat' }));
  await otherPhone.items.updateItem(item.id, { notes: 'after the restore' });

  await synchronizeInOrder(otherPhone, phone);

  expect(await phone.items.getItem(item.id)).toMatchObject({ name: 'Flat', notes: 'after the restore' });
});

test('a queued edit of a lost item is applied after the item has returned', async () => {
  const fixture = await createSyncFixture();
  const { server, phone } = fixture;
  const lostItem = await restoreAfter(fixture, () => phone.items.createItem(buildItem({ name: 'Gym' })));
  await phone.items.updateItem(lostItem.id, { notes: 'queued' });

  await synchronizeInOrder(phone);

  expect(server.listItems()).toMatchObject([{ name: 'Rent' }, { name: 'Gym', notes: 'queued' }]);
});

test('an item that was purged before the backup does not return', async () => {
  const { server, phone, otherPhone, item } = await createSyncFixture();
  await otherPhone.items.updateItem(item.id, { deleted: true });
  await synchronizeInOrder(otherPhone);
  server.purgeDeletedItems();
  server.restoreBackup(server.createBackup());

  await synchronizeInOrder(phone);

  expect([await listItemNames(phone), server.listItems()]).toEqual([[], []]);
});

test('the user is told of the restore', async () => {
  const { server, phone } = await createSyncFixture();
  server.restoreBackup(server.createBackup());

  await synchronizeInOrder(phone);

  expect(phone.sync.store.getState().notices).toMatchObject([{ kind: 'serverRestored' }]);
});

test('a recovery task that fails runs again before the recovery begins', async () => {
  const { server, phone } = await createSyncFixture();
  const task = jest.fn().mockRejectedValueOnce(new Error('interrupted')).mockResolvedValue(undefined);
  phone.sync.addRecoveryTask(task);
  server.restoreBackup(server.createBackup());

  const outcomes = [await phone.sync.synchronize(), await phone.sync.synchronize(), await phone.sync.synchronize()];

  expect(outcomes).toEqual(['failed', 'synced', 'synced']);
  expect(task).toHaveBeenCalledTimes(2);
});
