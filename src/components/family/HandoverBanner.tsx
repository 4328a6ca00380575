import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  ErrorBanner,
  Sheet,
  type SheetProps,
  useSheets,
  useSnackbar,
} from '@/components/design-system';
import { compareDocumentsFirst } from '@/domain/family/group';
import type { HandoverOffer } from '@/domain/family/handovers';
import { useFamily, useFamilyActions } from '@/hooks/family/useFamily';
import { useItems } from '@/hooks/items/useItems';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeOffer } from './describeOffer';
import { GroupOwnershipCard } from './GroupOwnershipCard';
import { PagedItemList } from './PagedItemList';

export function HandoverBanner({ offer }: { offer: HandoverOffer }): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const name = useFamily().getMemberName(offer.memberId) ?? '';
  const openReview = (): void => void openSheet((close) => <ReviewSheet offer={offer} name={name} close={close} />);

  return (
    <Banner
      icon="account-arrow-right-outline"
      tint="violet"
      title={t('family.handover.receivedTitle', { name })}
      message={describeOffer(offer, t)}
      actions={[{ label: t('family.handover.review'), onPress: openReview }]}
    />
  );
}

/** `offer` is fixed at opening, so the user accepts nothing that they have not seen. */
function ReviewSheet({ offer, name, close }: SheetProps & { offer: HandoverOffer; name: string }): ReactElement {
  const { t } = useLocalizer();
  const family = useFamilyActions();
  const showSnackbar = useSnackbar();
  const offeredIds = new Set(offer.itemIds);
  const items =
    useItems()
      .data?.filter(({ id }) => offeredIds.has(id))
      .sort(compareDocumentsFirst) ?? [];

  const answer = useAction(async (outcome: 'accepted' | 'declined') => {
    if (outcome === 'accepted') await family.acceptHandovers(offer.handoverIds);
    else await family.cancelHandovers(offer.handoverIds);
    close();
    showSnackbar({ message: t(`family.handover.${outcome}`) });
  });
  const pendingOutcome = answer.isPending ? answer.input : undefined;

  return (
    <Sheet
      title={t('family.handover.reviewTitle', { name })}
      message={offeredIds.size > 0 ? t('family.handover.reviewMessage') : undefined}
      footer={
        <>
          <ErrorBanner message={answer.errorMessage} />
          <Button
            label={t('family.handover.accept')}
            loading={pendingOutcome === 'accepted'}
            onPress={() => answer.run('accepted')}
          />
          <Button
            variant="neutral"
            label={t('family.received.decline')}
            loading={pendingOutcome === 'declined'}
            onPress={() => answer.run('declined')}
          />
        </>
      }
    >
      {offer.includesGroup && <GroupOwnershipCard />}
      {items.length > 0 && <PagedItemList items={items} firstPageSize={20} />}
    </Sheet>
  );
}
