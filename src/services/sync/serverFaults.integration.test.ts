import type { SessionResponse } from '@/api/generated';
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
import { restoreServerAfter } from '../../../dev/testing/serverBackup';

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

// One restore takes three server starts, so each test's household goes through the same one.
describe('after a restore from an older backup', () => {
  let newItems: Household;
  let memberEdit: Household;
  let madePrivate: Household;
  let queuedSecret: Household;
  let leftGroup: Household;
  let newSession: Household;
  let phoneWithNewSession: SyncDevice;

  beforeAll(async () => {
    newItems = await createHousehold();
    memberEdit = await createHousehold();
    madePrivate = await createHousehold();
    queuedSecret = await createHousehold();
    leftGroup = await createHousehold();
    newSession = await createHousehold();

    await restoreServerAfter(server, async () => {
      const shared = { visibility: 'family', groupId: newItems.owner.groupId } as const;
      await newItems.ownerPhone.items.createItems([
        buildItem({ name: 'Passport' }),
        buildItem({ name: 'Gym', ...shared }),
      ]);
      await memberEdit.memberPhone.items.updateItem(memberEdit.rentId, { name: 'Flat' });
      await madePrivate.ownerPhone.items.updateItem(madePrivate.rentId, { visibility: 'private' });
      await queuedSecret.ownerPhone.items.updateItem(queuedSecret.rentId, { visibility: 'private' });
      await leftGroup.owner.http.delete('/family');
      for (const { ownerPhone, memberPhone } of [newItems, memberEdit, madePrivate, queuedSecret, leftGroup]) {
        await synchronizeInOrder(ownerPhone, memberPhone);
      }

      const { userId, email, password, http } = newSession.owner;
      const { data } = await http.post<SessionResponse>('/auth/sign-in', { email, password });
      phoneWithNewSession = await createSyncDevice(server, { userId, token: data.token });
    });
  }, 180_000);

  test("the phone's newer items return, as private", async () => {
    await synchronizeInOrder(newItems.ownerPhone, newItems.memberPhone);

    expect(await listNamesOnNewPhone(newItems.owner)).toEqual(['Gym', 'Passport', 'Rent']);
    expect(await listItemNames(newItems.memberPhone)).toEqual(['Rent']);
  });

  test("a member's newer edit returns", async () => {
    await synchronizeInOrder(memberEdit.ownerPhone, memberEdit.memberPhone, memberEdit.ownerPhone);

    expect(await listItemNames(memberEdit.ownerPhone)).toEqual(['Flat']);
  });

  test('an item made private does not stay shared', async () => {
    await synchronizeInOrder(madePrivate.memberPhone, madePrivate.ownerPhone, madePrivate.memberPhone);

    expect(await listItemNames(madePrivate.memberPhone)).toEqual([]);
  });

  test('a queued edit of an item made private is pushed only after the switch to private', async () => {
    const { ownerPhone, rentId } = queuedSecret;
    await ownerPhone.items.updateItem(rentId, { notes: 'secret' });
    let pushedChanges: unknown;
    ownerPhone.platform.network.interceptNextRequest('/sync/push', (send, request) => {
      pushedChanges = JSON.parse(request.data).changes;
      return send();
    });

    await synchronizeInOrder(ownerPhone);

    expect(pushedChanges).toMatchObject([
      { changedFields: { visibility: 'private' } },
      { changedFields: { notes: 'secret' } },
    ]);
  });

  test('the items of a group that was deleted do not stay shared', async () => {
    await synchronizeInOrder(leftGroup.ownerPhone);

    expect(await listNamesOnNewPhone(leftGroup.member)).toEqual([]);
  });

  test('a session that the backup lacks ends without the code that erases the phone', async () => {
    const outcome = await phoneWithNewSession.sync.synchronize();

    expect(outcome).toBe('unauthorized');
    expect(phoneWithNewSession.sync.store.getState().errorCode).not.toBe('session_revoked');
  });
});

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
