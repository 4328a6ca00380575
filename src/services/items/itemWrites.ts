import type { ItemRow } from '@/database/queries/items';
import type { IsoTimestamp, Item, ItemFields } from '@/domain/item';
import { applyItemPatch, type ItemPatch } from '@/domain/itemPatch';
import { buildNewSnapshot, getEditTimestamp } from '@/domain/sync/applyChanges';
import { listCreationChanges, listEditChanges } from '@/domain/sync/changedFields';
import type { ChangedFields, ItemChange } from '@/domain/sync/types';
import type { Ids } from '@/platform/ids/types';

import { ItemError } from './ItemError';

/** What one save of one item writes. */
export interface ItemWrite {
  itemId: string;
  /** Null for an edit, which leaves the server's snapshot as it is. */
  row: ItemRow | null;
  changes: ItemChange[];
}

export interface WriteContext {
  userId: string;
  ids: Ids;
  /** The phone's time, corrected by the last known offset. */
  serverTime: number;
}

export function buildChanges(
  ids: Ids,
  { id: itemId, updatedAt }: { id: string; updatedAt: IsoTimestamp },
  changedFieldsList: ChangedFields[],
): ItemChange[] {
  return changedFieldsList.map((changedFields) => ({ id: ids.createId(), itemId, updatedAt, changedFields }));
}

export function planCreation(context: WriteContext, fields: ItemFields, itemId = context.ids.createId()): ItemWrite {
  const identity = { id: itemId, ownerId: context.userId, updatedAt: new Date(context.serverTime).toISOString() };
  return {
    itemId,
    row: { id: itemId, state: 'new', snapshot: buildNewSnapshot(identity, fields) },
    changes: buildChanges(context.ids, identity, listCreationChanges(fields)),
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
  return { itemId: item.id, row: null, changes: buildChanges(context.ids, stamp, listEditChanges(item, edited)) };
}
