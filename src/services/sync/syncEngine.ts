import { Mutex } from 'async-mutex';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import { deleteAcknowledgedItemRows } from '@/database/queries/items';
import { deleteNotices } from '@/database/queries/syncNotices';
import { updateSyncState } from '@/database/queries/syncState';

import { getBackoffDelay } from './backoff';
import type { SyncDependencies } from './dependencies';
import { purgeRejectedItems } from './removeItems';
import { runTasks, synchronizeItems } from './syncRun';
import { INITIAL_SYNC_STATUS, readStoredStatus, toSyncFailure, type SyncFailure } from './syncStatus';
import { subscribeToTriggers, type TriggerSubscription } from './triggerSources';
import type { SyncEngine, SyncEvents, SyncOutcome, SyncTask, SyncTrigger } from './types';

export type { SyncEngine } from './types';

/** Decides when a sync runs: one at a time, with back-off after a failure. `syncRun.ts` holds what a run does. */
export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { userId, platform, database, items } = dependencies;
  const store = createStore(() => INITIAL_SYNC_STATUS);
  const events = mitt<SyncEvents>();
  const tasks = new Set<SyncTask>();
  const recoveryTasks = new Set<SyncTask>();
  const runMutex = new Mutex();
  const pendingTriggers = new Set<SyncTrigger>();
  let abortController = new AbortController();
  let subscription: TriggerSubscription | null = null;
  let queuedRun: Promise<SyncOutcome> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;

  /** A failure keeps the previous values; the next run meets the same error and reports it. */
  async function refreshStatus(): Promise<void> {
    store.setState(await database.read(readStoredStatus).catch(() => ({})));
  }

  function cancelRetry(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry({ outcome, minRetryDelayMs }: SyncFailure): void {
    if (outcome === 'unauthorized' || !subscription?.canRetry()) return;
    failureCount += 1;
    retryTimer = setTimeout(() => synchronize('retry'), Math.max(getBackoffDelay(failureCount), minRetryDelayMs));
  }

  async function attemptRun(triggers: Set<SyncTrigger>, signal: AbortSignal): Promise<SyncFailure | null> {
    try {
      const onServerRestored = (): Promise<void> => runTasks([...recoveryTasks], { triggers, signal });
      await synchronizeItems(dependencies, store, { signal, onServerRestored });
      await runTasks([...tasks], { triggers, signal });
      return null;
    } catch (error) {
      await refreshStatus();
      return toSyncFailure(error);
    }
  }

  async function executeRun(): Promise<SyncOutcome> {
    queuedRun = null;
    const { signal } = abortController;
    if (signal.aborted) return 'stopped';
    const triggers = new Set(pendingTriggers);
    pendingTriggers.clear();
    cancelRetry();

    store.setState({ phase: 'syncing' });
    const failure = await attemptRun(triggers, signal);
    if (signal.aborted) return 'stopped';

    if (failure) {
      triggers.forEach((trigger) => pendingTriggers.add(trigger));
      scheduleRetry(failure);
    } else {
      failureCount = 0;
    }
    const outcome = failure?.outcome ?? 'synced';
    store.setState({
      phase: outcome === 'failed' ? 'failed' : 'idle',
      errorCode: failure?.errorCode ?? null,
      isOffline: outcome === 'offline',
      progress: null,
    });
    events.emit('completed', { outcome, triggers });
    return outcome;
  }

  /** Every call made during a run shares the one run that follows it. */
  function synchronize(trigger: SyncTrigger = 'manual'): Promise<SyncOutcome> {
    pendingTriggers.add(trigger);
    queuedRun ??= runMutex.runExclusive(executeRun);
    return queuedRun;
  }

  function handleTrigger(trigger: SyncTrigger): void {
    if (trigger === 'localChange') void refreshStatus();
    const isBackingOff = retryTimer !== null && store.getState().phase === 'failed';
    if (isBackingOff && (trigger === 'localChange' || trigger === 'serverEvent')) pendingTriggers.add(trigger);
    else void synchronize(trigger);
  }

  function handleDisconnect(): void {
    cancelRetry();
    store.setState({ isOffline: true });
    // A run that already has its responses would end by reporting the phone as online.
    if (store.getState().phase === 'syncing') void synchronize('retry');
  }

  return {
    store,
    events,
    synchronize,
    requestSync: () => subscription && handleTrigger('localChange'),
    addTask(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    addRecoveryTask(task) {
      recoveryTasks.add(task);
      return () => recoveryTasks.delete(task);
    },
    async dismissNotices(noticeIds) {
      await database.write((connection) => deleteNotices(connection, noticeIds));
      await refreshStatus();
    },
    async start() {
      if (abortController.signal.aborted) abortController = new AbortController();
      await items.publishSyncedItems([], await purgeRejectedItems(database, userId, platform.clock.getTime()));
      await refreshStatus();
      subscription = await subscribeToTriggers(dependencies, {
        onTrigger: handleTrigger,
        onDisconnect: handleDisconnect,
      });
      void synchronize('start');
    },
    async stop() {
      subscription?.unsubscribe();
      subscription = null;
      cancelRetry();
      abortController.abort();
      await runMutex.waitForUnlock();
      store.setState({ phase: 'idle', progress: null });
    },
    // For `all`, the session deletes the whole database file.
    async clearData(scope) {
      if (scope !== 'synced') return;
      await database.write(async (connection) => {
        await deleteAcknowledgedItemRows(connection);
        await deleteNotices(connection);
        await updateSyncState(connection, { cursor: null, lastSyncedAt: null });
      });
    },
  };
}
