import { buildItem } from '@/domain/testing/buildItem';

import { queryDatabase } from '../../../dev/server/database';
import { createSeeder, type Account } from '../../../dev/server/seeder';
import { startServer, type TestServer } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/server/waitUntil';
import {
  createSyncDevice,
  listItemNames,
  synchronizeInOrder,
  type SyncDevice,
} from '../../../dev/testing/createSyncDevice';

interface Household {
  owner: Account;
  member: Account;
  ownerPhone: SyncDevice;
  memberPhone: SyncDevice;
  /** The owner's shared "Rent". */
  rentId: string;
}

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

async function createHousehold(): Promise<Household> {
  const seeder = createSeeder(server);
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp()]);
  const groupId = await seeder.createFamily(owner, [member]);
  const ownerPhone = await createSyncDevice(server, owner);
  const memberPhone = await createSyncDevice(server, member);
  const rent = await ownerPhone.items.createItem(buildItem({ name: 'Rent', visibility: 'family', groupId }));
  await synchronizeInOrder(ownerPhone, memberPhone);
  return { owner, member, ownerPhone, memberPhone, rentId: rent.id };
}

async function listNamesOnNewPhone(account: Account): Promise<string[]> {
  const phone = await createSyncDevice(server, account);
  await synchronizeInOrder(phone);
  return listItemNames(phone);
}

describe('a phone that returns after 60 days offline', () => {
  let household: Household;

  beforeAll(async () => {
    household = await createHousehold();
    const { member, ownerPhone, memberPhone, rentId } = household;
    await memberPhone.items.updateItem(rentId, { notes: 'edited offline' });
    await memberPhone.items.createItem(buildItem({ name: 'Gym' }));
    await ownerPhone.items.updateItem(rentId, { deleted: true });
    await synchronizeInOrder(ownerPhone);

    const runSql = (statement: string, id: string) => queryDatabase(server.databaseUrl, statement, [id]);
    await runSql("UPDATE item SET deleted_at = now() - interval '60 days' WHERE id = $1", rentId);
    await runSql("UPDATE user_session SET last_used_at = now() - interval '60 days' WHERE user_id = $1", member.userId);
    // The purge job runs at start-up.
    await server.restart();
    await waitUntil('the purge', async () => (await runSql('SELECT 1 FROM item WHERE id = $1', rentId)).length === 0);
    await synchronizeInOrder(memberPhone);
  });

  test('loses the purged item and does not bring it back', async () => {
    expect(await household.memberPhone.items.getItem(household.rentId)).toBeNull();
    expect(await listNamesOnNewPhone(household.owner)).toEqual([]);
  });

  test('is told of the edit that was dropped', () => {
    expect(household.memberPhone.sync.store.getState().notices).toMatchObject([
      { kind: 'changeDropped', itemName: 'Rent' },
    ]);
  });

  test('sends the item that it made offline', async () => {
    expect(await listNamesOnNewPhone(household.member)).toEqual(['Gym']);
  });
});

test('a running app catches up by itself after the server has restarted', async () => {
  const { ownerPhone, memberPhone, rentId } = await createHousehold();
  await memberPhone.sync.start();
  try {
    await server.restart();
    await ownerPhone.items.updateItem(rentId, { name: 'Flat' });
    await synchronizeInOrder(ownerPhone);

    await waitUntil('the edit on the member phone', async () => (await listItemNames(memberPhone))[0] !== 'Rent');

    expect(await listItemNames(memberPhone)).toEqual(['Flat']);
  } finally {
    await memberPhone.sync.stop();
  }
});
