import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  LoadingState,
  Screen,
  Text,
  useSheets,
} from '@/components/design-system';
import { FamilyBanners } from '@/components/family/FamilyBanners';
import { HandoverSection } from '@/components/family/HandoverSection';
import { type GroupMember, isGroupFull } from '@/domain/family/group';
import { useFamily } from '@/hooks/family/useFamily';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DepartureSheet } from './DepartureSheet';
import { FamilyIntroduction } from './FamilyIntroduction';
import { FamilySummaryCard } from './FamilySummaryCard';
import { InviteSheet } from './InviteSheet';
import { MemberSection } from './MemberSection';
import { PendingInviteSection } from './PendingInviteSection';

export function FamilyScreen(): ReactElement {
  const { t } = useLocalizer();
  const { group, isLoaded, isOwner } = useFamily();
  const { openSheet } = useSheets();
  const isFull = isGroupFull(group);
  const ownDepartureType = isOwner ? 'delete' : 'leave';

  function confirmDeparture(member?: GroupMember): void {
    void openSheet((close) => <DepartureSheet member={member} close={close} />);
  }

  const footer = isLoaded && (isOwner || !group) && (
    <>
      {isFull && (
        <Text variant="small" color="muted" align="center">
          {t('errors.group_full')}
        </Text>
      )}
      <Button
        icon="email-plus-outline"
        label={t('family.invite.action')}
        disabled={isFull}
        onPress={() => openSheet((close) => <InviteSheet close={close} />)}
      />
    </>
  );

  return (
    <Screen title={t('family.title')} footer={footer}>
      <FamilyBanners />
      {!isLoaded && <FirstLoadState />}
      {isLoaded && !group && <FamilyIntroduction />}
      {group && (
        <>
          <FamilySummaryCard group={group} />
          <MemberSection members={group.members} onRemove={isOwner ? confirmDeparture : undefined} />
          {group.invites.length > 0 && <PendingInviteSection invites={group.invites} canRevoke={isOwner} />}
          <HandoverSection />
          <ListCard>
            <ListRow
              destructive
              icon="exit-to-app"
              title={t(`family.departure.${ownDepartureType}.action`)}
              onPress={() => confirmDeparture()}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}

/** The family arrives with the first sync, so until then this shows that sync's state. */
function FirstLoadState(): ReactElement {
  const { t } = useLocalizer();
  const { phase, isOffline, synchronize } = useSyncStatus();

  if (phase === 'syncing') return <LoadingState heroHeight={150} rowCount={2} />;

  return (
    <EmptyState
      icon="cloud-off-outline"
      tint="amber"
      title={t('family.loadFailed')}
      message={t(isOffline ? 'errors.offline' : 'errors.server_error')}
    >
      <Button label={t('common.retry')} onPress={synchronize} />
    </EmptyState>
  );
}
