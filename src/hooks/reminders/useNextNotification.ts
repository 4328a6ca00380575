import { useMemo } from 'react';

import type { Item } from '@/domain/item';
import { planNotifications } from '@/domain/reminders/plan';
import type { PlannedNotification } from '@/domain/reminders/types';

import { useReminderState } from './useReminderState';

/** Returns the item's next notification: null when it has none, undefined while the first plan is made. */
export function useNextNotification(item: Item): PlannedNotification | null | undefined {
  const planInput = useReminderState(({ result }) => result?.planInput);
  // Planning the item alone also finds a reminder that lies beyond the scheduled ones.
  return useMemo(() => planInput && (planNotifications({ ...planInput, items: [item] })[0] ?? null), [planInput, item]);
}
