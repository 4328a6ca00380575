export const LANGUAGES = ['en', 'cs', 'de', 'fr', 'es', 'pl', 'zh', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  cs: 'Čeština',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pl: 'Polski',
  zh: '简体中文',
  hi: 'हिन्दी',
};

export interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag that formats dates and numbers. */
  locale: string;
}

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** Chooses `override`, else the first supported entry of `deviceLanguageTags`, else English. */
export function resolveLocale(deviceLanguageTags: readonly string[], override: Language | null): ResolvedLocale {
  const language = override ?? deviceLanguageTags.map(findLanguage).find(Boolean) ?? 'en';
  // The catalogue is Simplified Chinese, and another region would format dates in Traditional characters.
  if (language === 'zh') return { language, locale: 'zh-CN' };

  const languageTag = deviceLanguageTags.find((tag) => findLanguage(tag) === language) ?? deviceLanguageTags[0];
  const region = languageTag?.split('-').find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return { language, locale: region ? `${language}-${region}` : language };
}
