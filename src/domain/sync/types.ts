import type { IsoTimestamp, Item, ItemFields } from '../item';
import type { ItemPatch } from '../itemPatch';

/** An item as the server sends it. */
export type ItemSnapshot = Omit<Item, 'syncState'>;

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

/** Something that sync did to the user's work. It is shown until dismissed. */
export interface SyncNotice {
  /** The item's id, or a fixed key for a notice about no single item. A newer notice replaces an older one. */
  id: string;
  kind: 'itemRejected' | 'changeRejected' | 'changeDropped' | 'serverRestored';
  /** Null when the notice is about no single item, or the item has been erased from the phone. */
  itemName: string | null;
  /** The server's reason for a rejection. */
  code: string | null;
}
