// What one choice in the editor changes. A proposal never replaces a value that the user has chosen.
import { addDays, addMonths, getDayOfMonth, MAX_DAY_OF_MONTH } from '../dates';
import { type Category, type Cycle, getCategoryKind, type IsoDate, type ItemFields, type ItemKind } from '../item';
import { getCategoryChanges } from '../itemDefaults';
import type { ItemSuggestion } from '../suggestions';
import { DEFAULT_CYCLES, type ItemFormChanges, type ItemFormValues, toFormChanges } from './values';

function proposeCategory(values: ItemFormValues, category: Category): ItemFormChanges {
  return {
    ...getCategoryChanges(values, category),
    ...(!values.isDateChosen && { neverExpires: category === 'certificate' }),
  };
}

/** An amount that was typed beside a default cycle is meant for that cycle. */
function proposeCycle(values: ItemFormValues, cycle: Cycle | null, cycleInterval: number): ItemFormChanges {
  const keepsCycle = values.isCycleChosen || (values.amountText !== '' && values.cycle !== null);
  return keepsCycle ? {} : { cycle, cycleInterval };
}

function proposeNextDate(nextDate: IsoDate | null): ItemFormChanges {
  return { nextDate, billingDay: nextDate === null ? null : getDayOfMonth(nextDate) };
}

export function selectCategory(values: ItemFormValues, category: Category): ItemFormChanges {
  return { ...proposeCategory(values, category), isCategoryChosen: true };
}

export function selectCycle(cycle: Cycle, cycleInterval: number): ItemFormChanges {
  return { cycle, cycleInterval, isCycleChosen: true };
}

export function selectKind(values: ItemFormValues, kind: ItemKind, category: Category = 'other'): ItemFormChanges {
  if (kind === values.kind) return {};
  return { kind, ...proposeCategory(values, category), ...proposeCycle(values, DEFAULT_CYCLES[kind], 1) };
}

function proposeService({ serviceId, providerName, providerWebsite }: Partial<ItemSuggestion>): ItemFormChanges {
  return { serviceId: serviceId ?? null, providerName: providerName ?? '', providerWebsite: providerWebsite ?? '' };
}

export function selectSuggestion(values: ItemFormValues, suggestion: ItemSuggestion): ItemFormChanges {
  const { name, kind, category, cycle, cycleInterval } = suggestion;
  const hasTypedProvider = values.serviceId === null && values.providerName !== '';
  return {
    name,
    kind,
    ...selectCategory(values, category),
    ...proposeCycle(values, cycle, cycleInterval),
    ...(hasTypedProvider ? { serviceId: suggestion.serviceId } : proposeService(suggestion)),
  };
}

/** `match` is the service or category of the current kind that the typed name mentions. */
export function selectName(values: ItemFormValues, name: string, match: ItemSuggestion | undefined): ItemFormChanges {
  return values.isCategoryChosen ? { name } : { name, ...proposeCategory(values, match?.category ?? 'other') };
}

/** In a new item, a name that is emptied or names another service takes back the suggestion that was chosen before. */
export function selectNewItemName(
  values: ItemFormValues,
  name: string,
  match: ItemSuggestion | undefined,
): ItemFormChanges {
  const isOtherService = name === '' || (!!match?.serviceId && match.serviceId !== values.serviceId);
  if (values.serviceId === null || !isOtherService) return selectName(values, name, match);
  const resetChanges = { ...proposeService({}), isCategoryChosen: false };
  return { ...resetChanges, ...selectName({ ...values, ...resetChanges }, name, match) };
}

/** Confirming the date that is already set keeps a billing day that its month is too short for. */
export function selectNextDate(values: ItemFormValues, nextDate: IsoDate): ItemFormChanges {
  return {
    ...(nextDate !== values.nextDate && proposeNextDate(nextDate)),
    isDateChosen: true,
    dateEstimated: false,
    neverExpires: false,
  };
}

/** An unknown date is stored as a month from today, marked as an estimate. */
export function selectEstimatedDate(values: ItemFormValues, dateEstimated: boolean, today: IsoDate): ItemFormChanges {
  if (values.isDateChosen) return { dateEstimated };
  return { dateEstimated, ...proposeNextDate(dateEstimated ? addMonths(today, 1) : null) };
}

export function selectLastDayOfMonth({ nextDate }: ItemFormValues, isLastDay: boolean): ItemFormChanges {
  if (!isLastDay) return proposeNextDate(nextDate);
  return { nextDate: nextDate && addMonths(nextDate, 0, MAX_DAY_OF_MONTH), billingDay: MAX_DAY_OF_MONTH };
}

/** Proposes the day after the trial as the first charge. */
export function selectTrialEndDate(values: ItemFormValues, trialEndDate: IsoDate | null): ItemFormChanges {
  if (values.isDateChosen) return { trialEndDate };
  return { trialEndDate, dateEstimated: false, ...proposeNextDate(trialEndDate && addDays(trialEndDate, 1)) };
}

/** A warranty expires its length after the purchase. */
export function selectWarranty(
  values: ItemFormValues,
  changes: Partial<Pick<ItemFields, 'startDate' | 'warrantyMonths'>>,
): ItemFormChanges {
  const { startDate, warrantyMonths } = { ...values, ...changes };
  if (startDate === null || warrantyMonths === null) return changes;
  return { ...changes, ...selectNextDate(values, addMonths(startDate, warrantyMonths)) };
}

/** Applies values that the user has accepted elsewhere: in the scanner, or on the page that opened the editor. */
export function selectFields(values: ItemFormValues, fields: Partial<ItemFields>, locale: string): ItemFormChanges {
  const { category, nextDate, cycle } = fields;
  const kind = fields.kind ?? (category && category !== 'other' ? getCategoryKind(category) : values.kind);
  return {
    ...selectKind(values, kind),
    ...(category && category !== 'other' && selectCategory(values, category)),
    ...(nextDate && selectNextDate(values, nextDate)),
    ...(cycle && selectCycle(cycle, 1)),
    ...toFormChanges(fields, values.currency, locale),
  };
}

/** Returns what the next item of a series starts with: documents of one type, or the obligations of one vehicle. */
export function getFieldsForNextItem(fields: ItemFields, categoryName: string): Partial<ItemFields> {
  const { kind, category, name, visibility, groupId, currency, vehiclePlate } = fields;
  return {
    kind,
    visibility,
    groupId,
    currency,
    ...(kind === 'vehicle' && { vehiclePlate }),
    ...(kind === 'document' && name === categoryName && { category, name }),
  };
}
