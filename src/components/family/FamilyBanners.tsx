import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { useFamily, useFamilyActions } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';

import { InviteBanner } from './InviteBanner';

/** The invites addressed to this user, and the changes that other people made to their group. */
export function FamilyBanners(): ReactElement {
  const { t } = useLocalizer();
  const { receivedInvites, notices } = useFamily();
  const { dismissNotice } = useFamilyActions();

  return (
    <>
      {receivedInvites.map((invite) => (
        <InviteBanner key={invite.id} invite={invite} />
      ))}
      {notices.map((notice, index) => (
        <Banner
          key={index}
          icon={notice.type === 'memberJoined' ? 'account-plus-outline' : 'account-minus-outline'}
          tint={notice.type === 'memberJoined' ? 'green' : 'amber'}
          message={t(`family.notices.${notice.type}`, { name: notice.name })}
          onDismiss={() => dismissNotice(notice)}
        />
      ))}
    </>
  );
}
