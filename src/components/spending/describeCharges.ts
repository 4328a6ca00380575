import type { ItemChargeSum } from '@/domain/spending';
import type { Localizer } from '@/i18n/localizer';

/** Returns the date of an item's only charge, or else the number of its charges. */
export function describeCharges({ t, formatDate }: Localizer, { charges }: ItemChargeSum): string {
  const [firstCharge] = charges;
  return firstCharge && charges.length === 1
    ? formatDate(firstCharge.event.date)
    : t('insights.chargeCount', { count: charges.length });
}
