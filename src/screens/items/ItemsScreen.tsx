import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Column,
  IconButton,
  LoadErrorState,
  LoadingState,
  Row,
  SearchField,
  SegmentedControl,
  TabScreen,
  useSheets,
} from '@/components/design-system';
import { FirstItemState } from '@/components/items/FirstItemState';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import { type Item, ITEM_KINDS } from '@/domain/item';
import { buildItemIndex, EMPTY_FILTER, filterItems, type ItemFilter, searchItems } from '@/domain/itemFilter';
import type { ItemSortOrder } from '@/domain/itemListRows';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { FilterChips, hasCriteria } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { HouseholdChips } from './HouseholdChips';
import { ItemList } from './ItemList';
import { NoItemsFound } from './NoItemsFound';
import { SelectionActions, SelectionButtons } from './SelectionActions';
import { useSelection } from './useSelection';

/** Below this width, three outlined buttons do not fit beside the title. */
const MIN_OUTLINED_HEADER_WIDTH = 360;

export function ItemsScreen({ route }: TabScreenProps<'Items'>): ReactElement {
  const { t } = useLocalizer();
  const { data: items, isError, refetch } = useItems();
  const { hasAllItems, synchronize } = useSyncStatus();
  if (!isError && items && items.length > 0) return <ItemBrowser items={items} linkedFilter={route.params?.filter} />;

  function renderState(): ReactElement {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!items) return <LoadingState rowCount={6} />;
    return hasAllItems ? <FirstItemState /> : <IncompleteItemsNotice isEmpty />;
  }

  return (
    <TabScreen title={t('common.tabs.items')} onRefresh={synchronize}>
      {renderState()}
    </TabScreen>
  );
}

function ItemBrowser({ items, linkedFilter }: { items: Item[]; linkedFilter?: Partial<ItemFilter> }): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const { openSheet } = useSheets();
  const isNarrow = useWindowDimensions().width < MIN_OUTLINED_HEADER_WIDTH;
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sortOrder, setSortOrder] = useState<ItemSortOrder>('date');

  // A link from the Dashboard replaces the search and the filters, once.
  const [appliedLinkedFilter, setAppliedLinkedFilter] = useState<typeof linkedFilter>();
  if (linkedFilter && linkedFilter !== appliedLinkedFilter) {
    setAppliedLinkedFilter(linkedFilter);
    setFilter({ ...EMPTY_FILTER, ...linkedFilter });
    setQuery(null);
  }

  const deferredQuery = useDeferredValue(query ?? '');
  const index = useMemo(() => buildItemIndex(items, today), [items, today]);
  const matches = useMemo(
    () => searchItems(index, deferredQuery, (category) => t(`common.categories.${category}`)),
    [index, deferredQuery, t],
  );
  const results = useMemo(() => filterItems(matches, filter), [matches, filter]);
  const selection = useSelection(results);
  const isFiltered = hasCriteria(filter) || deferredQuery.trim() !== '';

  function openFilters(): void {
    void openSheet((close) => (
      <FilterSheet
        entries={matches}
        initialFilter={filter}
        initialSortOrder={sortOrder}
        onFilterChange={setFilter}
        onSortOrderChange={setSortOrder}
        close={close}
      />
    ));
  }

  function clearCriteria(): void {
    setQuery(null);
    setFilter(EMPTY_FILTER);
  }

  const buttonVariant = isNarrow ? 'plain' : 'outlined';
  const buttons = (
    <Row gap={isNarrow ? undefined : 'sm'}>
      <IconButton
        variant={buttonVariant}
        icon={query === null ? 'magnify' : 'close'}
        label={t(query === null ? 'household.list.search' : 'household.list.closeSearch')}
        onPress={() => setQuery(query === null ? '' : null)}
      />
      <IconButton
        variant={buttonVariant}
        icon="checkbox-marked-circle-outline"
        label={t('household.selection.start')}
        onPress={selection.startSelecting}
      />
      <IconButton variant={buttonVariant} icon="tune-variant" label={t('items.list.filters')} onPress={openFilters} />
    </Row>
  );

  return (
    <TabScreen
      title={t('common.tabs.items')}
      subtitle={
        selection.isSelecting ? t('household.selection.count', { count: selection.selectedItems.length }) : undefined
      }
      scroll={false}
      trailing={selection.isSelecting ? <SelectionButtons selection={selection} /> : buttons}
    >
      <Column gap="sm" style={styles.padded}>
        <IncompleteItemsNotice isEmpty={false} />
        {query !== null && (
          <SearchField autoFocus label={t('household.list.searchHint')} value={query} onChangeText={setQuery} />
        )}
        {selection.isSelecting ? (
          <SelectionActions selection={selection} />
        ) : (
          <SegmentedControl
            label={t('common.fields.kind')}
            options={[
              { value: null, label: t('items.list.all') },
              ...ITEM_KINDS.map((kind) => ({ value: kind, label: t(`household.list.kinds.${kind}`) })),
            ]}
            value={filter.kind}
            onChange={(kind) => setFilter({ ...filter, kind })}
          />
        )}
        <FilterChips filter={filter} onChange={setFilter} />
      </Column>
      {results.length > 0 ? (
        <ItemList
          entries={results}
          kind={filter.kind}
          sortOrder={sortOrder}
          selection={selection}
          header={isFiltered || selection.isSelecting ? null : <HouseholdChips kind={filter.kind} />}
          scrollResetKey={JSON.stringify([filter, deferredQuery, sortOrder])}
        />
      ) : (
        <NoItemsFound emptyKind={isFiltered ? null : filter.kind} onShowAll={clearCriteria} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
});
