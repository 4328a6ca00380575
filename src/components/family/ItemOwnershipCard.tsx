import type { ReactElement } from 'react';

import { DetailRow, ListCard, ListRow, useSheets, useSnackbar } from '@/components/design-system';
import { useOpenItem } from '@/components/items/useOpenItem';
import type { Item } from '@/domain/item';
import { useUserId } from '@/hooks/account/useCurrentUser';
import { useFamily, useHandoverOffers, useOtherMembers } from '@/hooks/family/useFamily';
import { useCopiedItemIds, usePrivateCopy } from '@/hooks/family/usePrivateCopy';
import { useAction } from '@/hooks/useAction';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

import { HandoverSheet } from './HandoverSheet';
import { SentOfferRow } from './SentOfferRow';

/** Shows whose a family item is, and offers to hand it over or to copy it. A private item has no card. */
export function ItemOwnershipCard({ item }: { item: Item }): ReactElement | null {
  const { t } = useLocalizer();
  const userId = useUserId();
  const { getMemberName } = useFamily();
  if (item.visibility === 'private') return null;

  const ownerName = item.ownerId === userId ? t('common.you') : getMemberName(item.ownerId);

  return (
    <ListCard>
      <DetailRow
        icon="account-multiple-outline"
        tint="blue"
        label={t('family.ownership.label')}
        value={ownerName ?? t('family.ownership.unknownOwner')}
      />
      {item.ownerId === userId && <HandoverRow item={item} />}
      <PrivateCopyRow item={item} />
    </ListCard>
  );
}

function HandoverRow({ item }: { item: Item }): ReactElement | null {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const recipients = useOtherMembers();
  const [offer] = useHandoverOffers('sent', item.id);
  if (offer) return <SentOfferRow offer={offer} />;
  if (recipients.length === 0) return null;

  return (
    <ListRow
      icon="account-arrow-right-outline"
      tint="violet"
      title={t('family.handover.action')}
      subtitle={t('family.handover.itemHint')}
      onPress={() => openSheet((close) => <HandoverSheet item={item} close={close} />)}
    />
  );
}

function PrivateCopyRow({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const createPrivateCopy = usePrivateCopy();
  const hintKey = useCopiedItemIds().has(item.id) ? 'family.ownership.alreadyCopied' : 'family.ownership.keepCopyHint';
  const openItem = useOpenItem();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();

  const copying = useAction(async () => {
    const copy = await createPrivateCopy(item);
    showSnackbar({
      message: t('family.ownership.copied'),
      action: { label: t('family.ownership.open'), onPress: () => openItem(copy) },
    });
  }, showSnackbar);

  async function confirmCopy(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('family.ownership.confirmTitle'),
      subtitle: getQualifiedName(item),
      message: t('family.ownership.confirmMessage'),
      confirmLabel: t('family.ownership.confirm'),
    });
    if (isConfirmed) copying.run();
  }

  return (
    <ListRow
      icon="content-copy"
      tint="coral"
      title={t('family.ownership.keepCopy')}
      subtitle={t(copying.isPending ? 'family.ownership.copying' : hintKey)}
      disabled={copying.isPending}
      onPress={confirmCopy}
    />
  );
}
