import type { Item } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';

import { createSeeder } from '../../../dev/server/seeder';
import { startServer } from '../../../dev/server/startServer';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { eraseItem } from './eraseItem';

let server: Awaited<ReturnType<typeof startServer>>;
let phone: TestDevice;
let tablet: TestDevice;
let item: Item;

function eraseOn({ services, userServices }: TestDevice): Promise<void> {
  return eraseItem({ ...services, ...userServices }, item);
}

async function synchronizeBoth(): Promise<void> {
  await phone.userServices.sync.synchronize();
  await tablet.userServices.sync.synchronize();
}

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  const account = await createSeeder(server).signUp();
  phone = await createTestDevice({ server, account });
  tablet = await createTestDevice({ server, account });
  const { items } = phone.userServices;
  const { id } = await items.createItem(buildItemFields({ name: 'Passport', category: 'passport', nextDate: null }));
  await synchronizeBoth();
  item = await items.updateItem(id, { deleted: true });
});

afterEach(() => Promise.all([phone.close(), tablet.close()]));

test('erases an item on every phone, also when its deletion is still queued', async () => {
  await eraseOn(phone);
  await synchronizeBoth();

  expect(await Promise.all([phone, tablet].map(({ userServices }) => userServices.items.getItem(item.id)))).toEqual([
    null,
    null,
  ]);
});

test('succeeds when another phone has erased the item first', async () => {
  await eraseOn(phone);

  await eraseOn(tablet);

  expect(await tablet.userServices.items.getItem(item.id)).toBeNull();
});

test('succeeds when the response is lost', async () => {
  phone.platform.network.loseNextResponse(`/items/${item.id}`);

  await eraseOn(phone);

  expect(await phone.userServices.items.getItem(item.id)).toBeNull();
});

test('keeps an item that another phone has restored', async () => {
  await synchronizeBoth();
  await tablet.userServices.items.updateItem(item.id, { deleted: false });
  await tablet.userServices.sync.synchronize();

  await expect(eraseOn(phone)).rejects.toMatchObject({ code: 'item_not_deleted' });
  expect(await phone.userServices.items.listItems()).toHaveLength(1);
});

test('keeps the item without a connection', async () => {
  phone.platform.network.setConnected(false);

  await expect(eraseOn(phone)).rejects.toMatchObject({ code: 'offline' });
  expect(await phone.userServices.items.listDeletedItems()).toHaveLength(1);
});
