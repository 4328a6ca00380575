import { useStore } from 'zustand';

import { useAppServices } from '@/context/ServicesContext';
import type { SettingsService, SettingsState } from '@/services/settings/settingsService';

export function useSettings(): SettingsState & { updateSettings: SettingsService['update'] } {
  const { settings } = useAppServices();
  return { ...useStore(settings.store), updateSettings: settings.update };
}
