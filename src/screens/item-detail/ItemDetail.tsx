import type { ReactElement } from 'react';

import { AttachmentsSection } from '@/components/attachments/AttachmentsSection';
import { ActionTiles, Banner, Button, Screen, useSheets } from '@/components/design-system';
import { ItemOwnershipCard } from '@/components/family/ItemOwnershipCard';
import { ProviderSection } from '@/components/household/ProviderSection';
import { SubjectLinks } from '@/components/household/SubjectLinks';
import { TasksSection } from '@/components/household/TasksSection';
import { WalletCard } from '@/components/household/WalletCard';
import { ContractCard } from '@/components/planning/ContractCard';
import { ItemReminderCard } from '@/components/reminders/ItemReminderCard';
import { PendingPrivacyBanner } from '@/components/sync/PendingPrivacyBanner';
import { isScannable } from '@/domain/cardNumbers';
import type { Item } from '@/domain/item';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

import { EarlierDocumentsSection } from './EarlierDocumentsSection';
import { FieldsSection } from './FieldsSection';
import { ItemHeader } from './ItemHeader';
import { PaymentsSection } from './PaymentsSection';
import { PriceSection } from './PriceSection';
import { ScheduleBanners } from './ScheduleBanners';
import { useItemActions } from './useItemActions';

export function ItemDetail({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const { choose } = useSheets();
  const { mainAction, tileActions, menuActions } = useItemActions(item);
  const isDocument = item.kind === 'document';

  async function openMenu(): Promise<void> {
    const options = menuActions.map((action) => ({ ...action, title: action.label, value: action }));
    (await choose({ title: getQualifiedName(item), options }))?.onPress();
  }

  return (
    <Screen scrollTitle={item.name} onMore={openMenu} footer={mainAction && <Button {...mainAction} />}>
      {item.syncState === 'rejected' && (
        <Banner
          icon="cloud-alert-outline"
          tint="red"
          title={t('items.badge.notSynced')}
          message={t('items.detail.notSyncedMessage')}
        />
      )}
      <PendingPrivacyBanner itemId={item.id} />
      {isDocument ? <WalletCard item={item} /> : <ItemHeader item={item} />}
      {isDocument && <SubjectLinks item={item} />}
      <ActionTiles actions={tileActions} />
      <ScheduleBanners item={item} />
      <ContractCard item={item} />
      <PriceSection item={item} />
      <PaymentsSection item={item} />
      {(isScannable(item) || item.attachments.length > 0) && <AttachmentsSection item={item} />}
      <TasksSection item={item} />
      <ProviderSection item={item} />
      {isDocument && <EarlierDocumentsSection item={item} />}
      <FieldsSection item={item} />
      <ItemReminderCard item={item} />
      <ItemOwnershipCard item={item} />
    </Screen>
  );
}
