import {
  type CatalogueService,
  findServiceByName,
  getServiceFields,
  rankServices,
  searchServices,
  type ServiceFields,
} from './catalogue/catalogue';
import { CATEGORIES, type Category, getCategoryKind, type ItemFields, type ItemKind } from './item';
import { getDefaultAutoRenew } from './itemDefaults';
import { createSearchMatcher, normalizeSearchText } from './text';

type Schedule = Pick<ItemFields, 'cycle' | 'cycleInterval'>;

/** The fields that a suggestion fills in. */
export type ItemSuggestion = ServiceFields & Schedule & Pick<ItemFields, 'autoRenew'>;

export interface SuggestionQuery {
  text: string;
  kind: ItemKind;
  regionCode: string | null;
  getCategoryName: (category: Category) => string;
}

const MAX_SUGGESTION_COUNT = 12;

const MONTHLY: Schedule = { cycle: 'monthly', cycleInterval: 1 };
const YEARLY: Schedule = { cycle: 'yearly', cycleInterval: 1 };
const NO_CYCLE: Schedule = { cycle: null, cycleInterval: 1 };

/** The payments and vehicle obligations that people name after their category. Every document category is such a name too. */
const SCHEDULES_BY_CATEGORY: Partial<Record<Category, Schedule>> = {
  rent: MONTHLY,
  internet: MONTHLY,
  phone: MONTHLY,
  utilities: MONTHLY,
  insurance: YEARLY,
  gym: MONTHLY,
  loan: MONTHLY,
  vehicle_inspection: { cycle: 'yearly', cycleInterval: 2 },
  vehicle_insurance: YEARLY,
  vignette: YEARLY,
  leasing: MONTHLY,
  vehicle_service: YEARLY,
  vehicle_tax: YEARLY,
};

const SUGGESTED_CATEGORIES = CATEGORIES.filter(
  (category) => category in SCHEDULES_BY_CATEGORY || getCategoryKind(category) === 'document',
);

export function buildServiceSuggestion(service: CatalogueService): ItemSuggestion {
  const fields = { ...getServiceFields(service), cycleInterval: 1 };
  return { ...fields, autoRenew: getDefaultAutoRenew(fields) };
}

export function buildCategorySuggestion(category: Category, name: string): ItemSuggestion {
  const fields = { name, category, kind: getCategoryKind(category), ...(SCHEDULES_BY_CATEGORY[category] ?? NO_CYCLE) };
  return {
    ...fields,
    autoRenew: getDefaultAutoRenew(fields),
    serviceId: null,
    providerName: null,
    providerWebsite: null,
  };
}

/** Without `text` it lists the common items of `kind`; with it, it searches every kind. */
export function listSuggestions({ text, kind, regionCode, getCategoryName }: SuggestionQuery): ItemSuggestion[] {
  const isEmpty = text.trim() === '';
  const matchesText = createSearchMatcher(text);
  const services = isEmpty ? rankServices(regionCode) : searchServices(text, regionCode, MAX_SUGGESTION_COUNT);
  return [
    ...SUGGESTED_CATEGORIES.map((category) => buildCategorySuggestion(category, getCategoryName(category))).filter(
      ({ name }) => matchesText(normalizeSearchText(name)),
    ),
    ...services.slice(0, MAX_SUGGESTION_COUNT).map(buildServiceSuggestion),
  ]
    .filter((suggestion) => !isEmpty || suggestion.kind === kind)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the service that `name` is, or the category of `kind` that it mentions, as "Anna's passport" does. */
export function findSuggestionInName(
  name: string,
  kind: ItemKind,
  getCategoryName: SuggestionQuery['getCategoryName'],
): ItemSuggestion | undefined {
  // Chinese has no spaces between words, so only Latin text is matched by whole words.
  const padWords = (text: string): string => ` ${normalizeSearchText(text)} `.replace(/[\s,.'’-]+/g, ' ');
  const mentionsText = (text: string): boolean =>
    padWords(name).includes(/[a-z]/i.test(text) ? padWords(text) : padWords(text).trim());
  const service = findServiceByName(name);
  return [
    ...(service ? [buildServiceSuggestion(service)] : []),
    ...SUGGESTED_CATEGORIES.filter((category) => mentionsText(getCategoryName(category))).map((category) =>
      buildCategorySuggestion(category, name),
    ),
  ].find((suggestion) => suggestion.kind === kind);
}
