import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { neverExpires } from '@/domain/schedule';
import { isCancelled } from '@/domain/status';
import { useItemFollowing } from '@/hooks/reminders/useItemFollowing';
import { useMutedItems } from '@/hooks/reminders/useMutedItems';
import { useNextNotification } from '@/hooks/reminders/useNextNotification';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useReminderState } from '@/hooks/reminders/useReminderState';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DetailRow, ListCard, SwitchRow, useSnackbar } from '../design-system';
import { describeDay } from './describeDay';

export function ItemReminderCard({ item }: { item: Item }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const showSnackbar = useSnackbar();
  const today = useToday();
  const { isDeclined } = useNotificationPermission();
  const notification = useNextNotification(item);
  const hasFailed = useReminderState((state) => state.hasFailed);
  const mutedItems = useMutedItems();
  const { responsibleName, isFollowed, setFollowed } = useItemFollowing(item);
  const isMuted = mutedItems.isMuted(item.id);
  const muting = useAction((value: boolean) => mutedItems.setMuted(item.id, value), showSnackbar);
  const following = useAction(async (value: boolean) => {
    if (isMuted) await mutedItems.setMuted(item.id, false);
    await setFollowed(value);
  }, showSnackbar);
  if (item.deleted || neverExpires(item) || isCancelled(item, today)) return null;

  function describeNextReminder(): string {
    if (responsibleName !== null && !isFollowed) return t('reminders.item.goesTo', { name: responsibleName });
    if (isMuted) return t('reminders.muted');
    if (notification === undefined) return t(hasFailed ? 'reminders.screen.failedTitle' : 'common.loading');
    if (notification === null) return t('reminders.item.none');
    const date = describeDay(notification.date, today, 'dayMonth', localizer);
    return t('reminders.item.dateAndTime', { date, time: formatTime(notification.hour) });
  }

  return (
    <ListCard>
      <DetailRow
        icon="bell-outline"
        label={t(isDeclined ? 'reminders.item.nextInApp' : 'reminders.item.next')}
        value={describeNextReminder()}
      />
      {responsibleName === null ? (
        <SwitchRow
          icon="bell-off-outline"
          title={t('reminders.item.mute')}
          subtitle={item.visibility === 'family' ? t('reminders.item.muteOnlyForYou') : undefined}
          value={isMuted}
          onValueChange={muting.run}
        />
      ) : (
        <SwitchRow
          icon="bell-plus-outline"
          title={t('reminders.item.follow')}
          value={isFollowed && !isMuted}
          onValueChange={following.run}
        />
      )}
    </ListCard>
  );
}
