import { hasApiErrorCode } from '@/api/ApiError';
import type { ChangeResult } from '@/api/generated';
import type { Connection } from '@/database/database';
import { listItemRows, saveItemRows, type ItemRow } from '@/database/queries/items';
import { deleteChanges, groupChangesByItemId, listChanges, listOldestChanges } from '@/database/queries/outbox';
import { saveNotices } from '@/database/queries/syncNotices';
import { getSyncState } from '@/database/queries/syncState';
import { combinePatches } from '@/domain/itemPatch';
import { applyChanges, applyVersionedChanges } from '@/domain/sync/applyChanges';
import { buildNotice, type ItemChange, type SyncNotice } from '@/domain/sync/types';

import type { SyncDependencies } from './dependencies';

const MAX_PUSH_CHANGE_COUNT = 500;
// In characters of JSON. Long notes would otherwise make a request that times out on a slow connection every time.
const MAX_PUSH_LENGTH = 400_000;
const MAX_LOGGED_REJECTION_COUNT = 5;

/** What the results of a push do to one item. */
interface PushOutcome {
  /** Undefined when the item was erased from the phone while its changes waited. */
  row: ItemRow | undefined;
  /** The changes that leave the outbox. */
  answeredChanges: ItemChange[];
  notice?: SyncNotice;
}

function takeBatch(changes: ItemChange[]): ItemChange[] {
  let totalLength = 0;
  return changes.filter((change, index) => {
    totalLength += JSON.stringify(change).length;
    return index === 0 || totalLength <= MAX_PUSH_LENGTH;
  });
}

/** A new item's first change creates it. Without it the later ones cannot apply, so the phone keeps their values. */
async function applyRejectedCreation(connection: Connection, row: ItemRow, code: string | null): Promise<PushOutcome> {
  const queuedChanges = await listChanges(connection, [row.id]);
  const snapshot = applyChanges(row.snapshot, queuedChanges);
  const notice = buildNotice({ id: row.id, kind: 'itemRejected', itemId: row.id, itemName: snapshot.name, code });
  return {
    row: { ...row, state: 'rejected', snapshot },
    answeredChanges: queuedChanges,
    notice: snapshot.deleted ? undefined : notice,
  };
}

function applyPushResults(
  row: ItemRow | undefined,
  changes: ItemChange[],
  rejectionsById: Map<string, ChangeResult>,
): PushOutcome {
  // Applied changes move into the snapshot, so that the item does not show its old values until the next pull.
  const appliedChanges = changes.filter(({ id }) => !rejectionsById.has(id));
  const storedRow = row && ({ id: row.id, state: 'stored', ...applyVersionedChanges(row, appliedChanges) } as const);
  const rejectedChanges = changes.filter(({ id }) => rejectionsById.has(id));
  if (!rejectedChanges[0]) return { row: storedRow, answeredChanges: changes };

  const { id, itemId } = rejectedChanges[0];
  const code = rejectionsById.get(id)?.code;
  const isItemGone = code === 'item_not_found';
  const notice = buildNotice({
    id: itemId,
    kind: isItemGone ? 'changeDropped' : 'changeRejected',
    itemId: isItemGone ? null : itemId,
    itemName: storedRow?.snapshot.name ?? null,
    code,
    lostValues: combinePatches(...rejectedChanges.map((change) => change.changedFields)),
  });
  return { row: storedRow, answeredChanges: changes, notice };
}

async function saveResults(connection: Connection, changes: ItemChange[], rejections: ChangeResult[]): Promise<void> {
  const rejectionsById = new Map(rejections.map((result) => [result.id, result]));
  const changesByItemId = groupChangesByItemId(changes);
  const rows = await listItemRows(connection, { itemIds: [...changesByItemId.keys()] });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const outcomes: PushOutcome[] = [];
  for (const [itemId, itemChanges] of changesByItemId) {
    const row = rowsById.get(itemId);
    const firstRejection = rejectionsById.get(itemChanges[0]!.id);
    outcomes.push(
      row?.state === 'new' && firstRejection
        ? await applyRejectedCreation(connection, row, firstRejection.code)
        : applyPushResults(row, itemChanges, rejectionsById),
    );
  }
  const changeIds = outcomes.flatMap(({ answeredChanges }) => answeredChanges.map((change) => change.id));
  await saveItemRows(
    connection,
    outcomes.flatMap(({ row }) => row ?? []),
  );
  await deleteChanges(connection, changeIds);
  await saveNotices(
    connection,
    outcomes.flatMap(({ notice }) => notice ?? []),
  );
}

/** Pushes the oldest queued changes and saves the results. Returns false if the outbox was empty. */
async function pushBatch(
  { platform, api, database, items }: SyncDependencies,
  signal: AbortSignal,
  since?: string,
): Promise<boolean> {
  const changes = takeBatch(await database.read((connection) => listOldestChanges(connection, MAX_PUSH_CHANGE_COUNT)));
  if (changes.length === 0) return false;

  const { data } = await api.sdk.pushChanges({ body: { changes }, query: { since }, signal });
  // A captive portal can answer 200 too. Without this check the same batch would be sent in an endless loop.
  if (changes.some((change, index) => data.results[index]?.id !== change.id)) {
    throw new Error(`results must answer the ${changes.length} pushed changes in order`);
  }
  const rejections = data.results.filter((result) => result.status === 'rejected');
  // The server's message names the field and the limit, and quotes no text.
  for (const { code, message } of rejections.slice(0, MAX_LOGGED_REJECTION_COUNT)) {
    platform.logger.logWarning('sync.change_rejected', { code, message });
  }
  await database.write((connection) => saveResults(connection, changes, rejections));
  await items.publishSyncedItems([...new Set(changes.map((change) => change.itemId))], []);
  return true;
}

/**
 * Pushes one batch, unless one of its items changed since the last pull. Returns whether a pull is due. The batch moves
 * its items past the cursor, so the next one needs that pull to be guarded too.
 */
export async function pushOutboxBatch(dependencies: SyncDependencies, signal: AbortSignal): Promise<boolean> {
  const { cursor } = await dependencies.database.read(getSyncState);
  try {
    return await pushBatch(dependencies, signal, cursor ?? undefined);
  } catch (error) {
    if (hasApiErrorCode(error, 'pull_required')) return true;
    throw error;
  }
}
