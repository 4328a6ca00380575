import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { isCancelled } from '@/domain/status';
import { useMutedItems } from '@/hooks/reminders/useMutedItems';
import { useNextReminderDate } from '@/hooks/reminders/useNextReminderDate';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useReminderState } from '@/hooks/reminders/useReminderState';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DetailRow, ListCard, SwitchRow, useSnackbar } from '../design-system';
import { describeDay } from './describeDay';

export function ItemReminderCard({ item }: { item: Item }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const today = useToday();
  const { notifyHour } = useSettings();
  const { isDeclined } = useNotificationPermission();
  const nextDate = useNextReminderDate(item);
  const hasFailed = useReminderState((state) => state.hasFailed);
  const mutedItems = useMutedItems();
  const isMuted = mutedItems.isMuted(item.id);
  const setMuted = useAction((value: boolean) => mutedItems.setMuted(item.id, value), useSnackbar());
  if (item.deleted || isCancelled(item, today)) return null;

  function describeNextReminder(): string {
    if (isMuted) return t('reminders.muted');
    if (nextDate === undefined) return t(hasFailed ? 'reminders.screen.failedTitle' : 'common.loading');
    if (nextDate === null) return t('reminders.item.none');
    const date = describeDay(nextDate, today, 'dayMonth', localizer);
    return t('reminders.item.dateAndTime', { date, time: formatTime(notifyHour) });
  }

  return (
    <ListCard>
      <DetailRow
        icon="bell-outline"
        label={t(isDeclined ? 'reminders.item.nextInApp' : 'reminders.item.next')}
        value={describeNextReminder()}
      />
      <SwitchRow
        icon="bell-off-outline"
        title={t('reminders.item.mute')}
        subtitle={item.visibility === 'family' ? t('reminders.item.muteOnlyForYou') : undefined}
        value={isMuted}
        onValueChange={setMuted.run}
      />
    </ListCard>
  );
}
