import { z } from 'zod/v3';

import { addDays, getDayOfMonth } from './dates';
import {
  type Category,
  type Cycle,
  DEFAULT_ITEM_FIELDS,
  getCategoryKind,
  type IsoDate,
  type ItemFields,
  type ItemKind,
} from './item';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TEXT_FIELD_LENGTH } from './limits';
import { formatAmountText, parseAmount } from './money';
import { getDefaultExtraReminderDays } from './itemDefaults';
import { isRecurring } from './recurrence';
import { getAnchorAt, getContinuationDate, type ScheduleAnchor } from './schedule';
import type { ItemSuggestion } from './suggestions';

type TextFieldName = 'vehiclePlate' | 'documentNumber' | 'holderName';

/** The editor's state. It keeps the values of fields that the current kind hides, so switching back loses nothing. */
export type ItemFormValues = Omit<ItemFields, 'amountMinor' | 'currency' | 'nextDate' | TextFieldName> &
  Record<TextFieldName, string> & {
    amountText: string;
    currency: string;
    nextDate: IsoDate | null;
    /** False while the cycle is only the default of a kind or of a suggestion, which the next one replaces. */
    isCycleChosen: boolean;
  };

export type ItemFormChanges = Partial<ItemFormValues>;

export type ItemFormErrorCode =
  | 'nameRequired'
  | 'textTooLong'
  | 'notesTooLong'
  | 'amountInvalid'
  | 'dateRequired'
  | 'startAfterNextDate'
  | 'lastPaymentPassed';

/** A change to any of these stores the derived date, from which the new schedule starts. */
const SCHEDULE_FIELD_NAMES = [
  'kind',
  'cycle',
  'cycleInterval',
  'autoRenew',
  'trialEndDate',
  'lastPaymentDate',
] as const;

const DEFAULT_CYCLES = { payment: 'monthly', vehicle: 'yearly', document: null } as const;

export function createBlankForm(kind: ItemKind, currency: string): ItemFormValues {
  const { amountMinor, ...defaults } = DEFAULT_ITEM_FIELDS;
  return {
    ...defaults,
    kind,
    category: 'other',
    name: '',
    amountText: '',
    currency,
    cycle: DEFAULT_CYCLES[kind],
    isCycleChosen: false,
    nextDate: null,
    vehiclePlate: '',
    documentNumber: '',
    holderName: '',
  };
}

export function createItemForm(
  item: ItemFields,
  { today, defaultCurrency, locale }: { today: IsoDate; defaultCurrency: string; locale: string },
): ItemFormValues {
  const { amountMinor, ...fields } = item;
  const currency = item.currency ?? defaultCurrency;
  return {
    ...fields,
    ...getAnchorAt(item, getContinuationDate(item, today)),
    amountText: amountMinor === null ? '' : formatAmountText(amountMinor, currency, locale),
    currency,
    isCycleChosen: item.kind !== 'document',
    vehiclePlate: item.vehiclePlate ?? '',
    documentNumber: item.documentNumber ?? '',
    holderName: item.holderName ?? '',
  };
}

/** The extra reminders follow the category until the user has chosen their own. */
export function selectCategory(values: ItemFormValues, category: Category): ItemFormChanges {
  const hasDefaultReminders = values.extraReminderDays.join() === getDefaultExtraReminderDays(values.category).join();
  return hasDefaultReminders ? { category, extraReminderDays: getDefaultExtraReminderDays(category) } : { category };
}

export function selectCycle(cycle: Cycle, cycleInterval: number): ItemFormChanges {
  return { cycle, cycleInterval, isCycleChosen: true };
}

/** An amount that was typed beside a default cycle keeps that cycle too. */
export function selectKind(values: ItemFormValues, kind: ItemKind, category: Category = 'other'): ItemFormChanges {
  if (kind === values.kind) return {};
  const keepsCycle = values.isCycleChosen || (values.amountText !== '' && values.cycle !== null);
  return {
    kind,
    ...selectCategory(values, category),
    ...(!keepsCycle && { cycle: DEFAULT_CYCLES[kind], cycleInterval: 1 }),
  };
}

export function selectSuggestion(values: ItemFormValues, suggestion: ItemSuggestion): ItemFormChanges {
  const { name, category, autoRenew, cycle, cycleInterval } = suggestion;
  return {
    name,
    autoRenew,
    kind: getCategoryKind(category),
    ...selectCategory(values, category),
    ...(!values.isCycleChosen && { cycle, cycleInterval }),
  };
}

/** Confirming the date that is already set keeps a billing day that its month is too short for. */
export function selectNextDate(values: ItemFormValues, nextDate: IsoDate): ItemFormChanges {
  return nextDate === values.nextDate ? {} : { nextDate, billingDay: getDayOfMonth(nextDate) };
}

/** Nothing is charged during a trial, so an earlier next date moves to the day after it. */
export function selectTrialEndDate(values: ItemFormValues, trialEndDate: IsoDate | null): ItemFormChanges {
  if (trialEndDate === null || (values.nextDate !== null && values.nextDate > trialEndDate)) return { trialEndDate };
  return { trialEndDate, ...selectNextDate(values, addDays(trialEndDate, 1)) };
}

/** Applies the values that the user confirmed in the scanner. */
export function selectScannedFields(values: ItemFormValues, fields: Partial<ItemFields>): ItemFormChanges {
  return {
    ...(fields.category && selectCategory(values, fields.category)),
    ...(fields.nextDate && selectNextDate(values, fields.nextDate)),
    documentNumber: fields.documentNumber ?? values.documentNumber,
    holderName: fields.holderName ?? values.holderName,
  };
}

export function hasVehiclePlate({ kind, category }: Pick<ItemFields, 'kind' | 'category'>): boolean {
  return kind === 'vehicle' || category === 'vehicle_registration';
}

/** Converts valid form values, and clears the fields that do not fit the kind or the cycle. */
export function toItemFields(values: ItemFormValues, locale: string): ItemFields {
  const { amountText, isCycleChosen, nextDate, ...fields } = values;
  if (nextDate === null) throw new Error('nextDate must be set before the form is converted, got null');
  const isDocument = values.kind === 'document';
  const amountMinor = isDocument ? null : parseAmount(amountText, values.currency, locale);
  return {
    ...fields,
    name: values.name.trim(),
    nextDate,
    amountMinor,
    currency: amountMinor === null ? null : values.currency,
    vehiclePlate: (hasVehiclePlate(values) && values.vehiclePlate.trim()) || null,
    documentNumber: (isDocument && values.documentNumber.trim()) || null,
    holderName: (isDocument && values.holderName.trim()) || null,
    ...(!isRecurring(values) && { autoRenew: false, cycleInterval: 1, trialEndDate: null, lastPaymentDate: null }),
    ...(isDocument && { cycle: null, noticePeriodCount: null, noticePeriodUnit: null, termEndDate: null }),
  };
}

/**
 * Returns only what the user edited, so that saving keeps what another phone changed while the editor was open.
 * `currentAnchor` is the item's date at the time of saving, which a renewal or midnight may have moved.
 */
export function getEditedFields(
  initialFields: ItemFields,
  fields: ItemFields,
  currentAnchor: ScheduleAnchor,
): Partial<ItemFields> {
  const editedFields: Partial<ItemFields> = Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof ItemFields]),
    ),
  );
  if ('nextDate' in editedFields || 'billingDay' in editedFields) {
    Object.assign(editedFields, { nextDate: fields.nextDate, billingDay: fields.billingDay });
  } else if (SCHEDULE_FIELD_NAMES.some((name) => name in editedFields)) {
    Object.assign(editedFields, currentAnchor);
  }
  // An amount means nothing without the currency and the cycle that the user saw beside it.
  if ('amountMinor' in editedFields || 'currency' in editedFields) {
    const { amountMinor, currency, cycle, cycleInterval } = fields;
    Object.assign(editedFields, { amountMinor, currency, cycle, cycleInterval });
  }
  return editedFields;
}

interface ValidationContext {
  locale: string;
  today: IsoDate;
  initialValues: ItemFormValues;
}

/** Each issue's message is an `ItemFormErrorCode`. */
export function createItemFormSchema({ locale, today, initialValues }: ValidationContext): z.ZodType<ItemFormValues> {
  const buildIssue = (fieldName: keyof ItemFormValues, code: ItemFormErrorCode): z.CustomErrorParams => ({
    path: [fieldName],
    message: code,
  });
  const fitsLength = (text: string, maxLength: number): boolean => [...text].length <= maxLength;
  // A past date cancels the item at once, and a user who enters one usually means the most recent payment.
  const isLastPaymentValid = (date: IsoDate | null): boolean =>
    date === null || date >= today || date === initialValues.lastPaymentDate;

  return z
    .custom<ItemFormValues>()
    .refine(({ name }) => name.trim() !== '', buildIssue('name', 'nameRequired'))
    .refine(({ name }) => fitsLength(name.trim(), MAX_NAME_LENGTH), buildIssue('name', 'textTooLong'))
    .refine(
      ({ kind, amountText, currency }) =>
        kind === 'document' || amountText.trim() === '' || parseAmount(amountText, currency, locale) !== null,
      buildIssue('amountText', 'amountInvalid'),
    )
    .refine(({ nextDate }) => nextDate !== null, buildIssue('nextDate', 'dateRequired'))
    .refine(
      ({ startDate, nextDate }) => startDate === null || nextDate === null || startDate <= nextDate,
      buildIssue('startDate', 'startAfterNextDate'),
    )
    .refine(
      (values) => !isRecurring(values) || isLastPaymentValid(values.lastPaymentDate),
      buildIssue('lastPaymentDate', 'lastPaymentPassed'),
    )
    .refine(
      (values) => !hasVehiclePlate(values) || fitsLength(values.vehiclePlate, MAX_TEXT_FIELD_LENGTH),
      buildIssue('vehiclePlate', 'textTooLong'),
    )
    .refine(
      ({ kind, documentNumber }) => kind !== 'document' || fitsLength(documentNumber, MAX_TEXT_FIELD_LENGTH),
      buildIssue('documentNumber', 'textTooLong'),
    )
    .refine(
      ({ kind, holderName }) => kind !== 'document' || fitsLength(holderName, MAX_TEXT_FIELD_LENGTH),
      buildIssue('holderName', 'textTooLong'),
    )
    .refine(({ notes }) => fitsLength(notes, MAX_NOTES_LENGTH), buildIssue('notes', 'notesTooLong'));
}
