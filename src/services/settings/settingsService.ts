import mitt, { type Emitter } from 'mitt';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CURRENCY_CODES } from '@/domain/money';
import { type Language, resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import type { KeyValueStore } from '@/platform/keyValueStore/types';
import type { Locale, LocalePreferences } from '@/platform/locale/types';

import {
  DEFAULT_STORED_SETTINGS,
  type StoredSettings,
  storedSettingsSchema,
  type UserSettings,
} from './storedSettings';

const STORAGE_KEY = 'settings';
const FALLBACK_CURRENCY = 'EUR';

export interface SettingsState extends UserSettings {
  defaultCurrency: string;
  /** The language that this phone shows without an override. */
  deviceLanguage: Language;
  /** Keeps its identity until the language, the locale or the first weekday changes. */
  localizer: Localizer;
}

export interface SettingsService {
  store: StoreApi<SettingsState>;
  /** `updated` follows each call of `update`. */
  events: Emitter<{ updated: undefined }>;
  /** Applies `changes` at once, and resolves when they are stored on the phone. */
  update(changes: Partial<UserSettings>): Promise<void>;
  getLocalizer(): Localizer;
  /** The stored record, which `createSettingsSync` reconciles with the server. */
  getStored(): StoredSettings;
  setStored(stored: StoredSettings): Promise<void>;
}

interface Dependencies {
  platform: { keyValueStore: KeyValueStore; locale: Locale };
}

function getRegionCurrency({ currency }: LocalePreferences): string {
  return currency !== null && CURRENCY_CODES.includes(currency) ? currency : FALLBACK_CURRENCY;
}

async function readStoredSettings(keyValueStore: KeyValueStore): Promise<StoredSettings> {
  const json = await keyValueStore.getItem(STORAGE_KEY);
  return storedSettingsSchema.safeParse(JSON.parse(json ?? 'null')).data ?? DEFAULT_STORED_SETTINGS;
}

/** Resolves once the stored settings are loaded, so that the first frame has the right theme and language. */
export async function createSettingsService({ platform }: Dependencies): Promise<SettingsService> {
  let stored = await readStoredSettings(platform.keyValueStore);
  let cachedLocalizer: { key: string; localizer: Localizer } | undefined;

  function resolveLocalizer({ languageTags, firstWeekday }: LocalePreferences, override: Language | null): Localizer {
    const options = { ...resolveLocale(languageTags, override), firstWeekday };
    const key = JSON.stringify(options);
    if (cachedLocalizer?.key !== key) cachedLocalizer = { key, localizer: createLocalizer(options) };
    return cachedLocalizer.localizer;
  }

  function deriveState(): SettingsState {
    const preferences = platform.locale.getPreferences();
    const values = { ...stored.syncedValues, ...stored.pendingChanges };
    return {
      ...values,
      defaultCurrency: values.defaultCurrency ?? getRegionCurrency(preferences),
      deviceLanguage: resolveLocale(preferences.languageTags, null).language,
      localizer: resolveLocalizer(preferences, values.languageOverride),
    };
  }

  const store = createStore<SettingsState>(deriveState);
  const events = mitt<{ updated: undefined }>();

  // Subscribers reschedule reminders and redraw every screen, so an equal state is not published.
  function publishState(): void {
    const previousState = store.getState();
    const state = deriveState();
    if (shallow(state.mutedItemIds, previousState.mutedItemIds)) state.mutedItemIds = previousState.mutedItemIds;
    if (!shallow(state, previousState)) store.setState(state);
  }

  async function setStored(value: StoredSettings): Promise<void> {
    stored = value;
    publishState();
    await platform.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(stored));
  }

  platform.locale.subscribe(publishState);

  return {
    store,
    events,
    async update(changes) {
      await setStored({ ...stored, pendingChanges: { ...stored.pendingChanges, ...changes } });
      events.emit('updated');
    },
    getLocalizer: () => store.getState().localizer,
    getStored: () => stored,
    setStored,
  };
}
