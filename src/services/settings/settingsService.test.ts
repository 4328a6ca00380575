import type { LocalePreferences } from '@/platform/locale/types';
import type { Platform } from '@/platform/types';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createFakeLocale } from '../../../dev/fakes/locale';
import { createJsonStore } from '../storage/jsonStore';
import { createSettingsService, type SettingsService } from './settingsService';

async function launchService(platform: Platform): Promise<SettingsService> {
  const settings = createSettingsService({ platform, jsonStore: createJsonStore(platform) });
  await settings.selectUser('user-1');
  return settings;
}

async function createFixture(preferences: Partial<LocalePreferences> = {}) {
  const platform = { ...createFakePlatform(), locale: createFakeLocale(preferences) };
  return { platform, settings: await launchService(platform) };
}

test('starts with the system theme and reminders at 9', async () => {
  const { settings } = await createFixture();

  expect(settings.store.getState()).toMatchObject({ theme: 'system', languageOverride: null, notifyHour: 9 });
});

test("takes the first default currency from the device's region", async () => {
  const { settings } = await createFixture({ currency: 'CZK' });

  expect(settings.store.getState().defaultCurrency).toBe('CZK');
});

test('uses the euro when the region has no currency', async () => {
  const { settings } = await createFixture({ currency: null });

  expect(settings.store.getState().defaultCurrency).toBe('EUR');
});

test('follows a change of the device language', async () => {
  const { platform, settings } = await createFixture();

  platform.locale.setPreferences({ languageTags: ['sk-SK', 'cs-CZ'] });

  expect(settings.getLocalizer().language).toBe('cs');
});

test('applies a language override before it is stored', async () => {
  const { settings } = await createFixture({ languageTags: ['de-DE'] });

  void settings.update({ languageOverride: 'hi' });

  expect(settings.store.getState()).toMatchObject({ deviceLanguage: 'de', localizer: { language: 'hi' } });
});

test('keeps settings across a restart', async () => {
  const { platform, settings } = await createFixture();
  await settings.update({ theme: 'dark', notifyHour: 20 });

  const restartedSettings = await launchService(platform);

  expect(restartedSettings.store.getState()).toMatchObject({ theme: 'dark', notifyHour: 20 });
});

test('keeps the localizer when another setting changes', async () => {
  const { settings } = await createFixture();
  const localizer = settings.getLocalizer();

  await settings.update({ theme: 'dark' });

  expect(settings.getLocalizer()).toBe(localizer);
});

test('notifies no subscriber when the values stay equal', async () => {
  const { platform, settings } = await createFixture();
  const listener = jest.fn();
  settings.store.subscribe(listener);

  await settings.update({ mutedItemIds: [] });
  platform.locale.setPreferences({});

  expect(listener).not.toHaveBeenCalled();
});

test('rejects an update that cannot be stored', async () => {
  const { platform, settings } = await createFixture();
  platform.keyValueStore.setFull(true);

  await expect(settings.update({ theme: 'dark' })).rejects.toThrow('disk is full');
});
