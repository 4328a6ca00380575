import type { IsoDate } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import type { Reminder } from '@/domain/reminders/types';
import { isAutoRenewing } from '@/domain/recurrence';
import type { TranslationKey } from '@/i18n/catalogues';
import type { Localizer } from '@/i18n/localizer';

function getEventMessageKey({ item, subject, eventDate }: Reminder, fireDate: IsoDate): TranslationKey {
  if (subject !== 'dueDate') return `reminders.event.${subject}`;
  const isPast = eventDate < fireDate;
  if (item.kind === 'document') return isPast ? 'reminders.event.expired' : 'reminders.event.expires';
  if (isPast) return 'reminders.event.overdue';
  return isAutoRenewing(item) ? 'reminders.event.renews' : 'reminders.event.due';
}

/** Names the date and the amount. It appears on lock screens, so it never includes a document number or notes. */
export function describeReminder(reminder: Reminder, fireDate: IsoDate, localizer: Localizer): string {
  const date = localizer.formatDate(reminder.eventDate);
  const event = localizer.t(getEventMessageKey(reminder, fireDate), { date });
  const price = getPrice(reminder.item, reminder.eventDate);
  return price === null ? event : `${event} · ${localizer.formatMoney(price.amountMinor, price.currency)}`;
}
