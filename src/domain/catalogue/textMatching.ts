import { normalizeSearchText } from '../text';
import { SERVICES } from './data';
import type { CatalogueService } from './types';

interface PatternIndex {
  servicesByPhrase: Map<string, CatalogueService>;
  /** The first words of the phrases that have several. */
  leadingWords: Set<string>;
  /** Chinese has no word boundaries, so these patterns match as substrings. */
  hanPatterns: [pattern: string, service: CatalogueService][];
}

const MAX_PATTERN_WORD_COUNT = 5;
const HAN_CHARACTER = /[\u4e00-\u9fff]/;

let patternIndex: PatternIndex | undefined;

/** "DISNEY+ REF12345" gives disney, plus, ref, 12345. A shorter number stays in its word, as in "o2" and "huk24". */
function splitWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/\+/g, ' plus ')
      .replace(/\d{3,}/g, ' $& ')
      .match(/[a-z0-9&]+/g) ?? []
  );
}

function buildPatternIndex(): PatternIndex {
  const index: PatternIndex = { servicesByPhrase: new Map(), leadingWords: new Set(), hanPatterns: [] };
  for (const service of SERVICES) {
    for (const pattern of service.statementPatterns) {
      if (HAN_CHARACTER.test(pattern)) {
        index.hanPatterns.push([pattern, service]);
        continue;
      }
      const words = splitWords(pattern);
      // Card networks often drop the spaces of a merchant's name.
      index.servicesByPhrase.set(words.join(' '), service).set(words.join(''), service);
      if (words[0] && words.length > 1) index.leadingWords.add(words[0]);
    }
  }
  return index;
}

function findLongestMatch(
  { servicesByPhrase, leadingWords }: PatternIndex,
  words: string[],
  startIndex: number,
): { service: CatalogueService; wordCount: number } | null {
  const maxWordCount = leadingWords.has(words[startIndex] ?? '') ? MAX_PATTERN_WORD_COUNT : 1;
  for (let wordCount = Math.min(maxWordCount, words.length - startIndex); wordCount > 0; wordCount--) {
    const service = servicesByPhrase.get(words.slice(startIndex, startIndex + wordCount).join(' '));
    if (service) return { service, wordCount };
  }
  return null;
}

/** Returns one entry per mention, with the number of words that matched. */
function listMatches(text: string): { service: CatalogueService; wordCount: number }[] {
  const index = (patternIndex ??= buildPatternIndex());
  const matches = [];
  if (HAN_CHARACTER.test(text)) {
    const normalizedText = normalizeSearchText(text);
    for (const [pattern, service] of index.hanPatterns) {
      if (normalizedText.includes(pattern)) matches.push({ service, wordCount: pattern.length });
    }
  }
  const words = splitWords(text);
  for (let wordIndex = 0; wordIndex < words.length;) {
    const match = findLongestMatch(index, words, wordIndex);
    if (match) matches.push(match);
    wordIndex += match?.wordCount ?? 1;
  }
  return matches;
}

/** Returns the service of the longest pattern in a payee or a line of a bill; of equal ones, the first. */
export function findServiceInText(text: string): CatalogueService | null {
  return listMatches(text).sort((left, right) => right.wordCount - left.wordCount)[0]?.service ?? null;
}
