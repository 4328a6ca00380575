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
  Row,
  Screen,
  Text,
  useSheets,
  useSnackbar,
} from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import type { Item } from '@/domain/item';
import { DELETED_ITEM_RETENTION_DAYS } from '@/domain/limits';
import { getPrice } from '@/domain/prices';
import { getQualifiedName } from '@/domain/qualifiedName';
import { getDaysUntilPurge } from '@/domain/retention';
import { useUserId } from '@/hooks/account/useCurrentUser';
import { useEraseItem } from '@/hooks/items/useEraseItem';
import { useDeletedItems } from '@/hooks/items/useItems';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

interface DeletedItemRowProps {
  item: Item;
  isErasing: boolean;
  onRestore: () => void;
  /** Absent for another member's item. */
  onErase?: () => void;
}

function DeletedItemRow({ item, isErasing, onRestore, onErase }: DeletedItemRowProps): ReactElement {
  const { t, formatDate, formatMoney } = useLocalizer();
  const today = useToday();
  const dayCount = getDaysUntilPurge(item, today);
  const price = getPrice(item, today);
  const name = getQualifiedName(item);
  const identity = [
    item.vehiclePlate ?? item.holderName,
    item.documentNumber,
    item.kind === 'document' && item.nextDate && t('household.row.until', { date: formatDate(item.nextDate) }),
    price && formatMoney(price.amountMinor, price.currency),
  ];
  const details = [
    dayCount === 0 ? t('settings.deleted.lastDay') : t('settings.deleted.daysLeft', { count: dayCount }),
    item.attachments.length > 0 && t('transfer.pdfCount', { count: item.attachments.length }),
    item.visibility === 'family' && t('common.visibility.family'),
  ];
  return (
    <ListRow
      leading={<ItemMark item={item} />}
      title={item.name}
      subtitle={[identity, details]
        .map((parts) => parts.filter(Boolean).join(' · '))
        .filter(Boolean)
        .join('\n')}
      accessory={
        <Row>
          {onErase && (
            <IconButton
              variant="plain"
              icon="delete-forever-outline"
              color="muted"
              label={t('household.deleted.eraseLabel', { name })}
              disabled={isErasing}
              onPress={onErase}
            />
          )}
          <IconButton
            variant="plain"
            icon="restore"
            color="primary"
            label={t('settings.deleted.restore', { name })}
            disabled={isErasing}
            onPress={onRestore}
          />
        </Row>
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
  const eraseItem = useEraseItem();
  const userId = useUserId();
  const { confirm } = useSheets();
  const title = t('settings.deleted.title');
  const explanation = t('settings.deleted.explanation', { dayCount: DELETED_ITEM_RETENTION_DAYS });

  const restoration = useAction(async ({ id, name }: Item) => {
    await updateItem(id, { deleted: false });
    showSnackbar({
      message: t('settings.deleted.restored', { name }),
      action: { label: t('settings.deleted.view'), onPress: () => navigation.navigate('ItemDetail', { itemId: id }) },
    });
  }, showSnackbar);

  const erasure = useAction(async (item: Item) => {
    const name = getQualifiedName(item);
    const isConfirmed = await confirm({
      title: t('household.deleted.erase'),
      subtitle: name,
      message: t('household.deleted.eraseMessage'),
      confirmLabel: t('household.deleted.erase'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await eraseItem(item);
    showSnackbar({ message: t('household.deleted.erased', { name }) });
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
            <DeletedItemRow
              item={item}
              isErasing={erasure.isPending && erasure.input?.id === item.id}
              onErase={item.ownerId === userId ? () => erasure.run(item) : undefined}
              onRestore={() => restoration.run(item)}
            />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.xs, paddingBottom: spacing.lg },
});
