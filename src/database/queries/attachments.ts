import { and, eq, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm/sql';

import type { ItemFields, StoredAttachment } from '@/domain/item';

import { isInList, splitIntoBatches } from '../batching';
import type { Connection } from '../connection';
import { attachmentChanges, attachmentUploads } from '../schema/attachments';

export type UploadRow = typeof attachmentUploads.$inferSelect;
export type ChangeRow = typeof attachmentChanges.$inferSelect;

export interface AttachmentQueue {
  uploads: UploadRow[];
  changes: ChangeRow[];
}

/** The states of a PDF that may exist only on this phone. */
export const UNSENT_STATES: UploadRow['state'][] = ['waiting', 'failed', 'orphaned', 'unverified'];

export function buildUploadRow(
  { id: itemId, kind, category, name: itemName, nextDate }: ItemFields & { id: string },
  { key, name, pageCount, sizeBytes, createdAt }: Omit<StoredAttachment, 'uploadedBy'>,
  state: UploadRow['state'],
): UploadRow {
  const itemFields = { kind, category, name: itemName, nextDate };
  return { key, itemId, name, pageCount, sizeBytes, createdAt, state, failureCode: null, itemFields };
}

/** Uploads are in insertion order. */
export async function readAttachmentQueue(connection: Connection): Promise<AttachmentQueue> {
  return {
    uploads: await connection
      .select()
      .from(attachmentUploads)
      .orderBy(sql`rowid`),
    changes: await connection.select().from(attachmentChanges),
  };
}

/** Skips a PDF that already has a row. */
export async function insertUploads(connection: Connection, uploads: readonly UploadRow[]): Promise<void> {
  for (const batch of splitIntoBatches(uploads)) {
    await connection.insert(attachmentUploads).values(batch).onConflictDoNothing();
  }
}

/** Leaves an upload that was orphaned during its request as it is. */
export async function updateUpload(connection: Connection, key: string, values: Partial<UploadRow>): Promise<void> {
  await connection
    .update(attachmentUploads)
    .set(values)
    .where(and(eq(attachmentUploads.key, key), ne(attachmentUploads.state, 'orphaned')));
}

export async function deleteUploads(connection: Connection, keys: readonly string[]): Promise<void> {
  await connection.delete(attachmentUploads).where(isInList(attachmentUploads.key, keys));
}

export async function deleteUploadsOfItems(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(attachmentUploads).where(isInList(attachmentUploads.itemId, itemIds));
}

export async function deleteUploadsInStates(connection: Connection, states: UploadRow['state'][]): Promise<void> {
  await connection.delete(attachmentUploads).where(inArray(attachmentUploads.state, states));
}

export async function orphanUploads(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection
    .update(attachmentUploads)
    .set({ state: 'orphaned', failureCode: null })
    .where(isInList(attachmentUploads.itemId, itemIds));
}

/** Queues the orphaned PDFs of items that have returned to this phone. */
export async function requeueOrphanedUploads(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection
    .update(attachmentUploads)
    .set({ state: 'unverified' })
    .where(and(eq(attachmentUploads.state, 'orphaned'), isInList(attachmentUploads.itemId, itemIds)));
}

/** Replaces any earlier change of the PDF. A null `name` queues its deletion. */
export async function queueChange(connection: Connection, key: string, name: string | null): Promise<void> {
  await connection
    .insert(attachmentChanges)
    .values({ key, name, isSent: false })
    .onConflictDoUpdate({ target: attachmentChanges.key, set: { name, isSent: false } });
}

/** Leaves a change that was replaced during the request queued. */
export async function markChangeSent(connection: Connection, { key, name }: ChangeRow): Promise<void> {
  const hasSameName = name === null ? isNull(attachmentChanges.name) : eq(attachmentChanges.name, name);
  await connection
    .update(attachmentChanges)
    .set({ isSent: true })
    .where(and(eq(attachmentChanges.key, key), hasSameName));
}

export async function deleteSentRenames(connection: Connection, keys: readonly string[]): Promise<void> {
  const isSentRename = and(eq(attachmentChanges.isSent, true), isNotNull(attachmentChanges.name));
  await connection.delete(attachmentChanges).where(and(isSentRename, isInList(attachmentChanges.key, keys)));
}

/** Records PDFs that another phone deleted. */
export async function saveSentDeletions(connection: Connection, keys: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await connection
      .insert(attachmentChanges)
      .values(batch.map((key) => ({ key, name: null, isSent: true })))
      .onConflictDoUpdate({ target: attachmentChanges.key, set: { name: null, isSent: true } });
  }
}

/** Queues the recorded deletions among `keys` again. */
export async function requeueDeletions(connection: Connection, keys: readonly string[]): Promise<void> {
  await connection
    .update(attachmentChanges)
    .set({ isSent: false })
    .where(and(isNull(attachmentChanges.name), isInList(attachmentChanges.key, keys)));
}
