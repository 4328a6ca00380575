import type { Locale, LocalePreferences } from '@/platform/locale/types';

export interface FakeLocale extends Locale {
  /** Changes the device's settings while the app runs, for example `{ languageTags: ['de-DE'] }`. */
  setPreferences(changes: Partial<LocalePreferences>): void;
}

export function createFakeLocale(initialPreferences: Partial<LocalePreferences> = {}): FakeLocale {
  const listeners = new Set<() => void>();
  let preferences: LocalePreferences = {
    languageTags: ['en-GB'],
    currency: 'EUR',
    regionCode: 'GB',
    firstWeekday: 1,
    ...initialPreferences,
  };

  return {
    getPreferences: () => preferences,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPreferences(changes) {
      preferences = { ...preferences, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
