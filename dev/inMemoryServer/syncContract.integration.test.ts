import { createApiClient } from '@/api/client';
import type { Change, ChangedFields, Sdk } from '@/api/generated';
import { pickContentFields } from '@/domain/sync/changedFields';
import { parsePulledItem } from '@/domain/sync/snapshotFormat';
import { buildItem } from '@/domain/testing/buildItem';

import { createSeeder } from '../server/seeder';
import { startServer, type TestServer } from '../server/startServer';
import { waitUntil } from '../server/waitUntil';
import { createSyncPlatform, type SyncPlatform } from '../testing/createSyncDevice';
import type { ReachableServer, TestAccount } from '../testing/transport';
import { createInMemoryServer } from './createInMemoryServer';

const CREATED_AT = '2020-01-01T10:00:00.000Z';
const EARLIER = '2020-01-01T11:00:00.000Z';
const LATER = '2020-01-01T12:00:00.000Z';

const PAID = { state: 'paid', amountMinor: 1000, currency: 'EUR' } as const;
const ASSUMED = { ...PAID, source: 'assumed' } as const;

let realServer: TestServer;

beforeAll(async () => {
  realServer = await startServer();
});

afterAll(() => realServer.stop());

async function openInMemoryAccount(): Promise<[ReachableServer, TestAccount]> {
  const server = createInMemoryServer();
  return [server, server.account];
}

async function openRealAccount(): Promise<[ReachableServer, TestAccount]> {
  return [realServer, await createSeeder(realServer).signUp({ isEmailVerified: false })];
}

describe.each([
  ['in-memory', openInMemoryAccount],
  ['real', openRealAccount],
])('the %s server', (_name, openAccount) => {
  let platform: SyncPlatform;
  let account: TestAccount;
  let sdk: Sdk;
  let itemId: string;

  function buildChange(changedFields: ChangedFields, updatedAt = LATER): Change {
    return { id: platform.ids.createId(), itemId, updatedAt, changedFields };
  }

  const push = async (...changes: Change[]) => (await sdk.pushChanges({ body: { changes } })).data.results;
  const pull = async (since?: string) => (await sdk.pullChanges({ query: { since } })).data;
  const pullItem = async () => parsePulledItem((await pull()).items[0]!).snapshot;

  function openSocket(token: string) {
    const received: unknown[] = [];
    const socket = platform.network.openSocket(`${platform.apiUrl.replace('http', 'ws')}/sync/events`, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (text) => received.push(JSON.parse(text)),
      onClose: (code, reason) => received.push({ code, reason }),
    });
    const readNext = () => waitUntil('a socket event', async () => received.shift());
    return { ...socket, readNext };
  }

  beforeEach(async () => {
    const [server, openedAccount] = await openAccount();
    account = openedAccount;
    platform = createSyncPlatform(server);
    const api = createApiClient({ platform });
    api.setToken(account.token);
    sdk = api.sdk;
    itemId = platform.ids.createId();
    await push(buildChange(pickContentFields(buildItem()), CREATED_AT));
  });

  // Closes the test's sockets.
  afterEach(() => platform.network.setConnected(false));

  test('returns a created item with exactly the fields of the app', async () => {
    const { updatedAt, ...item } = await pullItem();

    expect({ ...item, updatedAt: new Date(updatedAt).toISOString(), syncState: 'synced' }).toEqual(
      buildItem({ id: itemId, ownerId: account.userId, updatedAt: CREATED_AT }),
    );
  });

  test('returns nothing after the latest cursor', async () => {
    const { cursor } = await pull();

    expect(await pull(cursor)).toEqual({ items: [], removedIds: [], cursor, hasMore: false });
  });

  test('counts the items of a pull without a cursor', async () => {
    expect((await sdk.pullChanges()).headers['x-total-count']).toBe('1');
  });

  test('sends its time', async () => {
    const { headers } = await sdk.pullChanges();

    expect(Date.parse(headers.date)).toBeGreaterThan(Date.parse(LATER));
  });

  test('keeps the latest write of each field', async () => {
    await push(buildChange({ name: 'Later' }, LATER), buildChange({ name: 'Earlier', notes: 'Earlier' }, EARLIER));

    expect(await pullItem()).toMatchObject({ name: 'Later', notes: 'Earlier' });
  });

  test('gives a tie to the later arrival', async () => {
    await push(buildChange({ name: 'First' }), buildChange({ name: 'Second' }));

    expect((await pullItem()).name).toBe('Second');
  });

  test('clamps a future timestamp', async () => {
    await push(buildChange({ name: 'Future' }, '2999-01-01T00:00:00.000Z'));

    expect(new Date((await pullItem()).updatedAt).getUTCFullYear()).toBeLessThan(2999);
  });

  test('answers a replay as applied and changes nothing', async () => {
    const change = buildChange({ name: 'First' });
    await push(change, buildChange({ name: 'Second' }));

    expect(await push(change)).toEqual([{ id: change.id, status: 'applied', code: null, message: null }]);
    expect((await pullItem()).name).toBe('Second');
  });

  test('returns the item again after a change that lost', async () => {
    await push(buildChange({ name: 'Later' }, LATER));
    const { cursor } = await pull();

    await push(buildChange({ name: 'Earlier' }, EARLIER));

    expect((await pull(cursor)).items).toMatchObject([{ name: 'Later' }]);
  });

  test('rejects an invalid change by itself', async () => {
    expect(await push(buildChange({ reminderDays: 61 }), buildChange({ name: 'Valid' }))).toMatchObject([
      { status: 'rejected', code: 'invalid_change', message: expect.stringMatching(/reminderDays.*60/) },
      { status: 'applied' },
    ]);
  });

  test('rejects an edit of an unknown item', async () => {
    const change = { ...buildChange({ name: 'Unknown' }), itemId: platform.ids.createId() };

    expect(await push(change)).toMatchObject([{ status: 'rejected', code: 'item_not_found' }]);
  });

  test('rejects a share with a group that the user is not in', async () => {
    const share = { visibility: 'family', groupId: platform.ids.createId(), previousVisibilityChangeId: null } as const;

    expect(await push(buildChange(share))).toMatchObject([{ status: 'rejected', code: 'share_outdated' }]);
  });

  test('applies a switch to private whatever its timestamp', async () => {
    const change = buildChange({ visibility: 'private' }, '2000-01-01T00:00:00.000Z');

    await push(change);

    expect((await pullItem()).visibilityChangeId).toBe(change.id);
  });

  test('keeps an edited item deleted', async () => {
    await push(buildChange({ deleted: true }, EARLIER), buildChange({ name: 'Edited' }, LATER));

    expect(await pullItem()).toMatchObject({ name: 'Edited', deleted: true, deletedAt: expect.any(String) });
  });

  test('omits default values', async () => {
    expect(
      Object.keys((await pull()).items[0]!)
        .sort()
        .join(' '),
    ).toBe('amountMinor category currency cycle id initialTimestamp kind name nextDate ownerId updatedAt');
  });

  test('gives the timestamp of each later write, a removed key included', async () => {
    await push(
      buildChange({ notes: 'Keys', charges: { '2027-02-15': PAID } }, EARLIER),
      buildChange({ charges: { '2027-02-15': null } }, LATER),
    );

    expect(parsePulledItem((await pull()).items[0]!).timestamps).toEqual({
      initial: Date.parse(CREATED_AT),
      byPath: { notes: Date.parse(EARLIER), 'charges.2027-02-15': Date.parse(LATER) },
    });
  });

  test('keeps the latest write of each key of a map', async () => {
    await push(
      buildChange({ pauses: { '2027-03-01': null, '2027-05-01': '2027-05-31' } }, LATER),
      buildChange({ pauses: { '2027-03-01': '2027-03-31', '2027-07-01': '2027-07-31' } }, EARLIER),
    );

    expect((await pullItem()).pauses).toEqual({ '2027-05-01': '2027-05-31', '2027-07-01': '2027-07-31' });
  });

  test.each([
    ['after', [PAID, EARLIER], [ASSUMED, LATER]],
    ['before', [ASSUMED, LATER], [PAID, EARLIER]],
  ] as const)('prefers a recorded charge to a later assumed one that arrives %s it', async (_order, ...writes) => {
    await push(...writes.map(([charge, time]) => buildChange({ charges: { '2027-02-15': charge } }, time)));

    expect((await pullItem()).charges).toMatchObject({ '2027-02-15': { source: 'user' } });
  });

  test.each([
    ['1.0', 'update_required'],
    ['99.0', 'server_outdated'],
  ])('answers version %s with %s', async (version, code) => {
    const request = sdk.pullChanges({ headers: { 'Foredue-Api-Version': version } });

    await expect(request).rejects.toMatchObject({ status: 426, code });
  });

  test('refuses a cursor beyond the latest revision', async () => {
    await expect(pull(`${(await pull()).cursor}9`)).rejects.toMatchObject({ code: 'cursor_epoch_mismatch' });
  });

  test("refuses another epoch's cursor", async () => {
    await expect(pull('abc.1')).rejects.toMatchObject({ status: 409, code: 'cursor_epoch_mismatch' });
  });

  test('refuses an unknown token', async () => {
    await expect(sdk.pullChanges({ auth: 'unknown' })).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
  });

  test('announces a push on the event socket', async () => {
    const socket = openSocket(account.token);
    expect(await socket.readNext()).toEqual({ type: 'ready' });

    await push(buildChange({ name: 'Edited' }));

    expect(await socket.readNext()).toEqual({ type: 'changed' });
  });

  test('answers a ping', async () => {
    const socket = openSocket(account.token);
    await socket.readNext();

    socket.send('ping');

    expect(await socket.readNext()).toEqual({ type: 'pong' });
  });

  test('closes the event socket of an unknown token', async () => {
    expect(await openSocket('unknown').readNext()).toEqual({ code: 4401, reason: 'invalid_token' });
  });
});
