import type { Logger } from '@/platform/logger/types';
import { createSerialRunner } from '@/services/serialRunner';
import { getBackoffDelay } from '@/services/sync/backoff';
import type { SyncEngine, SyncTrigger } from '@/services/sync/types';

import type { SendResult, UploadQueue } from './uploadQueue';

/** Sends the queue beside item sync, with a back-off of its own, so that no PDF delays an item. */
export interface UploadScheduler {
  /** Returns at once. During back-off it does nothing, unless the user or the connection gave the reason. */
  startUploads(triggers: ReadonlySet<SyncTrigger>): void;
  waitForUploads(): Promise<void>;
  /** Ends the back-off, so that the next sync sends the queue. */
  resetBackoff(): void;
  /** Aborts the request in progress and waits for it to end. No other starts until `resumeUploads`. */
  suspendUploads(): Promise<void>;
  resumeUploads(): void;
}

interface Dependencies {
  queue: Pick<UploadQueue, 'sendQueue'>;
  sync: Pick<SyncEngine, 'requestSync'>;
  logger: Logger;
}

const IMMEDIATE_TRIGGERS: SyncTrigger[] = ['manual', 'reconnect', 'foreground', 'background'];

export function createUploadScheduler({ queue, sync, logger }: Dependencies): UploadScheduler {
  let abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;

  function resetBackoff(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry(): void {
    failureCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = null;
      // The pull comes first, since it can show that the PDF arrived or that its item is gone.
      sync.requestSync();
    }, getBackoffDelay(failureCount));
  }

  const runner = createSerialRunner(async () => {
    const { signal } = abortController;
    if (signal.aborted || retryTimer !== null) return;
    const { hasSent, needsRetry } = await queue.sendQueue(signal).catch((error: unknown): SendResult => {
      logger.logError('attachments.send_failed', error);
      return { hasSent: false, needsRetry: true };
    });
    if (signal.aborted) return;
    if (needsRetry) scheduleRetry();
    else failureCount = 0;
    if (hasSent) sync.requestSync();
  });

  return {
    startUploads(triggers) {
      if (IMMEDIATE_TRIGGERS.some((trigger) => triggers.has(trigger))) resetBackoff();
      void runner.run();
    },
    waitForUploads: runner.waitForIdle,
    resetBackoff,
    suspendUploads() {
      abortController.abort();
      resetBackoff();
      return runner.waitForIdle();
    },
    resumeUploads() {
      if (abortController.signal.aborted) abortController = new AbortController();
    },
  };
}
