import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  IconButton,
  LoadErrorState,
  LoadingState,
  SearchField,
  TabScreen,
  useSheets,
  useTabBarClearance,
} from '@/components/design-system';
import { FirstItemState } from '@/components/items/FirstItemState';
import { buildItemIndex, EMPTY_FILTER, filterItems } from '@/domain/itemFilter';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { ItemList } from './ItemList';

export function ItemsScreen({ route }: TabScreenProps<'Items'>): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const paddingBottom = useTabBarClearance();
  const { data: items, isError, refetch } = useItems();
  const { isFirstSyncRunning, synchronize } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { openSheet } = useSheets();

  // A link from the Dashboard replaces the search and the filters, once.
  const linkedFilter = route.params?.filter;
  const [appliedLinkedFilter, setAppliedLinkedFilter] = useState<typeof linkedFilter>();
  if (linkedFilter && linkedFilter !== appliedLinkedFilter) {
    setAppliedLinkedFilter(linkedFilter);
    setFilter({ ...EMPTY_FILTER, ...linkedFilter });
    setQuery('');
  }

  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => buildItemIndex(items ?? [], today), [items, today]);
  const results = useMemo(() => filterItems(index, filter, deferredQuery), [index, filter, deferredQuery]);

  function openFilters(): void {
    void openSheet((close) => (
      <FilterSheet index={index} initialFilter={filter} query={query} onChange={setFilter} close={close} />
    ));
  }

  function clearCriteria(): void {
    setQuery('');
    setFilter(EMPTY_FILTER);
  }

  if (isError || index.length === 0) {
    return (
      <TabScreen title={t('common.tabs.items')} onRefresh={synchronize}>
        {isError && <LoadErrorState onRetry={refetch} />}
        {!isError && (!items || isFirstSyncRunning ? <LoadingState rowCount={6} /> : <FirstItemState />)}
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.items')}
      scroll={false}
      trailing={<IconButton icon="tune-variant" label={t('items.list.filters')} onPress={openFilters} />}
    >
      <Column gap="sm" style={styles.padded}>
        <SearchField label={t('items.list.search')} value={query} onChangeText={setQuery} />
        <FilterChips index={index} filter={filter} onChange={setFilter} />
      </Column>
      {results.length > 0 ? (
        <ItemList
          entries={results}
          today={today}
          scrollResetKey={JSON.stringify([filter, deferredQuery])}
          onRefresh={synchronize}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.noResults, { paddingBottom }]}>
          <EmptyState
            icon="magnify"
            tint="neutral"
            title={t('items.list.noResultsTitle')}
            message={t('items.list.noResultsMessage')}
          >
            <Button variant="secondary" label={t('items.list.showAll')} onPress={clearCriteria} />
          </EmptyState>
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  noResults: { padding: spacing.xl },
});
