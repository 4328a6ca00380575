// Associates printed labels with their values in text that has lost its layout. Lines are separated by "\n".
import { compileTerms } from './termPattern';

export interface Span {
  startIndex: number;
  endIndex: number;
}

export interface Label<Role> extends Span {
  role: Role;
  isEnglish: boolean;
}

/** `translations` runs Czech, German, French, Spanish, Polish, Chinese, Hindi. */
export interface LabelTerms {
  english: string;
  translations: string;
}

/** Consecutive labels and the values that follow them, as in a table's header and row. */
export interface LabelGroup<Role, Value> {
  labels: Label<Role>[];
  /** The labels' roles. A label and its translation count once. */
  roles: Role[];
  values: Value[];
}

/** Other columns' text can stand between a header and its value. */
const MAX_LINE_DISTANCE = 3;
/** A label followed by more words is part of a sentence. */
const MAX_HEADER_SUFFIX_WORD_COUNT = 4;

const FILLER_WORD_PATTERN = compileTerms(
  `on, at, of, the, is, be, by, in, end, date, dt, from, midnight, noon, [ap]m, hrs, hours, [a-z]+day, month, year,
  insurance, policy, cover, contract, membership, licen[cs]e, card, document, this, your,
  dd, mm, yy(?:yy)?, tt, jj(?:jj)?, aa(?:aa)?, dne, od, hod, je, v, am, den, dem, des, zum, ab, vom, von, ist, uhr, beträgt, spätestens, einschließlich,
  einschl, ende, le, l, du, de, à, au, est, minuit, h, el, del, desde, día, es, las, horas, fecha, dnia, dniu, w, r,
  godz, godziny, wynosi, 日, 自, 从, 为, 起, 时, 零时, 是`,
  'g',
);
/** A time of day, a remark in brackets, or a translation after a slash. */
const FILLER_PHRASE_PATTERN = /\d\d?[:h.]\d\d(?::\d\d)?|\d\d? ?(?=时|[ap]m|uhr)|\([^)]{0,30}\)|^ ?\/[^\d]{0,70}/g;
const CONTENT_PATTERN = /[a-z\d\u0900-\u097f\u4e00-\u9fff]/;

/** Returns whether `text` can stand between a label and its value without changing the label's meaning. */
export function isFiller(text: string): boolean {
  return !CONTENT_PATTERN.test(text.replace(FILLER_PHRASE_PATTERN, '').replace(FILLER_WORD_PATTERN, ''));
}

export function getLinePrefix(text: string, index: number): string {
  return text.slice(text.lastIndexOf('\n', index - 1) + 1, index);
}

export function getLineSuffix(text: string, index: number): string {
  const lineEndIndex = text.indexOf('\n', index);
  return text.slice(index, lineEndIndex === -1 ? undefined : lineEndIndex);
}

export function countLineBreaks(text: string, first: Span, second: Span): number {
  return text.slice(first.endIndex, second.startIndex).split('\n').length - 1;
}

/** Returns a function that lists a text's labels in order. Of two that overlap, the leftmost longest one counts. */
export function createLabelFinder<Role extends string>(
  termsByRole: Record<Role, LabelTerms>,
): (text: string) => Label<Role>[] {
  const patterns = (Object.entries(termsByRole) as [Role, LabelTerms][]).flatMap(([role, terms]) => [
    { role, isEnglish: true, pattern: compileTerms(terms.english, 'g') },
    { role, isEnglish: false, pattern: compileTerms(terms.translations, 'g') },
  ]);
  return (text) => {
    const candidates = patterns.flatMap(({ role, isEnglish, pattern }) =>
      Array.from(text.matchAll(pattern), (match) => ({
        role,
        isEnglish,
        startIndex: match.index,
        endIndex: match.index + match[0].length,
      })),
    );
    candidates.sort((first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex);
    const labels: Label<Role>[] = [];
    for (const candidate of candidates) {
      if (candidate.startIndex >= (labels.at(-1)?.endIndex ?? 0)) labels.push(candidate);
    }
    return labels;
  };
}

function isAdjacent(text: string, first: Span, second: Span): boolean {
  const gap = text.slice(first.endIndex, second.startIndex);
  return !gap.includes('\n') && isFiller(gap);
}

function isHeader(text: string, label: Span, nextToken: Span | undefined): boolean {
  const suffix = getLineSuffix(text, label.endIndex).slice(0, (nextToken?.startIndex ?? Infinity) - label.endIndex);
  if (isFiller(suffix)) return true;
  // After a colon stands the label's own value, unless that is another header with a colon.
  const [beforeColon = '', ...afterColons] = suffix.split(':');
  const hasOwnValue = /\d/.test(suffix) || (afterColons.length === 1 && isFiller(beforeColon));
  return suffix.trim().split(' ').length <= MAX_HEADER_SUFFIX_WORD_COUNT && !hasOwnValue;
}

/** Text before a value is a label of its own, unless the header stands in a later column too. */
function isUnlabelled(text: string, value: Span, header: Span): boolean {
  const prefix = getLinePrefix(text, value.startIndex);
  if (isFiller(prefix.replace(/^\d\d?[a-d]?[.)]/, ''))) return true;
  const isInLaterColumn = CONTENT_PATTERN.test(getLinePrefix(text, header.startIndex));
  return isInLaterColumn && countLineBreaks(text, header, value) === 1 && !prefix.includes(':');
}

function buildGroup<Role, Value>(labels: Label<Role>[], value: Value): LabelGroup<Role, Value> {
  const roles = labels.map(({ role }) => role).filter((role, index, allRoles) => role !== allRoles[index - 1]);
  return { labels, roles, values: [value] };
}

/** Removes and returns the labels at the end of `labels` that lead up to `value` on its line. */
function takeInlineLabels<Role>(text: string, labels: Label<Role>[], value: Span): Label<Role>[] {
  const firstIndex = labels.findLastIndex((label, index) => !isAdjacent(text, label, labels[index + 1] ?? value)) + 1;
  return labels.splice(firstIndex);
}

/** Groups each value with the labels before it on its line, or else with the headers in the lines above. */
export function groupValues<Role, Value extends Span>(
  text: string,
  labels: Label<Role>[],
  values: Value[],
): LabelGroup<Role, Value>[] {
  const tokens = [...labels, ...values].sort((first, second) => first.startIndex - second.startIndex);
  const groups: LabelGroup<Role, Value>[] = [];
  let headers: Label<Role>[] = [];
  let openGroup: { group: LabelGroup<Role, Value>; isInline: boolean } | null = null;

  for (const [index, token] of tokens.entries()) {
    const lastHeader = headers.at(-1);
    if (lastHeader && countLineBreaks(text, lastHeader, token) > MAX_LINE_DISTANCE) headers = [];
    if ('role' in token) {
      if (isHeader(text, token, tokens[index + 1])) headers.push(token);
      openGroup = null;
      continue;
    }
    const previousToken = tokens[index - 1] ?? token;
    const continuesColumn =
      openGroup?.isInline === false &&
      countLineBreaks(text, previousToken, token) === 1 &&
      isFiller(getLinePrefix(text, token.startIndex));
    if (openGroup && (continuesColumn || isAdjacent(text, previousToken, token))) {
      openGroup.group.values.push(token);
      continue;
    }
    const inlineLabels = takeInlineLabels(text, headers, token);
    // A label on the value's own line that is not adjacent to it belongs to a phrase with another meaning.
    headers = headers.filter((header) => countLineBreaks(text, header, token) > 0);
    const header = headers.at(-1);
    if (inlineLabels.length > 0) openGroup = { group: buildGroup(inlineLabels, token), isInline: true };
    else if (header && isUnlabelled(text, token, header)) {
      openGroup = { group: buildGroup(headers.splice(0), token), isInline: false };
    } else openGroup = null;
    if (openGroup) groups.push(openGroup.group);
  }
  return groups;
}

/** Returns the value in the column of `role`, or nothing when labels and values cannot be aligned. */
export function getAlignedValue<Role, Value>(group: LabelGroup<Role, Value>, role: Role): Value | undefined {
  const { labels, roles, values } = group;
  if (roles.length === 1 || roles.length === values.length) return values[roles.indexOf(role)];
  return labels.length === values.length ? values[labels.findIndex((label) => label.role === role)] : undefined;
}
