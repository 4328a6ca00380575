import { useUserServices } from '@/context/ServicesContext';
import type { ItemService } from '@/services/items/types';
import type { ReminderService } from '@/services/reminders/reminderService';

type ReminderActions = Pick<ReminderService, 'snooze' | 'sendTestNotification'> & Pick<ItemService, 'getItem'>;

export function useReminderActions(): ReminderActions {
  const { reminders, items } = useUserServices();
  const { snooze, sendTestNotification } = reminders;
  return { snooze, sendTestNotification, getItem: items.getItem };
}
