import { z } from 'zod/v3';

import { rankServices, resolveService, searchServices } from '../catalogue/catalogue';
import { addMonths, getDayOfMonth, MAX_DAY_OF_MONTH } from '../dates';
import { type Category, CYCLES, type IsoDate, type ItemFields } from '../item';
import { buildItemFields, getDefaultAutoRenew } from '../itemDefaults';
import { parseAmount } from '../money';
import { getDateAtIndex, getRecurrence } from '../recurrence';
import {
  buildCategorySuggestion,
  buildServiceSuggestion,
  type ItemSuggestion,
  type SuggestionQuery,
} from '../suggestions';
import { createSearchMatcher, normalizeSearchText, parseInteger } from '../text';

export interface StarterQuery extends Omit<SuggestionQuery, 'kind'> {
  serviceCount: number;
  /** What the user already has is not offered again. */
  items: readonly ItemFields[];
}

/** What most households pay to a local provider that the catalogue cannot know. */
const STARTER_CATEGORIES: readonly Category[] = ['rent', 'utilities', 'gym', 'phone', 'internet', 'insurance'];

const priceRowSchema = z.object({
  amountText: z.string(),
  cycle: z.enum(CYCLES),
  /** The day of the month, for a monthly item. */
  dayText: z.string(),
  /** The next charge, for any other cycle. */
  nextDate: z.string().nullable(),
});
const priceFormSchema = z.object({ currency: z.string(), rows: z.array(priceRowSchema) });

export type PriceRow = z.infer<typeof priceRowSchema>;
export type PriceFormValues = z.infer<typeof priceFormSchema>;

export function getSuggestionKey({ serviceId, category, name }: ItemSuggestion): string {
  return serviceId ?? (category === 'other' ? `other:${name}` : category);
}

/** Lists the region's first `serviceCount` services, or the matches of `text`, followed by the general categories. */
export function listStarterSuggestions(query: StarterQuery): ItemSuggestion[] {
  const { text, regionCode, getCategoryName, serviceCount, items } = query;
  const ownedServices = new Set(items.map(resolveService));
  const ownedNames = new Set(items.map(({ name }) => name));
  const matchesText = createSearchMatcher(text);
  const services =
    text.trim() === ''
      ? rankServices(regionCode).filter((service) => !ownedServices.has(service))
      : searchServices(text, regionCode, serviceCount);
  return [
    ...services.slice(0, serviceCount).map(buildServiceSuggestion),
    ...STARTER_CATEGORIES.map((category) => buildCategorySuggestion(category, getCategoryName(category))).filter(
      ({ name }) => !ownedNames.has(name) && matchesText(normalizeSearchText(name)),
    ),
  ];
}

/** Returns a monthly payment named `name`, for a search that the catalogue cannot answer. */
export function buildCustomSuggestion(name: string): ItemSuggestion {
  return { ...buildCategorySuggestion('other', name), cycle: 'monthly' };
}

export function buildPriceRow({ cycle }: ItemSuggestion): PriceRow {
  return { amountText: '', cycle: cycle ?? 'monthly', dayText: '', nextDate: null };
}

function parseDay(dayText: string): number | null {
  return parseInteger(dayText, 1, MAX_DAY_OF_MONTH);
}

/** Lists the fields whose text cannot be read. An empty price or day is allowed. */
export function listInvalidFields(row: PriceRow, currency: string, locale: string): ('amountText' | 'dayText')[] {
  const isAmountInvalid = row.amountText.trim() !== '' && parseAmount(row.amountText, currency, locale) === null;
  const isDayInvalid = row.cycle === 'monthly' && row.dayText.trim() !== '' && parseDay(row.dayText) === null;
  return [...(isAmountInvalid ? (['amountText'] as const) : []), ...(isDayInvalid ? (['dayText'] as const) : [])];
}

export function createPriceFormSchema(locale: string): z.ZodType<PriceFormValues> {
  return priceFormSchema.refine(
    ({ currency, rows }) => rows.every((row) => listInvalidFields(row, currency, locale).length === 0),
    { path: ['rows'] },
  );
}

function getSchedule(row: PriceRow, today: IsoDate): Pick<ItemFields, 'nextDate' | 'billingDay' | 'dateEstimated'> {
  const billingDay = row.cycle === 'monthly' ? parseDay(row.dayText) : null;
  if (billingDay !== null) {
    const dateThisMonth = addMonths(today, 0, billingDay);
    return {
      nextDate: dateThisMonth >= today ? dateThisMonth : addMonths(today, 1, billingDay),
      billingDay,
      dateEstimated: false,
    };
  }
  if (row.cycle !== 'monthly' && row.nextDate !== null) {
    return { nextDate: row.nextDate, billingDay: getDayOfMonth(row.nextDate), dateEstimated: false };
  }
  const recurrence = getRecurrence({
    kind: 'payment',
    cycle: row.cycle,
    cycleInterval: 1,
    nextDate: today,
    billingDay: null,
  });
  return { nextDate: recurrence ? getDateAtIndex(recurrence, 1) : today, billingDay: null, dateEstimated: true };
}

/** Builds the item of one row. A date that the user leaves out is estimated as one cycle from `today`. */
export function buildStarterItem(
  suggestion: ItemSuggestion,
  row: PriceRow,
  { currency, locale, today }: { currency: string; locale: string; today: IsoDate },
): ItemFields {
  const amountMinor = parseAmount(row.amountText, currency, locale);
  return buildItemFields({
    ...suggestion,
    ...getSchedule(row, today),
    cycle: row.cycle,
    autoRenew: getDefaultAutoRenew({ ...suggestion, cycle: row.cycle }),
    amountMinor,
    currency: amountMinor === null ? null : currency,
  });
}
