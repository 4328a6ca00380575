import type { ItemRow } from '@/database/queries/items';
import type { IsoTimestamp, Item, ItemFields } from '@/domain/item';
import { applyItemPatch, type ItemPatch } from '@/domain/itemPatch';
import { applyChanges, buildNewSnapshot, getEditTimestamp } from '@/domain/sync/applyChanges';
import { listCreationChanges, listEditChanges } from '@/domain/sync/changedFields';
import type { ChangedFields, QueuedChange } from '@/domain/sync/types';
import type { Ids } from '@/platform/ids/types';

import { ItemError } from './ItemError';

/** What one save of one item writes. */
export interface ItemWrite {
  itemId: string;
  /** Null for a queued edit, which leaves the server's snapshot as it is. */
  row: ItemRow | null;
  changes: QueuedChange[];
}

export interface WriteContext {
  userId: string;
  /** Without an account, a save replaces the snapshot and queues nothing. */
  hasAccount: boolean;
  ids: Ids;
  deviceTime: number;
  /** The phone's time, corrected by the last known offset. */
  serverTime: number;
}

function buildChanges(
  { ids, deviceTime }: WriteContext,
  { id: itemId, updatedAt }: { id: string; updatedAt: IsoTimestamp },
  changedFieldsList: ChangedFields[],
): QueuedChange[] {
  return changedFieldsList.map((changedFields) => ({
    id: ids.createId(),
    itemId,
    updatedAt,
    changedFields,
    deviceTime,
  }));
}

export function planCreation(context: WriteContext, fields: ItemFields, itemId = context.ids.createId()): ItemWrite {
  const identity = { id: itemId, ownerId: context.userId, updatedAt: new Date(context.serverTime).toISOString() };
  return {
    itemId,
    row: { id: itemId, state: context.hasAccount ? 'new' : 'stored', ...buildNewSnapshot(identity, fields) },
    changes: context.hasAccount ? buildChanges(context, identity, listCreationChanges(fields)) : [],
  };
}

export function planUpdate(context: WriteContext, item: Item, patch: ItemPatch): ItemWrite {
  const edited = applyItemPatch(item, patch);
  if (item.syncState === 'rejected') {
    const write = planCreation(context, edited, item.id);
    // Sending a deleted item would only be rejected again.
    return edited.deleted ? { ...write, row: write.row && { ...write.row, state: 'rejected' }, changes: [] } : write;
  }
  if (edited.visibility !== item.visibility && item.ownerId !== context.userId) {
    throw new ItemError('not_item_owner', `visibility can be changed only by ownerId=${item.ownerId}`);
  }
  const stamp = { id: item.id, updatedAt: getEditTimestamp(item, context.serverTime) };
  const changes = buildChanges(context, stamp, listEditChanges(item, edited));
  if (context.hasAccount || changes.length === 0) return { itemId: item.id, row: null, changes };

  const { syncState, ...snapshot } = item;
  const timestamps = { initial: Date.parse(stamp.updatedAt), byPath: {} };
  const row: ItemRow = { id: item.id, state: 'stored', snapshot: applyChanges(snapshot, changes), timestamps };
  return { itemId: item.id, row, changes: [] };
}
