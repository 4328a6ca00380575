import type { Connection } from '@/database/database';
import { listItemRows } from '@/database/queries/items';
import { groupChangesByItemId, listChanges, saveChangeTimestamps } from '@/database/queries/outbox';
import { getSyncState, updateSyncState } from '@/database/queries/syncState';
import { CLOCK_TOLERANCE_MS, correctTimestamps } from '@/domain/sync/clockCorrection';

import type { SyncDependencies } from './dependencies';

/** Stores a changed clock offset, and stamps the outbox again with it. Call it before pulled items are saved. */
export async function saveClockOffset({ api, platform }: SyncDependencies, connection: Connection): Promise<void> {
  const offsetMs = api.getClockOffset();
  const { clockOffsetMs: storedOffsetMs } = await getSyncState(connection);
  if (offsetMs === null || Math.abs(offsetMs - storedOffsetMs) < CLOCK_TOLERANCE_MS) return;

  const changesByItemId = groupChangesByItemId(await listChanges(connection));
  const rows = await listItemRows(connection, { itemIds: [...changesByItemId.keys()] });
  const acknowledgedRows = rows.filter(({ state }) => state !== 'new');
  const baseTimes = new Map(acknowledgedRows.map(({ id, snapshot }) => [id, Date.parse(snapshot.updatedAt)]));
  const clock = { offsetMs, serverTime: platform.clock.getTime() + offsetMs };
  await saveChangeTimestamps(
    connection,
    [...changesByItemId].flatMap(([itemId, changes]) => correctTimestamps(changes, baseTimes.get(itemId) ?? 0, clock)),
  );
  await updateSyncState(connection, { clockOffsetMs: offsetMs });
}
