import isEqual from 'fast-deep-equal';

import type { IsoDate, ItemFields } from '../item';
import {
  addRepricedCharges,
  buildEditPatch,
  type EditOptions,
  buildPriceCorrectionPatch,
  buildPricePatch,
} from '../itemChanges';
import { applyItemPatch, combinePatches, type ItemPatch } from '../itemPatch';
import { getPrice, hasSameBasis } from '../prices';
import { isRecurring } from '../recurrence';
import { buildEarlierReimbursementPatch, buildReimbursementCorrectionPatch } from '../reimbursements';
import { type EditableFields, type ItemFormValues, toItemFields } from './values';

export interface FormEdit extends EditOptions {
  initialValues: ItemFormValues;
  values: ItemFormValues;
  locale: string;
}

/** Returns whether the edit replaces a recurring price, so that the user chooses between a step and a correction. */
export function isPriceReplaced({ initialValues, values, locale }: FormEdit): boolean {
  const before = toItemFields(initialValues, locale);
  const after = toItemFields(values, locale);
  return isRecurring(after) && hasSameBasis(before, after) && before.amountMinor !== after.amountMinor;
}

function buildAmountPatch(item: ItemFields, amountMinor: number, values: ItemFormValues, today: IsoDate): ItemPatch {
  const { currency, priceDate } = values;
  if (getPrice(item, today) === null) return buildEditPatch(item, { amountMinor, currency }, today);
  return priceDate !== null && isRecurring(item)
    ? buildPricePatch(item, amountMinor, priceDate)
    : buildPriceCorrectionPatch(item, amountMinor, today);
}

function buildEditedFieldsPatch(item: ItemFields, edit: FormEdit, today: IsoDate): ItemPatch {
  const before = toItemFields(edit.initialValues, edit.locale);
  const after = toItemFields(edit.values, edit.locale);
  const editedFields: Partial<EditableFields> = Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isEqual(value, before[name as keyof EditableFields])),
  );
  const { nextDate, billingDay, amountMinor, currency, cycle, cycleInterval } = after;
  const { amountMinor: editedAmountMinor, ...changes } = editedFields;
  if (nextDate !== before.nextDate || billingDay !== before.billingDay) {
    Object.assign(changes, { nextDate, billingDay });
  }

  if (editedAmountMinor === undefined && hasSameBasis(before, after)) return buildEditPatch(item, changes, today, edit);
  // An amount means nothing without the currency and the cycle that the user saw beside it.
  if (amountMinor === null || !hasSameBasis({ ...item, currency: item.currency ?? currency }, after)) {
    return buildEditPatch(item, { ...changes, amountMinor, currency, cycle, cycleInterval }, today, edit);
  }
  const pricePatch = addRepricedCharges(item, buildAmountPatch(item, amountMinor, edit.values, today));
  // The price goes first, because an edit of the schedule records the past charges at it.
  return combinePatches(pricePatch, buildEditPatch(applyItemPatch(item, pricePatch), changes, today, edit));
}

/** Returns whether earlier charges would keep another "Others pay back" than the edited one. */
export function canCorrectReimbursement(item: ItemFields, { values, locale }: FormEdit, today: IsoDate): boolean {
  const { reimbursementMinor, currency } = toItemFields(values, locale);
  const patch = buildEarlierReimbursementPatch(item, { ...item, reimbursementMinor }, today);
  return Object.values(applyItemPatch(item, patch).earlierReimbursements).some((entry) => entry.currency === currency);
}

/**
 * Returns only what the user edited, so that saving keeps what another phone changed while the editor was open.
 * `item` is the item at the time of saving.
 */
export function buildFormPatch(item: ItemFields, edit: FormEdit, today: IsoDate): ItemPatch {
  const patch = buildEditedFieldsPatch(item, edit, today);
  if (!edit.values.correctsReimbursement || !canCorrectReimbursement(item, edit, today)) return patch;
  return combinePatches(patch, buildReimbursementCorrectionPatch(applyItemPatch(item, patch)));
}

/** Counts the overdue charges for which the user has to choose `replacesOverdueCharges`. */
export function countDisplacedOverdueCharges(item: ItemFields, edit: FormEdit, today: IsoDate): number {
  const { earlierDueDates = {} } = buildFormPatch(item, { ...edit, replacesOverdueCharges: false }, today);
  return Object.keys(earlierDueDates).filter((date) => !(date in item.earlierDueDates)).length;
}
