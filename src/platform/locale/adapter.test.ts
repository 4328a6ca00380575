import { getCalendars, getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import { createLocaleAdapter } from './adapter';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function setDevice(firstWeekday: number | null): void {
  (getLocales as jest.Mock).mockReturnValue([
    { languageTag: 'sk-CZ', currencyCode: 'CZK', regionCode: 'CZ' },
    { languageTag: 'en-US', currencyCode: 'USD' },
  ]);
  (getCalendars as jest.Mock).mockReturnValue([{ firstWeekday }]);
}

test("reports every language, the first one's currency and region, and Sunday as 0", () => {
  setDevice(1);

  expect(createLocaleAdapter().getPreferences()).toEqual({
    languageTags: ['sk-CZ', 'en-US'],
    currency: 'CZK',
    regionCode: 'CZ',
    firstWeekday: 0,
  });
});

test('starts the week on Monday when the device does not say', () => {
  setDevice(null);

  expect(createLocaleAdapter().getPreferences().firstWeekday).toBe(1);
});

test('notifies only when the app returns to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createLocaleAdapter().subscribe(listener);

  for (const state of ['inactive', 'background', 'active'] as AppStateStatus[])
    addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(1);
});
