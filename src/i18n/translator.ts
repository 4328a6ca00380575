import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { cs, de, en, es, fr, hi, pl, zh } from 'make-plural/cardinals';

import { CATALOGUES, type TranslationKey } from './catalogues';
import type { Language } from './languages';

export type TranslationValues = Record<string, string | number>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

const PLURAL_RULES: Record<Language, (count: number | string) => string> = { en, cs, de, fr, es, pl, zh, hi };

export function createTranslator(language: Language, formatNumber: (value: number) => string): Translate {
  const i18n = new I18n(
    { en: CATALOGUES.en, [language]: CATALOGUES[language] },
    { locale: language, enableFallback: true },
  );
  i18n.pluralization.register(language, createPluralizer({ pluralizer: PLURAL_RULES[language], includeZero: false }));
  // The default replaces placeholders one after another, so it would also expand a placeholder in a user's text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
      name === 'count' ? formatNumber(Number(values.count)) : String(values[name]),
    );
  return (key, values) => i18n.t(key, values);
}
