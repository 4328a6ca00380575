import { z } from 'zod/v3';

import { addDays, isIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import { getQualifiedName } from '@/domain/qualifiedName';
import { isActionableOn, isRenewable } from '@/domain/reminders/itemReminders';
import { listDistinctReminders } from '@/domain/reminders/plan';
import { getNotificationId } from '@/domain/reminders/records';
import { type PlannedNotification, REMINDER_SUBJECTS, type Reminder } from '@/domain/reminders/types';
import type { Localizer } from '@/i18n/localizer';
import type { NotificationConfiguration, NotificationRequest } from '@/platform/notifications/types';

import { buildListedItemsData, formatLines } from '../notifications/notificationLines';
import { describeReminder } from './reminderText';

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

/** On an event's last day, "Remind me tomorrow" is not offered. */
function selectCategoryId(reminder: Reminder, date: IsoDate): keyof typeof ACTION_IDS_BY_CATEGORY | null {
  if (isRenewable(reminder.item, reminder, date)) return 'renewableItem';
  return isActionableOn(reminder.item, reminder, addDays(date, 1)) ? 'item' : null;
}

export function buildNotificationRequest(notification: PlannedNotification, localizer: Localizer): NotificationRequest {
  const { date, fireAt } = notification;
  const id = getNotificationId(fireAt);
  const reminders = listDistinctReminders(notification);
  const describe = (reminder: Reminder): string => describeReminder(reminder, date, localizer);

  const [first] = reminders;
  if (first !== undefined && reminders.every((reminder) => reminder.itemId === first.itemId)) {
    const { item, itemId, subject, eventDate } = first;
    const categoryId = selectCategoryId(first, date);
    const body = formatLines(reminders, describe, localizer);
    return { id, fireAt, title: getQualifiedName(item), body, categoryId, data: { itemId, subject, eventDate } };
  }

  const formatLine = (reminder: Reminder): string =>
    localizer.t('reminders.notification.groupLine', {
      name: getQualifiedName(reminder.item),
      description: describe(reminder),
    });
  const title = localizer.t('reminders.notification.groupTitle', { count: reminders.length });
  const data = buildListedItemsData(reminders.map(({ itemId }) => itemId));
  return { id, fireAt, title, body: formatLines(reminders, formatLine, localizer), categoryId: null, data };
}
