import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

let device: TestDevice;

/** Stores the two values as release 1.0 wrote them, and launches the app offline. */
beforeEach(async () => {
  const server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
  await device.close();
  const { keyValueStore, network } = device.platform;
  const settings = {
    userId: server.account.userId,
    syncedValues: { theme: 'dark', languageOverride: null, defaultCurrency: 'CZK', notifyHour: 9, mutedItemIds: [] },
    pendingChanges: { notifyHour: 20 },
    reportedLanguage: 'en',
  };
  await keyValueStore.removeItem(`settings:${server.account.userId}`);
  await keyValueStore.setItem('settings', JSON.stringify(settings));
  await keyValueStore.setItem('isAppLockEnabled', 'true');
  network.setConnected(false);
  await device.restart();
});

afterEach(() => device.close());

test('the synced and the unsent settings are kept', () => {
  expect(device.services.settings.store.getState()).toMatchObject({ theme: 'dark', notifyHour: 20 });
});

test('the app lock stays on for its user', () => {
  expect(device.services.appLock.store.getState().isLocked).toBe(true);
});

test('another user does not inherit the app lock', async () => {
  const otherServer = createInMemoryServer();
  device.platform.network.setTransport(otherServer.transport);
  device.platform.network.setConnected(true);

  await device.signIn(otherServer.account);

  expect(device.services.appLock.store.getState().isEnabled).toBe(false);
});
