import type { Platform } from '@/platform/types';

import { createSerialRunner } from '../serialRunner';
import type { SyncEngine, SyncEvents } from '../sync/types';
import type { SessionService } from '../types';
import { createFamilyNotifier, type FamilyNotifierDependencies } from './familyNotifier';
import { listNamedItemIds } from './notificationLines';
import { createPushRegistration, type PushRegistrationDependencies } from './pushRegistration';

type Dependencies = FamilyNotifierDependencies &
  PushRegistrationDependencies & {
    platform: Pick<Platform, 'notifications' | 'logger'>;
    sync: Pick<SyncEngine, 'events' | 'addTask' | 'store'>;
  };

/** Everything about notifications except reminders: the family's news, the push token, and removing delivered ones. */
export function createNotificationService(dependencies: Dependencies): SessionService {
  const { platform, items, sync } = dependencies;
  const familyNotifier = createFamilyNotifier(dependencies);
  const pushRegistration = createPushRegistration(dependencies);
  let unsubscribers: (() => void)[] = [];

  /** A delivered notification would go on showing an item that the user may no longer see. */
  const dismissal = createSerialRunner(async () => {
    const presented = await platform.notifications.listPresented();
    if (presented.length === 0 || !sync.store.getState().hasAllItems) return;
    const visibleIds = new Set((await items.listItems()).map(({ id }) => id));
    const outdated = presented.filter(({ data }) => listNamedItemIds(data).some((itemId) => !visibleIds.has(itemId)));
    await Promise.all(outdated.map(({ id }) => platform.notifications.dismiss(id)));
  });

  function dismissOutdatedNotifications(): void {
    dismissal.run().catch((error: unknown) => platform.logger.logError('notifications.dismissal_failed', error));
  }

  function handleSyncCompleted({ outcome }: SyncEvents['completed']): void {
    dismissOutdatedNotifications();
    if (outcome === 'synced') void pushRegistration.registerDevice();
  }

  return {
    async start() {
      sync.events.on('completed', handleSyncCompleted);
      unsubscribers = [
        () => sync.events.off('completed', handleSyncCompleted),
        sync.addTask(familyNotifier.notifyOfChanges),
      ];
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await dismissal.waitForIdle();
    },
    clearData: () => Promise.resolve(),
  };
}
