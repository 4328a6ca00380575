import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import { getErasureDate } from '@/domain/account/deletion';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Offers to withdraw a pending deletion request. It cannot be dismissed, because ignoring it loses everything. */
export function AccountBanners(): ReactElement | null {
  const { t, formatDate } = useLocalizer();
  const { deletionRequestedAt } = useCurrentUser();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const withdrawal = useAction(async () => {
    await account.withdrawDeletion();
    showSnackbar({ message: t('account.deletion.withdrawn') });
  }, showSnackbar);

  if (deletionRequestedAt === null) return null;

  return (
    <Banner
      icon="account-alert-outline"
      tint="red"
      title={t('account.deletion.pendingTitle')}
      message={t('account.deletion.pendingMessage', { date: formatDate(getErasureDate(deletionRequestedAt), 'long') })}
      actions={[{ label: t('account.deletion.withdraw'), onPress: withdrawal.run, disabled: withdrawal.isPending }]}
    />
  );
}
