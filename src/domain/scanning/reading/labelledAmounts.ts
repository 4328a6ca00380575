// Gives each amount of a paper the role that its label and the words around it state.
import { findDates } from '@/domain/dateText/dateText';
import type { Cycle } from '@/domain/item';

import { findAmountValues, type AmountValue } from './amountValues';
import {
  countLineBreaks,
  createLabelFinder,
  getAlignedValue,
  getLinePrefix,
  getLineSuffix,
  groupValues,
  type Label,
  type LabelGroup,
  type Span,
} from './labels';
import { compileTerms } from './termPattern';
import {
  AMOUNT_LABEL_TERMS,
  CYCLE_TERMS,
  INCLUDED_TAX_TERMS,
  OTHER_AMOUNT_TERMS,
  type AmountRole,
} from './vocabulary/amountLabels';

export interface LabelledAmount extends AmountValue {
  role: AmountRole | undefined;
  cycle: Cycle | undefined;
  /** The text before the amount, back to the previous amount or the start of its line. */
  prefix: string;
  /** How many of the amounts directly before it add up to it; 0 when it is no sum. */
  summandCount: number;
  /** True when other words separate it from its label and no other amount confirms it. It may be a part of the bill. */
  isDoubtful: boolean;
}

type AmountGroup = LabelGroup<AmountRole, AmountValue>;

/** Decides a phrase of several labels, such as "premium to pay". */
const ROLES_BY_PRECEDENCE: AmountRole[] = ['unrelated', 'deduction', 'payable', 'gross', 'price', 'total'];
const MAX_SUMMAND_COUNT = 12;
const MAX_LABEL_GAP_WORD_COUNT = 4;

const findLabels = createLabelFinder(AMOUNT_LABEL_TERMS);
const OTHER_AMOUNT_PATTERN = compileTerms(OTHER_AMOUNT_TERMS);
const PERCENTAGE_PATTERN = /\d+(?:[.,]\d+)? ?%/g;
const INCLUDED_TAX_PATTERN = new RegExp(`(?<=.)${compileTerms(INCLUDED_TAX_TERMS).source}`, 'g');
const CYCLE_PATTERNS = CYCLE_TERMS.map(([cycle, terms]) => ({ cycle, pattern: compileTerms(terms) }));

/** Removes dates, percentages and "including VAT", so that "due on 3 May 2027: 12.00" is a label and its value. */
export function removeRemarks(text: string): string {
  return findDates(text)
    .filter((match) => match.hasDay)
    .reduceRight((rest, { startIndex, endIndex }) => `${rest.slice(0, startIndex)} ${rest.slice(endIndex)}`, text)
    .replace(PERCENTAGE_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .replace(INCLUDED_TAX_PATTERN, '');
}

/** Returns the text on each side of `span`, up to its line's ends or the nearest of `others`. */
function getContext(text: string, span: Span, others: Span[]): { prefix: string; suffix: string } {
  const startIndex = others.findLast((other) => other.endIndex <= span.startIndex)?.endIndex ?? 0;
  const endIndex = others.find((other) => other.startIndex >= span.endIndex)?.startIndex;
  return {
    prefix: getLinePrefix(text.slice(startIndex), span.startIndex - startIndex),
    suffix: getLineSuffix(text.slice(0, endIndex), span.endIndex),
  };
}

function countSummands(values: AmountValue[], value: AmountValue): number {
  const previousValues = values.slice(0, values.indexOf(value)).slice(-MAX_SUMMAND_COUNT);
  let sum = 0;
  const firstSummandOffset = previousValues.reverse().findIndex(({ hundredths, isNegative }) => {
    sum += isNegative ? -hundredths : hundredths;
    return sum === value.hundredths && hundredths > 0 && hundredths !== sum;
  });
  return firstSummandOffset + 1;
}

/** A row or column that ends with its own sum belongs to the last label there, whatever labels were not recognized. */
function getGroupRole(text: string, group: AmountGroup, value: AmountValue): AmountRole | undefined {
  const { roles, values } = group;
  if (roles.length !== values.length && countSummands(values, values.at(-1) ?? value) > 0) {
    return value === values.at(-1) ? roles.at(-1) : undefined;
  }
  const isOnePhrase = values.length === 1 && countLineBreaks(text, group.labels[0] ?? value, value) === 0;
  if (isOnePhrase) return ROLES_BY_PRECEDENCE.find((role) => roles.includes(role));
  const isOneCurrency = new Set(values.flatMap(({ currencies }) => currencies.slice(0, 1))).size <= 1;
  // Every value of one label is a candidate, so that differing values conflict.
  if (roles.length === 1 && isOneCurrency) return roles[0];
  return roles.find((role) => getAlignedValue(group, role) === value) ?? roles.find((role) => role === 'unrelated');
}

/** Returns the role of a label that other words separate from its value, as in "Total for your home 12.00". */
function findDistantRole(prefix: string): AmountRole | undefined {
  const label = findLabels(prefix).at(-1);
  const gapWordCount = prefix.slice(label?.endIndex).match(/[^ :=]+/g)?.length ?? 0;
  return gapWordCount <= MAX_LABEL_GAP_WORD_COUNT ? label?.role : undefined;
}

function findCycle(phrase: string): Cycle | undefined {
  return CYCLE_PATTERNS.find(({ pattern }) => pattern.test(phrase))?.cycle;
}

function findQualifiedLabels(text: string, values: AmountValue[]): Label<AmountRole>[] {
  const labels = findLabels(text);
  const tokens = [...labels, ...values].sort((first, second) => first.startIndex - second.startIndex);
  return labels.map((label) => {
    const { prefix, suffix } = getContext(text, label, tokens);
    const isQualified = label.role !== 'deduction' && OTHER_AMOUNT_PATTERN.test(`${prefix} | ${suffix}`);
    return isQualified ? { ...label, role: 'unrelated' } : label;
  });
}

/** Lists the amounts of `text`, a result of `removeRemarks`, in reading order. */
export function listLabelledAmounts(text: string): LabelledAmount[] {
  const values = findAmountValues(text);
  const groups = groupValues(text, findQualifiedLabels(text, values), values);

  return values.map((value) => {
    const { prefix, suffix } = getContext(text, value, values);
    const group = groups.find((candidate) => candidate.values.includes(value));
    const summandCount = countSummands(values, value);
    const groupRole = group && getGroupRole(text, group, value);
    const label = group?.labels.findLast(({ role }) => role === groupRole);
    const cycle =
      findCycle(suffix) ?? findCycle(`${label ? text.slice(label.startIndex, label.endIndex) : ''} ${prefix}`);
    const amount = { ...value, prefix, cycle, summandCount, isDoubtful: false };
    if (group) return { ...amount, role: groupRole };
    if (OTHER_AMOUNT_PATTERN.test(prefix)) return { ...amount, role: 'unrelated' };
    const isRepeated = values.some((other) => other !== value && other.hundredths === value.hundredths);
    return { ...amount, role: findDistantRole(prefix), isDoubtful: summandCount === 0 && !isRepeated };
  });
}
