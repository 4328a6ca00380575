import { addDays } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import type { DateStyle, Localizer } from '@/i18n/localizer';

/** Names today and tomorrow. `style` has no year, so a day of another year is written with it instead. */
export function describeDay(date: IsoDate, today: IsoDate, style: DateStyle, { t, formatDate }: Localizer): string {
  if (date === today) return t('common.today');
  if (date === addDays(today, 1)) return t('common.tomorrow');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'medium');
}
