import { sql } from 'drizzle-orm/sql';

import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer, type InMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

let server: InMemoryServer;
let device: TestDevice;
let rentId: string;

async function truncateValue(key: string): Promise<void> {
  const { keyValueStore } = device.platform;
  await device.close();
  await keyValueStore.setItem(key, (await keyValueStore.getItem(key))!.slice(0, -2));
}

function truncateColumn(table: string, column: string): Promise<unknown> {
  const statement = sql.raw(`update ${table} set ${column} = substr(${column}, 1, length(${column}) - 2)`);
  return device.userServices.database.write(async (connection) => connection.run(statement));
}

async function restartAndSynchronize(): Promise<void> {
  await device.restart();
  device.platform.network.setConnected(true);
  await device.userServices.items.listItems();
  await synchronizeInOrder(device.userServices);
}

const listNotices = () => device.userServices.sync.store.getState().notices;

beforeEach(async () => {
  server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
  await device.services.settings.update({ theme: 'dark' });
  rentId = (await device.userServices.items.createItem(buildItem({ name: 'Rent' }))).id;
  await synchronizeInOrder(device.userServices);
  device.platform.network.setConnected(false);
});

afterEach(() => device.close());

test.each(['settings', 'family'])('a truncated %s value is set aside and reported', async (name) => {
  const key = `${name}:${server.account.userId}`;
  await truncateValue(key);

  await restartAndSynchronize();

  expect(device.services.jsonStore.store.getState().corruptKeys).toEqual([key]);
});

test('truncated settings are pulled again', async () => {
  await truncateValue(`settings:${server.account.userId}`);

  await restartAndSynchronize();

  expect(device.services.settings.store.getState().theme).toBe('dark');
});

test('a truncated session asks for a new sign-in', async () => {
  await truncateValue('sessionUser');

  await device.restart();

  expect(device.services.session.store.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'sessionCorrupt',
  });
});

test('a truncated session keeps the unsent changes', async () => {
  await device.userServices.items.updateItem(rentId, { name: 'Flat' });
  await truncateValue('sessionUser');
  await device.restart();
  device.platform.network.setConnected(true);

  await device.signIn(server.account);

  expect(server.listItems()).toMatchObject([{ name: 'Flat' }]);
});

test('a truncated app lock value keeps the app locked', async () => {
  await device.services.appLock.setEnabled(true);
  await truncateValue(`appLock:${server.account.userId}`);

  await device.restart();

  expect(device.services.appLock.store.getState().isLocked).toBe(true);
});

test('a truncated item is pulled again and named in a notice', async () => {
  await truncateColumn('items', 'snapshot');

  await restartAndSynchronize();

  expect(await listItemNames(device.userServices)).toEqual(['Rent']);
  expect(listNotices()).toMatchObject([{ kind: 'itemCorrupt', itemName: 'Rent', code: null }]);
});

test('a truncated edit is dropped, and its item is named in a notice', async () => {
  await device.userServices.items.updateItem(rentId, { notes: 'Keys' });
  await truncateColumn('outbox', 'changed_fields');

  await restartAndSynchronize();

  expect(listNotices()).toMatchObject([{ kind: 'changeCorrupt', itemName: 'Rent' }]);
});

test('a new item whose queued creation is truncated is sent by its next save', async () => {
  const { id } = await device.userServices.items.createItem(buildItem({ name: 'Gym' }));
  await truncateColumn('outbox', 'changed_fields');
  await restartAndSynchronize();

  await device.userServices.items.updateItem(id, {});
  await synchronizeInOrder(device.userServices);

  expect(server.listItems()).toMatchObject([{ name: 'Rent' }, { name: 'Gym' }]);
});
