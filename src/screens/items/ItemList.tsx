import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, useRefreshControl, useSheets, useTabBarClearance } from '@/components/design-system';
import { RenewSheet } from '@/components/items/RenewSheet';
import type { IsoDate, Item } from '@/domain/item';
import { buildListRows, type IndexedItem, type ItemGroup, type ItemListRow } from '@/domain/itemFilter';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { SwipeableItemRow } from './SwipeableItemRow';

interface ItemListProps {
  entries: IndexedItem[];
  today: IsoDate;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  onRefresh: () => Promise<unknown>;
}

export function ItemList({ entries, today, scrollResetKey, onRefresh }: ItemListProps): ReactElement {
  const paddingBottom = useTabBarClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<ItemListRow>>(null);
  const rows = useMemo(() => buildListRows(entries), [entries]);
  const { openSheet } = useSheets();
  const openRenewSheet = useCallback(
    (item: Item) => void openSheet((close) => <RenewSheet item={item} close={close} />),
    [openSheet],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  const renderRow = useCallback(
    ({ item: row }: { item: ItemListRow }) =>
      row.type === 'header' ? (
        <GroupHeader group={row.group} today={today} />
      ) : (
        <SwipeableItemRow
          item={row.item}
          isFirst={row.isFirst}
          isLast={row.isLast}
          today={today}
          onOpenRenewSheet={openRenewSheet}
        />
      ),
    [today, openRenewSheet],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'header' ? row.group : row.item.id)}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom }}
    />
  );
}

function GroupHeader({ group, today }: { group: ItemGroup; today: IsoDate }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const title =
    group === 'overdue' || group === 'cancelled'
      ? t(`common.statuses.${group}`)
      : formatDate(`${group}-01`, group.startsWith(today.slice(0, 4)) ? 'month' : 'monthYear');
  return (
    <View style={styles.header}>
      <SectionHeader title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: 6 },
});
