import { type Category, type Cycle, getCategoryKind, type ItemFields, type ItemKind } from './item';
import { createSearchMatcher, normalizeSearchText } from './text';

/** What a suggestion fills in besides the name. */
export interface ItemTemplate {
  category: Category;
  cycle: Cycle | null;
  cycleInterval: number;
  autoRenew: boolean;
}

export interface ItemSuggestion extends ItemTemplate {
  name: string;
}

const MAX_SUGGESTION_COUNT = 8;

const MONTHLY = { cycle: 'monthly', cycleInterval: 1, autoRenew: true } as const;
const YEARLY = { cycle: 'yearly', cycleInterval: 1, autoRenew: true } as const;
const NO_CYCLE = { cycle: null, cycleInterval: 1, autoRenew: false } as const;

/** These are named after their category, in the user's language. */
const CATEGORY_TEMPLATES: ItemTemplate[] = [
  { category: 'rent', ...MONTHLY },
  { category: 'internet', ...MONTHLY },
  { category: 'phone', ...MONTHLY },
  { category: 'utilities', ...MONTHLY },
  { category: 'insurance', ...YEARLY },
  { category: 'gym', ...MONTHLY },
  { category: 'loan', ...MONTHLY },
  { category: 'vehicle_inspection', cycle: 'yearly', cycleInterval: 2, autoRenew: false },
  { category: 'vehicle_insurance', ...YEARLY },
  { category: 'vignette', ...YEARLY, autoRenew: false },
  { category: 'leasing', ...MONTHLY },
  { category: 'passport', ...NO_CYCLE },
  { category: 'id_card', ...NO_CYCLE },
  { category: 'driving_licence', ...NO_CYCLE },
  { category: 'vehicle_registration', ...NO_CYCLE },
  { category: 'health_card', ...NO_CYCLE },
  { category: 'vaccination_card', ...NO_CYCLE },
];

const STREAMING_SERVICES = [
  'Netflix',
  'Spotify',
  'YouTube Premium',
  'Disney+',
  'Amazon Prime',
  'Apple Music',
  'Apple TV',
  'HBO Max',
  'Audible',
  'Canal+',
  'DAZN',
  'Deezer',
  'JioHotstar',
  'PlayStation Plus',
  'Xbox Game Pass',
  '爱奇艺',
  '腾讯视频',
];
const SOFTWARE_SERVICES = ['iCloud+', 'Google One', 'Microsoft 365', 'Dropbox', 'Adobe Creative Cloud', 'Canva'];

const SERVICE_SUGGESTIONS: ItemSuggestion[] = [
  ...STREAMING_SERVICES.map((name) => ({ name, category: 'streaming' as const, ...MONTHLY })),
  ...SOFTWARE_SERVICES.map((name) => ({ name, category: 'software' as const, ...MONTHLY })),
];

/** Without a `query` it lists the common items of `kind`; with one it searches every kind. */
export function listSuggestions(
  query: string,
  kind: ItemKind,
  getCategoryName: (category: Category) => string,
): ItemSuggestion[] {
  const suggestions = [
    ...CATEGORY_TEMPLATES.map((template) => ({ ...template, name: getCategoryName(template.category) })),
    ...SERVICE_SUGGESTIONS,
  ];
  const matchesQuery = createSearchMatcher(query);
  return suggestions
    .filter(({ name, category }) =>
      query.trim() === '' ? getCategoryKind(category) === kind : matchesQuery(normalizeSearchText(name)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function listUsedValues(items: readonly ItemFields[], fieldName: 'vehiclePlate' | 'holderName'): string[] {
  const values = new Set(items.map((item) => item[fieldName]));
  return [...values]
    .filter((value) => value !== null)
    .sort()
    .slice(0, MAX_SUGGESTION_COUNT);
}
