import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Explains why a scan of a payment card is not attached. */
export function PaymentCardBanner(): ReactElement {
  const { t } = useLocalizer();
  return <Banner icon="credit-card-outline" tint="amber" message={t('scanner.proposal.paymentCard')} />;
}
