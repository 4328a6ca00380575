import type { ReactElement } from 'react';

import { Banner, Text, useSnackbar } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { useFamily, useFamilyActions } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Lets the owner invite everyone again after a restore of the server. It names them: the list may be outdated. */
export function DissolvedGroupBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const user = useOptionalUser();
  const { dissolvedGroup } = useFamily();
  const family = useFamilyActions();
  const showSnackbar = useSnackbar();
  const dismissal = useAction(family.dismissDissolvedGroup, showSnackbar);
  const inviting = useAction(async (emails: string[]) => {
    await family.reinviteMembers(emails);
    showSnackbar({ message: t('family.reinvite.sent') });
  }, showSnackbar);
  if (!dissolvedGroup || dissolvedGroup.ownerEmail !== user?.email) return null;

  const { emails } = dissolvedGroup;
  return (
    <Banner
      icon="account-multiple-plus-outline"
      tint="blue"
      title={t('family.reinvite.title')}
      message={t('family.reinvite.message')}
      actions={[
        { label: t('family.reinvite.action'), onPress: () => inviting.run(emails), disabled: inviting.isPending },
      ]}
      onDismiss={dismissal.run}
    >
      {emails.map((email) => (
        <Text key={email} variant="smallMedium" tint="blue">
          {allowEmailWrap(email)}
        </Text>
      ))}
    </Banner>
  );
}
