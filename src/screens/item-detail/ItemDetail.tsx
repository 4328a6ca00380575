import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AttachmentsSection } from '@/components/attachments/AttachmentsSection';
import { useShareItem } from '@/components/attachments/useShareItem';
import { ActionTile, ActionTiles, Banner, Button, IconButton, Screen, useSheets } from '@/components/design-system';
import { ItemOwnershipCard } from '@/components/family/ItemOwnershipCard';
import { RenewSheet } from '@/components/items/RenewSheet';
import { useItemCommands } from '@/components/items/useItemCommands';
import { ContractCard } from '@/components/planning/ContractCard';
import { ItemReminderCard } from '@/components/reminders/ItemReminderCard';
import type { Item } from '@/domain/item';
import { buildReactivationPatch } from '@/domain/itemChanges';
import { getContinuationDate, getOutstandingDate } from '@/domain/schedule';
import { isCancelled } from '@/domain/status';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { CancelSheet } from './CancelSheet';
import { FieldsSection } from './FieldsSection';
import { SummaryCard } from './SummaryCard';

export function ItemDetail({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const today = useToday();
  const { applyChanges, confirmDeletion, deleteItem } = useItemCommands();
  const shareItem = useShareItem();
  const { openSheet } = useSheets();
  const isItemCancelled = isCancelled(item, today);

  async function handleDelete(): Promise<void> {
    if (!(await confirmDeletion(item))) return;
    navigation.goBack();
    await deleteItem(item);
  }

  function renderMainAction(): ReactElement | undefined {
    if (isItemCancelled) {
      const reactivateItem = (): void =>
        void applyChanges(
          item,
          buildReactivationPatch(item, getContinuationDate(item, today), today),
          t('items.cancel.reactivated'),
        );
      return <Button icon="restore" label={t('items.detail.reactivate')} onPress={reactivateItem} />;
    }
    if (getOutstandingDate(item, today) === null) return undefined;
    return (
      <Button
        icon="check"
        label={t('items.detail.markRenewed')}
        onPress={() => openSheet((close) => <RenewSheet item={item} close={close} />)}
      />
    );
  }

  return (
    <Screen
      trailing={<IconButton icon="trash-can-outline" label={t('common.delete')} onPress={handleDelete} />}
      footer={renderMainAction()}
    >
      {item.syncState === 'rejected' && (
        <Banner
          icon="cloud-alert-outline"
          tint="red"
          title={t('items.badge.notSynced')}
          message={t('items.detail.notSyncedMessage')}
        />
      )}
      <SummaryCard item={item} today={today} />
      <ActionTiles>
        <ActionTile
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        />
        <ActionTile
          icon="line-scan"
          label={t('items.detail.scan')}
          onPress={() => navigation.navigate('Scanner', { itemId: item.id })}
        />
        <ActionTile icon="share-variant-outline" label={t('common.share')} onPress={() => shareItem(item)} />
        {!isItemCancelled && (
          <ActionTile
            icon="cancel"
            label={t('items.detail.markCancelled')}
            onPress={() => openSheet((close) => <CancelSheet item={item} close={close} />)}
          />
        )}
      </ActionTiles>
      <ItemReminderCard item={item} />
      <ContractCard item={item} />
      <AttachmentsSection item={item} />
      <FieldsSection item={item} />
      <ItemOwnershipCard item={item} />
    </Screen>
  );
}
