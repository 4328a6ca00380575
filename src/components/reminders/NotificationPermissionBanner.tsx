import type { ReactElement } from 'react';

import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Banner, useSnackbar } from '../design-system';

interface NotificationPermissionBannerProps {
  /** Also shows the banner to a user who has not been asked yet. */
  showsBeforePrompt?: boolean;
}

export function NotificationPermissionBanner({
  showsBeforePrompt = false,
}: NotificationPermissionBannerProps): ReactElement | null {
  const { t } = useLocalizer();
  const { permission, isDeclined, enableNotifications } = useNotificationPermission();
  const enable = useAction(enableNotifications, useSnackbar());
  if (!isDeclined && !(showsBeforePrompt && permission === 'requestable')) return null;

  const label = t(permission === 'denied' ? 'common.openSettings' : 'reminders.permission.enable');
  return (
    <Banner
      icon="bell-off-outline"
      tint="amber"
      title={t('reminders.permission.offTitle')}
      message={t('reminders.permission.offMessage')}
      actions={[{ label, onPress: enable.run }]}
    />
  );
}
