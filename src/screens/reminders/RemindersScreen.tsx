import type { ReactElement } from 'react';

import { ListCard, ListRow, Screen, useSnackbar } from '@/components/design-system';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ReminderFailureBanner } from '@/components/reminders/ReminderFailureBanner';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MutedItems } from './MutedItems';
import { NotifyHourRow } from './NotifyHourRow';
import { UpcomingReminders } from './UpcomingReminders';

export function RemindersScreen(): ReactElement {
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  const { permission } = useNotificationPermission();
  const { sendTestNotification } = useReminderActions();
  const sendTest = useAction(async () => {
    await sendTestNotification();
    showSnackbar({ message: t('reminders.screen.testSent') });
  }, showSnackbar);

  return (
    <Screen title={t('reminders.title')}>
      <NotificationPermissionBanner showsBeforePrompt />
      <ReminderFailureBanner />
      <ListCard>
        <NotifyHourRow />
        <ListRow
          icon="bell-ring-outline"
          tint="coral"
          title={t('reminders.screen.sendTest')}
          trailing={null}
          disabled={permission !== 'granted'}
          onPress={sendTest.run}
        />
      </ListCard>
      <UpcomingReminders />
      <MutedItems />
    </Screen>
  );
}
