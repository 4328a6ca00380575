import type { ChangeResult, ErrorCode, PullResponse } from '@/api/generated';
import { DEFAULT_ITEM_FIELDS } from '@/domain/item';
import { applyItemPatch } from '@/domain/itemPatch';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_REMINDER_DAYS } from '@/domain/limits';
import { applyChanges, buildNewSnapshot } from '@/domain/sync/applyChanges';
import type { ChangedFields, ItemChange, ItemSnapshot } from '@/domain/sync/types';

interface ItemRecord {
  /** Null once purged. */
  item: ItemSnapshot | null;
  fieldTimes: Record<string, number>;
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

/** Checks the limits that tests use to provoke a rejection, not the real server's whole schema. */
function isValid({ name = 'valid', notes = '', reminderDays = 0 }: ChangedFields): boolean {
  return (
    name !== '' &&
    name.length <= MAX_NAME_LENGTH &&
    notes.length <= MAX_NOTES_LENGTH &&
    reminderDays <= MAX_REMINDER_DAYS
  );
}

function createRecord(userId: string, change: ItemChange): ItemRecord | undefined {
  const { kind, category, name, nextDate } = change.changedFields;
  if (!kind || !category || !name || !nextDate) return undefined;
  const fields = applyItemPatch({ ...DEFAULT_ITEM_FIELDS, kind, category, name, nextDate }, change.changedFields);
  const item = buildNewSnapshot({ id: change.itemId, ownerId: userId, updatedAt: change.updatedAt }, fields);
  return { item, fieldTimes: {}, revision: 0 };
}

/** Returns the rejection code, or null if the change was applied. */
function mergeChange(store: ItemStore, userId: string, change: ItemChange): ErrorCode | null {
  if (store.appliedChangeIds[change.id]) return null;
  if (!isValid(change.changedFields)) return 'invalid_change';
  const record = store.records[change.itemId] ?? createRecord(userId, change);
  if (!record?.item) return 'item_not_found';
  // The one user belongs to no group.
  if (change.changedFields.visibility === 'family') return 'share_outdated';

  const time = Date.parse(change.updatedAt);
  const winners = Object.entries(change.changedFields).filter(
    ([name]) => name === 'visibility' || time >= (record.fieldTimes[name] ?? 0),
  );
  for (const [name] of winners) record.fieldTimes[name] = time;
  record.item = applyChanges(record.item, [{ ...change, changedFields: Object.fromEntries(winners) }], userId);
  store.records[change.itemId] = record;
  store.appliedChangeIds[change.id] = true;
  return null;
}

function renewRevision(store: ItemStore, itemId: string): void {
  const record = store.records[itemId];
  if (record) record.revision = ++store.revision;
}

export function pushChange(store: ItemStore, userId: string, change: ItemChange, serverTime: number): ChangeResult {
  const updatedAt = new Date(Math.min(Date.parse(change.updatedAt), serverTime)).toISOString();
  const code = mergeChange(store, userId, { ...change, updatedAt });
  renewRevision(store, change.itemId);
  return { id: change.id, status: code ? 'rejected' : 'applied', code, message: code };
}

export function purgeDeletedItems(store: ItemStore): void {
  for (const [itemId, record] of Object.entries(store.records)) {
    if (!record.item?.deleted) continue;
    record.item = null;
    renewRevision(store, itemId);
  }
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
    items: page.flatMap(([, record]) => (record.item ? [{ ...record.item, initialTimestamp: 0 }] : [])),
    removedIds: page.filter(([, record]) => !record.item).map(([itemId]) => itemId),
    hasMore: entries.length > pageSize,
    revision: page.at(-1)?.[1].revision ?? sinceRevision,
    totalCount: entries.length,
  };
}
