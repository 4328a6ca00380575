import { ApiError } from '@/api/ApiError';
import type { Connection } from '@/database/database';
import { DatabaseError } from '@/database/DatabaseError';
import { listItemRows } from '@/database/queries/items';
import { countChanges, listPendingPrivateItemIds } from '@/database/queries/outbox';
import { listNotices } from '@/database/queries/syncNotices';
import { getSyncState } from '@/database/queries/syncState';

import type { StoredSyncStatus, SyncOutcome, SyncStatus } from './types';

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'idle',
  errorCode: null,
  isOffline: false,
  progress: null,
  pendingChangeCount: 0,
  pendingPrivateItemIds: [],
  hasAllItems: false,
  lastSyncedAt: null,
  notices: [],
};

export async function readStoredStatus(connection: Connection): Promise<StoredSyncStatus> {
  const rejectedRows = await listItemRows(connection, { state: 'rejected' });
  const { hasAllItems, lastSyncedAt } = await getSyncState(connection);
  return {
    pendingChangeCount: (await countChanges(connection)) + rejectedRows.filter((row) => !row.snapshot.deleted).length,
    pendingPrivateItemIds: await listPendingPrivateItemIds(connection),
    hasAllItems,
    lastSyncedAt,
    notices: await listNotices(connection),
  };
}

export interface SyncFailure {
  outcome: Extract<SyncOutcome, 'offline' | 'failed' | 'unauthorized'>;
  errorCode: string;
  /** From `Retry-After`; 0 without it. */
  minRetryDelayMs: number;
}

export function toSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) {
    const errorCode = error instanceof DatabaseError ? error.code : 'unexpected_error';
    return { outcome: 'failed', errorCode, minRetryDelayMs: 0 };
  }
  const details = { errorCode: error.code, minRetryDelayMs: (error.retryAfterSeconds ?? 0) * 1000 };
  if (error.code === 'offline') return { outcome: 'offline', ...details };
  return { outcome: error.status === 401 ? 'unauthorized' : 'failed', ...details };
}
