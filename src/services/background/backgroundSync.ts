import type { Platform } from '@/platform/types';

import { type AppServices, getAppServices } from '../createAppServices';

/** Syncs the signed-in user's data, and resolves once this phone's reminders reflect it. */
export async function runBackgroundSync({ session }: Pick<AppServices, 'session'>): Promise<void> {
  await session.restore();
  const { userServices } = session.store.getState();
  if (userServices === null) return;
  const outcome = await userServices.sync.synchronize('background');
  await userServices.reminders.reconcile();
  await userServices.serverReminders.waitForIdle();
  await userServices.attachments.waitForUploads();
  if (outcome === 'failed') throw new Error(`Background sync ended with outcome ${outcome}`);
}

/** Call it at module scope: the system can start the task without rendering the app. */
export function defineBackgroundSync(platform: Platform): void {
  platform.backgroundTask.define(async () => runBackgroundSync(await getAppServices(platform)));
}
