import type { Localizer } from '@/i18n/localizer';

export function describeAmountChange(
  { formatMoney }: Localizer,
  fromMinor: number,
  toMinor: number,
  currency: string,
): string {
  return `${formatMoney(fromMinor, currency)} → ${formatMoney(toMinor, currency)}`;
}
