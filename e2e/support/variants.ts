import { waitForStableLayout } from './layout';
import type { ColorScheme, Phone, ScreenWidth } from './phone';
import { applyTextScale, resetTextScale } from './textScale';

const LARGE_TEXT_SCALE = 2;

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

interface Variant {
  language: keyof typeof LANGUAGE_TAGS;
  colorScheme: ColorScheme;
  width: ScreenWidth;
  hasLargeText?: boolean;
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
  const largeTextVariants = (['en', 'de'] as const).map((language) => ({
    ...DEFAULT_VARIANT,
    language,
    hasLargeText: true,
  }));
  return [...commonVariants, ...largeTextVariants, ...(isMainScreen ? otherLanguageVariants : [])];
}

export function getVariantName({ language, colorScheme, width, hasLargeText }: Variant): string {
  return `${language}-${hasLargeText ? 'large' : colorScheme}-${width}`;
}

/** Switches the running app to `variant` and waits until it has been laid out. */
export async function applyVariant(phone: Phone, variant: Variant): Promise<void> {
  const { page } = phone;
  await Promise.all([
    resetTextScale(page),
    phone.setLocale(LANGUAGE_TAGS[variant.language]),
    phone.setColorScheme(variant.colorScheme),
    phone.setWidth(variant.width),
  ]);
  await waitForStableLayout(page);
  if (variant.hasLargeText) {
    await applyTextScale(page, LARGE_TEXT_SCALE);
    await waitForStableLayout(page);
  }
}
