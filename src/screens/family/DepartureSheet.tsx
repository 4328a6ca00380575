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
import { useFamilyActions } from '@/hooks/family/useFamily';
import { useCopiedItemIds, usePrivateCopy } from '@/hooks/family/usePrivateCopy';
import { useItems } from '@/hooks/items/useItems';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { LostItemSection } from './LostItemSection';

export type Departure = { type: 'leave' | 'delete' } | { type: 'remove'; member: GroupMember };

interface DepartureSheetProps extends SheetProps {
  departure: Departure;
}

/** Confirms leaving, deleting the group or removing a member, and lists the items that each side loses. */
export function DepartureSheet({ departure, close }: DepartureSheetProps): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();
  const family = useFamilyActions();
  const itemsQuery = useItems();
  const account = useAccount();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();
  const copiedItemIds = useCopiedItemIds();
  const member = departure.type === 'remove' ? departure.member : null;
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
    else if (departure.type === 'delete') await family.deleteGroup();
    else await family.leaveGroup();
    close();
    showSnackbar({ message: t(`family.departure.${departure.type}.done`) });
  });

  return (
    <Sheet
      title={t(`family.departure.${departure.type}.title`, { name })}
      message={t(`family.departure.${departure.type}.message`)}
      footer={
        <>
          <ErrorBanner message={confirmation.errorMessage ?? copying.errorMessage} />
          <Button
            variant="danger"
            label={t(`family.departure.${departure.type}.action`)}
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
          <HandoverSection isLeaving={!member} removedMember={member ?? undefined} />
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
