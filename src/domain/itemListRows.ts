import { getMonth, type IsoMonth, MAX_DATE } from './dates';
import { groupBy } from './groupBy';
import type { IsoDate, Item, ItemKind } from './item';
import { compareNames, type IndexedItem } from './itemFilter';
import { compareCurrencies } from './money';
import { getSubjectKey, listSubjects, SUBJECT_FIELDS } from './subjects';
import { countsInTotals, getYearlyCost } from './totals';

export const ITEM_SORT_ORDERS = ['date', 'name', 'cost'] as const;
export type ItemSortOrder = (typeof ITEM_SORT_ORDERS)[number];

export type ItemGroup =
  | { type: 'overdue' | 'expired' | 'ended' | 'noDate' | 'noCost' | 'all' }
  | { type: 'month'; month: IsoMonth }
  | { type: 'currency'; currency: string }
  /** A null `subject` collects the items without a holder or a plate. */
  | { type: 'person' | 'vehicle'; subject: { key: string; name: string } | null };

export type ItemListRow = { key: string } & (
  | { type: 'header'; group: ItemGroup; itemCount: number }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
  | { type: 'cards'; items: Item[] }
);

export interface ListOptions {
  /** Vehicles are grouped by plate, and documents are cards grouped by holder. */
  kind: ItemKind | null;
  sortOrder: ItemSortOrder;
  cardsPerRow: number;
  defaultCurrency: string;
  today: IsoDate;
}

interface GroupedItems {
  key: string;
  group: ItemGroup;
  items: Item[];
}

interface SortedEntry {
  item: Item;
  /** Equal for the entries of one group. */
  groupKey: string;
  group: ItemGroup;
}

function getDateEntry({ item, status, dueDate }: IndexedItem): SortedEntry {
  if (status === 'cancelled') return { item, groupKey: 'ended', group: { type: 'ended' } };
  if (status === 'overdue') {
    const type = item.kind === 'document' ? 'expired' : 'overdue';
    return { item, groupKey: type, group: { type } };
  }
  if (dueDate === MAX_DATE) return { item, groupKey: 'noDate', group: { type: 'noDate' } };
  const month = getMonth(dueDate);
  return { item, groupKey: month, group: { type: 'month', month } };
}

/** Amounts in different currencies are not comparable, so each currency is a group. */
function sortByCost(entries: readonly IndexedItem[], { today, defaultCurrency }: ListOptions): SortedEntry[] {
  const pricedItems: { item: Item; currency: string; yearlyMinor: number }[] = [];
  const unpricedEntries: SortedEntry[] = [];
  for (const { item } of entries) {
    const yearlyMinor = countsInTotals(item, today) ? getYearlyCost(item, today) : null;
    if (yearlyMinor !== null && item.currency !== null)
      pricedItems.push({ item, currency: item.currency, yearlyMinor });
    else unpricedEntries.push({ item, groupKey: 'noCost', group: { type: 'noCost' } });
  }
  return pricedItems
    .sort(
      (first, second) =>
        compareCurrencies(first.currency, second.currency, defaultCurrency) || second.yearlyMinor - first.yearlyMinor,
    )
    .map(({ item, currency }): SortedEntry => ({ item, groupKey: currency, group: { type: 'currency', currency } }))
    .concat(unpricedEntries);
}

function sortEntries(entries: readonly IndexedItem[], options: ListOptions): SortedEntry[] {
  if (options.sortOrder === 'date') return entries.map(getDateEntry);
  if (options.sortOrder === 'cost') return sortByCost(entries, options);
  return [...entries].sort(compareNames).map(({ item }) => ({ item, groupKey: 'all', group: { type: 'all' } }));
}

function groupBySubject(items: readonly Item[], type: 'person' | 'vehicle'): GroupedItems[] {
  const unnamedItems = items.filter((item) => getSubjectKey(item[SUBJECT_FIELDS[type]] ?? '') === '');
  return [
    ...listSubjects(items, type).map((subject) => ({
      key: `${type}:${subject.key}`,
      group: { type, subject },
      items: subject.items,
    })),
    ...(unnamedItems.length > 0 ? [{ key: type, group: { type, subject: null }, items: unnamedItems }] : []),
  ];
}

function groupEntries(entries: readonly SortedEntry[], kind: ItemKind | null): GroupedItems[] {
  if (kind === 'document' || kind === 'vehicle')
    return groupBySubject(
      entries.map(({ item }) => item),
      kind === 'document' ? 'person' : 'vehicle',
    );
  return [...groupBy(entries, ({ groupKey }) => groupKey)].flatMap(([key, members]) =>
    members[0] ? { key, group: members[0].group, items: members.map(({ item }) => item) } : [],
  );
}

function buildCardRows(items: Item[], groupKey: string, cardsPerRow: number): ItemListRow[] {
  return Array.from({ length: Math.ceil(items.length / cardsPerRow) }, (_, rowIndex) => ({
    type: 'cards',
    key: `${groupKey}:${rowIndex}`,
    items: items.slice(rowIndex * cardsPerRow, (rowIndex + 1) * cardsPerRow),
  }));
}

function buildItemRows(items: Item[]): ItemListRow[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Flattens `entries`, which are in the index's order, into the rows of a virtualized list. */
export function buildListRows(entries: readonly IndexedItem[], options: ListOptions): ItemListRow[] {
  const groups = groupEntries(sortEntries(entries, options), options.kind);
  return groups.flatMap(({ key, group, items }) => [
    { type: 'header' as const, key, group, itemCount: items.length },
    ...(options.kind === 'document' ? buildCardRows(items, key, options.cardsPerRow) : buildItemRows(items)),
  ]);
}
