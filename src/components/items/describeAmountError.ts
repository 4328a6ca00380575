import { formatAmountText } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

const EXAMPLE_AMOUNT_MINOR = 1299;

/** The example has the currency's own decimal places and the locale's separator. */
export function describeAmountError({ t, locale }: Localizer, currency: string): string {
  return t('items.errors.amountInvalid', { example: formatAmountText(EXAMPLE_AMOUNT_MINOR, currency, locale) });
}
