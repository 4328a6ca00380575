import { fontFamilies, type TextVariant, typography } from '@/theme';

/** The advance widths of DM Sans Medium and of the fallback fonts, as fractions of the font size. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  // Devanagari signs above and below a letter.
  [/[\u0900-\u0902\u093c\u0941-\u0948\u094d]/, 0],
  [/[\s.,:'’Iijlíł\u093e-\u0940\u094b\u094c]/, 0.26],
  [/[1frt]/, 0.38],
  [/[mMW@\u2e80-\u9fff]/, 0.96],
  [/[A-Z0w€]/, 0.69],
];
const DEFAULT_CHARACTER_WIDTH = 0.58;
const BOLD_WIDTH_RATIO = 1.05;

/** Estimates the width of `text` on one line at the normal text size, so that a layout needs no measuring pass. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const { fontFamily, fontSize } = typography[variant];
  const relativeWidth = [...text].reduce(
    (sum, character) =>
      sum + (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH),
    0,
  );
  return relativeWidth * fontSize * (fontFamily === fontFamilies.bold ? BOLD_WIDTH_RATIO : 1);
}

/** Estimates the width below which `text` would wrap inside a word. Chinese wraps between any two characters. */
export function estimateLongestWordWidth(text: string, variant: TextVariant): number {
  return Math.max(...text.split(/[ \n\u200b\u2e80-\u9fff-]/).map((word) => estimateTextWidth(word, variant)));
}

/** Returns the width of `widths` side by side. */
export function sumWidths(widths: readonly number[], gap = 0): number {
  return widths.reduce((sum, width) => sum + width + gap, -gap);
}
