import { openSettings } from 'expo-linking';

import type { SystemSettings } from './types';

export function createSystemSettingsAdapter(): SystemSettings {
  return { open: () => openSettings() };
}
