import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import type { FamilyNotice } from '@/domain/family/notices';
import { useFamily, useFamilyActions, useHandoverOffers } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

import { DissolvedGroupBanner } from './DissolvedGroupBanner';
import { HandoverBanner } from './HandoverBanner';
import { InviteBanner } from './InviteBanner';

const NOTICE_STYLES: Record<FamilyNotice['type'], { icon: IconName; tint: TintName }> = {
  memberJoined: { icon: 'account-plus-outline', tint: 'green' },
  memberLeft: { icon: 'account-minus-outline', tint: 'amber' },
  ownerChanged: { icon: 'crown-outline', tint: 'blue' },
  groupLost: { icon: 'account-minus-outline', tint: 'amber' },
  serverRestored: { icon: 'backup-restore', tint: 'amber' },
};

/** The invites and hand-overs addressed to this user, and the changes that other people made to their group. */
export function FamilyBanners(): ReactElement {
  const { t } = useLocalizer();
  const { receivedInvites, notices } = useFamily();
  const offers = useHandoverOffers('received');
  const dismissal = useAction(useFamilyActions().dismissNotice, useSnackbar());

  return (
    <>
      {receivedInvites.map((invite) => (
        <InviteBanner key={invite.id} invite={invite} />
      ))}
      {offers.map((offer) => (
        <HandoverBanner key={offer.memberId} offer={offer} />
      ))}
      <DissolvedGroupBanner />
      {notices.map((notice) => (
        <Banner
          key={notice.member.userId}
          {...NOTICE_STYLES[notice.type]}
          message={t(`family.notices.${notice.type}`, { name: notice.member.displayName })}
          onDismiss={() => dismissal.run(notice)}
        />
      ))}
    </>
  );
}
