import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, EmptyState, ListCardSegment, Screen, SectionHeader } from '@/components/design-system';
import { ItemRow } from '@/components/items/ItemRow';
import { type Item, ITEM_KINDS } from '@/domain/item';
import { toggleSetMember } from '@/domain/sets';
import { isCancelled } from '@/domain/status';
import type { Action } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

interface ItemPickerProps {
  title: string;
  items: Item[];
  isPreselected: (item: Item) => boolean;
  header: ReactNode;
  getSubmitLabel: (count: number) => string;
  action: Action<Item[]>;
}

/** A screen that lets the user tick running items and passes them to `action`. Preselected items come first. */
export function ItemPicker({
  title,
  items,
  isPreselected,
  header,
  getSubmitLabel,
  action,
}: ItemPickerProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const [preselectedIds] = useState(() => new Set(items.filter(isPreselected).map(({ id }) => id)));
  const [selectedIds, setSelectedIds] = useState(preselectedIds);
  const toggleItem = useCallback(({ id }: Item) => setSelectedIds((ids) => toggleSetMember(ids, id)), []);
  const runningItems = useMemo(
    () =>
      items
        .filter((item) => !isCancelled(item, today))
        .sort(
          (first, second) =>
            Number(preselectedIds.has(second.id)) - Number(preselectedIds.has(first.id)) ||
            ITEM_KINDS.indexOf(first.kind) - ITEM_KINDS.indexOf(second.kind) ||
            first.name.localeCompare(second.name),
        ),
    [items, today, preselectedIds],
  );
  const selectedItems = runningItems.filter(({ id }) => selectedIds.has(id));
  const count = selectedItems.length;
  const isAllSelected = count === runningItems.length;

  if (runningItems.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="format-list-checks" title={t('items.empty.title')} message={t('items.empty.message')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <Button
          label={getSubmitLabel(count)}
          disabled={count === 0}
          loading={action.isPending}
          onPress={() => action.run(selectedItems)}
        />
      }
    >
      <FlashList
        data={runningItems}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {header}
            <SectionHeader
              title={t('household.selection.count', { count })}
              action={{
                label: t(isAllSelected ? 'household.selection.selectNone' : 'household.selection.selectAll'),
                onPress: () => setSelectedIds(new Set(isAllSelected ? [] : runningItems.map(({ id }) => id))),
              }}
            />
          </Column>
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === runningItems.length - 1}>
            <ItemRow item={item} today={today} checked={selectedIds.has(item.id)} onPress={toggleItem} />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
