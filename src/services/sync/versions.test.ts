import { updateSyncState } from '@/database/queries/syncState';
import { buildItem } from '@/domain/testing/buildItem';

import { listItemNames, synchronizeInOrder, type SyncDevice } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture } from '../../../dev/testing/createSyncFixture';

/** Makes the next pull answer as a newer server would, with `values` in each item. */
function injectValues({ platform }: SyncDevice, values: object): void {
  platform.network.interceptNextRequest('/sync/pull', async (send) => {
    const response = await send();
    const page = JSON.parse(response.data);
    return {
      ...response,
      data: JSON.stringify({ ...page, items: page.items.map((item: object) => ({ ...item, ...values })) }),
    };
  });
}

async function pullNewerValues(values: object) {
  const fixture = await createSyncFixture();
  const { id } = await fixture.otherPhone.items.createItem(buildItem({ name: 'Gym', category: 'gym' }));
  await synchronizeInOrder(fixture.otherPhone);
  injectValues(fixture.phone, values);
  await synchronizeInOrder(fixture.phone);
  return { ...fixture, id };
}

test.each([
  ['99.0', 'update_required'],
  ['1.5', 'server_outdated'],
])('a server of version %s gives %s and leaves the outbox', async (version, errorCode) => {
  const { server, phone, item } = await createSyncFixture();
  await phone.items.updateItem(item.id, { name: 'Flat' });
  server.setApiVersion(version);

  await phone.sync.synchronize();

  expect(phone.sync.store.getState()).toMatchObject({ errorCode, pendingChangeCount: 1 });
});

test.each([
  [{ category: 'pet' }, { category: 'other' }],
  [{ kind: 'asset' }, { kind: 'payment' }],
  [{ cycle: 'hourly' }, { cycle: null }],
  [
    { charges: { '2027-01-15': { state: 'disputed', source: 'bank' } } },
    { charges: { '2027-01-15': { state: 'skipped', source: 'user' } } },
  ],
  [{ colour: 'red' }, { name: 'Gym' }],
])('the unknown value %j is read as %j', async (values, expected) => {
  const { phone, id } = await pullNewerValues(values);

  expect(await phone.items.getItem(id)).toMatchObject(expected);
});

test('after an upgrade the phone pulls the values that the previous release could not read', async () => {
  const { phone, id } = await pullNewerValues({ category: 'pet' });
  await phone.database.write((connection) => updateSyncState(connection, { schemaKey: 'previous release' }));

  await synchronizeInOrder(phone);

  expect(await phone.items.getItem(id)).toMatchObject({ category: 'gym' });
});

test('the pull after an upgrade still detects a restored server', async () => {
  const { server, phone, otherPhone } = await createSyncFixture();
  const backup = server.createBackup();
  await phone.items.createItem(buildItem({ name: 'Gym' }));
  await synchronizeInOrder(phone);
  server.restoreBackup(backup);
  await phone.database.write((connection) => updateSyncState(connection, { schemaKey: 'previous release' }));

  await synchronizeInOrder(phone, otherPhone);

  expect(await listItemNames(otherPhone)).toEqual(['Gym', 'Rent']);
});
