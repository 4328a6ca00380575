import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

interface PaymentCardBannerProps {
  /** Offered when the card was only recognized, and not chosen by the user. */
  onOverride?: () => void;
}

/** Explains why a scan of a payment card is not attached. */
export function PaymentCardBanner({ onOverride }: PaymentCardBannerProps): ReactElement {
  const { t } = useLocalizer();
  const actions = onOverride && [{ label: t('scanner.proposal.notPaymentCard'), onPress: onOverride }];
  return (
    <Banner icon="credit-card-outline" tint="amber" message={t('scanner.proposal.paymentCard')} actions={actions} />
  );
}
