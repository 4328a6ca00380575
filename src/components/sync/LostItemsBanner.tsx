import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import { useLostItems } from '@/hooks/sync/useLostItems';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useErasureConfirmation } from './useErasureConfirmation';

const MAX_LISTED_NAME_COUNT = 3;

/** Offers private copies of what the user can no longer read: all such items at once, one cause at a time. */
export function LostItemsBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const confirmErasure = useErasureConfirmation();
  const showSnackbar = useSnackbar();
  const { lostItems, keepLostItems, discardLostItems } = useLostItems();
  const cause = lostItems[0]?.cause;
  const offeredItems = lostItems.filter((item) => item.cause === cause);
  const itemIds = offeredItems.map(({ id }) => id);
  const count = offeredItems.length;

  const keeping = useAction(async () => {
    await keepLostItems(itemIds);
    showSnackbar({ message: t('sync.lost.kept', { count }) });
  }, showSnackbar);
  const discarding = useAction(async () => {
    if (await confirmErasure()) await discardLostItems(itemIds);
  }, showSnackbar);

  if (!cause) return null;
  const listedNames = offeredItems.slice(0, MAX_LISTED_NAME_COUNT).map(({ fields }) => fields.name);
  const names = listedNames.join(', ') + (count > MAX_LISTED_NAME_COUNT ? ', …' : '');
  return (
    <Banner
      icon="content-copy"
      tint="amber"
      title={t('sync.lost.title', { count })}
      message={t(`sync.lost.${cause}`, { names })}
      actions={[
        { label: t('sync.lost.keep', { count }), disabled: keeping.isPending, onPress: keeping.run },
        { label: t('common.delete'), disabled: keeping.isPending, onPress: discarding.run },
      ]}
    />
  );
}
