import type { ReactElement } from 'react';

import { ListRow, useSheets } from '@/components/design-system';
import { useFamily } from '@/hooks/family/useFamily';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSettingsUpdate } from './useSettingsUpdate';

/** Renders nothing without a family, when every item is private. */
export function DefaultVisibilityRow(): ReactElement | null {
  const { t } = useLocalizer();
  const { group } = useFamily();
  const { defaultVisibility } = useSettings();
  const updateSettings = useSettingsUpdate();
  const { choose } = useSheets();
  if (!group) return null;

  async function chooseVisibility(): Promise<void> {
    const visibility = await choose({
      title: t('household.defaultVisibility.title'),
      message: t('household.defaultVisibility.message'),
      selectedValue: defaultVisibility,
      options: [
        { value: 'private', title: t('common.visibility.private'), icon: 'lock-outline' },
        { value: 'family', title: t('common.visibility.family'), icon: 'account-multiple-outline', tint: 'blue' },
      ],
    });
    if (visibility) updateSettings({ defaultVisibility: visibility });
  }

  return (
    <ListRow
      icon="eye-outline"
      tint="green"
      title={t('household.defaultVisibility.title')}
      value={t(`common.visibility.${defaultVisibility}`)}
      onPress={chooseVisibility}
    />
  );
}
