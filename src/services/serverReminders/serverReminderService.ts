import isEqual from 'fast-deep-equal';

import type { ApiClient } from '@/api/client';
import type { CreatedFeedResponse, Feed, FeedOptions } from '@/api/generated';
import type { Database } from '@/database/database';
import { getSyncState } from '@/database/queries/syncState';
import type { Platform } from '@/platform/types';

import { createSerialRunner } from '../serialRunner';
import type { SyncEngine } from '../sync/types';
import type { SessionService } from '../types';
import { type EventPublisherDependencies, publishStaleEvents } from './eventPublisher';

/** Gives the server what it needs for e-mail reminders and the calendar feed. The feed's methods need a connection. */
export interface ServerReminderService extends SessionService {
  /** Resolves when what the last sync left to report has been sent, or has failed. */
  waitForIdle(): Promise<void>;
  getFeed(): Promise<Feed | null>;
  /** Replaces an existing feed. The address is returned only this once. */
  createFeed(options: FeedOptions): Promise<CreatedFeedResponse>;
  updateFeed(options: FeedOptions): Promise<void>;
  deleteFeed(): Promise<void>;
}

type Dependencies = EventPublisherDependencies & {
  platform: Pick<Platform, 'clock' | 'logger' | 'notifications'>;
  api: Pick<ApiClient, 'sdk'>;
  database: Database;
  sync: Pick<SyncEngine, 'addTask'>;
};

export function createServerReminderService(dependencies: Dependencies): ServerReminderService {
  const { platform, api, database, sync } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  let removeTask: (() => void) | undefined;
  let cursor: string | null = null;
  let reportedDevice: object | undefined;

  /** The server mails by default only when no phone in use may show notifications. */
  async function reportDevice(): Promise<void> {
    const notificationsAllowed = (await platform.notifications.getPermission()) === 'granted';
    const body = { timeZone: platform.clock.getTimeZone(), notificationsAllowed };
    if (isEqual(body, reportedDevice)) return;
    await api.sdk.updateReminderDevice({ body, signal });
    reportedDevice = body;
  }

  // It runs beside the sync, which thousands of items would hold up. The next sync retries a failure.
  const reporter = createSerialRunner(async () => {
    try {
      await reportDevice();
      if (cursor !== null) await publishStaleEvents(dependencies, cursor, signal);
    } catch (error) {
      if (!signal.aborted) platform.logger.logError('server_reminders.report_failed', error);
    }
  });

  /** Inside a run, the items in memory are those of the stored cursor. */
  async function startReport(): Promise<void> {
    ({ cursor } = await database.read(getSyncState));
    void reporter.run();
  }

  return {
    waitForIdle: reporter.waitForIdle,
    async start() {
      removeTask = sync.addTask(startReport);
    },
    async stop() {
      removeTask?.();
      abortController.abort();
      await reporter.waitForIdle();
    },
    clearData: () => Promise.resolve(),
    getFeed: async () => (await api.sdk.getFeed()).data.feed,
    createFeed: async (body) => (await api.sdk.createFeed({ body })).data,
    updateFeed: async (body) => void (await api.sdk.updateFeed({ body })),
    deleteFeed: async () => void (await api.sdk.deleteFeed()),
  };
}
