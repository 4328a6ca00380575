import { findAttention, findComingChargeDate } from './attention';
import { compareDates } from './dates';
import {
  CATEGORIES,
  type Category,
  type IsoDate,
  type Item,
  type ItemKind,
  type ItemStatus,
  type Visibility,
} from './item';
import { getNextDueDate } from './schedule';
import { getItemStatus } from './status';
import { createSearchMatcher, normalizeSearchText } from './text';

/** A null criterion matches every item. */
export interface ItemFilter {
  /** `active` includes a running item that is due soon. */
  status: ItemStatus | null;
  visibility: Visibility | null;
  kind: ItemKind | null;
  category: Category | null;
  /** Only the items of the Dashboard's "Expiring soon" and "Coming charges". */
  isDueSoon: true | null;
}

export const EMPTY_FILTER: ItemFilter = { status: null, visibility: null, kind: null, category: null, isDueSoon: null };

interface SearchTexts {
  normalizedName: string;
  searchText: string;
  /** Plates and numbers without their separators. */
  identifierText: string;
}

/** An item with everything that filtering needs, so that a keystroke derives nothing. */
export interface IndexedItem extends SearchTexts {
  item: Item;
  status: ItemStatus;
  dueDate: IsoDate;
  isDueSoon: boolean;
}

/** An unchanged item keeps its identity, so an edit normalizes one item's text and not the whole list's. */
const searchTextCache = new WeakMap<Item, SearchTexts>();

function removeSeparators(normalizedText: string): string {
  return normalizedText.replace(/[ \-–./()]/g, '');
}

function getSearchTexts(item: Item): SearchTexts {
  const cachedTexts = searchTextCache.get(item);
  if (cachedTexts) return cachedTexts;
  const identifiers = [item.vehiclePlate, item.documentNumber, item.contractNumber, item.providerPhone].join('\n');
  const normalizedIdentifiers = normalizeSearchText(identifiers);
  const identifierText = removeSeparators(normalizedIdentifiers);
  const words = [item.name, item.holderName, item.providerName, item.paymentMethod, item.notes].join('\n');
  const texts = {
    normalizedName: normalizeSearchText(item.name),
    searchText: [normalizeSearchText(words), normalizedIdentifiers, identifierText].join('\n'),
    identifierText,
  };
  searchTextCache.set(item, texts);
  return texts;
}

export function compareNames(first: IndexedItem, second: IndexedItem): number {
  return first.normalizedName < second.normalizedName ? -1 : Number(first.normalizedName > second.normalizedName);
}

/** Returns the items by next date, then by name, with cancelled items last. */
export function buildItemIndex(items: readonly Item[], today: IsoDate): IndexedItem[] {
  return items
    .map((item) => ({
      item,
      status: getItemStatus(item, today),
      dueDate: getNextDueDate(item, today),
      isDueSoon: findComingChargeDate(item, today) !== null || findAttention(item, today) !== null,
      ...getSearchTexts(item),
    }))
    .sort(
      (first, second) =>
        Number(first.status === 'cancelled') - Number(second.status === 'cancelled') ||
        compareDates(first.dueDate, second.dueDate) ||
        compareNames(first, second),
    );
}

export function filterItems(index: readonly IndexedItem[], filter: ItemFilter): IndexedItem[] {
  return index.filter(
    ({ item, status, isDueSoon }) =>
      (filter.status === null || filter.status === status || (filter.status === 'active' && status === 'expiring')) &&
      (filter.visibility === null || filter.visibility === item.visibility) &&
      (filter.kind === null || filter.kind === item.kind) &&
      (filter.category === null || filter.category === item.category) &&
      (filter.isDueSoon === null || isDueSoon),
  );
}

/** Keeps the entries that contain every word of `query`, or whose plate or number contains it without separators. */
export function searchItems(
  entries: IndexedItem[],
  query: string,
  getCategoryName: (category: Category) => string,
): IndexedItem[] {
  if (query.trim() === '') return entries;
  const matchesQuery = createSearchMatcher(query);
  const identifierQuery = removeSeparators(normalizeSearchText(query));
  const categoryTexts = new Map(
    CATEGORIES.map((category) => [category, normalizeSearchText(getCategoryName(category))]),
  );
  return entries.filter(
    ({ item, searchText, identifierText }) =>
      matchesQuery(`${searchText}\n${categoryTexts.get(item.category)}`) ||
      (identifierQuery !== '' && identifierText.includes(identifierQuery)),
  );
}
