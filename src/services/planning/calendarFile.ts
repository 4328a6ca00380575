import { ICalCalendar, ICalEventTransparency } from 'ical-generator';

import { addDays } from '@/domain/dates';
import type { CalendarEntry } from '@/domain/planning/calendar';
import type { Localizer } from '@/i18n/localizer';

function describeEntry({ item, reason, price }: CalendarEntry, { t, formatMoney }: Localizer): string {
  const qualifier = item.vehiclePlate ?? item.holderName;
  const name = qualifier ? `${item.name} (${qualifier})` : item.name;
  if (reason !== 'due') return t(`planning.calendarFile.${reason}`, { name });
  if (price !== null) return `${name} · ${formatMoney(price.amountMinor, price.currency)}`;
  return t(item.kind === 'document' ? 'planning.calendarFile.expiry' : 'planning.calendarFile.due', { name });
}

/** Writes one all-day event per entry. Document numbers and notes stay out, because other apps store the file. */
export function writeCalendarFile(entries: readonly CalendarEntry[], localizer: Localizer, createdAt: Date): string {
  const calendar = new ICalCalendar({
    name: localizer.t('common.appName'),
    prodId: { company: 'Foredue', product: 'Foredue', language: localizer.language },
  });
  for (const entry of entries) {
    calendar.createEvent({
      // A stable id lets a calendar app update an event on a second import instead of doubling it.
      id: `${entry.item.id}-${entry.reason}-${entry.date}@foredue`,
      stamp: createdAt,
      allDay: true,
      start: new Date(entry.date),
      end: new Date(addDays(entry.date, 1)),
      summary: describeEntry(entry, localizer),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return `${calendar.toString()}\r\n`;
}
