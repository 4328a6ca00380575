import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import type { IsoDate } from '@/domain/item';

/** Returns the local date `dayCount` days from today; a negative count gives a past date. */
export function getDateFromToday(dayCount: number): IsoDate {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}
