import type { ReactElement } from 'react';

import { IconButton, ListRow, useSnackbar } from '@/components/design-system';
import type { HandoverOffer } from '@/domain/family/handovers';
import { useFamily, useFamilyActions } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeOffer } from './describeOffer';

export function SentOfferRow({ offer }: { offer: HandoverOffer }): ReactElement {
  const { t } = useLocalizer();
  const name = useFamily().getMemberName(offer.memberId) ?? '';
  const family = useFamilyActions();
  const showSnackbar = useSnackbar();
  const withdrawal = useAction(async () => {
    await family.cancelHandovers(offer.handoverIds);
    showSnackbar({ message: t('family.handover.withdrawn') });
  }, showSnackbar);

  return (
    <ListRow
      icon="account-clock-outline"
      tint="violet"
      title={t('family.handover.waiting', { name })}
      subtitle={describeOffer(offer, t)}
      accessory={
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t('family.handover.withdraw', { name })}
          disabled={withdrawal.isPending}
          onPress={withdrawal.run}
        />
      }
    />
  );
}
