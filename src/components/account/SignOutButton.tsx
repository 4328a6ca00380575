import type { ReactElement } from 'react';

import { Banner, Button, useSheets, useSnackbar } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { UnsentWork } from '@/services/account/accountService';

import { UnsentWorkList } from './UnsentWorkList';

export function SignOutButton(): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const { email, emailVerified } = useCurrentUser();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();

  function confirmSignOut(unsentWork: UnsentWork | null): Promise<boolean> {
    if (email === null) {
      return confirm({
        title: t('account.signOut.title'),
        message: t('account.signOut.missingEmailMessage'),
        confirmLabel: t('account.signOut.confirmUnsent'),
        cancelLabel: t('account.signOut.stay'),
        destructive: true,
      });
    }
    // Once this phone's copy is erased, a forgotten password would lose an unverified account.
    const warning = !emailVerified && (
      <Banner
        icon="email-alert-outline"
        tint="amber"
        message={t('account.verification.message', { email: allowEmailWrap(email) })}
      />
    );
    if (!unsentWork) {
      return confirm({
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        content: warning,
        confirmLabel: t('account.signOut.action'),
      });
    }
    return confirm({
      title: t('account.signOut.unsentTitle'),
      message: t('account.signOut.unsentMessage'),
      content: (
        <>
          <UnsentWorkList {...unsentWork} />
          {warning}
        </>
      ),
      confirmLabel: t('account.signOut.confirmUnsent'),
      cancelLabel: t('account.signOut.stay'),
      destructive: true,
    });
  }

  const signOut = useAction(async () => {
    if (await confirmSignOut(await account.sendUnsentWork())) await account.signOut();
  }, showSnackbar);

  return (
    <Button
      variant="neutral"
      icon="logout"
      label={t('account.signOut.action')}
      loading={signOut.isPending}
      onPress={signOut.run}
    />
  );
}
