import { and, eq, inArray, isNull, notInArray, sql } from 'drizzle-orm/sql';

import type { Connection } from '../database';
import { attachmentChanges, attachmentUploads } from '../schema/attachments';

export type UploadRow = typeof attachmentUploads.$inferSelect;
export type ChangeRow = typeof attachmentChanges.$inferSelect;

export interface AttachmentQueue {
  uploads: UploadRow[];
  changes: ChangeRow[];
}

/** The states of a PDF that the server has never accepted. */
export const UNSENT_STATES: UploadRow['state'][] = ['waiting', 'failed', 'orphaned'];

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

export async function saveUpload(connection: Connection, upload: UploadRow): Promise<void> {
  await connection
    .insert(attachmentUploads)
    .values(upload)
    .onConflictDoUpdate({ target: attachmentUploads.key, set: upload });
}

export async function updateUpload(connection: Connection, key: string, values: Partial<UploadRow>): Promise<void> {
  await connection.update(attachmentUploads).set(values).where(eq(attachmentUploads.key, key));
}

export async function deleteUpload(connection: Connection, key: string): Promise<void> {
  await connection.delete(attachmentUploads).where(eq(attachmentUploads.key, key));
}

/** Marks the item's unsent PDFs as orphaned, and forgets those that the server had. */
export async function orphanUploads(connection: Connection, itemId: string): Promise<void> {
  const isOfItem = eq(attachmentUploads.itemId, itemId);
  await connection.delete(attachmentUploads).where(and(isOfItem, notInArray(attachmentUploads.state, UNSENT_STATES)));
  await connection.update(attachmentUploads).set({ state: 'orphaned' }).where(isOfItem);
}

export async function deleteUploadsInStates(connection: Connection, states: UploadRow['state'][]): Promise<void> {
  await connection.delete(attachmentUploads).where(inArray(attachmentUploads.state, states));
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

export async function deleteSentChanges(connection: Connection): Promise<void> {
  await connection.delete(attachmentChanges).where(eq(attachmentChanges.isSent, true));
}
