import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { addDays } from '@/domain/dates';
import { DEFAULT_REMINDER_DAYS } from '@/domain/item';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Card, Column, IconTile, Row, Text, useHasOpenSheet, useSheets, useSnackbar } from '../design-system';

/** Gives the reason for notifications before the system's prompt, which iOS shows only once. Waits until no sheet is open. */
export function usePermissionPrompt(): void {
  const { t } = useLocalizer();
  const { confirm } = useSheets();
  const hasOpenSheet = useHasOpenSheet();
  const { shouldPrompt, enableNotifications, dismissPrompt } = useNotificationPermission();
  const prompting = useAction(async () => {
    const isAccepted = await confirm({
      title: t('reminders.permission.promptTitle'),
      message: t('reminders.permission.promptMessage'),
      content: <ExampleNotification />,
      confirmLabel: t('reminders.permission.enable'),
      cancelLabel: t('common.notNow'),
    });
    await (isAccepted ? enableNotifications().finally(dismissPrompt) : dismissPrompt());
  }, useSnackbar());

  const showPrompt = useEffectEvent(() => prompting.run());
  useEffect(() => {
    if (shouldPrompt && !hasOpenSheet) showPrompt();
  }, [shouldPrompt, hasOpenSheet]);
}

function ExampleNotification(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const expiryDate = addDays(useToday(), DEFAULT_REMINDER_DAYS);
  return (
    <Card aria-hidden>
      <Row gap="md">
        <IconTile icon="bell-ring-outline" tint="coral" />
        <Column fill>
          <Text variant="overline" color="muted">
            {t('reminders.permission.example')}
          </Text>
          <Text variant="bodyBold">{t('common.categories.passport')}</Text>
          <Text variant="small" color="body">
            {t('reminders.event.expires', { date: formatDate(expiryDate) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
