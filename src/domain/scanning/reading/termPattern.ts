import { normalizeSearchText } from '@/domain/text';

/** A shorter word with a substituted letter is too often another word. */
const LONG_WORD_PATTERN = /[a-z]{5,}/g;

function allowMisreadLetters(word: string): string {
  return word.replace(/[il]/g, '[il1]').replaceAll('o', '[o0]').replaceAll('m', '(?:m|rn)');
}

/**
 * Compiles comma-separated terms into a pattern for normalized text. A term is a regular expression that matches whole
 * words. Longer terms are tried first, and a space in a term is optional, because recognizers drop spaces.
 */
export function compileTerms(terms: string, flags = ''): RegExp {
  const alternatives = normalizeSearchText(terms)
    .trim()
    .split(/,\s+/)
    .sort((first, second) => second.length - first.length)
    .map((term) => term.replace(LONG_WORD_PATTERN, allowMisreadLetters).replaceAll(' ', ' ?'));
  return new RegExp(`(?<![a-z])(?:${alternatives.join('|')})(?![a-z])`, flags);
}
