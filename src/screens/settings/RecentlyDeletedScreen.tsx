import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  IconButton,
  ListCardSegment,
  ListRow,
  LoadErrorState,
  LoadingState,
  Screen,
  Text,
  useSnackbar,
} from '@/components/design-system';
import { CategoryTile } from '@/components/items/CategoryTile';
import type { Item } from '@/domain/item';
import { DELETED_ITEM_RETENTION_DAYS } from '@/domain/limits';
import { getDaysUntilPurge } from '@/domain/retention';
import { useDeletedItems } from '@/hooks/items/useItems';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

function DeletedItemRow({ item, onRestore }: { item: Item; onRestore: () => void }): ReactElement {
  const { t } = useLocalizer();
  const dayCount = getDaysUntilPurge(item, useToday());
  const details = [
    dayCount === 0 ? t('settings.deleted.lastDay') : t('settings.deleted.daysLeft', { count: dayCount }),
    item.attachments.length > 0 && t('transfer.pdfCount', { count: item.attachments.length }),
    item.visibility === 'family' && t('common.visibility.family'),
  ];
  return (
    <ListRow
      leading={<CategoryTile category={item.category} />}
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      accessory={
        <IconButton
          variant="plain"
          icon="restore"
          color="primary"
          label={t('settings.deleted.restore', { name: item.name })}
          onPress={onRestore}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const showSnackbar = useSnackbar();
  const { data: items, isError, refetch } = useDeletedItems();
  const { updateItem } = useItemWriter();
  const title = t('settings.deleted.title');
  const explanation = t('settings.deleted.explanation', { dayCount: DELETED_ITEM_RETENTION_DAYS });

  const restoration = useAction(async ({ id, name }: Item) => {
    await updateItem(id, { deleted: false });
    showSnackbar({
      message: t('settings.deleted.restored', { name }),
      action: { label: t('settings.deleted.view'), onPress: () => navigation.navigate('ItemDetail', { itemId: id }) },
    });
  }, showSnackbar);

  if (isError)
    return (
      <Screen title={title}>
        <LoadErrorState onRetry={() => void refetch()} />
      </Screen>
    );
  if (!items)
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  if (items.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="delete-restore" tint="amber" title={t('settings.deleted.empty')} message={explanation} />
      </Screen>
    );
  }
  return (
    <Screen title={title} scroll={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: insets.bottom + spacing.xxl }}
        ListHeaderComponent={
          <Text variant="small" color="muted" style={styles.explanation}>
            {explanation}
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <DeletedItemRow item={item} onRestore={() => restoration.run(item)} />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.xs, paddingBottom: spacing.lg },
});
