import type { DateOrder } from '@/domain/dateText/dateText';

import type { Localizer } from './localizer';

/** Returns whether the user's locale writes the day or the month first. */
export function getDateOrder({ formatDate }: Localizer): Exclude<DateOrder, 'yearFirst'> {
  return formatDate('2001-11-22', 'dayMonth').startsWith('22') ? 'dayFirst' : 'monthFirst';
}
