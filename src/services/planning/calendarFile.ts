import { ICalCalendar, ICalEventRepeatingFreq, ICalEventTransparency } from 'ical-generator';

import { addDays } from '@/domain/dates';
import type { ExportEvent } from '@/domain/planning/exportEvents';
import { getQualifiedName } from '@/domain/qualifiedName';
import type { Localizer } from '@/i18n/localizer';

const FREQUENCIES = { day: ICalEventRepeatingFreq.DAILY, month: ICalEventRepeatingFreq.MONTHLY };

function describeEvent({ item, reason, price }: ExportEvent, { t, formatMoney }: Localizer): string {
  const name = getQualifiedName(item);
  if (reason !== 'due') return t(`planning.calendarFile.${reason}`, { name });
  if (price !== null) return `${name} · ${formatMoney(price.amountMinor, price.currency)}`;
  return t(item.kind === 'document' ? 'planning.calendarFile.expiry' : 'planning.calendarFile.due', { name });
}

/** Writes all-day events. Document numbers and notes stay out, because other apps store the file. */
export function writeCalendarFile(events: readonly ExportEvent[], localizer: Localizer, createdAt: Date): string {
  const calendar = new ICalCalendar({
    name: localizer.t('common.appName'),
    prodId: { company: 'Foredue', product: 'Foredue', language: localizer.language },
  });
  for (const event of events) {
    const { id, date, series } = event;
    calendar.createEvent({
      id: `${id}@foredue`,
      stamp: createdAt,
      allDay: true,
      start: new Date(date),
      end: new Date(addDays(date, 1)),
      repeating: series && { freq: FREQUENCIES[series.unit], interval: series.step, count: series.count },
      summary: describeEvent(event, localizer),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return `${calendar.toString()}\r\n`;
}
