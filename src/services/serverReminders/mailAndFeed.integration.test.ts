import axios from 'axios';
import ICAL from 'ical.js';

import { buildCharge } from '@/domain/chargePatches';
import { MAX_DATE } from '@/domain/dates';
import type { ItemFields } from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';
import { buildItem } from '@/domain/testing/buildItem';

import { getDateFromToday } from '../../../dev/server/relativeDates';
import { type Account, createSeeder } from '../../../dev/server/seeder';
import { runServerScript } from '../../../dev/server/serverProcess';
import { startServer, type TestServer } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/server/waitUntil';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

const DUE_DATE = getDateFromToday(3);
const YESTERDAY = getDateFromToday(-1);

/** Each gives an item its name, and makes it one of which the member must hear nothing. */
const PATCHES_BY_NAME: Record<string, ItemPatch> = {
  Paid: { charges: { [DUE_DATE]: buildCharge({}) } },
  Paused: { pauses: { [YESTERDAY]: MAX_DATE } },
  Cancelled: { cancelled: true, cancellationDate: YESTERDAY },
  Ended: { cancelled: false, cancellationDate: YESTERDAY },
  Deleted: { deleted: true },
  Private: { visibility: 'private' },
};
const NAMES = ['Open', 'Muted', ...Object.keys(PATCHES_BY_NAME)];

let server: TestServer;
let member: Account;
let device: TestDevice;

async function synchronizeAndPublish(): Promise<void> {
  await device.userServices.sync.synchronize();
  await device.userServices.serverReminders.waitForIdle();
}

async function listMailedNames(): Promise<string[]> {
  await runServerScript([require.resolve('../../../dev/server/queue_demo_mail.py'), member.email], server.environment);
  const { text } = await waitUntil('the reminder mail', async () =>
    (await server.mailbox.listMessages(member.email)).find(({ subject }) => subject.includes('attention')),
  );
  return NAMES.filter((name) => text.includes(`${name}:`));
}

async function listFedNames(): Promise<string[]> {
  const { url } = (await member.http.post('/feed', { includesPrivateItems: true, includesAmounts: false })).data;
  const events = new ICAL.Component(ICAL.parse((await axios.get(url)).data)).getAllSubcomponents('vevent');
  return NAMES.filter((name) => events.some((event) => new ICAL.Event(event).summary.startsWith(name)));
}

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

afterEach(() => device.close());

test.each([
  ['has published its edits', true],
  ['stopped between its push and its publishing', false],
])("a member's mail and feed list only the open item when the owner's phone %s", async (_title, publishes) => {
  const seeder = createSeeder(server);
  const owner = await seeder.signUp();
  member = await seeder.signUp();
  const groupId = await seeder.createFamily(owner, [member]);
  device = await createTestDevice({ server, account: owner });
  const { items, serverReminders } = device.userServices;
  const fields: Partial<ItemFields> = {
    cycle: 'yearly',
    cycleInterval: 2,
    nextDate: DUE_DATE,
    visibility: 'family',
    groupId,
  };
  const [, mutedItem, ...editedItems] = await items.createItems(NAMES.map((name) => buildItem({ ...fields, name })));
  await synchronizeAndPublish();
  if (!publishes) await serverReminders.stop();

  await member.http.patch('/users/me', { mutedItemIds: [mutedItem.id] });
  await items.updateItemsById(new Map(editedItems.map(({ id, name }) => [id, PATCHES_BY_NAME[name]])));
  await synchronizeAndPublish();

  expect([await listMailedNames(), await listFedNames()]).toEqual([['Open'], ['Open']]);
});
