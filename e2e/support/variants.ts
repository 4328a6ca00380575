import type { ColorScheme, Phone, ScreenWidth } from './phone';

const LANGUAGE_TAGS = {
  en: 'en-GB',
  de: 'de-DE',
  hi: 'hi-IN',
  cs: 'cs-CZ',
  fr: 'fr-FR',
  es: 'es-ES',
  pl: 'pl-PL',
  zh: 'zh-CN',
};

export interface Variant {
  language: keyof typeof LANGUAGE_TAGS;
  colorScheme: ColorScheme;
  width: ScreenWidth;
}

/** Scenes drive the app in this variant. */
export const DEFAULT_VARIANT: Variant = { language: 'en', colorScheme: 'light', width: 390 };

/** Both themes, and the longest words on the smallest screen. */
export const ACCESSIBILITY_VARIANTS: Variant[] = [DEFAULT_VARIANT, { language: 'de', colorScheme: 'dark', width: 320 }];

export function listScreenshotVariants(isMainScreen: boolean): Variant[] {
  const commonVariants = (['en', 'de', 'hi'] as const).flatMap((language) =>
    ([390, 320] as const).flatMap((width) =>
      (['light', 'dark'] as const).map((colorScheme) => ({ language, colorScheme, width })),
    ),
  );
  const otherLanguageVariants = (['cs', 'fr', 'es', 'pl', 'zh'] as const).map((language) => ({
    ...DEFAULT_VARIANT,
    language,
  }));
  return isMainScreen ? [...commonVariants, ...otherLanguageVariants] : commonVariants;
}

export function getVariantName({ language, colorScheme, width }: Variant): string {
  return `${language}-${colorScheme}-${width}`;
}

export async function applyVariant(phone: Phone, { language, colorScheme, width }: Variant): Promise<void> {
  await Promise.all([
    phone.setLocale(LANGUAGE_TAGS[language]),
    phone.setColorScheme(colorScheme),
    phone.setWidth(width),
  ]);
}
