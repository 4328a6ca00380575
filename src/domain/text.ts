/** Letters whose stroke or ligature Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Folds case and Latin diacritics. Devanagari vowel signs are letters to a reader, so they stay. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łđøßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns a test for whether normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Parses typed digits, or returns null when `text` is not a whole number from `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | null {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}
