import type { ReactElement } from 'react';

import { UnsentWorkList } from '@/components/account/UnsentWorkList';
import {
  Button,
  ErrorBanner,
  LoadErrorState,
  LoadingState,
  Sheet,
  type SheetProps,
  useSheets,
  useSnackbar,
} from '@/components/design-system';
import { HandoverSection } from '@/components/family/HandoverSection';
import { getDepartureLosses, type GroupMember } from '@/domain/family/group';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFamily, useFamilyActions } from '@/hooks/family/useFamily';
import { useCopiedItemIds, usePrivateCopy } from '@/hooks/family/usePrivateCopy';
import { useItems } from '@/hooks/items/useItems';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { LostItemSection } from './LostItemSection';

interface DepartureSheetProps extends SheetProps {
  /** The member to remove. Without one, the user leaves. */
  member?: GroupMember;
}

/** Confirms leaving, deleting the group or removing a member, and lists the items that each side loses. */
export function DepartureSheet({ member, close }: DepartureSheetProps): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();
  const family = useFamilyActions();
  const itemsQuery = useItems();
  const account = useAccount();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();
  const copiedItemIds = useCopiedItemIds();
  // A hand-over of the group can be accepted while this sheet is open.
  const ownDepartureType = useFamily().isOwner ? 'delete' : 'leave';
  const departureType = member ? 'remove' : ownDepartureType;
  const name = member?.displayName ?? '';
  const losses = itemsQuery.data && getDepartureLosses(itemsQuery.data, member?.userId ?? user.id);

  const copying = useAction(usePrivateCopy());

  async function confirmUnsentWork(): Promise<boolean> {
    const unsentWork = await account.sendUnsentWork();
    if (!unsentWork) return true;
    return confirm({
      title: t('account.signOut.unsentTitle'),
      message: t('family.departure.unsentMessage'),
      content: <UnsentWorkList {...unsentWork} />,
      confirmLabel: t('family.departure.unsentConfirm'),
      destructive: true,
    });
  }

  const confirmation = useAction(async () => {
    if (!(await confirmUnsentWork())) return;
    if (member) await family.removeMember(member.userId);
    else if (departureType === 'delete') await family.deleteGroup();
    else await family.leaveGroup();
    close();
    showSnackbar({ message: t(`family.departure.${departureType}.done`) });
  });

  return (
    <Sheet
      title={t(`family.departure.${departureType}.title`, { name })}
      message={t(`family.departure.${departureType}.message`)}
      footer={
        <>
          <ErrorBanner message={confirmation.errorMessage ?? copying.errorMessage} />
          <Button
            variant="danger"
            label={t(`family.departure.${departureType}.action`)}
            disabled={!losses || copying.isPending}
            loading={confirmation.isPending}
            onPress={confirmation.run}
          />
        </>
      }
    >
      {itemsQuery.isPending && <LoadingState rowCount={2} />}
      {itemsQuery.isError && <LoadErrorState onRetry={itemsQuery.refetch} />}
      {losses && (
        <>
          <HandoverSection isLeaving={!member} removedMember={member} />
          <LostItemSection
            title={t(member ? 'family.departure.familyLoses' : 'family.departure.youLose')}
            items={member ? losses.lostByGroup : losses.lostByUser}
            copying={{ copiedItemIds, isDisabled: copying.isPending || confirmation.isPending, copyItem: copying.run }}
          />
          <LostItemSection
            title={member ? t('family.departure.memberLoses', { name }) : t('family.departure.othersLose')}
            items={member ? losses.lostByUser : losses.lostByGroup}
          />
        </>
      )}
    </Sheet>
  );
}
