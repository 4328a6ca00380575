import type { ReactElement } from 'react';

import type { ReceivedInvite } from '@/api/generated';
import { useEmailVerification } from '@/components/account/useEmailVerification';
import { Banner, Text, useSheets, useSnackbar } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useFamily, useFamilyActions } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

export function InviteBanner({ invite }: { invite: ReceivedInvite }): ReactElement {
  const { id, inviterName, inviterEmail, inviterEmailVerified } = invite;
  const { t } = useLocalizer();
  const { group } = useFamily();
  const verification = useEmailVerification();
  const family = useFamilyActions();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();

  const confirmGroupDeletion = (): Promise<boolean> =>
    confirm({
      title: t('family.received.replaceTitle'),
      message: t('family.received.replaceMessage'),
      confirmLabel: t('family.received.replaceConfirm'),
    });

  const acceptance = useAction(async () => {
    if (group?.members.length === 1 && !(await confirmGroupDeletion())) return;
    await family.acceptInvite(id);
    showSnackbar({ message: t('family.received.accepted') });
  }, showSnackbar);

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
        // The server names the inviter only to a verified address, and nobody joins without seeing the name.
        inviterName === null
          ? { label: t('family.received.reveal'), onPress: verification.open, disabled }
          : { label: t('family.received.accept'), onPress: acceptance.run, disabled },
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
