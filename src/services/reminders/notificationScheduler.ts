import type { PlannedNotification } from '@/domain/reminders/types';
import type { Localizer } from '@/i18n/localizer';
import type { NotificationRequest } from '@/platform/notifications/types';
import type { Platform } from '@/platform/types';

import { buildNotificationRequest } from './notificationContent';

export interface NotificationScheduler {
  /**
   * Makes the system's requests, listed in `pendingIds`, match `plan`. Returns the notifications that are now
   * pending, which are fewer than planned when the system refused some.
   */
  applyPlan(plan: PlannedNotification[], pendingIds: Set<string>, localizer: Localizer): Promise<PlannedNotification[]>;
}

interface BuiltRequest {
  notification: PlannedNotification;
  localizer: Localizer;
  request: NotificationRequest;
}

function haveSameReminders(first: PlannedNotification, second: PlannedNotification): boolean {
  return (
    first.reminders.length === second.reminders.length &&
    first.reminders.every((reminder, index) => reminder === second.reminders[index])
  );
}

export function createNotificationScheduler({
  notifications,
  logger,
}: Pick<Platform, 'notifications' | 'logger'>): NotificationScheduler {
  // Empty on a cold start, so everything is scheduled again: Android lists requests whose alarms a force stop removed.
  let scheduledByFireTime = new Map<number, BuiltRequest>();

  /** Formatting is the costly step, so a day whose reminders are the same objects keeps its request. */
  function buildRequest(notification: PlannedNotification, localizer: Localizer): BuiltRequest {
    const previous = scheduledByFireTime.get(notification.fireAt);
    const isUnchanged = previous?.localizer === localizer && haveSameReminders(previous.notification, notification);
    const request = isUnchanged ? previous.request : buildNotificationRequest(notification, localizer);
    return { notification, localizer, request };
  }

  async function scheduleIfChanged(request: NotificationRequest, pendingIds: Set<string>): Promise<void> {
    const previous = scheduledByFireTime.get(request.fireAt)?.request;
    const isPending = pendingIds.has(request.id) && JSON.stringify(previous) === JSON.stringify(request);
    if (!isPending) await notifications.schedule(request);
  }

  return {
    async applyPlan(plan, pendingIds, localizer) {
      const builtRequests = plan.map((notification) => buildRequest(notification, localizer));
      const plannedIds = new Set(builtRequests.map(({ request }) => request.id));

      // Cancelling comes first, because iOS discards requests beyond its limit.
      await Promise.all([...pendingIds].filter((id) => !plannedIds.has(id)).map((id) => notifications.cancel(id)));
      const results = await Promise.allSettled(
        builtRequests.map(({ request }) => scheduleIfChanged(request, pendingIds)),
      );

      const failure = results.find((result) => result.status === 'rejected');
      if (failure) logger.logError('reminders.schedule_failed', failure.reason);

      const scheduled = builtRequests.filter((_, index) => results[index]?.status === 'fulfilled');
      scheduledByFireTime = new Map(scheduled.map((entry) => [entry.request.fireAt, entry]));
      return scheduled.map(({ notification }) => notification);
    },
  };
}
