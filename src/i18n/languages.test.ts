import { resolveLocale } from './languages';

test('chooses the first supported language of the preference list', () => {
  expect(resolveLocale(['it-IT', 'de-CH', 'en-US'], null)).toEqual({ language: 'de', locale: 'de-CH' });
});

test('falls back to English with the region of the device', () => {
  expect(resolveLocale(['nl-NL'], null)).toEqual({ language: 'en', locale: 'en-NL' });
});

test('an override wins over the device', () => {
  expect(resolveLocale(['en-GB'], 'pl').language).toBe('pl');
});

test('formats Chinese in Simplified characters in any region', () => {
  expect(resolveLocale(['zh-Hant-TW'], null)).toEqual({ language: 'zh', locale: 'zh-CN' });
});

test('a tag without a region gives the bare language', () => {
  expect(resolveLocale(['fr'], null).locale).toBe('fr');
});
