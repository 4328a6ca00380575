import { zItemResponse, zTask } from '@/api/generated/zod.gen';
import { isIsoDate, MAX_DATE } from '@/domain/dates';
import {
  type ItemFields,
  type ItemTask,
  type PriceChange,
  OPTIONAL_TEXT_FIELD_NAMES,
  type OptionalTextFieldName,
} from '@/domain/item';
import { CONTENT_LIMITS, MAX_EXTRA_REMINDER_COUNT, MAX_EXTRA_REMINDER_DAYS, MAX_REMINDER_DAYS } from '@/domain/limits';
import { parseInteger } from '@/domain/text';

import { parseImportedAmount, splitAmount } from './amountText';
import { readDateCell, readDayOfMonth, readMonthList } from './cellText';
import { countCycleMonths, parseCycle, parseNoticePeriod } from './cycleText';
import type { ImportContext, ImportConventions, ImportField } from './types';
import { findAnswer, findStatus } from './vocabulary/values';

type Fields = Partial<ItemFields>;
export type CellContext = ImportContext & { conventions: ImportConventions };

/** Returns the fields that a cell sets, or null when the cell cannot be read. `fields` are those read so far. */
type CellParser = (text: string, fields: Fields, context: CellContext) => Fields | null;

function createTextParser(name: OptionalTextFieldName): CellParser {
  return (text) => (zItemResponse.shape[name].safeParse(text).success ? { [name]: text } : null);
}

function createDateParser(name: keyof ItemFields): CellParser {
  return (text, _, { conventions }) => {
    const date = readDateCell(text, conventions.dateOrder);
    return date ? { [name]: date } : null;
  };
}

function createAnswerParser(name: keyof ItemFields): CellParser {
  return (text) => (findAnswer(text) ? { [name]: findAnswer(text) === 'yes' } : null);
}

/** Returns null unless every part can be read and there are at most `maxCount`. */
function parseList<Value>(parts: string[], maxCount: number, parse: (part: string) => Value | null): Value[] | null {
  if (parts.length > maxCount) return null;
  const values = parts.map((part) => parse(part.trim()));
  return values.every((value) => value !== null) ? values : null;
}

function parseIntegers(text: string, minimum: number, maximum: number, maxCount: number): number[] | null {
  const values = parseList(text.split(/[\s,;]+/), maxCount, (part) => parseInteger(part, minimum, maximum));
  return values && [...new Set(values)];
}

function parseMoney(text: string, { currency }: Fields, { conventions }: CellContext): number | null {
  const amount = splitAmount(text);
  return amount && currency ? parseImportedAmount(amount.number, currency, conventions.decimalSeparator) : null;
}

const parseStatus: CellParser = (text, _, { today }) => {
  const status = findStatus(text);
  if (status === 'paused') return { pauses: { [today]: MAX_DATE } };
  // An item that renews by itself is never overdue.
  if (status === 'overdue') return { autoRenew: false };
  return status ? { cancelled: status === 'cancelled' } : null;
};

const parseReminderDays: CellParser = (text) => {
  const dayCount = parseInteger(text, 0, MAX_EXTRA_REMINDER_DAYS);
  if (dayCount === null) return null;
  return dayCount > MAX_REMINDER_DAYS ? { extraReminderDays: [dayCount] } : { reminderDays: dayCount };
};

const parseWarrantyLength: CellParser = (text) => {
  const length = parseCycle(text);
  const monthCount = String((length && countCycleMonths(length)) ?? text.replace(/ months$/, ''));
  const warrantyMonths = parseInteger(monthCount, 1, CONTENT_LIMITS.warrantyMonths.maximum);
  return warrantyMonths === null ? null : { warrantyMonths };
};

/** One line per step: its first date and its amount. */
const parsePriceChanges: CellParser = (text, fields, context) => {
  const { currency, cycle = null, cycleInterval = 1 } = fields;
  const entries = parseList(
    text.split('\n'),
    CONTENT_LIMITS.priceChanges.maxProperties,
    (line): [string, PriceChange] | null => {
      const [date = '', amount = ''] = line.split(' ');
      const amountMinor = parseMoney(amount, fields, { ...context, conventions: { decimalSeparator: '.' } });
      if (!isIsoDate(date) || amountMinor === null || !currency) return null;
      return [date, { amountMinor, currency, cycle, cycleInterval }];
    },
  );
  return entries && { priceChanges: Object.fromEntries(entries) };
};

/** One line per pause: its first and its last day. */
const parsePauses: CellParser = (text) => {
  const entries = parseList(text.split('\n'), CONTENT_LIMITS.pauses.maxProperties, (line) => {
    const [from = '', to = MAX_DATE] = line.split(' ');
    return isIsoDate(from) && isIsoDate(to) && from <= to ? [from, to] : null;
  });
  return entries && { pauses: Object.fromEntries(entries) };
};

const parseTasks: CellParser = (text, _, { today, createId }) => {
  const entries = parseList(text.split('\n'), CONTENT_LIMITS.tasks.maxProperties, (title): [string, ItemTask] | null =>
    title !== '' && zTask.shape.title.safeParse(title).success
      ? [createId(), { title, kind: 'custom', createdDate: today, completedBy: null, completedAt: null }]
      : null,
  );
  return entries && { tasks: Object.fromEntries(entries) };
};

const parseStatementDescriptors: CellParser = (text) => {
  const statementDescriptors = parseList(text.split('\n'), CONTENT_LIMITS.statementDescriptors.maxItems, (line) =>
    line !== '' && line.length <= CONTENT_LIMITS.statementDescriptors.items.maxLength ? line : null,
  );
  return statementDescriptors && { statementDescriptors };
};

/** The cells that never make a row unusable: one that cannot be read is kept in the notes. Later ones override. */
export const OPTIONAL_CELL_PARSERS: [ImportField, CellParser][] = [
  ['status', parseStatus],
  [
    'active',
    (text, { cancelled }) => (findAnswer(text) ? { cancelled: cancelled || findAnswer(text) === 'no' } : null),
  ],
  ['autoRenew', createAnswerParser('autoRenew')],
  ['dateEstimated', createAnswerParser('dateEstimated')],
  ['amountVaries', createAnswerParser('amountVaries')],
  ['reminderDays', parseReminderDays],
  [
    'extraReminderDays',
    (text) => {
      const days = parseIntegers(text, 0, MAX_EXTRA_REMINDER_DAYS, MAX_EXTRA_REMINDER_COUNT);
      return days && { extraReminderDays: days };
    },
  ],
  // `readDueDate` applies these two.
  ['billingDay', (text) => (readDayOfMonth(text) === null ? null : {})],
  ['previousDate', (text, _, { conventions }) => (readDateCell(text, conventions.dateOrder) ? {} : null)],
  [
    'billingMonths',
    (text) => {
      const billingMonths = readMonthList(text);
      return billingMonths && { billingMonths };
    },
  ],
  ['noticePeriod', parseNoticePeriod],
  ['noticeDays', (text) => (text === '0' ? {} : parseNoticePeriod(`${text} days`))],
  ['startDate', createDateParser('startDate')],
  ['termEndDate', createDateParser('termEndDate')],
  ['trialEndDate', createDateParser('trialEndDate')],
  ['finalPaymentDate', createDateParser('lastPaymentDate')],
  ['cancellationDate', createDateParser('cancellationDate')],
  [
    'reimbursement',
    (text, fields, context) => {
      const reimbursementMinor = parseMoney(text, fields, context);
      return reimbursementMinor === null ? null : { reimbursementMinor };
    },
  ],
  ['warrantyLength', parseWarrantyLength],
  ...OPTIONAL_TEXT_FIELD_NAMES.map((name): [ImportField, CellParser] => [name, createTextParser(name)]),
  ['priceChanges', parsePriceChanges],
  ['pauses', parsePauses],
  ['tasks', parseTasks],
  ['statementDescriptors', parseStatementDescriptors],
];
