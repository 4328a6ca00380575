import type { Language } from './languages';
import { cs } from './locales/cs';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { pl } from './locales/pl';
import { zh } from './locales/zh';

type PluralForm = 'one' | 'few' | 'many' | 'other';

/** The dotted path of each message in `Tree`. An object of plural forms is one message. */
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key
    : keyof Tree[Key] extends PluralForm
      ? Key
      : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = MessagePath<typeof en>;

export const CATALOGUES: Record<Language, object> = { en, cs, de, fr, es, pl, zh, hi };
