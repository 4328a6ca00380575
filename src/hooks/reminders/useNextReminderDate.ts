import { useMemo } from 'react';

import type { IsoDate, Item } from '@/domain/item';
import { planNotifications } from '@/domain/reminders/plan';

import { useReminderState } from './useReminderState';

/** Returns the day of the item's next reminder: null when it has none, undefined while the first plan is made. */
export function useNextReminderDate(item: Item): IsoDate | null | undefined {
  const planInput = useReminderState(({ result }) => result?.planInput);
  // Planning the item alone also finds a reminder that lies beyond the scheduled ones.
  return useMemo(
    () => planInput && (planNotifications({ ...planInput, items: [item] })[0]?.date ?? null),
    [planInput, item],
  );
}
