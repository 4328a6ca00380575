import { getMonthRange, type IsoMonth } from '@/domain/dates';
import type { Localizer } from '@/i18n/localizer';

/** Capitalizes the month, which several languages write in lower case inside a sentence. */
export function formatMonthTitle({ formatDate }: Localizer, month: IsoMonth): string {
  const text = formatDate(getMonthRange(month).from, 'monthYear');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
