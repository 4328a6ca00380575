import { normalizeSearchText } from '@/domain/text';

/**
 * Compiles comma-separated terms into a pattern for normalized text. A term is a regular expression that matches whole
 * words. Longer terms are tried first, and a space in a term is optional, because recognizers drop spaces.
 */
export function compileTerms(terms: string, flags = ''): RegExp {
  const alternatives = normalizeSearchText(terms)
    .trim()
    .split(/,\s+/)
    .sort((first, second) => second.length - first.length)
    .map((term) => term.replaceAll(' ', ' ?'));
  return new RegExp(`(?<![a-z])(?:${alternatives.join('|')})(?![a-z])`, flags);
}
