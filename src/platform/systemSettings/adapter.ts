import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from './types';

const ANDROID_12_API_LEVEL = 31;

export function createSystemSettingsAdapter(): SystemSettings {
  return {
    pausesUnusedApps: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    open: () => openSettings(),
  };
}
