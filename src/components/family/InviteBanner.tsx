import type { ReactElement } from 'react';

import type { ReceivedInvite } from '@/api/generated';
import { useCodeSheet } from '@/components/account/useCodeSheet';
import { Banner, Text, useSheets, useSnackbar } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFamilyActions } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

export function InviteBanner({ invite }: { invite: ReceivedInvite }): ReactElement {
  const { id, inviterName, inviterEmail, inviterEmailVerified } = invite;
  const { t } = useLocalizer();
  const { emailVerified } = useCurrentUser();
  const account = useAccount();
  const family = useFamilyActions();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();

  const acceptance = useAction(async () => {
    await family.acceptInvite(id);
    showSnackbar({ message: t('family.received.accepted') });
  }, showSnackbar);

  const verification = useCodeSheet({
    title: t('account.verification.title'),
    requestCode: account.requestEmailVerification,
    async onSubmit(confirmation) {
      await account.confirmEmailVerification(confirmation);
      // Not awaited: the code is used up, so a failure from here on belongs to the banner and not to the sheet.
      acceptance.run();
    },
  });

  const refusal = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('family.received.declineTitle'),
      message: t('family.received.declineMessage'),
      confirmLabel: t('family.received.decline'),
      destructive: true,
    });
    if (isConfirmed) await family.declineInvite(id);
  }, showSnackbar);

  const disabled = acceptance.isPending || verification.isSending || refusal.isPending;

  return (
    <Banner
      icon="account-multiple-plus-outline"
      tint="blue"
      title={inviterName ? t('family.received.title', { name: inviterName }) : t('family.received.anonymousTitle')}
      message={
        inviterEmail
          ? t('family.received.message', { email: allowEmailWrap(inviterEmail) })
          : t('family.received.anonymousMessage')
      }
      actions={[
        { label: t('family.received.accept'), onPress: emailVerified ? acceptance.run : verification.open, disabled },
        { label: t('family.received.decline'), onPress: refusal.run, disabled },
      ]}
    >
      {!inviterEmailVerified && (
        <Text variant="smallMedium" tint="blue">
          {t('family.received.unverifiedInviter')}
        </Text>
      )}
    </Banner>
  );
}
