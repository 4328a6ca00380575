import { useUserServices } from '@/context/ServicesContext';
import type { NotificationPermission } from '@/platform/notifications/types';

import { useReminderState } from './useReminderState';

interface NotificationPermissionState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The user has items to be reminded of, and has not been asked yet. */
  shouldPrompt: boolean;
  /** The user has declined, in the app's prompt or in the system. */
  isDeclined: boolean;
  enableNotifications: () => Promise<void>;
  dismissPrompt: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { enableNotifications, dismissPrompt } = useUserServices().reminders;
  const permission = useReminderState(({ result }) => result?.permission ?? null);
  const hasItems = useReminderState(({ result }) => result !== null && result.planInput.items.length > 0);
  const hasPrompted = useReminderState((state) => state.hasPrompted);
  return {
    permission,
    shouldPrompt: permission === 'requestable' && hasItems && !hasPrompted,
    isDeclined: permission === 'denied' || (permission === 'requestable' && hasPrompted),
    enableNotifications,
    dismissPrompt,
  };
}
