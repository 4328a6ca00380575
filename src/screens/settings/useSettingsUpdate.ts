import { useSnackbar } from '@/components/design-system';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { UserSettings } from '@/services/settings/storedSettings';

/** Returns a function that applies settings, and tells the user when they could not be stored. */
export function useSettingsUpdate(): (changes: Partial<UserSettings>) => void {
  const { updateSettings } = useSettings();
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  return useAction(updateSettings, () => showSnackbar({ message: t('settings.saveFailed') })).run;
}
