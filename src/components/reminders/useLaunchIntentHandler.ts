import { StackActions, useNavigation } from '@react-navigation/native';

import { addDays } from '@/domain/dates';
import { hasEvent, isActionableOn, isRenewable } from '@/domain/reminders/itemReminders';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { LaunchIntent, ReminderIntent } from '@/services/launchIntents/launchIntent';

import { useSnackbar } from '../design-system';
import { useItemCommands } from '../items/useItemCommands';

/** Returns the function that carries out a quick action or the response to a notification. */
export function useLaunchIntentHandler(): (intent: LaunchIntent) => Promise<void> {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const { t, formatDate, formatTime } = useLocalizer();
  const { notifyHour } = useSettings();
  const { getItem, snooze } = useReminderActions();
  const { markPaid } = useItemCommands();

  async function handleReminderIntent({ type, event }: ReminderIntent): Promise<void> {
    const item = await getItem(event.itemId);
    if (item === null || item.deleted) return showSnackbar({ message: t('reminders.result.unavailable') });
    navigation.navigate('ItemDetail', { itemId: item.id });

    if (type === 'markRenewed' && isRenewable(item, event, today)) {
      markPaid(item);
    } else if (type === 'snooze' && hasEvent(item, event, today)) {
      if (!isActionableOn(item, event, addDays(today, 1))) {
        return showSnackbar({ message: t('reminders.result.tooLate', { date: formatDate(event.eventDate) }) });
      }
      await snooze(event);
      showSnackbar({ message: t('reminders.result.snoozed', { time: formatTime(notifyHour) }) });
    } else if (type !== 'openItem') {
      showSnackbar({ message: t('reminders.result.outdated') });
    }
  }

  return async (intent) => {
    // `navigate` would replace the parameters of an open editor or scanner, and with them the user's unsaved work.
    switch (intent.type) {
      case 'addItem':
        return navigation.dispatch(StackActions.push('ItemEditor'));
      case 'scanDocument':
        return navigation.dispatch(StackActions.push('Scanner'));
      case 'expiringSoon':
        return navigation.navigate(
          'Tabs',
          { screen: 'Dashboard', params: { scrollResetKey: Date.now(), expandsExpiringSoon: true } },
          { pop: true },
        );
      default:
        return handleReminderIntent(intent);
    }
  };
}
