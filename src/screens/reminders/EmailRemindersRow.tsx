import type { ReactElement } from 'react';

import { ListRow, useSheets, useSnackbar } from '@/components/design-system';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';

const MODES = ['fallback', 'always', 'never'] as const;

export function EmailRemindersRow(): ReactElement {
  const { t } = useLocalizer();
  const { emailReminders, updateSettings } = useSettings();
  const { choose } = useSheets();
  const selection = useAction(async () => {
    const mode = await choose({
      title: t('reminders.email.title'),
      message: t('reminders.email.message'),
      options: MODES.map((value) => ({
        value,
        title: t(`reminders.email.modes.${value}.title`),
        subtitle: t(`reminders.email.modes.${value}.text`),
      })),
      selectedValue: emailReminders,
    });
    if (mode) await updateSettings({ emailReminders: mode });
  }, useSnackbar());

  return (
    <ListRow
      icon="email-outline"
      tint="blue"
      title={t('reminders.email.title')}
      subtitle={t(`reminders.email.modes.${emailReminders}.title`)}
      onPress={selection.run}
    />
  );
}
