import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import { useProfileMove } from '@/hooks/sync/useProfileMove';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useErasureConfirmation } from './useErasureConfirmation';

/** Offers to move the items that another profile left on this phone into the account. */
export function ProfileMoveBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const confirmErasure = useErasureConfirmation();
  const showSnackbar = useSnackbar();
  const { offer, isMoving, moveProfile, eraseProfile } = useProfileMove();
  const count = offer?.itemCount ?? 0;

  const moving = useAction(async (sourceUserId: string) => {
    if (await moveProfile(sourceUserId)) showSnackbar({ message: t('sync.move.done', { count }) });
  }, showSnackbar);
  const erasing = useAction(async (sourceUserId: string) => {
    if (await confirmErasure()) await eraseProfile(sourceUserId);
  }, showSnackbar);

  if (!offer) return null;
  const actions = [
    { label: t('sync.move.action'), onPress: () => moving.run(offer.sourceUserId) },
    { label: t('common.delete'), onPress: () => erasing.run(offer.sourceUserId) },
  ];
  return (
    <Banner
      icon="cloud-upload-outline"
      tint="blue"
      title={t('sync.move.title', { count })}
      message={t(isMoving ? 'sync.move.running' : offer.isLocalProfile ? 'sync.move.local' : 'sync.move.account')}
      actions={isMoving ? [] : actions}
    />
  );
}
