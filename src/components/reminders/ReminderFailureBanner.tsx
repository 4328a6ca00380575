import type { ReactElement } from 'react';

import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderState } from '@/hooks/reminders/useReminderState';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Banner } from '../design-system';

export function ReminderFailureBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { reconcile } = useReminderActions();
  const hasFailed = useReminderState((state) => state.hasFailed);
  if (!hasFailed) return null;

  return (
    <Banner
      icon="alert-circle-outline"
      tint="red"
      title={t('reminders.screen.failedTitle')}
      message={t('reminders.screen.failedMessage')}
      actions={[{ label: t('common.retry'), onPress: reconcile }]}
    />
  );
}
