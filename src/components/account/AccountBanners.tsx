import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import { getErasureDate } from '@/domain/account/deletion';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MissingEmailBanner, UnverifiedEmailBanner } from './EmailBanners';

export function AccountBanners(): ReactElement | null {
  const user = useOptionalUser();
  if (!user) return null;

  return (
    <>
      {user.deletionRequestedAt !== null && <PendingDeletionBanner requestedAt={user.deletionRequestedAt} />}
      {user.email === null && <MissingEmailBanner />}
      {user.email !== null && !user.emailVerified && <UnverifiedEmailBanner email={user.email} />}
    </>
  );
}

/** Offers to withdraw a pending deletion request. It cannot be dismissed, because ignoring it loses everything. */
function PendingDeletionBanner({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const withdrawal = useAction(async () => {
    await account.withdrawDeletion();
    showSnackbar({ message: t('account.deletion.withdrawn') });
  }, showSnackbar);

  return (
    <Banner
      icon="account-alert-outline"
      tint="red"
      title={t('account.deletion.pendingTitle')}
      message={t('account.deletion.pendingMessage', { date: formatDate(getErasureDate(requestedAt), 'long') })}
      actions={[{ label: t('account.deletion.withdraw'), onPress: withdrawal.run, disabled: withdrawal.isPending }]}
    />
  );
}
