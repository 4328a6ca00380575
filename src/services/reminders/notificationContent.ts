import { z } from 'zod/v3';

import { isIsoDate } from '@/domain/dates';
import { getQualifiedName } from '@/domain/qualifiedName';
import { isRenewable } from '@/domain/reminders/itemReminders';
import { listDistinctReminders } from '@/domain/reminders/plan';
import { getNotificationId } from '@/domain/reminders/records';
import { type PlannedNotification, REMINDER_SUBJECTS, type Reminder } from '@/domain/reminders/types';
import type { Localizer } from '@/i18n/localizer';
import type { NotificationConfiguration, NotificationRequest } from '@/platform/notifications/types';

import { describeReminder, formatLines } from './reminderText';

/** The data of a notification about one item. Its actions apply only while the item still has `eventDate`. */
export const reminderEventSchema = z.object({
  itemId: z.string(),
  subject: z.enum(REMINDER_SUBJECTS),
  eventDate: z.string().refine(isIsoDate),
});

export const NOTIFICATION_ACTION_IDS = ['markRenewed', 'snooze'] as const;
export type NotificationActionId = (typeof NOTIFICATION_ACTION_IDS)[number];

const ACTION_IDS_BY_CATEGORY = {
  renewableItem: ['markRenewed', 'snooze'],
  item: ['snooze'],
} satisfies Record<string, NotificationActionId[]>;

export function buildNotificationConfiguration({ t }: Localizer): NotificationConfiguration {
  return {
    channelName: t('reminders.title'),
    categories: Object.entries(ACTION_IDS_BY_CATEGORY).map(([categoryId, actionIds]) => ({
      id: categoryId,
      actions: actionIds.map((id) => ({ id, title: t(`reminders.notification.${id}`) })),
    })),
  };
}

export function buildNotificationRequest(notification: PlannedNotification, localizer: Localizer): NotificationRequest {
  const { date, fireAt } = notification;
  const id = getNotificationId(fireAt);
  const reminders = listDistinctReminders(notification);
  const describe = (reminder: Reminder): string => describeReminder(reminder, date, localizer);

  const [first] = reminders;
  if (first !== undefined && reminders.every((reminder) => reminder.itemId === first.itemId)) {
    const { item, itemId, subject, eventDate } = first;
    const categoryId: keyof typeof ACTION_IDS_BY_CATEGORY = isRenewable(item, first, date) ? 'renewableItem' : 'item';
    const body = formatLines(reminders, describe, localizer);
    return { id, fireAt, title: getQualifiedName(item), body, categoryId, data: { itemId, subject, eventDate } };
  }

  const formatLine = (reminder: Reminder): string =>
    localizer.t('reminders.notification.groupLine', {
      name: getQualifiedName(reminder.item),
      description: describe(reminder),
    });
  const title = localizer.t('reminders.notification.groupTitle', { count: reminders.length });
  return { id, fireAt, title, body: formatLines(reminders, formatLine, localizer), categoryId: null, data: {} };
}
