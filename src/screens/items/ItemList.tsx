import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListCardSegment, Row, useRefreshControl, useTabBarClearance } from '@/components/design-system';
import { SmallWalletCard } from '@/components/household/WalletCard';
import { ItemRow } from '@/components/items/ItemRow';
import { useOpenItem } from '@/components/items/useOpenItem';
import type { ItemKind } from '@/domain/item';
import type { IndexedItem } from '@/domain/itemFilter';
import { buildListRows, type ItemListRow, type ItemSortOrder } from '@/domain/itemListRows';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { GroupHeader } from './GroupHeader';
import { SwipeableItemRow } from './SwipeableItemRow';
import type { Selection } from './useSelection';

interface ItemListProps {
  entries: IndexedItem[];
  kind: ItemKind | null;
  sortOrder: ItemSortOrder;
  selection: Selection;
  header: ReactElement | null;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
}

/** Above this text scale, a document's name does not fit half of the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function ItemList({ entries, kind, sortOrder, selection, header, scrollResetKey }: ItemListProps): ReactElement {
  const { selectedIds, toggleItem } = selection;
  const today = useToday();
  const { defaultCurrency } = useSettings();
  const openItem = useOpenItem();
  const paddingBottom = useTabBarClearance();
  const refreshControl = useRefreshControl(useSyncStatus().synchronize);
  const cardsPerRow = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const listRef = useRef<FlashListRef<ItemListRow>>(null);
  const rows = useMemo(
    () => buildListRows(entries, { kind, sortOrder, cardsPerRow, defaultCurrency, today }),
    [entries, kind, sortOrder, cardsPerRow, defaultCurrency, today],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  function renderRow({ item: row }: { item: ItemListRow }): ReactElement {
    if (row.type === 'header') return <GroupHeader group={row.group} itemCount={row.itemCount} today={today} />;
    if (row.type === 'cards') {
      return (
        <Row gap="sm" align="stretch" style={styles.cards}>
          {row.items.map((item) => (
            <SmallWalletCard
              key={item.id}
              item={item}
              checked={selectedIds?.has(item.id)}
              onPress={selectedIds ? toggleItem : openItem}
              onLongPress={toggleItem}
            />
          ))}
          {row.items.length < cardsPerRow && <View style={styles.emptyCell} />}
        </Row>
      );
    }
    const rowProps = { item: row.item, today, subjectKind: kind === 'vehicle' ? kind : undefined };
    return (
      <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {selectedIds ? (
          <ItemRow {...rowProps} checked={selectedIds.has(row.item.id)} onPress={toggleItem} />
        ) : (
          <SwipeableItemRow {...rowProps} onPress={openItem} onLongPress={toggleItem} />
        )}
      </ListCardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  cards: { paddingBottom: spacing.sm },
  emptyCell: { flex: 1 },
});
