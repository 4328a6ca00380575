import { compareDates, getMonth, type IsoMonth } from './dates';
import { listExpiringSoon } from './expiringSoon';
import type { Category, IsoDate, Item, ItemKind, ItemStatus, Visibility } from './item';
import { getNextDueDate } from './schedule';
import { getItemStatus } from './status';
import { createSearchMatcher, normalizeSearchText } from './text';

/** A null criterion matches every item. */
export interface ItemFilter {
  status: ItemStatus | null;
  visibility: Visibility | null;
  kind: ItemKind | null;
  category: Category | null;
  /** Only the items of the Dashboard's "Expiring soon". */
  isDueSoon: true | null;
}

export const EMPTY_FILTER: ItemFilter = { status: null, visibility: null, kind: null, category: null, isDueSoon: null };

export type ItemGroup = 'overdue' | 'cancelled' | IsoMonth;

/** An item with everything that filtering needs, so that a keystroke derives nothing. */
export interface IndexedItem {
  item: Item;
  status: ItemStatus;
  dueDate: IsoDate;
  group: ItemGroup;
  isDueSoon: boolean;
  searchText: string;
}

export type ItemListRow =
  { type: 'header'; group: ItemGroup } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

/** An unchanged item keeps its identity, so an edit normalizes one item's text and not the whole list's. */
const searchTextCache = new WeakMap<Item, string>();

function getSearchText(item: Item): string {
  const cachedText = searchTextCache.get(item);
  if (cachedText !== undefined) return cachedText;
  const { name, vehiclePlate, holderName, documentNumber, notes } = item;
  const compactPlate = vehiclePlate?.replace(/[\s-]/g, '');
  const text = normalizeSearchText([name, vehiclePlate, compactPlate, holderName, documentNumber, notes].join('\n'));
  searchTextCache.set(item, text);
  return text;
}

function compareIndexedItems(first: IndexedItem, second: IndexedItem): number {
  return (
    Number(first.status === 'cancelled') - Number(second.status === 'cancelled') ||
    compareDates(first.dueDate, second.dueDate) ||
    (first.searchText < second.searchText ? -1 : Number(first.searchText > second.searchText))
  );
}

/** Returns the items by next date, then by name, with cancelled items last. */
export function buildItemIndex(items: readonly Item[], today: IsoDate): IndexedItem[] {
  const dueSoonItems = new Set(listExpiringSoon(items, today).map((entry) => entry.item));
  return items
    .map((item): IndexedItem => {
      const status = getItemStatus(item, today);
      const dueDate = getNextDueDate(item, today);
      const group = status === 'overdue' || status === 'cancelled' ? status : getMonth(dueDate);
      return { item, status, dueDate, group, isDueSoon: dueSoonItems.has(item), searchText: getSearchText(item) };
    })
    .sort(compareIndexedItems);
}

export function filterItems(index: readonly IndexedItem[], filter: ItemFilter, query: string): IndexedItem[] {
  const matchesQuery = createSearchMatcher(query);
  return index.filter(
    ({ item, status, isDueSoon, searchText }) =>
      (filter.status === null || filter.status === status) &&
      (filter.visibility === null || filter.visibility === item.visibility) &&
      (filter.kind === null || filter.kind === item.kind) &&
      (filter.category === null || filter.category === item.category) &&
      (filter.isDueSoon === null || isDueSoon) &&
      matchesQuery(searchText),
  );
}

export function isFilterEmpty(filter: ItemFilter): boolean {
  return Object.values(filter).every((criterion) => criterion === null);
}

/** Flattens sorted items into list rows, with a header before each group. */
export function buildListRows(entries: readonly IndexedItem[]): ItemListRow[] {
  const rows: ItemListRow[] = [];
  entries.forEach(({ item, group }, index) => {
    const isFirst = group !== entries[index - 1]?.group;
    if (isFirst) rows.push({ type: 'header', group });
    rows.push({ type: 'item', item, isFirst, isLast: group !== entries[index + 1]?.group });
  });
  return rows;
}
