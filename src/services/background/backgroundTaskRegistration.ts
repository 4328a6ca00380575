import type { Platform } from '@/platform/types';

import type { SessionService } from '../types';

/** Keeps the background task registered while a session is open. */
export function createBackgroundTaskRegistration(dependencies: {
  platform: Pick<Platform, 'backgroundTask' | 'logger'>;
}): SessionService {
  const { backgroundTask, logger } = dependencies.platform;
  return {
    // The task is opportunistic: a phone that refuses it still has its reminders.
    start: () =>
      backgroundTask.register().catch((error: unknown) => logger.logError('background.register_failed', error)),
    stop: () => Promise.resolve(),
    clearData: () => backgroundTask.unregister(),
  };
}
