import { normalizeSearchText } from '@/domain/text';

/** Longer text is no term, and is not worth normalizing. */
const MAX_TERM_LENGTH = 80;

/** Removes what varies between spellings of one term: case, diacritics, spaces and punctuation. */
export function toTermKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s_\-–.,:：'’/#*?]/g, '');
}

/** Builds a lookup from values to their comma-separated spellings. The index is built on first use. */
export function createTermLookup<Value extends string>(
  termsByValue: Partial<Record<Value, string>>,
): (text: string) => Value | undefined {
  let valuesByKey: Map<string, Value> | undefined;

  return (text) => {
    if (text === '' || text.length > MAX_TERM_LENGTH) return undefined;
    valuesByKey ??= new Map(
      (Object.entries(termsByValue) as [Value, string][]).flatMap(([value, terms]) =>
        terms.split(',').map((term) => [toTermKey(term), value] as const),
      ),
    );
    return valuesByKey.get(toTermKey(text));
  };
}
