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
import { isDateFragment } from './recognitionErrors';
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
  UNTIL_TERMS,
  type DateRole,
} from './vocabulary/dateLabels';

/** Each list holds the possible readings, the likeliest first. More than one means that the user must choose. */
export interface LabelledDates {
  expiryDates: IsoDate[];
  dueDates: IsoDate[];
  startDates: IsoDate[];
  issueDates: IsoDate[];
  /** The future end of a visa's or a year-long range that has no known label, or else a date apart from its expiry label. */
  unlabelledEndDates: IsoDate[];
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
/** Few papers are valid for longer, so a later two-digit year is a year of birth in the last century. */
const MAX_FUTURE_MONTH_COUNT_WITH_SHORT_YEAR = 16 * 12;
const MAX_RANGE_GAP_LENGTH = 50;
/** A nearer date without a label may as well be a start. */
const MIN_DETACHED_EXPIRY_MONTH_COUNT = 3;
const MIN_UNLABELLED_RANGE_DAY_COUNT = 360;

const findLabels = createLabelFinder(DATE_LABEL_TERMS);
const RANGE_CONNECTOR_PATTERN = new RegExp(`[-~]|${compileTerms(RANGE_CONNECTOR_TERMS).source}`, 'g');
const OPEN_RANGE_PATTERN = new RegExp(
  `^ ?(?:(?:${RANGE_CONNECTOR_PATTERN.source}) ?(?:$|\\S?\\d|${compileTerms(UNLIMITED_TERMS).source})|onwards|起|से)`,
);
const UNLIMITED_PATTERN = compileTerms(UNLIMITED_TERMS, 'g');
const UNTIL_PREFIX_PATTERN = new RegExp(`${compileTerms(UNTIL_TERMS).source}[ :]*$`);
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
const TRAILING_DUE_PATTERN = /^ ?(?:fallig|(?:von ihrem [a-z]*konto )?(?:abgebucht|eingezogen)|之?前[缴交付支还])/;
/** Without its diacritics, the Polish "płatne do" (payable by) is the Czech "platné do" (valid until). */
const POLISH_CURRENCY_PATTERN = compileTerms('zł, pln');
const HINDI_VALIDITY_PATTERN = /वैध|मान्य/;

function findDateValues(text: string): DateValue[] {
  const values: DateValue[] = [];
  for (const match of findDates(text).filter((date) => !isDateFragment(text, date))) {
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

function getMaxDate(match: DateMatch, today: IsoDate): IsoDate {
  return addMonths(today, /\d{4}/.test(match.text) ? MAX_FUTURE_MONTH_COUNT : MAX_FUTURE_MONTH_COUNT_WITH_SHORT_YEAR);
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
  const [latest] = values
    .filter((value) => getEndDate(value, order) <= getMaxDate(value.first, today))
    .sort((first, second) => getEndDate(second, order).localeCompare(getEndDate(first, order)));
  if (!latest) return undefined;
  const isComplete = values.length >= roles.filter((role) => role !== 'period').length;
  if (getEndDate(latest, order) > today) return isComplete || !roles.includes('start') ? latest : undefined;
  // A past date may as well be a day of issue, so it must stand directly under its label.
  const isDirect = roles.length > 1 || isFiller(text.slice(group.labels.at(-1)?.endIndex, values[0]?.startIndex));
  const hasEveryValue = [true, false].every(
    (isEnglish) =>
      group.labels.filter((label) => label.isEnglish === isEnglish && label.role === 'past').length < values.length,
  );
  return isComplete && isDirect && hasEveryValue ? latest : undefined;
}

function isPlausible(match: DateMatch, date: IsoDate, today: IsoDate): boolean {
  const pastMonthCount = match.hasDay ? MAX_PAST_MONTH_COUNT : MAX_PAST_MONTH_COUNT_WITHOUT_DAY;
  return date >= addMonths(today, -pastMonthCount) && date <= getMaxDate(match, today);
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

/** A page's only future date is its expiry after "until", or on a line of its own that was read apart from its label. */
function findDetachedExpiry(
  text: string,
  futureValues: DateValue[],
  labels: Label<DateRole>[],
  groups: DateGroup[],
): DateValue | undefined {
  const [value, ...otherValues] = futureValues;
  if (!value || value.rangeEnd || otherValues.length > 0) return undefined;
  const roles = groups.find((group) => group.values.includes(value))?.roles ?? [];
  if (roles.some((role) => role !== 'past')) return undefined;
  const prefix = getLinePrefix(text, value.startIndex);
  const isAlone = value.first.hasDay && isFiller(prefix + getLineSuffix(text, value.endIndex));
  const hasHeader = labels.some(({ role, endIndex }) => role === 'expiry' && isFiller(getLineSuffix(text, endIndex)));
  return UNTIL_PREFIX_PATTERN.test(prefix) || (isAlone && hasHeader) ? value : undefined;
}

function resolveRole(text: string, label: Label<DateRole>, { category, hasAmount, isBill }: PaperType): DateRole {
  if (label.role === 'maturity') return isBill ? 'due' : 'expiry';
  if (label.role !== 'expiry') return label.role;
  if (text.startsWith('platn', label.startIndex) && POLISH_CURRENCY_PATTERN.test(text)) return 'due';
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

  const futureValues = values.filter((value) => getEndDate(value, likeliestOrder) >= today);
  const futureUngroupedValues = futureValues.filter((value) => !groups.some((group) => group.values.includes(value)));
  const expiryValues = [
    ...groups.map((group) => selectExpiryValue(text, group, likeliestOrder, today)),
    ...(paperType.isBill ? [] : futureUngroupedValues.filter((value) => followsExpiryLabel(text, labels, value))),
    ...values.filter((value) => hasTrailingExpiryLabel(text, value)),
  ].filter((value) => value && (value.rangeEnd || !OPEN_RANGE_PATTERN.test(getLineSuffix(text, value.endIndex))));
  // A history of inspections or renewals also lists expiries that have been replaced.
  const futureExpiryValues = expiryValues.filter((value) => value && futureValues.includes(value));
  const currentExpiryValues = futureExpiryValues.length > 0 ? futureExpiryValues : expiryValues;
  const unlabelledRanges = futureUngroupedValues.filter(
    (value) => paperType.category === 'visa' || isLongRange(value, likeliestOrder),
  );
  const detachedExpiry = findDetachedExpiry(text, futureValues, labels, groups);
  const detachedDates = listReadings([detachedExpiry?.first]).filter(
    (date) => date > addMonths(today, MIN_DETACHED_EXPIRY_MONTH_COUNT),
  );
  return {
    expiryDates: listReadings(currentExpiryValues.map((value) => value?.rangeEnd ?? value?.first)),
    dueDates: listRoleReadings(
      'due',
      values.find((value) => TRAILING_DUE_PATTERN.test(getLineSuffix(text, value.endIndex))),
    ),
    startDates: listRoleReadings('start'),
    issueDates: listRoleReadings('issue'),
    unlabelledEndDates: [...listReadings(unlabelledRanges.map((value) => value.rangeEnd)), ...detachedDates],
  };
}
