import { DEFAULT_ITEM_FIELDS, type IsoDate, type ItemFields, type ItemKind, OPTIONAL_TEXT_FIELD_NAMES } from '../item';
import { getDefaultAutoRenew } from '../itemDefaults';
import { formatAmountText, parseAmount } from '../money';
import { getPrice } from '../prices';
import { getBillingMonths, isRecurring } from '../recurrence';
import { getAnchorAt, getContinuationDate } from '../schedule';

/** Stored as null when empty, and edited as a string. */
export const TEXT_FIELD_NAMES = OPTIONAL_TEXT_FIELD_NAMES.filter((name) => name !== 'serviceId' && name !== 'mark');
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** Edited in their stored form. */
const PLAIN_FIELD_NAMES = [
  'kind',
  'category',
  'name',
  'serviceId',
  'mark',
  'cycle',
  'cycleInterval',
  'billingDay',
  'billingMonths',
  'amountVaries',
  'startDate',
  'nextDate',
  'dateEstimated',
  'warrantyMonths',
  'reminderDays',
  'extraReminderDays',
  'noticePeriodCount',
  'noticePeriodUnit',
  'termEndDate',
  'trialEndDate',
  'lastPaymentDate',
  'visibility',
  'groupId',
  'notes',
] as const satisfies (keyof ItemFields)[];
type PlainFields = Pick<ItemFields, (typeof PLAIN_FIELD_NAMES)[number]>;

export type EditableFields = PlainFields &
  Pick<ItemFields, TextFieldName | 'amountMinor' | 'currency' | 'reimbursementMinor' | 'autoRenew'>;

/** The editor's state. It keeps the values of fields that the current kind hides, so switching back loses nothing. */
export interface ItemFormValues extends PlainFields, Record<TextFieldName, string> {
  amountText: string;
  reimbursementText: string;
  /** Applies `reimbursementText` to the earlier charges too. */
  correctsReimbursement: boolean;
  currency: string;
  /** The first day of an edited amount, or null when the edit corrects a typing mistake. */
  priceDate: IsoDate | null;
  /** Null follows the category's default. */
  autoRenew: boolean | null;
  neverExpires: boolean;
  /** Each is false while its value is only a default or a proposal, which the next proposal replaces. */
  isCategoryChosen: boolean;
  isCycleChosen: boolean;
  isDateChosen: boolean;
}

export type ItemFormChanges = Partial<ItemFormValues>;

export interface FormContext {
  today: IsoDate;
  defaultCurrency: string;
  locale: string;
}

export const DEFAULT_CYCLES = { payment: 'monthly', vehicle: 'yearly', document: null } as const;

function pickPlainFields(fields: PlainFields): PlainFields {
  return Object.fromEntries(PLAIN_FIELD_NAMES.map((name) => [name, fields[name]])) as PlainFields;
}

/** Converts the stored values among `fields` that the form holds. */
export function toFormChanges(fields: Partial<ItemFields>, currency: string, locale: string): ItemFormChanges {
  const { amountMinor, reimbursementMinor, autoRenew } = fields;
  const formatAmount = (value: number | null): string =>
    value === null ? '' : formatAmountText(value, fields.currency ?? currency, locale);
  return {
    ...Object.fromEntries(PLAIN_FIELD_NAMES.filter((name) => name in fields).map((name) => [name, fields[name]])),
    ...Object.fromEntries(TEXT_FIELD_NAMES.filter((name) => name in fields).map((name) => [name, fields[name] ?? ''])),
    ...(autoRenew !== undefined && { autoRenew }),
    ...(amountMinor !== undefined && { amountText: formatAmount(amountMinor) }),
    ...(reimbursementMinor !== undefined && { reimbursementText: formatAmount(reimbursementMinor) }),
    currency: fields.currency ?? currency,
  };
}

export function createItemForm(item: ItemFields, { today, defaultCurrency, locale }: FormContext): ItemFormValues {
  const shownFields = {
    ...item,
    ...getAnchorAt(item, getContinuationDate(item, today)),
    amountMinor: getPrice(item, today)?.amountMinor ?? null,
  };
  return {
    ...(toFormChanges(shownFields, defaultCurrency, locale) as ItemFormValues),
    priceDate: today,
    correctsReimbursement: false,
    autoRenew: isRecurring(item) ? item.autoRenew : null,
    neverExpires: item.nextDate === null,
    isCategoryChosen: true,
    isCycleChosen: item.kind !== 'document',
    isDateChosen: true,
  };
}

export function createBlankForm(kind: ItemKind, context: FormContext): ItemFormValues {
  const fields = { ...DEFAULT_ITEM_FIELDS, kind, category: 'other', name: '', nextDate: null } as const;
  return {
    ...createItemForm(fields, context),
    cycle: DEFAULT_CYCLES[kind],
    neverExpires: false,
    isCategoryChosen: false,
    isCycleChosen: false,
    isDateChosen: false,
  };
}

export function getAutoRenew(values: ItemFormValues): boolean {
  return isRecurring(values) && (values.autoRenew ?? getDefaultAutoRenew(values));
}

export function hasDate(values: ItemFormValues): boolean {
  return values.kind !== 'document' || !values.neverExpires;
}

/** Of a payment card only the label and the expiry are stored. */
export function hasDocumentNumber({ kind, category }: Pick<ItemFields, 'kind' | 'category'>): boolean {
  return kind === 'document' && category !== 'payment_card';
}

/** Converts valid form values, and clears the fields that do not fit the kind or the cycle. */
export function toItemFields(values: ItemFormValues, locale: string): EditableFields {
  const isDocument = values.kind === 'document';
  const name = values.name.trim();
  const amountMinor = isDocument ? null : parseAmount(values.amountText, values.currency, locale);
  const texts = Object.fromEntries(TEXT_FIELD_NAMES.map((fieldName) => [fieldName, values[fieldName].trim() || null]));
  return {
    ...pickPlainFields(values),
    ...(texts as Pick<ItemFields, TextFieldName>),
    name,
    amountMinor,
    currency: amountMinor === null ? null : values.currency,
    reimbursementMinor: amountMinor === null ? null : parseAmount(values.reimbursementText, values.currency, locale),
    autoRenew: getAutoRenew(values),
    billingMonths: getBillingMonths(values),
    ...(values.category === 'payment_card' && { paymentMethod: texts.paymentMethod ?? name }),
    ...(values.category !== 'warranty' && { warrantyMonths: null }),
    ...(!hasDocumentNumber(values) && { documentNumber: null }),
    ...(!hasDate(values) && { nextDate: null, billingDay: null, dateEstimated: false }),
    ...(!isRecurring(values) && { cycleInterval: 1, trialEndDate: null, lastPaymentDate: null }),
    ...(isDocument && { cycle: null, noticePeriodCount: null, noticePeriodUnit: null, termEndDate: null }),
  };
}
