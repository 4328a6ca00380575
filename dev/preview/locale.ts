import { createFakeLocale, type FakeLocale } from '../fakes/locale';

/** A browser names its languages but no currency, so the fake's currency stays. */
export function createPreviewLocale(): FakeLocale {
  return createFakeLocale({
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).region ?? null,
  });
}
