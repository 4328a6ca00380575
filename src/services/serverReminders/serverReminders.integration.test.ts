import axios from 'axios';
import ICAL from 'ical.js';

import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { queryDatabase } from '../../../dev/server/database';
import { getDateFromToday } from '../../../dev/server/relativeDates';
import { type Account, createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer } from '../../../dev/server/startServer';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

let server: Awaited<ReturnType<typeof startServer>>;
let seeder: Seeder;
let account: Account;
let device: TestDevice;

async function synchronizeAndPublish(): Promise<void> {
  await device.userServices.sync.synchronize();
  await device.userServices.serverReminders.waitForIdle();
}

async function readFeedDates(): Promise<string[]> {
  const { url } = await device.userServices.serverReminders.createFeed({
    includesPrivateItems: true,
    includesAmounts: true,
  });
  const calendar = new ICAL.Component(ICAL.parse((await axios.get(url)).data));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event).startDate.toString());
}

async function listStaleItemIds(): Promise<string[]> {
  return (await account.http.get('/item-events/stale')).data.itemIds;
}

beforeAll(async () => {
  server = await startServer();
  seeder = createSeeder(server);
});

afterAll(() => server.stop());

beforeEach(async () => {
  account = await seeder.signUp();
  device = await createTestDevice({ server, account });
});

afterEach(() => device.close());

test("puts a passport's expiry into the feed, years ahead", async () => {
  const nextDate = getDateFromToday(3000);
  await device.userServices.items.createItem(buildDocument({ nextDate }));

  await synchronizeAndPublish();

  expect(await readFeedDates()).toEqual([nextDate]);
});

test('replaces the events of an item after an edit', async () => {
  const item = await device.userServices.items.createItem(buildDocument({ nextDate: getDateFromToday(100) }));
  await synchronizeAndPublish();

  await device.userServices.items.updateItem(item.id, { nextDate: getDateFromToday(200) });
  await synchronizeAndPublish();

  expect(await readFeedDates()).toEqual([getDateFromToday(200)]);
});

test('publishes more items and events than one request holds', async () => {
  const nextDate = getDateFromToday(1);
  await device.userServices.items.createItems([
    ...Array.from({ length: 520 }, () => buildDocument({ nextDate })),
    ...Array.from({ length: 12 }, () => buildItem({ nextDate, cycle: 'daily', extraReminderDays: [1, 2, 3, 4] })),
  ]);

  await synchronizeAndPublish();

  expect(await listStaleItemIds()).toEqual([]);
});

test("reports the phone's zone when it changes", async () => {
  device.platform.clock.setTimeZone('Asia/Tokyo');

  await synchronizeAndPublish();

  const rows = await queryDatabase(server.databaseUrl, 'select time_zone from app_user where id = $1', [
    account.userId,
  ]);
  expect(rows).toEqual([{ time_zone: 'Asia/Tokyo' }]);
});
