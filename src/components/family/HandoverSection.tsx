import type { ReactElement } from 'react';

import { Column, ListCard, ListRow, Text, useSheets } from '@/components/design-system';
import type { GroupMember } from '@/domain/family/group';
import { useFamily, useHandoverOffers, useOtherMembers } from '@/hooks/family/useFamily';
import { useOwnSharedItems } from '@/hooks/family/useOwnSharedItems';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { HandoverSheet } from './HandoverSheet';
import { SentOfferRow } from './SentOfferRow';

interface HandoverSectionProps {
  /** The user is about to leave the group or to delete their account. */
  isLeaving?: boolean;
  /** The member whom the user is about to remove. */
  removedMember?: GroupMember;
}

/** Starts a hand-over and lists the user's open offers. Renders nothing when there is nothing to hand over. */
export function HandoverSection({ isLeaving = false, removedMember }: HandoverSectionProps): ReactElement | null {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const { isOwner } = useFamily();
  const items = useOwnSharedItems();
  const offers = useHandoverOffers('sent');
  const hasRecipients = useOtherMembers().length > 0;
  if (!hasRecipients || (items.length === 0 && (!isOwner || removedMember))) return null;

  const isDeparture = isLeaving || removedMember !== undefined;
  const ownHint = t(isLeaving ? 'family.handover.leavingHint' : 'family.handover.familyHint');

  return (
    <Column gap="sm">
      <ListCard>
        <ListRow
          icon="account-arrow-right-outline"
          tint="violet"
          title={t(isDeparture ? 'family.handover.leavingAction' : 'family.handover.action')}
          subtitle={removedMember ? t('family.handover.removalHint', { name: removedMember.displayName }) : ownHint}
          onPress={() =>
            openSheet((close) => <HandoverSheet isLeaving={isLeaving} removedMember={removedMember} close={close} />)
          }
        />
        {offers.map((offer) => (
          <SentOfferRow key={offer.memberId} offer={offer} />
        ))}
      </ListCard>
      {isDeparture && offers.length > 0 && (
        <Text variant="smallMedium" tint="amber" style={{ paddingHorizontal: spacing.xs }}>
          {t('family.handover.pendingFooter')}
        </Text>
      )}
    </Column>
  );
}
