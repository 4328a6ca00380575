import { groupBy } from './groupBy';
import type { ItemFields } from './item';
import { normalizeSearchText } from './text';

/** The item field whose value names each kind of subject. */
export const SUBJECT_FIELDS = {
  person: 'holderName',
  vehicle: 'vehiclePlate',
  paymentMethod: 'paymentMethod',
} as const;

export type SubjectKind = keyof typeof SUBJECT_FIELDS;
export const SUBJECT_KINDS = Object.keys(SUBJECT_FIELDS) as SubjectKind[];

type SubjectFields = Pick<ItemFields, (typeof SUBJECT_FIELDS)[SubjectKind]>;

/** A person, vehicle or payment method. It stores nothing: it is the set of items whose field has one key. */
export interface Subject<Entry> {
  kind: SubjectKind;
  key: string;
  /** The most used spelling. */
  name: string;
  items: Entry[];
}

/** ICAO 9303 transliterations, which a machine-readable zone may use instead of the base letter. */
const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

/** Ignores case, diacritics, spaces and hyphens. */
export function getSubjectKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s\-\u2010-\u2015]/g, '');
}

/** Of equally used spellings, one with lower-case letters wins over a scan's capitals. */
function selectSpelling(spellings: string[]): string {
  const counts = new Map<string, number>();
  for (const spelling of spellings) counts.set(spelling, (counts.get(spelling) ?? 0) + 1);
  const [mostUsed] = [...counts].sort(
    ([leftName, leftCount], [rightName, rightCount]) => rightCount - leftCount || (leftName < rightName ? 1 : -1),
  );
  return mostUsed?.[0] ?? '';
}

/** Returns the subjects of `kind` in alphabetical order. */
export function listSubjects<Entry extends SubjectFields>(
  items: readonly Entry[],
  kind: SubjectKind,
): Subject<Entry>[] {
  const getSpelling = (item: Entry): string => item[SUBJECT_FIELDS[kind]] ?? '';
  const namedItems = items.filter((item) => getSpelling(item) !== '');
  return [...groupBy(namedItems, (item) => getSubjectKey(getSpelling(item)))]
    .filter(([key]) => key !== '')
    .map(([key, members]) => ({ kind, key, name: selectSpelling(members.map(getSpelling)), items: members }))
    .sort((left, right) => (left.key < right.key ? -1 : 1));
}

function getUnorderedKey(name: string): string {
  return name
    .split(/[\s,-]+/)
    .map(getSubjectKey)
    .sort()
    .join('');
}

function transliterate(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüåø]/g, (letter) => TRANSLITERATIONS[letter] ?? letter);
}

/** Returns the only entry of `names` that is the first name of `fullName`. */
function findFirstName(names: readonly string[], fullName: string): string | undefined {
  const key = getSubjectKey(fullName.split(' ')[0] ?? '');
  const matches = names.filter((name) => getSubjectKey(name.split(' ')[0] ?? '') === key);
  return matches.length === 1 ? matches.find((name) => getSubjectKey(name) === key) : undefined;
}

/** Returns the entry of `names` that a scan spells as `text`: in capitals, transliterated, surname first or in full. */
export function findSubjectName(names: readonly string[], text: string): string | null {
  const key = getSubjectKey(text);
  const unorderedKey = getUnorderedKey(text);
  return (
    names.find((name) => getSubjectKey(name) === key) ??
    names.find((name) => [name, transliterate(name)].map(getUnorderedKey).includes(unorderedKey)) ??
    findFirstName(names, text) ??
    null
  );
}
