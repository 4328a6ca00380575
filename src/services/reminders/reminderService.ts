import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDays } from '@/domain/dates';
import type { ReminderEvent } from '@/domain/reminders/types';
import type { Platform } from '@/platform/types';

import type { AppLockService } from '../appLock/appLockService';
import type { ItemService } from '../items/types';
import { createSerialRunner } from '../serialRunner';
import type { SyncEngine } from '../sync/types';
import type { TodayService } from '../today/todayService';
import type { SessionService } from '../types';
import { createReconciler, type ReconcilerDependencies, type Reconciliation } from './reconciler';

/** Each flag belongs to the phone, whoever is signed in. */
const STORAGE_KEYS_BY_FLAG = {
  hasPrompted: 'hasPromptedForNotifications',
  hasPromptedForPausing: 'hasPromptedForAppPausing',
} as const;
type PromptFlag = keyof typeof STORAGE_KEYS_BY_FLAG;

export interface ReminderState {
  /** The last reconciliation that ran to its end; null before the first. */
  result: Reconciliation | null;
  /** Some reminders may not be scheduled. Every later trigger tries again. */
  hasFailed: boolean;
  /** Whether this phone has shown the reason for notifications, which it does once. */
  hasPrompted: boolean;
  /** Whether it has asked to turn off Android's pausing of unused apps, which it does once. */
  hasPromptedForPausing: boolean;
}

export interface ReminderService extends SessionService {
  store: StoreApi<ReminderState>;
  /** Resolves after a reconciliation that began after this call. It never rejects; see `hasFailed`. */
  reconcile(): Promise<void>;
  /** Shows the system's prompt while it is available, and otherwise opens the system settings. */
  enableNotifications(): Promise<void>;
  dismissPrompt(): Promise<void>;
  dismissPausingPrompt(): Promise<void>;
  /** Adds one reminder of `event` tomorrow. */
  snooze(event: ReminderEvent): Promise<void>;
  sendTestNotification(): Promise<void>;
}

type Dependencies = ReconcilerDependencies & {
  platform: Pick<Platform, 'appState' | 'keyValueStore' | 'systemSettings'>;
  appLock: Pick<AppLockService, 'runWithoutLocking'>;
  items: Pick<ItemService, 'events'>;
  today: Pick<TodayService, 'refresh'>;
  sync: Pick<SyncEngine, 'events'>;
};

export function createReminderService(dependencies: Dependencies): ReminderService {
  const { platform, appLock, items, family, settings, sync, today } = dependencies;
  const reconciler = createReconciler(dependencies);
  const store = createStore<ReminderState>(() => ({
    result: null,
    hasFailed: false,
    hasPrompted: false,
    hasPromptedForPausing: false,
  }));
  const reconcilerMutex = new Mutex();
  let unsubscribers: (() => void)[] = [];
  let isRunning = false;

  const { run: reconcile, waitForIdle } = createSerialRunner(async () => {
    if (!isRunning) return;
    try {
      const result = await reconcilerMutex.runExclusive(reconciler.reconcile);
      store.setState({ result, hasFailed: !result.isComplete });
    } catch (error) {
      platform.logger.logError('reminders.reconcile_failed', error);
      store.setState({ hasFailed: true });
    }
  });

  function subscribeToTriggers(): (() => void)[] {
    items.events.on('*', reconcile);
    sync.events.on('completed', reconcile);
    return [
      () => items.events.off('*', reconcile),
      () => sync.events.off('completed', reconcile),
      today.store.subscribe(reconcile),
      settings.store.subscribe(reconcile),
      family.store.subscribe(reconcile),
      platform.notifications.addDeliveryListener(reconcile),
      platform.appState.addListener((status) => {
        if (status === 'active') void reconcile();
      }),
    ];
  }

  async function loadFlag(flag: PromptFlag): Promise<void> {
    store.setState({ [flag]: (await platform.keyValueStore.getItem(STORAGE_KEYS_BY_FLAG[flag])) !== null });
  }

  async function setFlag(flag: PromptFlag): Promise<void> {
    store.setState({ [flag]: true });
    await platform.keyValueStore.setItem(STORAGE_KEYS_BY_FLAG[flag], 'true');
  }

  return {
    store,
    reconcile,
    dismissPrompt: () => setFlag('hasPrompted'),
    dismissPausingPrompt: () => setFlag('hasPromptedForPausing'),
    async start() {
      await Promise.all([loadFlag('hasPrompted'), loadFlag('hasPromptedForPausing')]);
      isRunning = true;
      unsubscribers = subscribeToTriggers();
      void reconcile();
    },
    async stop() {
      isRunning = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await waitForIdle();
    },
    clearData: reconciler.cancelAll,
    async enableNotifications() {
      if ((await platform.notifications.getPermission()) === 'denied') return platform.systemSettings.open();
      // Android's prompt sends the app to the background.
      await appLock.runWithoutLocking(() => platform.notifications.requestPermission());
      await reconcile();
    },
    async snooze(event) {
      // A response can arrive before the foreground event that refreshes the date.
      today.refresh();
      const date = addDays(today.store.getState().today, 1);
      await reconcilerMutex.runExclusive(() => reconciler.saveSnooze({ ...event, date }));
      await reconcile();
    },
    sendTestNotification() {
      const { t } = settings.store.getState().localizer;
      return platform.notifications.show({
        id: `test-${platform.clock.getTime()}`,
        title: t('reminders.notification.testTitle'),
        body: t('reminders.notification.testBody'),
        categoryId: null,
        data: {},
      });
    },
  };
}
