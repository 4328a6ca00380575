import { addMonths, getDaysBetween } from '@/domain/dates';
import { findDates, inferDateOrder, type DateMatch, type DateOrder } from '@/domain/dateText/dateText';
import type { Category, IsoDate } from '@/domain/item';

import {
  createLabelFinder,
  getAlignedValue,
  getLinePrefix,
  getLineSuffix,
  groupValues,
  isFiller,
  type Label,
  type LabelGroup,
  type Span,
} from './labels';
import { compileTerms } from './termPattern';
import type { ReadingContext } from './types';
import {
  DATE_LABEL_TERMS,
  DAY_FIRST_TERMS,
  MONTH_FIRST_TERMS,
  PASSPORT_TERMS,
  PAYMENT_CARD_TERMS,
  RANGE_CONNECTOR_TERMS,
  START_TERMS,
  UNLIMITED_TERMS,
  type DateRole,
} from './vocabulary/dateLabels';

/** Each list holds the possible readings, the likeliest first. More than one means that the user must choose. */
export interface LabelledDates {
  expiryDates: IsoDate[];
  dueDates: IsoDate[];
  startDates: IsoDate[];
  issueDates: IsoDate[];
  /** The future end of a range of a year or more that has no known label. */
  unlabelledRangeEndDates: IsoDate[];
}

/** What is known of a paper before its dates are read. It decides the labels that have two meanings. */
export interface PaperType {
  category: Category | undefined;
  hasAmount: boolean;
  /** True for an amount without a cycle. */
  isBill: boolean;
}

/** A date, or a range of two. */
interface DateValue extends Span {
  first: DateMatch;
  /** Null when the value is a single date. */
  rangeEnd: DateMatch | null;
}

type DateGroup = LabelGroup<DateRole, DateValue>;

const SCAN_DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const MAX_PAST_MONTH_COUNT = 20 * 12;
/** "03/15" is more often a day than a month that lies years back. */
const MAX_PAST_MONTH_COUNT_WITHOUT_DAY = 3 * 12;
const MAX_FUTURE_MONTH_COUNT = 45 * 12;
const MAX_RANGE_GAP_LENGTH = 50;
const MIN_UNLABELLED_RANGE_DAY_COUNT = 360;

const findLabels = createLabelFinder(DATE_LABEL_TERMS);
const RANGE_CONNECTOR_PATTERN = new RegExp(`[-~]|${compileTerms(RANGE_CONNECTOR_TERMS).source}`, 'g');
const OPEN_RANGE_PATTERN = new RegExp(
  `^ ?(?:(?:${RANGE_CONNECTOR_PATTERN.source}) ?(?:$|\\d|${compileTerms(UNLIMITED_TERMS).source})|onwards|起|से)`,
);
const UNLIMITED_PATTERN = compileTerms(UNLIMITED_TERMS, 'g');
const START_PATTERN = compileTerms(START_TERMS);
/** The rest of one sentence, without another number. */
const SENTENCE_GAP_PATTERN = /^[^\d\n.;]{0,50}$/;
const DAY_FIRST_PATTERN = compileTerms(DAY_FIRST_TERMS);
const MONTH_FIRST_PATTERN = compileTerms(MONTH_FIRST_TERMS);
const PASSPORT_PREFIX_PATTERN = new RegExp(`${compileTerms(PASSPORT_TERMS).source} ?$`);
const PAYMENT_CARD_PATTERN = compileTerms(PAYMENT_CARD_TERMS);
/** Hindi puts "until" after the date. */
const TRAILING_UNTIL_PATTERN = /^ ?तक/;
/** German and Chinese put the verb of a due date after it. */
const TRAILING_DUE_PATTERN = /^ ?(?:fallig|abgebucht|eingezogen|之?前[缴交付支还])/;
const HINDI_VALIDITY_PATTERN = /वैध|मान्य/;

function findDateValues(text: string): DateValue[] {
  const values: DateValue[] = [];
  for (const match of findDates(text)) {
    const previous = values.at(-1);
    const gap = previous?.rangeEnd === null ? text.slice(previous.endIndex, match.startIndex) : '';
    const remainder = gap.replace(RANGE_CONNECTOR_PATTERN, '');
    if (previous && gap.length <= MAX_RANGE_GAP_LENGTH && remainder !== gap && isFiller(remainder)) {
      previous.rangeEnd = match;
      previous.endIndex = match.endIndex;
    } else values.push({ first: match, rangeEnd: null, startIndex: match.startIndex, endIndex: match.endIndex });
  }
  return values;
}

/** Returns the orders that the page leaves possible, with the user's own first. */
function listDateOrders(
  text: string,
  values: DateValue[],
  labels: Label<DateRole>[],
  userOrder: DateOrder,
): DateOrder[] {
  const dateTexts = values.flatMap(({ first, rangeEnd }) => [first.text, rangeEnd?.text ?? '']);
  const evidence = inferDateOrder(dateTexts, SCAN_DATE_ORDERS);
  if ('order' in evidence) return [evidence.order];
  if (MONTH_FIRST_PATTERN.test(text)) return ['monthFirst'];
  const isTranslated = labels.some((label) => !label.isEnglish);
  if (isTranslated || DAY_FIRST_PATTERN.test(text)) return ['dayFirst'];
  return userOrder === 'monthFirst' ? ['monthFirst', 'dayFirst'] : SCAN_DATE_ORDERS;
}

function getEndDate({ first, rangeEnd }: DateValue, order: DateOrder): IsoDate {
  return (rangeEnd ?? first).toDate(order) ?? '';
}

function selectExpiryValue(text: string, group: DateGroup, order: DateOrder, today: IsoDate): DateValue | undefined {
  const { roles, values } = group;
  if (roles.includes('unrelated')) return getAlignedValue(group, 'expiry');
  const range = values.find((value) => value.rangeEnd);
  if (range && roles.some((role) => role === 'expiry' || role === 'period' || role === 'start')) return range;
  const isPeriodWithoutConnector = roles.at(-1) === 'period' && values.length === roles.length + 1;
  if (!roles.includes('expiry') && !isPeriodWithoutConnector) return undefined;
  if (roles.includes('due') || roles.includes('maturity')) return getAlignedValue(group, 'expiry');

  // The other columns hold earlier dates, so the latest is the expiry however the recognizer ordered them.
  const latest = values.reduce((first, second) =>
    getEndDate(second, order) > getEndDate(first, order) ? second : first,
  );
  const isComplete = values.length >= roles.filter((role) => role !== 'period').length;
  if (getEndDate(latest, order) > today) return isComplete || !roles.includes('start') ? latest : undefined;
  // A past date may as well be a day of issue, so it must stand directly under its label.
  const isDirect = roles.length > 1 || isFiller(text.slice(group.labels.at(-1)?.endIndex, values[0]?.startIndex));
  return isComplete && isDirect ? latest : undefined;
}

function isPlausible(match: DateMatch, date: IsoDate, today: IsoDate): boolean {
  const pastMonthCount = match.hasDay ? MAX_PAST_MONTH_COUNT : MAX_PAST_MONTH_COUNT_WITHOUT_DAY;
  return date >= addMonths(today, -pastMonthCount) && date <= addMonths(today, MAX_FUTURE_MONTH_COUNT);
}

/** Reads a sentence: "The next inspection must be carried out by 7 January 2029". */
function followsExpiryLabel(text: string, labels: Label<DateRole>[], value: Span): boolean {
  const label = labels.findLast(({ endIndex }) => endIndex <= value.startIndex);
  const gap = text.slice(label?.endIndex, value.startIndex);
  return label?.role === 'expiry' && SENTENCE_GAP_PATTERN.test(gap) && !START_PATTERN.test(gap);
}

function hasTrailingExpiryLabel(text: string, value: Span): boolean {
  const suffix = getLineSuffix(text, value.endIndex);
  return (
    TRAILING_UNTIL_PATTERN.test(suffix) && HINDI_VALIDITY_PATTERN.test(getLinePrefix(text, value.startIndex) + suffix)
  );
}

function isLongRange({ first, rangeEnd }: DateValue, order: DateOrder): boolean {
  const [from, to] = [first.toDate(order), rangeEnd?.toDate(order)];
  return !!from && !!to && getDaysBetween(from, to) >= MIN_UNLABELLED_RANGE_DAY_COUNT;
}

function resolveRole(text: string, label: Label<DateRole>, { category, hasAmount, isBill }: PaperType): DateRole {
  if (label.role === 'maturity') return isBill ? 'due' : 'expiry';
  if (label.role !== 'expiry') return label.role;
  const prefix = getLinePrefix(text, label.startIndex);
  const belongsToOtherDocument =
    (category === 'visa' && PASSPORT_PREFIX_PATTERN.test(prefix)) || (hasAmount && PAYMENT_CARD_PATTERN.test(prefix));
  return belongsToOtherDocument ? 'unrelated' : 'expiry';
}

/** Reads the dates of `text`, a page in normalized form. */
export function readLabelledDates(
  text: string,
  paperType: PaperType,
  { today, dateOrder }: ReadingContext,
): LabelledDates {
  const values = findDateValues(text);
  const labels = findLabels(text)
    .map((label) => ({ ...label, role: resolveRole(text, label, paperType) }))
    .filter(
      (label) => !values.some((value) => label.startIndex >= value.startIndex && label.endIndex <= value.endIndex),
    )
    // "Expires: never" must not take the next date on the page.
    .filter(
      (label) =>
        text
          .slice(label.endIndex, label.endIndex + 20)
          .replace(/^[\s:]+/, '')
          .search(UNLIMITED_PATTERN) !== 0,
    );
  const groups = groupValues(text, labels, values);
  const orders = listDateOrders(text, values, labels, dateOrder);
  const [likeliestOrder = 'dayFirst'] = orders;

  function listReadings(matches: (DateMatch | null | undefined)[]): IsoDate[] {
    const dates = matches.flatMap((match) =>
      orders.flatMap((order) => {
        const date = match?.toDate(order);
        return match && date && isPlausible(match, date, today) ? [date] : [];
      }),
    );
    return [...new Set(dates)];
  }

  function listRoleReadings(role: DateRole, trailingLabelValue?: DateValue): IsoDate[] {
    const matches = [...groups.map((group) => getAlignedValue(group, role)), trailingLabelValue].map(
      (value) => value?.first,
    );
    const dayMatches = matches.filter((match) => match?.hasDay);
    // A payment reminder repeats the missed due date before it sets a new one.
    const futureMatch = dayMatches.find((match) => role === 'due' && (match?.toDate(likeliestOrder) ?? '') >= today);
    return listReadings([futureMatch ?? dayMatches[0]]);
  }

  const futureUngroupedValues = values.filter(
    (value) => getEndDate(value, likeliestOrder) >= today && !groups.some((group) => group.values.includes(value)),
  );
  const expiryValues = [
    ...groups.map((group) => selectExpiryValue(text, group, likeliestOrder, today)),
    ...(paperType.isBill ? [] : futureUngroupedValues.filter((value) => followsExpiryLabel(text, labels, value))),
    ...values.filter((value) => hasTrailingExpiryLabel(text, value)),
  ].filter((value) => value && (value.rangeEnd || !OPEN_RANGE_PATTERN.test(getLineSuffix(text, value.endIndex))));
  const unlabelledRanges = futureUngroupedValues.filter((value) => isLongRange(value, likeliestOrder));
  return {
    expiryDates: listReadings(expiryValues.map((value) => value?.rangeEnd ?? value?.first)),
    dueDates: listRoleReadings(
      'due',
      values.find((value) => TRAILING_DUE_PATTERN.test(getLineSuffix(text, value.endIndex))),
    ),
    startDates: listRoleReadings('start'),
    issueDates: listRoleReadings('issue'),
    unlabelledRangeEndDates: listReadings(unlabelledRanges.map((value) => value.rangeEnd)),
  };
}
