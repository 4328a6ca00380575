import { useStore } from 'zustand';

import { useUserServices } from '@/context/ServicesContext';
import type { ReminderState } from '@/services/reminders/reminderService';

export function useReminderState<Value>(select: (state: ReminderState) => Value): Value {
  return useStore(useUserServices().reminders.store, select);
}
