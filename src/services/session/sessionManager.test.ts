import type { ErrorCode } from '@/api/generated';
import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer, type InMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import type { SessionState } from './sessionManager';

let server: InMemoryServer;
let device: TestDevice;

const getSessionState = (): SessionState => device.services.session.store.getState();

async function listItemNames(): Promise<string[]> {
  return (await device.userServices.items.listItems()).map((item) => item.name).sort();
}

/** Leaves "Rent" synced and "Gym" queued. */
async function createSyncedAndUnsentItems(): Promise<void> {
  await device.userServices.items.createItem(buildItem({ name: 'Rent', nextDate: '2099-01-01' }));
  await device.userServices.sync.synchronize();
  device.platform.network.setConnected(false);
  await device.userServices.items.createItem(buildItem({ name: 'Gym' }));
}

async function reconnectWithRefusal(code: ErrorCode): Promise<void> {
  server.refuseToken(code);
  device.platform.network.setConnected(true);
  await device.userServices.sync.synchronize();
  await device.services.session.restore();
  server.refuseToken(null);
}

/** Opens the user's database again without pulling anything into it. */
async function signInOffline(user: SessionState['user']): Promise<void> {
  device.platform.network.setConnected(false);
  await device.services.session.startSession({ token: server.account.token, user: user! });
}

beforeEach(async () => {
  server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
});

afterEach(async () => {
  await device.close();
  jest.restoreAllMocks();
});

describe('launch', () => {
  test('opens the items without a connection', async () => {
    await createSyncedAndUnsentItems();

    await device.restart();

    expect(await listItemNames()).toEqual(['Gym', 'Rent']);
  });

  test('opens one database when the UI and the background task restore together', async () => {
    const { session } = device.services;
    await session.suspendSession();
    const openDatabase = jest.spyOn(device.platform.sqlite, 'openDatabase');

    await Promise.all([session.restore(), session.restore()]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  test('drops a token that outlived an uninstall', async () => {
    await device.platform.keyValueStore.removeItem('sessionUser');

    await device.restart();

    expect(getSessionState().status).toBe('signedOut');
    expect(device.platform.secureStore.entries.size).toBe(0);
  });

  test('is signed out after a backup is restored to a phone without the token', async () => {
    device.platform.secureStore.entries.clear();

    await device.restart();

    expect(getSessionState().status).toBe('signedOut');
  });

  test('keeps the session when the keychain is locked', async () => {
    device.platform.secureStore.setLocked(true);
    await device.restart();
    expect(getSessionState().status).toBe('failed');

    device.platform.secureStore.setLocked(false);
    await device.services.session.restore();

    expect(getSessionState().status).toBe('signedIn');
  });

  test('reports a database that does not open', async () => {
    jest.spyOn(device.platform.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('database or disk is full'));

    await device.restart();

    expect(getSessionState()).toMatchObject({ status: 'failed', userServices: null, error: { code: 'storage_full' } });
  });
});

test("a half-stored sign-in does not open the previous user's database with the new token", async () => {
  const { user } = getSessionState();
  device.platform.keyValueStore.setFull(true);
  const credentials = { token: 'token-of-another-user', user: { ...user!, id: 'another-user' } };
  await expect(device.services.session.startSession(credentials)).rejects.toThrow('disk is full');
  device.platform.keyValueStore.setFull(false);

  await device.restart();

  expect(getSessionState().status).toBe('signedOut');
});

describe('a 401', () => {
  beforeEach(createSyncedAndUnsentItems);

  test('signs the user out', async () => {
    await reconnectWithRefusal('session_expired');

    expect(getSessionState()).toMatchObject({ status: 'signedOut', signOutReason: 'expired', user: null });
  });

  test('after a restore of the server keeps its reason across a restart', async () => {
    await reconnectWithRefusal('server_restored');

    await device.restart();

    expect(getSessionState().signOutReason).toBe('serverRestored');
  });

  test('cancels the reminders', async () => {
    await device.userServices.sync.synchronize();
    expect(device.platform.notifications.listPending()).not.toEqual([]);

    await reconnectWithRefusal('session_expired');

    expect(device.platform.notifications.listPending()).toEqual([]);
  });

  test('keeps every item when the session has expired', async () => {
    const { user } = getSessionState();
    await reconnectWithRefusal('session_expired');

    await signInOffline(user);

    expect(await listItemNames()).toEqual(['Gym', 'Rent']);
  });

  test('keeps only unsent work when the session is revoked', async () => {
    const { user } = getSessionState();
    await reconnectWithRefusal('session_revoked');

    await signInOffline(user);

    expect(await listItemNames()).toEqual(['Gym']);
  });

  test.each(['session_expired', 'session_revoked'] as const)(
    "with %s leaves queued changes for the same user's next sign-in",
    async (code) => {
      await reconnectWithRefusal(code);

      await device.signIn(server.account);

      expect(server.listItems().map((item) => item.name)).toEqual(['Rent', 'Gym']);
    },
  );

  test('neither shows nor sends the queued changes to another user', async () => {
    await reconnectWithRefusal('session_expired');
    const otherUserServer = createInMemoryServer();
    device.platform.network.setTransport(otherUserServer.transport);

    await device.signIn(otherUserServer.account);

    expect(await listItemNames()).toEqual([]);
    expect(otherUserServer.listItems()).toEqual([]);
  });
});

describe('sign-out', () => {
  beforeEach(createSyncedAndUnsentItems);

  test('counts the changes that it cannot send', async () => {
    expect(await device.userServices.account.sendUnsentWork()).toEqual({ changeCount: 1, pdfCount: 0 });
  });

  test('counts a setting that it cannot send', async () => {
    await device.services.settings.update({ notifyHour: 20 });

    expect(await device.userServices.account.sendUnsentWork()).toEqual({ changeCount: 2, pdfCount: 0 });
  });

  test('first sends the queued changes', async () => {
    device.platform.network.setConnected(true);

    expect(await device.userServices.account.sendUnsentWork()).toBeNull();
  });

  test('erases every item, also without a connection', async () => {
    const { user } = getSessionState();

    await device.userServices.account.signOut();

    await signInOffline(user);
    expect(await listItemNames()).toEqual([]);
  });

  test('lasts through a restart', async () => {
    await device.userServices.account.signOut();

    await device.restart();

    expect(getSessionState().status).toBe('signedOut');
  });

  test('lasts through a restart when the profile cannot be removed', async () => {
    const removeItem = jest.spyOn(device.platform.keyValueStore, 'removeItem');
    removeItem.mockRejectedValue(new Error('disk I/O error'));
    await device.userServices.account.signOut();
    removeItem.mockRestore();

    await device.restart();

    expect(getSessionState().status).toBe('signedOut');
  });

  test('finishes an interrupted erasure at the next launch', async () => {
    const deleteDatabase = jest.spyOn(device.platform.sqlite, 'deleteDatabase');
    deleteDatabase.mockRejectedValueOnce(new Error('disk I/O error'));
    await device.userServices.account.signOut();

    await device.restart();

    expect(deleteDatabase).toHaveBeenCalledTimes(2);
  });

  test("does not let an erasure that keeps failing take a later session's work", async () => {
    const { user } = getSessionState();
    const deleteDatabase = jest.spyOn(device.platform.sqlite, 'deleteDatabase');
    deleteDatabase.mockRejectedValue(new Error('disk I/O error'));
    await device.userServices.account.signOut();
    await signInOffline(user);
    await device.userServices.items.createItem(buildItem({ name: 'Loan' }));
    deleteDatabase.mockRestore();

    await device.restart();

    expect(await listItemNames()).toContain('Loan');
  });
});
