import type { ReactElement } from 'react';

import { addDays } from '@/domain/dates';
import { DEFAULT_REMINDER_DAYS } from '@/domain/item';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Button, Card, Column, IconTile, Row, Sheet, Text, useSnackbar } from '../design-system';

/** Gives the reason for notifications before the system's prompt, which iOS shows only once. */
export function PermissionPrompt(): ReactElement {
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  const { shouldPrompt, enableNotifications, dismissPrompt } = useNotificationPermission();
  const decline = useAction(dismissPrompt, showSnackbar);
  const accept = useAction(() => enableNotifications().finally(dismissPrompt), showSnackbar);

  return (
    <Sheet
      visible={shouldPrompt}
      title={t('reminders.permission.promptTitle')}
      message={t('reminders.permission.promptMessage')}
      onClose={decline.run}
      footer={
        <>
          <Button label={t('reminders.permission.enable')} loading={accept.isPending} onPress={accept.run} />
          <Button label={t('common.notNow')} variant="neutral" onPress={decline.run} />
        </>
      }
    >
      <ExampleNotification />
    </Sheet>
  );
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
