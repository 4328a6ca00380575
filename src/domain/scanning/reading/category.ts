import { getCategoryKind, type Category } from '@/domain/item';

import { getLinePrefix, getLineSuffix } from './labels';
import { compileTerms } from './termPattern';
import { CONTRACT_TERMS, NUMBER_SUFFIX_TERMS, TITLE_TERMS } from './vocabulary/titles';

/** A title can repeat itself in other languages after a slash. A longer phrase is a sentence that mentions it. */
const MAX_TITLE_WORD_COUNT = 8;
const CONTRACT_CATEGORIES: Category[] = ['insurance', 'vehicle_insurance', 'leasing', 'loan', 'rent'];

const TITLE_PATTERNS = TITLE_TERMS.map(([category, terms]) => ({ category, pattern: compileTerms(terms, 'g') }));
/** In the first two lines, and without a number, since a bill names its contract too. */
const CONTRACT_HEADING_PATTERN = new RegExp(
  `^(?:.*\\n)?[^\\d\\n]*${compileTerms(CONTRACT_TERMS).source}[^\\d\\n:]*\\n`,
);
const NUMBER_SUFFIX_PATTERN = new RegExp(`^[ -]?${compileTerms(NUMBER_SUFFIX_TERMS).source}`);

function isTitle(text: string, match: RegExpExecArray, category: Category): boolean {
  const suffix = getLineSuffix(text, match.index + match[0].length);
  if (getCategoryKind(category) === 'document' && NUMBER_SUFFIX_PATTERN.test(suffix)) return false;
  const phrase = `${getLinePrefix(text, match.index).split('/').at(-1)}${match[0]}${suffix.split('/')[0]}`;
  return phrase.split(' ').length <= MAX_TITLE_WORD_COUNT;
}

export function hasContractTitle(text: string): boolean {
  const category = readCategory(text, true);
  return CONTRACT_HEADING_PATTERN.test(text) || (category !== undefined && CONTRACT_CATEGORIES.includes(category));
}

/** Returns the category of the first title in normalized text. A bill that mentions a passport is no passport. */
export function readCategory(text: string, isBill: boolean): Category | undefined {
  const titles = TITLE_PATTERNS.filter(
    ({ category }) => !isBill || category === 'warranty' || getCategoryKind(category) !== 'document',
  ).flatMap(({ category, pattern }) => {
    const match = [...text.matchAll(pattern)].find((candidate) => isTitle(text, candidate, category));
    return match ? [{ category, index: match.index }] : [];
  });
  const category = titles.sort((first, second) => first.index - second.index)[0]?.category;
  const isVehicleInsurance = category === 'insurance' && titles.some((title) => title.category === 'vehicle_insurance');
  return isVehicleInsurance ? 'vehicle_insurance' : category;
}
