import type { ReactElement } from 'react';

import { UnverifiedEmailBanner } from '@/components/account/EmailBanners';
import { ListCard, ListRow, Screen, SwitchRow, useSnackbar } from '@/components/design-system';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ReminderFailureBanner } from '@/components/reminders/ReminderFailureBanner';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { EmailRemindersRow } from './EmailRemindersRow';
import { MutedItems } from './MutedItems';
import { NotifyHourRow } from './NotifyHourRow';
import { UpcomingReminders } from './UpcomingReminders';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useLocalizer();
  const user = useOptionalUser();
  const { weeklySummary, updateSettings } = useSettings();
  const summaryChange = useAction((value: boolean) => updateSettings({ weeklySummary: value }), useSnackbar());

  return (
    <Screen title={t('reminders.title')}>
      <NotificationPermissionBanner showsBeforePrompt />
      <ReminderFailureBanner />
      <ListCard>
        <NotifyHourRow />
        <ListRow
          icon="bell-check-outline"
          tint="green"
          title={t('reminders.check.title')}
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      </ListCard>
      {user?.email && !user.emailVerified && <UnverifiedEmailBanner email={user.email} />}
      {user && (
        <ListCard>
          <EmailRemindersRow />
          <SwitchRow
            icon="calendar-week-outline"
            tint="violet"
            title={t('reminders.email.weeklySummary')}
            subtitle={t('reminders.email.weeklySummaryText')}
            value={weeklySummary}
            onValueChange={summaryChange.run}
          />
          <ListRow
            icon="calendar-sync-outline"
            tint="coral"
            title={t('reminders.feed.title')}
            subtitle={t('reminders.feed.subtitle')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
        </ListCard>
      )}
      <UpcomingReminders />
      <MutedItems />
    </Screen>
  );
}
