import { useSnackbar } from '@/components/design-system';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { UserSettings } from '@/services/settings/storedSettings';

/** Returns a function that applies settings, and tells the user when they could not be stored. */
export function useSettingsUpdate(): (changes: Partial<UserSettings>) => void {
  const { updateSettings } = useSettings();
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  return (changes) => void updateSettings(changes).catch(() => showSnackbar({ message: t('settings.saveFailed') }));
}
