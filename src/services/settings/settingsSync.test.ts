import type { LocalePreferences } from '@/platform/locale/types';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createFakeLocale } from '../../../dev/fakes/locale';
import { createInMemoryServer, type InMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { createSyncDevice, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createJsonStore } from '../storage/jsonStore';
import { createSettingsService } from './settingsService';
import { createSettingsSync } from './settingsSync';

let server: InMemoryServer;

beforeEach(() => {
  server = createInMemoryServer();
});

async function createPhone(preferences: Partial<LocalePreferences> = {}) {
  const device = await createSyncDevice(server, server.account);
  const settings = createSettingsService({
    platform: { locale: createFakeLocale(preferences) },
    jsonStore: createJsonStore(createFakePlatform()),
  });
  const getUser = async () => (await device.api.sdk.getCurrentUser()).data;
  const account = { refreshUser: getUser };
  const settingsSync = createSettingsSync({ ...device, account, settings });
  await settingsSync.start();
  return {
    ...device,
    account,
    settings,
    settingsSync,
    getState: settings.store.getState,
    getUser,
  };
}

test("carries a setting to the user's other phone", async () => {
  const [first, second] = [await createPhone(), await createPhone()];
  await first.settings.update({ notifyHour: 20, languageOverride: 'pl' });

  await synchronizeInOrder(first, second);

  expect(second.getState()).toMatchObject({ notifyHour: 20, localizer: { language: 'pl' } });
});

test('merges different settings that two phones changed', async () => {
  const [first, second] = [await createPhone(), await createPhone()];
  await first.settings.update({ theme: 'dark' });
  await second.settings.update({ defaultCurrency: 'PLN' });

  await synchronizeInOrder(first, second, first);

  expect(first.getState()).toMatchObject({ theme: 'dark', defaultCurrency: 'PLN' });
});

test('merges mutes item by item', async () => {
  const [first, second] = [await createPhone(), await createPhone()];
  await first.settings.update({ mutedItemIds: ['gym', 'rent'] });
  await synchronizeInOrder(first, second);
  await first.settings.update({ mutedItemIds: ['rent', 'phone'] });
  await second.settings.update({ mutedItemIds: ['gym', 'car'] });

  await synchronizeInOrder(first, second, first);

  expect(first.getState().mutedItemIds).toEqual(['phone', 'car']);
});

test('lets each phone follow its own language without an override', async () => {
  const [first, second] = [
    await createPhone({ languageTags: ['de-DE'] }),
    await createPhone({ languageTags: ['fr-FR'] }),
  ];

  await synchronizeInOrder(first, second, first);

  expect([first.getState().localizer.language, second.getState().localizer.language]).toEqual(['de', 'fr']);
});

test('sets the mail language only when it changes on a phone', async () => {
  const [first, second] = [
    await createPhone({ languageTags: ['de-DE'] }),
    await createPhone({ languageTags: ['fr-FR'] }),
  ];

  await synchronizeInOrder(first, second, first);

  expect((await first.getUser()).locale).toBe('fr');
});

test("gives the account its first phone's currency", async () => {
  const [first, second] = [await createPhone({ currency: 'CZK' }), await createPhone({ currency: 'GBP' })];
  await first.api.sdk.updateCurrentUser({ body: { defaultCurrency: null } });

  await synchronizeInOrder(first, second);

  expect(second.getState().defaultCurrency).toBe('CZK');
});

test('keeps a setting that changes again while it is being sent', async () => {
  const phone = await createPhone();
  await phone.settings.update({ theme: 'dark' });
  phone.platform.network.interceptNextRequest('/users/me', (sendPull) => {
    phone.platform.network.interceptNextRequest('/users/me', async (sendPush) => {
      await phone.settings.update({ theme: 'system' });
      return sendPush();
    });
    return sendPull();
  });

  await synchronizeInOrder(phone, phone);

  expect((await phone.getUser()).theme).toBe('system');
});

test('makes no settings request for the sync of an item', async () => {
  const phone = await createPhone();
  await synchronizeInOrder(phone);
  phone.platform.network.requests.length = 0;

  await phone.sync.synchronize('localChange');

  expect(phone.platform.network.requests.filter((request) => request.includes('/users/me'))).toEqual([]);
});

test('sends its settings again to a server that was restored from a backup', async () => {
  const phone = await createPhone();
  const backup = server.createBackup();
  await phone.settings.update({ notifyHour: 20 });
  await synchronizeInOrder(phone);
  server.restoreBackup(backup);
  await phone.api.sdk.updateCurrentUser({ body: { notifyHour: 9 } });

  await synchronizeInOrder(phone);

  expect((await phone.getUser()).notifyHour).toBe(20);
});

test.each([
  ['none', { theme: 'dark', notifyHour: 20 }],
  ['synced', { theme: 'system', notifyHour: 20 }],
  ['all', { theme: 'system', notifyHour: 9 }],
] as const)('keeps what the erasure scope %s allows', async (scope, expectedState) => {
  const phone = await createPhone();
  await phone.settings.update({ theme: 'dark' });
  await synchronizeInOrder(phone);
  await phone.settings.update({ notifyHour: 20 });

  await phone.settingsSync.stop();
  await phone.settingsSync.clearData(scope);

  expect(phone.getState()).toMatchObject(expectedState);
});

test("does not hand one user's unsent settings to the next user", async () => {
  const phone = await createPhone();
  await phone.settings.update({ notifyHour: 20 });
  await phone.settingsSync.stop();

  await createSettingsSync({ ...phone, userId: 'another-user' }).start();

  expect(phone.getState().notifyHour).toBe(9);
});

test("keeps one user's unsent settings while another user is signed in", async () => {
  const phone = await createPhone();
  await phone.settings.update({ theme: 'dark', mutedItemIds: ['gym'] });
  await phone.settingsSync.stop();
  const otherSettingsSync = createSettingsSync({ ...phone, userId: 'another-user' });
  await otherSettingsSync.start();
  await phone.settings.update({ theme: 'light' });
  await otherSettingsSync.stop();

  await phone.settingsSync.start();
  await synchronizeInOrder(phone);

  expect(await phone.getUser()).toMatchObject({ theme: 'dark', mutedItemIds: ['gym'] });
});

test("keeps the settings when another user's erasure finishes", async () => {
  const phone = await createPhone();
  await phone.settings.update({ notifyHour: 20 });

  await createSettingsSync({ ...phone, userId: 'another-user' }).clearData('all');

  expect(phone.getState().notifyHour).toBe(20);
});
