import type { ReactElement } from 'react';

import { Banner, useSheets, useSnackbar } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useEmailChange } from './useEmailChange';
import { useEmailVerification } from './useEmailVerification';

/** Shows the address, so that the user notices a typing error in it. */
export function UnverifiedEmailBanner({ email }: { email: string }): ReactElement {
  const { t } = useLocalizer();
  const verification = useEmailVerification();
  const changeEmail = useEmailChange();

  return (
    <Banner
      icon="email-alert-outline"
      tint="amber"
      title={t('account.verification.title')}
      message={t('account.verification.message', { email: allowEmailWrap(email) })}
      actions={[
        { label: t('account.verification.action'), onPress: verification.open, disabled: verification.isSending },
        { label: t('account.email.change'), onPress: changeEmail },
      ]}
    />
  );
}

/** A password reset gave the unverified address to a new account, whose owner may be this same user. */
export function MissingEmailBanner(): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const changeEmail = useEmailChange();
  const { confirm } = useSheets();
  const move = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('account.email.moveTitle'),
      message: t('account.email.moveMessage'),
      confirmLabel: t('account.email.moveConfirm'),
    });
    if (isConfirmed) await account.signOutToMoveItems();
  }, useSnackbar());

  return (
    <Banner
      icon="email-off-outline"
      tint="red"
      title={t('account.email.missingTitle')}
      message={t('account.email.missingMessage')}
      actions={[
        { label: t('account.email.add'), onPress: changeEmail, disabled: move.isPending },
        { label: t('account.email.move'), onPress: move.run, disabled: move.isPending },
      ]}
    />
  );
}
