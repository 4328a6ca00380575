import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useEmailVerification } from '@/components/account/useEmailVerification';
import {
  Button,
  Card,
  EmptyState,
  ListCard,
  ListRow,
  LoadingState,
  Screen,
  useSnackbar,
} from '@/components/design-system';
import { ReminderFailureBanner } from '@/components/reminders/ReminderFailureBanner';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { useAppPausing } from '@/hooks/reminders/useAppPausing';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderState } from '@/hooks/reminders/useReminderState';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';

import { EmailRemindersRow } from './EmailRemindersRow';

const SUMMARY_STYLES = {
  both: { icon: 'check', tint: 'green' },
  phoneOnly: { icon: 'cellphone-message', tint: 'amber' },
  emailOnly: { icon: 'email-outline', tint: 'amber' },
  neither: { icon: 'bell-off-outline', tint: 'red' },
} as const;

function selectSummary(hasNotifications: boolean, hasEmail: boolean): keyof typeof SUMMARY_STYLES {
  if (hasNotifications) return hasEmail ? 'both' : 'phoneOnly';
  return hasEmail ? 'emailOnly' : 'neither';
}

function PermissionRow(): ReactElement {
  const { t } = useLocalizer();
  const { permission, enableNotifications } = useNotificationPermission();
  const enabling = useAction(enableNotifications, useSnackbar());
  const isGranted = permission === 'granted';
  return (
    <ListRow
      icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
      tint={isGranted ? 'green' : 'red'}
      title={t('reminders.check.notifications')}
      subtitle={t(isGranted ? 'reminders.check.allowed' : 'reminders.check.notAllowed')}
      onPress={isGranted ? undefined : enabling.run}
    />
  );
}

function PausingRow(): ReactElement {
  const { t } = useLocalizer();
  const opening = useAction(useAppPausing().openSettings, useSnackbar());
  return (
    <ListRow
      icon="sleep"
      tint="amber"
      title={t('reminders.pausing.title')}
      subtitle={t('reminders.pausing.message')}
      onPress={opening.run}
    />
  );
}

function UnavailableEmailRow({ reason }: { reason: 'needsAccount' | 'needsVerification' }): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const hasAddress = !!useOptionalUser()?.email;
  const verification = useEmailVerification();
  const actions = {
    needsAccount: () => navigate('SignUp'),
    needsVerification: hasAddress ? verification.open : () => navigate('Account'),
  };
  return (
    <ListRow
      icon="email-off-outline"
      tint="amber"
      title={t('reminders.email.title')}
      subtitle={t(`reminders.check.${reason}`)}
      onPress={actions[reason]}
    />
  );
}

export function ReminderCheckScreen(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const showSnackbar = useSnackbar();
  const user = useOptionalUser();
  const { emailReminders } = useSettings();
  const { isPossible: canBePaused } = useAppPausing();
  const { result, hasFailed } = useReminderState((state) => state);
  const { sendTestNotification } = useReminderActions();
  const test = useAction(async () => {
    await sendTestNotification();
    showSnackbar({ message: t('reminders.screen.testSent') });
  }, showSnackbar);

  const isGranted = result?.permission === 'granted';
  const summary = selectSummary(isGranted && !hasFailed, !!user?.emailVerified && emailReminders !== 'never');
  const lastDate = isGranted && !hasFailed ? result.plan.at(-1)?.date : undefined;

  return (
    <Screen
      title={t('reminders.check.title')}
      footer={
        <Button
          icon="bell-ring-outline"
          label={t('reminders.screen.sendTest')}
          disabled={!isGranted}
          onPress={test.run}
        />
      }
    >
      <ReminderFailureBanner />
      {result === null && !hasFailed && <LoadingState />}
      {result !== null && (
        <>
          <Card>
            <EmptyState
              {...SUMMARY_STYLES[summary]}
              title={t(`reminders.check.summaries.${summary}.title`)}
              message={t(`reminders.check.summaries.${summary}.text`)}
            />
          </Card>
          <ListCard>
            <PermissionRow />
            {canBePaused && <PausingRow />}
            {user?.emailVerified ? (
              <EmailRemindersRow />
            ) : (
              <UnavailableEmailRow reason={user ? 'needsVerification' : 'needsAccount'} />
            )}
            <ListRow
              icon="calendar-arrow-right"
              tint="violet"
              title={t('reminders.check.schedule')}
              subtitle={
                lastDate
                  ? t('reminders.check.scheduledUntil', { date: formatDate(lastDate, 'long') })
                  : t('reminders.check.nothingScheduled')
              }
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
