import type { ReactElement } from 'react';

import { DetailRow, ListCard, ListRow, useSheets, useSnackbar } from '@/components/design-system';
import { useOpenItem } from '@/components/items/useOpenItem';
import type { Item } from '@/domain/item';
import { useUserId } from '@/hooks/account/useCurrentUser';
import { useFamily } from '@/hooks/family/useFamily';
import { usePrivateCopy } from '@/hooks/family/usePrivateCopy';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Shows whose a family item is, and offers a private copy. A private item needs neither. */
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
      <PrivateCopyRow item={item} />
    </ListCard>
  );
}

function PrivateCopyRow({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const createPrivateCopy = usePrivateCopy();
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
      subtitle={t(copying.isPending ? 'family.ownership.copying' : 'family.ownership.keepCopyHint')}
      disabled={copying.isPending}
      onPress={confirmCopy}
    />
  );
}
