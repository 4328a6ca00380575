import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Localizer } from '@/i18n/localizer';
import type { NotificationResponse } from '@/platform/notifications/types';
import type { Platform } from '@/platform/types';

import type { SettingsService } from '../settings/settingsService';
import { type LaunchIntent, parseNotificationResponse, parseQuickAction } from './launchIntent';

const HANDLED_RESPONSES_KEY = 'handledNotificationResponses';
const MAX_HANDLED_RESPONSE_COUNT = 50;

export interface LaunchIntentService {
  /** Holds the latest intent until a screen can act on it: after sign-in, the app lock and navigation. */
  store: StoreApi<{ intent: LaunchIntent | null }>;
  /** Reads what launched the app and listens for the life of the process. */
  start(): Promise<void>;
  /** Returns the pending intent once. */
  consumeIntent(): LaunchIntent | null;
}

interface Dependencies {
  platform: Pick<Platform, 'appState' | 'keyValueStore' | 'notifications' | 'quickActions' | 'logger'>;
  settings: Pick<SettingsService, 'store' | 'getLocalizer'>;
}

export function createLaunchIntentService({ platform, settings }: Dependencies): LaunchIntentService {
  const { appState, keyValueStore, notifications, quickActions, logger } = platform;
  const store = createStore<{ intent: LaunchIntent | null }>(() => ({ intent: null }));
  let handledResponseKeys: string[] = [];
  let titleLocalizer: Localizer | null = null;

  function receiveQuickAction(actionId: string): void {
    const intent = parseQuickAction(actionId);
    if (intent !== null) store.setState({ intent });
  }

  /** Android replays the launch response when it recreates the app, so each response counts once. */
  function receiveResponse(response: NotificationResponse): void {
    const key = `${response.notificationId}/${response.actionId}`;
    if (handledResponseKeys.includes(key)) return;
    handledResponseKeys = [...handledResponseKeys, key].slice(-MAX_HANDLED_RESPONSE_COUNT);
    store.setState({ intent: parseNotificationResponse(response) });
    // Neither step is needed to act on the response, so a failure of either is only logged.
    Promise.all([
      keyValueStore.setItem(HANDLED_RESPONSES_KEY, handledResponseKeys.join('\n')),
      notifications.dismiss(response.notificationId),
    ]).catch((error: unknown) => logger.logError('launch_intent.cleanup_failed', error));
  }

  function updateQuickActionTitles(): void {
    const localizer = settings.getLocalizer();
    if (localizer === titleLocalizer || appState.getStatus() !== 'active') return;
    titleLocalizer = localizer;
    const titles = {
      addItem: localizer.t('common.addItem'),
      scanDocument: localizer.t('reminders.quickActions.scanDocument'),
      expiringSoon: localizer.t('reminders.quickActions.expiringSoon'),
    };
    quickActions.setTitles(titles).catch((error: unknown) => {
      logger.logError('quick_actions.update_failed', error);
      // The next return to the foreground tries again.
      titleLocalizer = null;
    });
  }

  return {
    store,
    async start() {
      handledResponseKeys = (await keyValueStore.getItem(HANDLED_RESPONSES_KEY))?.split('\n') ?? [];

      const launchResponse = notifications.getLaunchResponse();
      if (launchResponse !== null) receiveResponse(launchResponse);
      const launchActionId = quickActions.getLaunchActionId();
      if (launchActionId !== null) receiveQuickAction(launchActionId);
      notifications.addResponseListener(receiveResponse);
      quickActions.addListener(receiveQuickAction);

      updateQuickActionTitles();
      appState.addListener(updateQuickActionTitles);
      settings.store.subscribe(updateQuickActionTitles);
    },
    consumeIntent() {
      const { intent } = store.getState();
      store.setState({ intent: null });
      return intent;
    },
  };
}
