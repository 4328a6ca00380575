import { getMonthRange, type IsoMonth } from '@/domain/dates';

import type { DateStyle, Localizer } from './localizer';

/** Capitalizes the month, which several languages write in lower case inside a sentence. */
export function formatMonthTitle({ formatDate }: Localizer, month: IsoMonth, style: DateStyle = 'monthYear'): string {
  const text = formatDate(getMonthRange(month).from, style);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
