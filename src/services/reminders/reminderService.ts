import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDays } from '@/domain/dates';
import type { ReminderEvent } from '@/domain/reminders/types';
import type { Platform } from '@/platform/types';

import type { AppLockService } from '../appLock/appLockService';
import type { ItemService } from '../items/types';
import type { SyncEngine, SyncEvents } from '../sync/types';
import type { TodayService } from '../today/todayService';
import type { SessionService } from '../types';
import { createFamilyAnnouncer, type FamilyAnnouncerDependencies } from './familyAnnouncer';
import { createPushRegistration, type PushRegistrationDependencies } from './pushRegistration';
import { createReconciler, type ReconcilerDependencies, type Reconciliation } from './reconciler';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

export interface ReminderState {
  /** The last reconciliation that ran to its end; null before the first. */
  result: Reconciliation | null;
  /** Some reminders may not be scheduled. Every later trigger tries again. */
  hasFailed: boolean;
  /** Whether this phone has shown the reason for notifications, which it does once. */
  hasPrompted: boolean;
}

export interface ReminderService extends SessionService {
  store: StoreApi<ReminderState>;
  /** Resolves after a reconciliation that began after this call. It never rejects; see `hasFailed`. */
  reconcile(): Promise<void>;
  /** Shows the system's prompt while it is available, and otherwise opens the system settings. */
  enableNotifications(): Promise<void>;
  dismissPrompt(): Promise<void>;
  /** Adds one reminder of `event` tomorrow. */
  snooze(event: ReminderEvent): Promise<void>;
  sendTestNotification(): Promise<void>;
}

type Dependencies = ReconcilerDependencies &
  FamilyAnnouncerDependencies &
  PushRegistrationDependencies & {
    platform: Pick<Platform, 'backgroundTask' | 'keyValueStore' | 'systemSettings'>;
    appLock: Pick<AppLockService, 'runWithoutLocking'>;
    items: Pick<ItemService, 'events'>;
    today: Pick<TodayService, 'refresh'>;
    sync: Pick<SyncEngine, 'events' | 'addTask'>;
  };

export function createReminderService(dependencies: Dependencies): ReminderService {
  const { platform, appLock, items, settings, sync, today } = dependencies;
  const reconciler = createReconciler(dependencies);
  const announcer = createFamilyAnnouncer(dependencies);
  const pushRegistration = createPushRegistration(dependencies);
  const store = createStore<ReminderState>(() => ({ result: null, hasFailed: false, hasPrompted: false }));
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let unsubscribers: (() => void)[] = [];
  let isRunning = false;

  /** Requests that arrive during a run share the next one. */
  function reconcile(): Promise<void> {
    queuedRun ??= mutex.runExclusive(async () => {
      queuedRun = null;
      if (!isRunning) return;
      try {
        const result = await reconciler.reconcile();
        store.setState({ result, hasFailed: !result.isComplete });
      } catch {
        store.setState({ hasFailed: true });
      }
    });
    return queuedRun;
  }

  function handleSyncCompleted({ outcome }: SyncEvents['completed']): void {
    void reconcile();
    if (outcome === 'synced') void pushRegistration.registerDevice();
  }

  function subscribeToTriggers(): (() => void)[] {
    items.events.on('*', reconcile);
    sync.events.on('completed', handleSyncCompleted);
    return [
      () => items.events.off('*', reconcile),
      () => sync.events.off('completed', handleSyncCompleted),
      today.store.subscribe(reconcile),
      settings.store.subscribe(reconcile),
      platform.notifications.addDeliveryListener(reconcile),
      platform.appState.addListener((status) => {
        if (status === 'active') void reconcile();
      }),
    ];
  }

  async function dismissPrompt(): Promise<void> {
    store.setState({ hasPrompted: true });
    await platform.keyValueStore.setItem(HAS_PROMPTED_KEY, 'true');
  }

  return {
    store,
    reconcile,
    dismissPrompt,
    async start() {
      store.setState({ hasPrompted: (await platform.keyValueStore.getItem(HAS_PROMPTED_KEY)) !== null });
      isRunning = true;
      unsubscribers = [...subscribeToTriggers(), sync.addTask(announcer.announceChanges)];
      void reconcile();
      // Background sync is opportunistic: a phone that refuses the task still has its reminders.
      await platform.backgroundTask.register().catch(() => undefined);
    },
    async stop() {
      isRunning = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await mutex.waitForUnlock();
    },
    async clearData() {
      await reconciler.cancelAll();
      await platform.backgroundTask.unregister();
    },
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
      await mutex.runExclusive(() => reconciler.saveSnooze({ ...event, date }));
      await reconcile();
    },
    sendTestNotification() {
      const { t } = settings.getLocalizer();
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
