import { countChanges } from '@/database/queries/outbox';
import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { attachPdf } from '../../../dev/testing/attachPdf';
import { listItemNames } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

let device: TestDevice;
let itemId: string;

beforeEach(async () => {
  device = await createTestDevice({ server: createInMemoryServer() });
  device.platform.clock.setTime('2027-01-10T12:00:00Z');
  await device.services.session.startLocalSession();
  itemId = (await device.userServices.items.createItem(buildItem({ name: 'Rent' }))).id;
  await attachPdf(device, itemId);
});

afterEach(() => device.close());

test('opens again after a restart, with its edits', async () => {
  await device.userServices.items.updateItem(itemId, { name: 'Flat' });

  await device.restart();

  expect(await listItemNames(device.userServices)).toEqual(['Flat']);
});

test('makes no request', async () => {
  await device.services.settings.update({ theme: 'dark' });
  await device.restart();
  await device.userServices.sync.synchronize();

  expect(device.platform.network.requests).toEqual([]);
});

test('queues no change', async () => {
  const { items, attachments, database } = device.userServices;
  await items.updateItem(itemId, { name: 'Flat' });
  await attachments.deleteAttachment((await attachments.listAttachments(itemId))[0]!);

  expect([await database.read(countChanges), await attachments.countUnsentChanges()]).toEqual([0, 0]);
});

test('shows a PDF as stored', async () => {
  expect(await device.userServices.attachments.listAttachments(itemId)).toMatchObject([{ status: 'stored' }]);
});

test('schedules reminders', async () => {
  await device.userServices.reminders.reconcile();

  expect(device.platform.notifications.listPending()).not.toEqual([]);
});

test.each([
  ['2027-02-09T11:59:00Z', 1],
  ['2027-02-09T12:01:00Z', 0],
])('purges a deleted item and its PDF after 30 days (at %s, %i left)', async (time, expectedCount) => {
  await device.userServices.items.updateItem(itemId, { deleted: true });
  device.platform.clock.setTime(time);

  await device.restart();
  const deletedItems = await device.userServices.items.listDeletedItems();
  await device.close();

  expect([deletedItems.length, device.platform.files.listAllPaths().length]).toEqual([expectedCount, expectedCount]);
});

test('leaves nothing when it is erased', async () => {
  await device.services.session.endSession('signedOut');
  await device.restart();

  expect(device.services.session.store.getState().status).toBe('signedOut');
  expect([device.platform.sqlite.listFileNames(), device.platform.files.listAllPaths()]).toEqual([[], []]);
});
