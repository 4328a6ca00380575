import type { ChangeResult, ErrorCode, ItemResponse, PullResponse } from '@/api/generated';
import { zChangedFields } from '@/api/generated/zod.gen';
import { DEFAULT_ITEM_FIELDS } from '@/domain/item';
import { applyItemPatch, combinePatches, isMapFieldName, MAP_FIELD_NAMES } from '@/domain/itemPatch';
import { applyChanges, applyVersionedChanges, buildNewSnapshot, getWriteTime } from '@/domain/sync/applyChanges';
import { listPatchPaths } from '@/domain/sync/changedFields';
import { compactSnapshot } from '@/domain/sync/snapshotFormat';
import type { ChangedFields, ContentPatch, ItemChange, VersionedSnapshot } from '@/domain/sync/types';

interface ItemRecord {
  /** Null once purged. */
  item: VersionedSnapshot | null;
  revision: number;
}

/** One user's items. It is plain data, so a copy is a backup. */
export interface ItemStore {
  records: Record<string, ItemRecord>;
  appliedChangeIds: Record<string, true>;
  revision: number;
}

export function createItemStore(): ItemStore {
  return { records: {}, appliedChangeIds: {}, revision: 0 };
}

function createItem(userId: string, change: ItemChange): VersionedSnapshot | null {
  const { kind, category, name, nextDate } = change.changedFields;
  if (!kind || !category || !name || nextDate === undefined) return null;
  const fields = applyItemPatch({ ...DEFAULT_ITEM_FIELDS, kind, category, name, nextDate }, change.changedFields);
  return buildNewSnapshot({ id: change.itemId, ownerId: userId, updatedAt: change.updatedAt }, fields);
}

/** Returns the values of `change` that replace the item's. */
function pickWinningValues({ snapshot, timestamps }: VersionedSnapshot, change: ItemChange): ContentPatch {
  const fields = change.changedFields;
  const patches = listPatchPaths(fields).map((path): ContentPatch => {
    const [name, key = ''] = path.split('.') as [keyof ContentPatch, string?];
    const isNewer = Date.parse(change.updatedAt) >= getWriteTime(timestamps, path);
    if (!isMapFieldName(name)) return isNewer ? { [name]: fields[name] } : {};
    const [charge, storedCharge] = name === 'charges' ? [fields.charges?.[key], snapshot.charges[key]] : [];
    const isAssumedPair = charge && storedCharge && [charge.source, storedCharge.source].includes('assumed');
    return (isAssumedPair ? charge.source !== 'assumed' : isNewer) ? { [name]: { [key]: fields[name]?.[key] } } : {};
  });
  return combinePatches(...patches);
}

/** Returns the rejection, or null if the change was applied. The rules that span several fields are not checked. */
function mergeChange(store: ItemStore, userId: string, sentChange: ItemChange): [ErrorCode, string] | null {
  if (store.appliedChangeIds[sentChange.id]) return null;
  // Tests name users and groups with ids that are not UUIDs.
  const { data, error } = zChangedFields.omit({ groupId: true }).safeParse(sentChange.changedFields);
  if (error) return ['invalid_change', `${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}`];
  const change = { ...sentChange, changedFields: data as ChangedFields };

  const record = store.records[change.itemId] ?? { item: createItem(userId, change), revision: 0 };
  if (!record.item) return ['item_not_found', `item ${change.itemId} does not exist`];
  // The one user belongs to no group.
  if (data.visibility === 'family') return ['share_outdated', 'groupId is no longer current'];

  record.item = data.visibility
    ? { ...record.item, snapshot: applyChanges(record.item.snapshot, [change]) }
    : applyVersionedChanges(record.item, [{ ...change, changedFields: pickWinningValues(record.item, change) }]);
  store.records[change.itemId] = record;
  store.appliedChangeIds[change.id] = true;
  return null;
}

function incrementRevision(store: ItemStore, itemId: string): void {
  const record = store.records[itemId];
  if (record) record.revision = ++store.revision;
}

export function pushChange(store: ItemStore, userId: string, change: ItemChange, serverTime: number): ChangeResult {
  const updatedAt = new Date(Math.min(Date.parse(change.updatedAt), serverTime)).toISOString();
  const [code = null, message = null] = mergeChange(store, userId, { ...change, updatedAt }) ?? [];
  incrementRevision(store, change.itemId);
  return { id: change.id, status: code ? 'rejected' : 'applied', code, message };
}

/** Returns the code of a refusal, or null. */
export function eraseItem(store: ItemStore, itemId: string): 'item_not_found' | 'item_not_deleted' | null {
  const record = store.records[itemId];
  if (!record?.item) return 'item_not_found';
  if (!record.item.snapshot.deleted) return 'item_not_deleted';
  record.item = null;
  incrementRevision(store, itemId);
  return null;
}

export function purgeDeletedItems(store: ItemStore): void {
  for (const itemId of Object.keys(store.records)) eraseItem(store, itemId);
}

function toItemResponse({ snapshot, timestamps: { initial, byPath } }: VersionedSnapshot): ItemResponse {
  const fieldTimestamps = Object.keys(byPath).length > 0 ? byPath : undefined;
  // The phone's stored form of a map is not the wire's, so each map that has entries is sent whole.
  const maps = MAP_FIELD_NAMES.map((name) => [name, snapshot[name]] as const).filter(
    ([, map]) => Object.keys(map).length > 0,
  );
  return {
    ...compactSnapshot(snapshot),
    ...Object.fromEntries(maps),
    initialTimestamp: initial,
    fieldTimestamps,
  } as ItemResponse;
}

export function readPage(
  store: ItemStore,
  sinceRevision: number,
  pageSize: number,
): Omit<PullResponse, 'cursor'> & { revision: number; totalCount: number } {
  const entries = Object.entries(store.records)
    .filter(([, record]) => record.revision > sinceRevision)
    .sort(([, first], [, second]) => first.revision - second.revision);
  const page = entries.slice(0, pageSize);
  return {
    items: page.flatMap(([, record]) => (record.item ? toItemResponse(record.item) : [])),
    removedIds: page.filter(([, record]) => !record.item).map(([itemId]) => itemId),
    hasMore: entries.length > pageSize,
    revision: page.at(-1)?.[1].revision ?? sinceRevision,
    totalCount: entries.length,
  };
}
