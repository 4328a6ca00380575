import { queryDatabase } from '../../../dev/server/database';
import { type Account, createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/server/waitUntil';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { runBackgroundSync } from '../background/backgroundSync';

const FAMILY_GYM = { name: 'City Gym', category: 'gym', visibility: 'family' } as const;

let server: Awaited<ReturnType<typeof startServer>>;
let seeder: Seeder;
let owner: Account;
let member: Account;
let memberDevice: TestDevice;

beforeAll(async () => {
  server = await startServer();
  seeder = createSeeder(server);
});

afterAll(() => server.stop());

beforeEach(async () => {
  [owner, member] = await Promise.all([seeder.signUp({ displayName: 'Eva' }), seeder.signUp()]);
  memberDevice = await createTestDevice({
    server,
    account: member,
    configurePlatform: ({ push }) => push.setToken({ token: `token-${member.userId}`, platform: 'ios' }),
  });
  memberDevice.platform.appState.setStatus('background');
});

afterEach(() => memberDevice.close());

test("registers the phone's push token with the server", async () => {
  const selectTokens = () =>
    queryDatabase(server.databaseUrl, 'select token from push_token where user_id = $1', [member.userId]);

  const row = await waitUntil('a push token', async () => (await selectTokens())[0]);

  expect(row).toEqual({ token: `token-${member.userId}` });
});

test('a background sync announces an invite', async () => {
  await owner.http.post('/family/invites', { email: member.email });

  await runBackgroundSync(memberDevice.services);

  expect(memberDevice.platform.push.listSent()).toEqual([
    { userId: member.userId, title: 'Family invitation', body: 'Eva invited you to share items.' },
  ]);
});

describe("a partner's family item", () => {
  let itemId: string;

  beforeEach(async () => {
    await seeder.createFamily(owner, [member]);
    [itemId = ''] = await seeder.createItems(owner, [FAMILY_GYM]);
    await runBackgroundSync(memberDevice.services);
  });

  test('is announced by a background sync', () => {
    expect(memberDevice.platform.push.listSent()).toContainEqual({
      userId: member.userId,
      title: '1 item shared with you',
      body: 'City Gym',
    });
  });

  test('gets its reminders from a background sync', () => {
    expect(memberDevice.platform.notifications.listPending()).toHaveLength(2);
  });

  test('loses its reminders once the partner cancels it', async () => {
    await seeder.updateItem(owner, itemId, { cancelled: true });

    await runBackgroundSync(memberDevice.services);

    expect(memberDevice.platform.notifications.listPending()).toEqual([]);
  });

  test('keeps its reminders when the partner mutes it', async () => {
    const ownerDevice = await createTestDevice({ server, account: owner });
    await ownerDevice.services.settings.update({ mutedItemIds: [itemId] });
    await runBackgroundSync(ownerDevice.services);
    await ownerDevice.close();

    await runBackgroundSync(memberDevice.services);

    expect(ownerDevice.platform.notifications.listPending()).toEqual([]);
    expect(memberDevice.platform.notifications.listPending()).toHaveLength(2);
  });
});

describe('a family item whose owner is responsible', () => {
  let itemId: string;

  beforeEach(async () => {
    await seeder.createFamily(owner, [member]);
    [itemId = ''] = await seeder.createItems(owner, [{ ...FAMILY_GYM, responsibleUserId: owner.userId }]);
    await runBackgroundSync(memberDevice.services);
  });

  test('has no reminders for the member', () => {
    expect(memberDevice.platform.notifications.listPending()).toEqual([]);
  });

  test('has reminders once the member opts in', async () => {
    await memberDevice.services.settings.update({ followedItemIds: [itemId] });

    await runBackgroundSync(memberDevice.services);

    expect(memberDevice.platform.notifications.listPending()).toHaveLength(2);
  });
});

test('removes a delivered reminder when its item is made private', async () => {
  const { clock, notifications } = memberDevice.platform;
  await seeder.createFamily(owner, [member]);
  const [itemId = ''] = await seeder.createItems(owner, [FAMILY_GYM]);
  await runBackgroundSync(memberDevice.services);
  const [reminder] = notifications.listPending();
  clock.setTime(reminder!.fireAt);

  await seeder.updateItem(owner, itemId, { visibility: 'private', groupId: null });
  await runBackgroundSync(memberDevice.services);

  await waitUntil('a dismissal', async () => notifications.listDismissedIds().length > 0);
  expect(notifications.listDismissedIds()).toEqual([reminder!.id]);
});
