import type { ChangeResult } from '@/api/generated';
import type { Connection } from '@/database/database';
import { listItemRows, saveItemRows, type ItemRow } from '@/database/queries/items';
import { deleteChanges, groupChangesByItemId, listChanges, listOldestChanges } from '@/database/queries/outbox';
import { saveNotices } from '@/database/queries/syncNotices';
import { applyChanges } from '@/domain/sync/applyChanges';
import type { ItemChange, SyncNotice } from '@/domain/sync/types';

import type { SyncDependencies } from './dependencies';

const MAX_PUSH_CHANGE_COUNT = 500;
// In characters of JSON. Long notes would otherwise make a request that times out on a slow connection every time.
const MAX_PUSH_LENGTH = 400_000;

/** What the results of a push do to one item. */
interface Settlement {
  /** Undefined when the item was erased from the phone while its changes waited. */
  row: ItemRow | undefined;
  settledChanges: ItemChange[];
  notice?: SyncNotice;
}

function takeBatch(changes: ItemChange[]): ItemChange[] {
  let totalLength = 0;
  return changes.filter((change, index) => {
    totalLength += JSON.stringify(change).length;
    return index === 0 || totalLength <= MAX_PUSH_LENGTH;
  });
}

function settleItem(
  userId: string,
  row: ItemRow | undefined,
  queuedChanges: ItemChange[],
  resultsById: Map<string, ChangeResult>,
): Settlement {
  const getResult = (change: ItemChange): ChangeResult | undefined => resultsById.get(change.id);
  const rejectedChange = queuedChanges.find((change) => getResult(change)?.status === 'rejected');
  const code = (rejectedChange && getResult(rejectedChange)?.code) ?? null;

  // A new item's first change creates it. Without it the later ones cannot apply, so the phone keeps their values.
  if (row?.state === 'new' && rejectedChange === queuedChanges[0]) {
    const snapshot = applyChanges(row.snapshot, queuedChanges, userId);
    return {
      row: { id: row.id, state: 'rejected', snapshot },
      settledChanges: queuedChanges,
      notice: snapshot.deleted ? undefined : { id: row.id, kind: 'itemRejected', itemName: snapshot.name, code },
    };
  }

  // Applied changes move into the snapshot, so that the item does not show its old values until the next pull.
  const appliedChanges = queuedChanges.filter((change) => getResult(change)?.status === 'applied');
  const snapshot = row && applyChanges(row.snapshot, appliedChanges, userId);
  return {
    row: snapshot && { id: snapshot.id, state: 'stored', snapshot },
    settledChanges: queuedChanges.filter(getResult),
    notice: rejectedChange && {
      id: rejectedChange.itemId,
      kind: code === 'item_not_found' ? 'changeDropped' : 'changeRejected',
      itemName: snapshot?.name ?? null,
      code,
    },
  };
}

async function saveResults(
  connection: Connection,
  userId: string,
  itemIds: string[],
  results: ChangeResult[],
): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const rowsById = new Map((await listItemRows(connection, { itemIds })).map((row) => [row.id, row]));
  const settlements = [...groupChangesByItemId(await listChanges(connection, itemIds))].map(([itemId, changes]) =>
    settleItem(userId, rowsById.get(itemId), changes, resultsById),
  );
  const rows = settlements.flatMap(({ row }) => row ?? []);
  const changeIds = settlements.flatMap(({ settledChanges }) => settledChanges.map((change) => change.id));
  const notices = settlements.flatMap(({ notice }) => notice ?? []);
  await saveItemRows(connection, rows);
  await deleteChanges(connection, changeIds);
  await saveNotices(connection, notices);
}

/** Pushes the oldest queued changes and saves the results. Returns false if the outbox was empty. */
export async function pushBatch(
  { userId, api, database, items }: SyncDependencies,
  signal: AbortSignal,
): Promise<boolean> {
  const changes = takeBatch(await database.read((connection) => listOldestChanges(connection, MAX_PUSH_CHANGE_COUNT)));
  if (changes.length === 0) return false;

  const { data } = await api.sdk.pushChanges({ body: { changes: changes as never }, signal });
  // A captive portal can answer 200 too. Without this check the same batch would be sent in an endless loop.
  if (changes.some((change, index) => data.results[index]?.id !== change.id)) {
    throw new Error(`results must answer the ${changes.length} pushed changes in order`);
  }
  const itemIds = [...new Set(changes.map((change) => change.itemId))];
  await database.write((connection) => saveResults(connection, userId, itemIds, data.results));
  await items.publishSyncedItems(itemIds, []);
  return true;
}
