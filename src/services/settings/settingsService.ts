import mitt, { type Emitter } from 'mitt';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CURRENCY_CODES } from '@/domain/money';
import { type Language, resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import type { Locale, LocalePreferences } from '@/platform/locale/types';

import type { JsonStore } from '../storage/jsonStore';
import {
  DEFAULT_STORED_SETTINGS,
  ITEM_ID_LIST_NAMES,
  getSettingValues,
  type StoredSettings,
  parseStoredSettings,
  type UserSettings,
} from './storedSettings';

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
  /** Apart from `store`, so that an acknowledgement does not redraw every screen. */
  unsentStore: StoreApi<{ unsentCount: number }>;
  /** `updated` follows each call of `update`. */
  events: Emitter<{ updated: undefined }>;
  /** Loads the user's settings. They stay in effect after the session ends, unless they are erased. */
  selectUser(userId: string): Promise<void>;
  readUserSettings(userId: string): Promise<StoredSettings>;
  /** Erases the user's settings, except `keptChanges`. */
  eraseUserSettings(userId: string, keptChanges?: Partial<UserSettings>): Promise<void>;
  /** Applies `changes` at once, and resolves when they are stored on the phone. */
  update(changes: Partial<UserSettings>): Promise<void>;
  getLocalizer(): Localizer;
  /** The stored record, which `createSettingsSync` reconciles with the server. */
  getStored(): StoredSettings;
  setStored(stored: StoredSettings): Promise<void>;
}

interface Dependencies {
  platform: { locale: Locale };
  jsonStore: JsonStore;
}

function getRegionCurrency({ currency }: LocalePreferences): string {
  return currency !== null && CURRENCY_CODES.includes(currency) ? currency : FALLBACK_CURRENCY;
}

const getStorageKey = (userId: string): string => `settings:${userId}`;

export function createSettingsService({ platform, jsonStore }: Dependencies): SettingsService {
  let selectedUserId: string | null = null;
  let stored = DEFAULT_STORED_SETTINGS;
  let cachedLocalizer: { key: string; localizer: Localizer } | undefined;

  function resolveLocalizer({ languageTags, firstWeekday }: LocalePreferences, override: Language | null): Localizer {
    const options = { ...resolveLocale(languageTags, override), firstWeekday };
    const key = JSON.stringify(options);
    if (cachedLocalizer?.key !== key) cachedLocalizer = { key, localizer: createLocalizer(options) };
    return cachedLocalizer.localizer;
  }

  function deriveState(): SettingsState {
    const preferences = platform.locale.getPreferences();
    const values = getSettingValues(stored);
    return {
      ...values,
      defaultCurrency: values.defaultCurrency ?? getRegionCurrency(preferences),
      deviceLanguage: resolveLocale(preferences.languageTags, null).language,
      localizer: resolveLocalizer(preferences, values.languageOverride),
    };
  }

  const store = createStore<SettingsState>(deriveState);
  const unsentStore = createStore(() => ({ unsentCount: 0 }));
  const events = mitt<{ updated: undefined }>();

  // Subscribers reschedule reminders and redraw every screen, so an equal state is not published.
  function publishState(): void {
    const previousState = store.getState();
    const state = deriveState();
    for (const name of ITEM_ID_LIST_NAMES) {
      if (shallow(state[name], previousState[name])) state[name] = previousState[name];
    }
    if (!shallow(state, previousState)) store.setState(state);
    unsentStore.setState({ unsentCount: Object.keys(stored.pendingChanges).length });
  }

  async function setStored(value: StoredSettings): Promise<void> {
    stored = value;
    publishState();
    if (selectedUserId !== null) await jsonStore.write(getStorageKey(selectedUserId), stored);
  }

  async function readUserSettings(userId: string): Promise<StoredSettings> {
    return parseStoredSettings(await jsonStore.read(getStorageKey(userId)));
  }

  platform.locale.subscribe(publishState);

  return {
    store,
    unsentStore,
    events,
    readUserSettings,
    async selectUser(userId) {
      stored = await readUserSettings(userId);
      selectedUserId = userId;
      publishState();
    },
    async eraseUserSettings(userId, keptChanges) {
      const key = getStorageKey(userId);
      const remainder = { ...DEFAULT_STORED_SETTINGS, pendingChanges: keptChanges ?? {} };
      await (keptChanges ? jsonStore.write(key, remainder) : jsonStore.remove(key));
      if (userId !== selectedUserId) return;
      stored = remainder;
      publishState();
    },
    async update(changes) {
      await setStored({ ...stored, pendingChanges: { ...stored.pendingChanges, ...changes } });
      events.emit('updated');
    },
    getLocalizer: () => store.getState().localizer,
    getStored: () => stored,
    setStored,
  };
}
