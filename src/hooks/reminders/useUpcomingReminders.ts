import { useMemo } from 'react';

import type { IsoDate } from '@/domain/item';
import { getQualifiedName } from '@/domain/qualifiedName';
import { listDistinctReminders } from '@/domain/reminders/plan';
import type { PlannedNotification, Reminder } from '@/domain/reminders/types';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import { describeReminder } from '@/services/reminders/reminderText';

import { useReminderState } from './useReminderState';

const MAX_LISTED_REMINDER_COUNT = 30;

export interface ReminderDay {
  date: IsoDate;
  reminders: (Reminder & { title: string; description: string })[];
}

interface UpcomingReminders {
  /** Null while the first plan is being made. */
  days: ReminderDay[] | null;
  /** There are more reminders than `days` lists. */
  hasMore: boolean;
}

function listSoonestDays(plan: PlannedNotification[], localizer: Localizer): UpcomingReminders {
  const days: ReminderDay[] = [];
  let remainingCount = MAX_LISTED_REMINDER_COUNT;
  for (const notification of plan) {
    if (remainingCount <= 0) return { days, hasMore: true };
    const distinctReminders = listDistinctReminders(notification);
    const reminders = distinctReminders.slice(0, remainingCount).map((reminder) => ({
      ...reminder,
      title: getQualifiedName(reminder.item),
      description: describeReminder(reminder, notification.date, localizer),
    }));
    days.push({ date: notification.date, reminders });
    remainingCount -= distinctReminders.length;
  }
  return { days, hasMore: remainingCount < 0 };
}

export function useUpcomingReminders(): UpcomingReminders & { hasFailed: boolean } {
  const localizer = useLocalizer();
  const plan = useReminderState(({ result }) => result?.plan);
  const hasFailed = useReminderState((state) => state.hasFailed);
  const upcoming = useMemo(
    () => (plan ? listSoonestDays(plan, localizer) : { days: null, hasMore: false }),
    [plan, localizer],
  );
  return { ...upcoming, hasFailed };
}
