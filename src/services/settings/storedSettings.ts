import isEqual from 'fast-deep-equal';
import { z } from 'zod/v3';

import { zEmailReminders } from '@/api/generated/zod.gen';
import { LANGUAGES } from '@/i18n/languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The settings that belong to the account, and so reach each of its phones. */
export const userSettingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  languageOverride: z.enum(LANGUAGES).nullable(),
  /** Null until the account's first phone reports its region's currency. */
  defaultCurrency: z.string().nullable(),
  notifyHour: z.number(),
  mutedItemIds: z.array(z.string()),
  /** The items of which the user wants reminders although another member is responsible. */
  followedItemIds: z.array(z.string()),
  emailReminders: zEmailReminders,
  weeklySummary: z.boolean(),
  defaultVisibility: z.enum(['private', 'family']),
  /** The sender's address in the last cancellation letter. */
  postalAddress: z.string().nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const ITEM_ID_LIST_NAMES = ['mutedItemIds', 'followedItemIds'] as const;

const storedSettingsSchema = z.object({
  /** The values that the server last confirmed. */
  syncedValues: userSettingsSchema,
  pendingChanges: userSettingsSchema.partial(),
  /** The interface language that this phone last gave the server, which writes mail in it. */
  reportedLanguage: z.enum(LANGUAGES).nullable(),
});
export type StoredSettings = z.infer<typeof storedSettingsSchema>;

export const DEFAULT_STORED_SETTINGS: StoredSettings = {
  syncedValues: {
    theme: 'system',
    languageOverride: null,
    defaultCurrency: null,
    notifyHour: 9,
    mutedItemIds: [],
    followedItemIds: [],
    emailReminders: 'fallback',
    weeklySummary: false,
    defaultVisibility: 'private',
    postalAddress: null,
  },
  pendingChanges: {},
  reportedLanguage: null,
};

const partialSettingsSchema = storedSettingsSchema.extend({ syncedValues: userSettingsSchema.partial() });

/** A setting that was added after the record was stored gets its default. */
export function parseStoredSettings(value: unknown): StoredSettings {
  const stored = partialSettingsSchema.safeParse(value).data ?? DEFAULT_STORED_SETTINGS;
  return { ...stored, syncedValues: { ...DEFAULT_STORED_SETTINGS.syncedValues, ...stored.syncedValues } };
}

export function getSettingValues({ syncedValues, pendingChanges }: StoredSettings): UserSettings {
  return { ...syncedValues, ...pendingChanges };
}

/** Returns the settings that differ from their defaults. */
export function pickChosenSettings(values: UserSettings): Partial<UserSettings> {
  const defaults: Record<string, unknown> = DEFAULT_STORED_SETTINGS.syncedValues;
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => !isEqual(value, defaults[name])));
}

/** Takes the server's values and keeps pending changes on top. Lists of ids merge item by item. */
export function mergeServerValues(stored: StoredSettings, serverValues: UserSettings): StoredSettings {
  const pendingChanges = { ...stored.pendingChanges };
  for (const name of ITEM_ID_LIST_NAMES) {
    const pendingIds = pendingChanges[name];
    if (!pendingIds) continue;
    const previousIds = new Set(stored.syncedValues[name]);
    const localIds = new Set(pendingIds);
    const keptIds = serverValues[name].filter((id) => localIds.has(id) || !previousIds.has(id));
    const addedIds = pendingIds.filter((id) => !previousIds.has(id));
    pendingChanges[name] = [...new Set([...keptIds, ...addedIds])];
  }
  return { ...stored, syncedValues: serverValues, pendingChanges };
}

/** Marks `sentChanges` as synced. A setting that changed again during the request stays pending. */
export function acknowledgeChanges(stored: StoredSettings, sentChanges: Partial<UserSettings>): StoredSettings {
  const unsentEntries = Object.entries(stored.pendingChanges).filter(
    ([key, value]) => value !== sentChanges[key as keyof UserSettings],
  );
  return {
    ...stored,
    syncedValues: { ...stored.syncedValues, ...sentChanges },
    pendingChanges: Object.fromEntries(unsentEntries),
  };
}
