import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './types';

export function createHapticsAdapter(): Haptics {
  return { confirmAction: () => void notificationAsync(NotificationFeedbackType.Success) };
}
