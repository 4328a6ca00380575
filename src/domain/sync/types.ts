import type { IsoTimestamp, Item, ItemFields } from '../item';
import type { ItemPatch } from '../itemPatch';

/** An item as the server holds it. */
export type ItemSnapshot = Omit<Item, 'syncState'>;

/** When each value of a snapshot was written, in Unix milliseconds. */
export interface WriteTimestamps {
  /** Applies to every path that `byPath` lacks. */
  initial: number;
  /** By `field`, or by `field.key` in a map. */
  byPath: Record<string, number>;
}

export interface VersionedSnapshot {
  snapshot: ItemSnapshot;
  timestamps: WriteTimestamps;
}

/** The fields that are merged by timestamp: all but visibility. */
export type ContentFields = Omit<ItemFields, 'visibility' | 'groupId'>;

export type ContentPatch = Omit<ItemPatch, 'visibility' | 'groupId'>;

export interface ChangedFields extends ItemPatch {
  /** Part of a share: the last visibility change that this phone saw. */
  previousVisibilityChangeId?: string | null;
}

/** One outbox entry, in the form that is pushed. */
export interface ItemChange {
  id: string;
  itemId: string;
  updatedAt: IsoTimestamp;
  changedFields: ChangedFields;
}

export interface QueuedChange extends ItemChange {
  /** The phone's uncorrected clock at the edit; null when the timestamp did not come from it. */
  deviceTime: number | null;
}

export type SyncNoticeKind =
  | 'itemRejected'
  | 'changeRejected'
  | 'changeDropped'
  /** Two phones wrote the same value, and this phone's write lost. */
  | 'ownValueLost'
  /** Two phones wrote the same value, and the other phone's write lost. */
  | 'otherValueLost'
  /** One phone deleted an item that another edited. */
  | 'deletionConflict'
  | 'serverRestored'
  | 'itemCorrupt'
  | 'changeCorrupt';

/** Something that happened to the user's work. It is shown until dismissed. */
export interface SyncNotice {
  /** A newer notice with the same id replaces an older one. A rejection has its item's id. */
  id: string;
  kind: SyncNoticeKind;
  /** Null when the notice is about no single item. */
  itemId: string | null;
  /** Also null when the item has been erased from the phone. */
  itemName: string | null;
  /** The server's reason for a rejection, or `unrecoverable` for a corrupt item that the server does not have. */
  code: string | null;
  /** The values that are not in the item. After a conflict, applying them restores what lost. */
  lostValues: ContentPatch | null;
}

export function buildNotice(notice: Pick<SyncNotice, 'id' | 'kind'> & Partial<SyncNotice>): SyncNotice {
  return { itemId: null, itemName: null, code: null, lostValues: null, ...notice };
}
