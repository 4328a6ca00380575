import type { IsoTimestamp, ItemFields } from '../item';
import { applyItemPatch } from '../itemPatch';
import { listPatchPaths, pickContentFields } from './changedFields';
import type { ItemChange, ItemSnapshot, VersionedSnapshot, WriteTimestamps } from './types';

function applyChange(item: ItemSnapshot, change: ItemChange): ItemSnapshot {
  const { visibility, groupId, previousVisibilityChangeId, ...content } = change.changedFields;
  if (visibility) return { ...item, visibility, groupId: groupId ?? null, visibilityChangeId: change.id };

  const edited = applyItemPatch(item, content);
  if (Date.parse(change.updatedAt) > Date.parse(item.updatedAt)) edited.updatedAt = change.updatedAt;
  edited.deletedAt = edited.deleted ? (item.deletedAt ?? change.updatedAt) : null;
  return edited;
}

/** Returns `item` as it will be if every one of `changes` wins on the server. */
export function applyChanges(item: ItemSnapshot, changes: readonly ItemChange[]): ItemSnapshot {
  return changes.reduce(applyChange, item);
}

/** Like `applyChanges`, and gives each written value the timestamp of its change. */
export function applyVersionedChanges(item: VersionedSnapshot, changes: readonly ItemChange[]): VersionedSnapshot {
  const { initial } = item.timestamps;
  const byPath = { ...item.timestamps.byPath };
  for (const { updatedAt, changedFields } of changes) {
    const time = Date.parse(updatedAt);
    if (time !== initial) for (const path of listPatchPaths(changedFields)) byPath[path] = time;
  }
  return { snapshot: applyChanges(item.snapshot, changes), timestamps: { initial, byPath } };
}

export function getWriteTime({ initial, byPath }: WriteTimestamps, path: string): number {
  return byPath[path] ?? initial;
}

/** Returns an item as the server creates it: private, and without attachments. */
export function buildNewSnapshot(
  identity: { id: string; ownerId: string; updatedAt: IsoTimestamp },
  fields: ItemFields,
): VersionedSnapshot {
  return {
    snapshot: {
      ...pickContentFields(fields),
      id: identity.id,
      ownerId: identity.ownerId,
      updatedAt: identity.updatedAt,
      visibility: 'private',
      groupId: null,
      visibilityChangeId: null,
      deletedAt: fields.deleted ? identity.updatedAt : null,
      attachments: [],
    },
    timestamps: { initial: Date.parse(identity.updatedAt), byPath: {} },
  };
}

/** Returns the timestamp of an edit: later than the values that the user saw, even on a slow clock. */
export function getEditTimestamp(item: Pick<ItemSnapshot, 'updatedAt'>, serverTime: number): IsoTimestamp {
  return new Date(Math.max(serverTime, Date.parse(item.updatedAt) + 1)).toISOString();
}
