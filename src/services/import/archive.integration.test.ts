import { buildItem } from '@/domain/testing/buildItem';

import { createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer } from '../../../dev/server/startServer';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { createTestDevice, synchronizeWithPdfs, type TestDevice } from '../../../dev/testing/createTestDevice';
import { attachPdf, exportArchive, importArchive, readPdfs } from '../../../dev/testing/importExportActions';
import type { TestAccount } from '../../../dev/testing/transport';

let server: Awaited<ReturnType<typeof startServer>>;
let seeder: Seeder;
let pdf: Uint8Array;
const devices: TestDevice[] = [];

/** The phone is on mobile data, so it downloads a PDF only when it needs it. */
async function openDevice(account: TestAccount): Promise<TestDevice> {
  const device = await createTestDevice({
    server,
    account,
    configurePlatform: ({ network }) => network.setWifi(false),
  });
  devices.push(device);
  return device;
}

/** Returns a family's second member, whose partner has shared an item with a PDF. */
async function openMemberDevice(): Promise<TestDevice> {
  const [owner, member] = [await seeder.signUp(), await seeder.signUp()];
  const groupId = await seeder.createFamily(owner, [member]);
  const ownerDevice = await openDevice(owner);
  const item = await ownerDevice.userServices.items.createItem(
    buildItem({ name: 'Rent', visibility: 'family', groupId }),
  );
  await attachPdf(ownerDevice, item, 'Lease', pdf);
  await synchronizeWithPdfs(ownerDevice);
  return openDevice(member);
}

beforeAll(async () => {
  server = await startServer();
  seeder = createSeeder(server);
  pdf = await buildPdf();
});

afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));

afterAll(() => server.stop());

test('restores a shared item and its PDF as private on every phone of an empty account', async () => {
  const archive = await exportArchive(await openMemberDevice());
  const account = await seeder.signUp();
  const firstDevice = await openDevice(account);

  await importArchive(firstDevice, archive);
  await synchronizeWithPdfs(firstDevice);

  const secondDevice = await openDevice(account);
  expect(await secondDevice.userServices.items.listItems()).toMatchObject([
    { name: 'Rent', visibility: 'private', ownerId: account.userId },
  ]);
  expect(await readPdfs(secondDevice)).toEqual([{ name: 'Lease', bytes: pdf }]);
});

test('shares no archive when a PDF cannot be downloaded', async () => {
  const device = await openMemberDevice();
  device.platform.network.setConnected(false);

  await expect(device.userServices.exporter.shareArchive()).rejects.toMatchObject({ code: 'offline' });
  expect(device.platform.share.records).toEqual([]);
});

test('restores a deleted item with its PDF on another phone', async () => {
  const account = await seeder.signUp();
  const firstDevice = await openDevice(account);
  const item = await firstDevice.userServices.items.createItem(buildItem());
  await attachPdf(firstDevice, item, 'Lease', pdf);
  await synchronizeWithPdfs(firstDevice);
  await firstDevice.userServices.items.updateItem(item.id, { deleted: true });
  await synchronizeWithPdfs(firstDevice);
  const secondDevice = await openDevice(account);

  await secondDevice.userServices.items.updateItem(item.id, { deleted: false });
  await synchronizeWithPdfs(secondDevice);

  expect(await readPdfs(secondDevice)).toEqual([{ name: 'Lease', bytes: pdf }]);
});
