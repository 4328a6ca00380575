import type { StoreApi } from 'zustand/vanilla';

import { updateSyncState } from '@/database/queries/syncState';

import type { SyncDependencies } from './dependencies';
import { pullChanges, type PullOptions } from './pull';
import { pushOutboxBatch } from './push';
import { readStoredStatus } from './syncStatus';
import type { SyncStatus, SyncTask, SyncTaskContext } from './types';

/**
 * Pulls, then pushes a batch and pulls its results, until the outbox is empty. The pull comes first because only
 * it detects a conflict, a changed clock or a restored server.
 */
export async function synchronizeItems(
  dependencies: SyncDependencies,
  store: StoreApi<SyncStatus>,
  { signal, onServerRestored }: Omit<PullOptions, 'onProgress'>,
): Promise<void> {
  const { database, platform } = dependencies;
  do {
    await pullChanges(dependencies, {
      signal,
      onServerRestored,
      onProgress: (progress) => store.setState({ progress }),
    });
    store.setState({ ...(await database.read(readStoredStatus)), isOffline: false, progress: null });
  } while (await pushOutboxBatch(dependencies, signal));

  const lastSyncedAt = new Date(platform.clock.getTime()).toISOString();
  await database.write((connection) => updateSyncState(connection, { lastSyncedAt }));
  store.setState(await database.read(readStoredStatus));
}

/** Runs the tasks in order. One that fails does not hold back the others; the first error is thrown at the end. */
export async function runTasks(tasks: SyncTask[], context: SyncTaskContext): Promise<void> {
  const errors: unknown[] = [];
  for (const task of tasks) {
    if (context.signal.aborted) throw new Error('the sync engine was stopped');
    await task(context).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
