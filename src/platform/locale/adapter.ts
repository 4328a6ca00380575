import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Locale } from './types';

export function createLocaleAdapter(): Locale {
  return {
    getPreferences() {
      const locales = getLocales();
      const [calendar] = getCalendars();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        currency: locales[0].currencyCode,
        regionCode: locales[0].regionCode,
        firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
    // expo-localization reports changes only to React hooks, and the preferences change only in the system settings.
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
