import type { Emitter } from 'mitt';
import type { StoreApi } from 'zustand/vanilla';

import type { IsoTimestamp } from '@/domain/item';
import type { SyncNotice } from '@/domain/sync/types';

import type { SessionService } from '../types';

export type SyncTrigger =
  | 'start'
  | 'localChange'
  /** A live update, or the event socket connecting or failing. */
  | 'serverEvent'
  | 'reconnect'
  | 'foreground'
  | 'manual'
  | 'background'
  | 'retry';

/** `offline` means that no response arrived, with or without a connection. */
export type SyncOutcome = 'synced' | 'offline' | 'failed' | 'unauthorized' | 'stopped';

export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

/** The part of the status that outlives the process. */
export interface StoredSyncStatus {
  /** Queued changes plus new items that the server rejected: what signing out would lose. */
  pendingChangeCount: number;
  /** Items that were made private here, and that the family can read until the change is sent. */
  pendingPrivateItemIds: string[];
  /** False until a pull has reached its last page. Until then, an empty list does not mean an empty account. */
  hasAllItems: boolean;
  /** Null until the first sync on this phone has completed. */
  lastSyncedAt: IsoTimestamp | null;
  notices: SyncNotice[];
}

export interface SyncStatus extends StoredSyncStatus {
  /** `failed` means that the last run failed although the phone has a connection, and a retry is scheduled. */
  phase: 'idle' | 'syncing' | 'failed';
  /** The error code of the last run, or null if it succeeded. `offline` means that no response arrived. */
  errorCode: string | null;
  /** The phone has no connection. A server that does not respond leaves this false. */
  isOffline: boolean;
  /** Set while every item is being downloaded. */
  progress: SyncProgress | null;
}

export interface SyncTaskContext {
  /** Every reason for this run: requests made during a run share the next one, and a failed run keeps its own. */
  triggers: ReadonlySet<SyncTrigger>;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
}

/** A task that throws fails the run, which is retried with back-off. It must not await `synchronize`. */
export type SyncTask = (context: SyncTaskContext) => Promise<void>;

export type SyncEvents = {
  started: undefined;
  completed: { outcome: SyncOutcome; triggers: ReadonlySet<SyncTrigger> };
};

export interface SyncEngine extends SessionService {
  store: StoreApi<SyncStatus>;
  events: Emitter<SyncEvents>;
  /** Resolves after a run that began after this call, ignoring back-off. It never rejects and needs no `start`. */
  synchronize(trigger?: SyncTrigger): Promise<SyncOutcome>;
  /** Asks for a run after a local change. During back-off the change waits for the retry. */
  requestSync(): void;
  /** Adds work to the end of each run, after items are pushed and pulled. Returns the function that removes it. */
  addTask(task: SyncTask): () => void;
  /**
   * Adds work that runs when the server turns out to be restored from a backup, before any item is replaced.
   * It runs again if the phone is interrupted. Returns the function that removes it.
   */
  addRecoveryTask(task: SyncTask): () => void;
  dismissNotices(noticeIds: string[]): Promise<void>;
}
