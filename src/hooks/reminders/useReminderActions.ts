import { useUserServices } from '@/context/ServicesContext';
import type { ItemService } from '@/services/items/types';
import type { ReminderService } from '@/services/reminders/reminderService';

type ReminderActions = Pick<ReminderService, 'reconcile' | 'snooze' | 'sendTestNotification'> &
  Pick<ItemService, 'getItem'>;

export function useReminderActions(): ReminderActions {
  const { reminders, items } = useUserServices();
  const { reconcile, snooze, sendTestNotification } = reminders;
  return { reconcile, snooze, sendTestNotification, getItem: items.getItem };
}
