import { z } from 'zod/v3';

import { containsCardNumber } from '../cardNumbers';
import { isDueDateKey, listSettledCharges } from '../charges';
import type { IsoDate, ItemFields } from '../item';
import { CONTENT_LIMITS } from '../limits';
import { parseAmount } from '../money';
import { isRecurring, isRenewedWithNewDate } from '../recurrence';
import { getAutoRenew, hasDate, type ItemFormValues, TEXT_FIELD_NAMES, toItemFields } from './values';

export type ItemFormErrorCode =
  | 'nameRequired'
  | 'textTooLong'
  | 'cardNumber'
  | 'amountInvalid'
  | 'reimbursementTooHigh'
  | 'dateRequired'
  | 'dateBeforeTrialEnd'
  | 'dateBeforePayment'
  | 'datePassed'
  | 'startAfterNextDate'
  | 'lastPaymentPassed';

interface ValidationContext {
  locale: string;
  today: IsoDate;
  initialValues: ItemFormValues;
  /** Null for a new item. */
  item: ItemFields | null;
}

type FieldErrors = Partial<Record<keyof ItemFormValues, ItemFormErrorCode | `textTooLong:${number}` | false>>;

function findTextErrors(values: ItemFormValues, { locale }: ValidationContext): FieldErrors {
  const fields = toItemFields(values, locale);
  const errors: FieldErrors = {};
  for (const name of ['name', 'notes', ...TEXT_FIELD_NAMES] as const) {
    const text = fields[name] ?? '';
    const describesCard =
      values.category === 'payment_card' && ['name', 'notes', 'holderName', 'contractNumber'].includes(name);
    const { maxLength } = CONTENT_LIMITS[name];
    if ([...text].length > maxLength) errors[name] = `textTooLong:${maxLength}`;
    else if ((describesCard || name === 'paymentMethod') && containsCardNumber(text)) errors[name] = 'cardNumber';
  }
  return fields.name === '' ? { ...errors, name: 'nameRequired' } : errors;
}

function findAmountErrors(values: ItemFormValues, { locale }: ValidationContext): FieldErrors {
  if (values.kind === 'document' || values.amountText.trim() === '') return {};
  const amountMinor = parseAmount(values.amountText, values.currency, locale);
  if (amountMinor === null) return { amountText: 'amountInvalid' };
  if (values.reimbursementText.trim() === '') return {};
  const reimbursementMinor = parseAmount(values.reimbursementText, values.currency, locale);
  if (reimbursementMinor === null) return { reimbursementText: 'amountInvalid' };
  return { reimbursementText: reimbursementMinor > amountMinor && 'reimbursementTooHigh' };
}

function findNextDateError(values: ItemFormValues, context: ValidationContext): ItemFormErrorCode | false {
  const { nextDate, trialEndDate } = values;
  const { item, today, initialValues } = context;
  if (nextDate === null) return 'dateRequired';
  // A date that is renewed is always open, so it would hide the payment that another kind of item has recorded for it.
  const hidesPayment = item !== null && nextDate in item.charges && !isRenewedWithNewDate(item);
  if (!isRecurring(values)) return hidesPayment && isRenewedWithNewDate(values) && 'dateBeforePayment';
  if (trialEndDate !== null && nextDate < trialEndDate) return 'dateBeforeTrialEnd';
  if (item === null || (nextDate === initialValues.nextDate && isRecurring(initialValues))) return false;

  // An earlier anchor would add charges to months that already have theirs.
  const lastCharge = listSettledCharges(item, today).findLast(({ key }) => isDueDateKey(key));
  if (lastCharge === undefined) return false;
  if (getAutoRenew(values) && nextDate < today) return 'datePassed';
  return nextDate <= lastCharge.date && 'dateBeforePayment';
}

function findDateErrors(values: ItemFormValues, context: ValidationContext): FieldErrors {
  if (!hasDate(values)) return {};
  const { startDate, nextDate, lastPaymentDate } = values;
  // A past date ends the item at once, and a user who enters one usually means the most recent payment.
  const isLastPaymentPast =
    lastPaymentDate !== null &&
    lastPaymentDate < context.today &&
    lastPaymentDate !== context.initialValues.lastPaymentDate;
  return {
    nextDate: findNextDateError(values, context),
    startDate: startDate !== null && nextDate !== null && startDate > nextDate && 'startAfterNextDate',
    lastPaymentDate: isRecurring(values) && isLastPaymentPast && 'lastPaymentPassed',
  };
}

/** Each issue's message is an `ItemFormErrorCode`. `textTooLong` is followed by a colon and the limit. */
export function createItemFormSchema(context: ValidationContext): z.ZodType<ItemFormValues> {
  return z.custom<ItemFormValues>().superRefine((values, refinement) => {
    const errors = {
      ...findTextErrors(values, context),
      ...findAmountErrors(values, context),
      ...findDateErrors(values, context),
    };
    for (const [name, code] of Object.entries(errors)) {
      if (code) refinement.addIssue({ code: 'custom', path: [name], message: code });
    }
  });
}
