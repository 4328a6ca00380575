import type { ReminderEvent } from '@/domain/reminders/types';
import type { NotificationResponse } from '@/platform/notifications/types';
import { QUICK_ACTION_IDS, type QuickActionId } from '@/platform/quickActions/types';

import {
  NOTIFICATION_ACTION_IDS,
  type NotificationActionId,
  reminderEventSchema,
} from '../reminders/notificationContent';

export interface ReminderIntent {
  type: 'openItem' | NotificationActionId;
  event: ReminderEvent;
}

/** What the user asked for from outside the app. */
export type LaunchIntent = { type: QuickActionId } | ReminderIntent;

/** Returns null for an action that this version does not have. */
export function parseQuickAction(actionId: string): LaunchIntent | null {
  const type = QUICK_ACTION_IDS.find((id) => id === actionId);
  return type === undefined ? null : { type };
}

/** A notification that is not about one item opens the Dashboard. */
export function parseNotificationResponse({ actionId, data }: NotificationResponse): LaunchIntent {
  const event = reminderEventSchema.safeParse(data).data;
  if (event === undefined) return { type: 'expiringSoon' };
  return { type: NOTIFICATION_ACTION_IDS.find((id) => id === actionId) ?? 'openItem', event };
}
