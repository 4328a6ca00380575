import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import { deleteAcknowledgedItemRows, listItemRows } from '@/database/queries/items';
import { deleteLostSnapshots } from '@/database/queries/lostItems';
import { deleteNotices } from '@/database/queries/syncNotices';
import { updateSyncState } from '@/database/queries/syncState';

import { createSerialRunner } from '../serialRunner';
import { getBackoffDelay } from './backoff';
import type { SyncDependencies } from './dependencies';
import { purgeDeletedItems } from './removeItems';
import { repeatErasures } from './repeatErasures';
import { runTasks, synchronizeItems } from './syncRun';
import { INITIAL_SYNC_STATUS, readStoredStatus, toSyncFailure, type SyncFailure } from './syncStatus';
import { subscribeToTriggers, type TriggerSubscription } from './triggerSources';
import type { SyncEngine, SyncEvents, SyncOutcome, SyncTask, SyncTrigger } from './types';

export type { SyncEngine } from './types';

/** Decides when a sync runs: one at a time, with back-off after a failure. `syncRun.ts` holds what a run does. */
export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { platform, database } = dependencies;
  const store = createStore(() => INITIAL_SYNC_STATUS);
  const events = mitt<SyncEvents>();
  const tasks = new Set<SyncTask>();
  const recoveryTasks = new Set<SyncTask>();
  const runner = createSerialRunner(executeRun);
  const pendingTriggers = new Set<SyncTrigger>();
  let abortController = new AbortController();
  let subscription: TriggerSubscription | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;

  /** A failure keeps the previous values; the next run meets the same error and reports it. */
  async function refreshStatus(): Promise<void> {
    await database
      .read(readStoredStatus)
      .then(store.setState, (error) => platform.logger.logError('sync.status_failed', error));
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
      await runTasks([...tasks, () => repeatErasures(dependencies, signal)], { triggers, signal });
      return null;
    } catch (error) {
      await refreshStatus();
      const failure = toSyncFailure(error);
      // A repeated failure would fill the log.
      if (failure.errorCode !== store.getState().errorCode) platform.logger.logError('sync.run_failed', error);
      return failure;
    }
  }

  async function executeRun(): Promise<SyncOutcome> {
    const { signal } = abortController;
    if (signal.aborted) return 'stopped';
    const triggers = new Set(pendingTriggers);
    pendingTriggers.clear();
    cancelRetry();

    store.setState({ phase: 'syncing' });
    events.emit('started');
    const failure = await attemptRun(triggers, signal);
    const isOffline = failure?.outcome === 'offline' && !(await platform.network.isConnected());
    if (signal.aborted) return 'stopped';

    if (failure) {
      triggers.forEach((trigger) => pendingTriggers.add(trigger));
      scheduleRetry(failure);
    } else {
      failureCount = 0;
    }
    const outcome = failure?.outcome ?? 'synced';
    store.setState({
      phase: outcome === 'failed' || (outcome === 'offline' && !isOffline) ? 'failed' : 'idle',
      errorCode: failure?.errorCode ?? null,
      isOffline,
      progress: null,
    });
    events.emit('completed', { outcome, triggers });
    return outcome;
  }

  function synchronize(trigger: SyncTrigger = 'manual'): Promise<SyncOutcome> {
    pendingTriggers.add(trigger);
    return runner.run();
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
      const rejectedRows = await database.read((connection) => listItemRows(connection, { state: 'rejected' }));
      await purgeDeletedItems(
        dependencies,
        rejectedRows.map((row) => row.snapshot),
      );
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
      await runner.waitForIdle();
      store.setState({ phase: 'idle', progress: null });
    },
    // For `all`, the session deletes the whole database file.
    async clearData(scope) {
      if (scope !== 'synced') return;
      await database.write(async (connection) => {
        await deleteAcknowledgedItemRows(connection);
        await deleteNotices(connection);
        await deleteLostSnapshots(connection);
        await updateSyncState(connection, { cursor: null, lastSyncedAt: null, hasAllItems: false });
      });
    },
  };
}
