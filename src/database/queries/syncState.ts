import type { Connection } from '../connection';
import { syncState } from '../schema/items';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const ROW_ID = 1;
const INITIAL_SYNC_STATE: SyncState = {
  cursor: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  hasAllItems: false,
  schemaKey: null,
};

export async function getSyncState(connection: Connection): Promise<SyncState> {
  return (await connection.select().from(syncState).get()) ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(connection: Connection, changes: Partial<SyncState>): Promise<void> {
  await connection
    .insert(syncState)
    .values({ id: ROW_ID, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}
