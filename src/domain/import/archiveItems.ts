import { z } from 'zod/v3';

import { zBillingCycle, zItemResponse } from '@/api/generated/zod.gen';
import { getDaysBetween, isIsoDate } from '@/domain/dates';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION } from '@/domain/export/archiveManifest';
import type { ItemFields } from '@/domain/item';
import { MAP_FIELD_NAMES, type MapFieldName } from '@/domain/itemPatch';
import { CONTENT_LIMITS, MAX_ATTACHMENTS_PER_ITEM, MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import { migrateReleasedItem, type ReleasedHistoryEntry } from '@/domain/sync/migrateReleasedItem';

import { ImportError } from './errors';
import type { ImportEntry } from './types';

const RELEASED_VERSION = 1;
/** Migration lists each due date that a history entry moved past. This is over 1,000 years of them. */
const MAX_HISTORY_DAY_COUNT = 400_000;

const headerSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.number().int(), settings: z.unknown() });
export type ArchiveHeader = z.infer<typeof headerSchema>;

/** Whatever the API's item gains is restored, unless it is listed here as belonging to the exporting account. */
const contentSchema = zItemResponse.omit({
  id: true,
  ownerId: true,
  groupId: true,
  visibility: true,
  visibilityChangeId: true,
  deletedAt: true,
  updatedAt: true,
  initialTimestamp: true,
  fieldTimestamps: true,
  attachments: true,
});
const { name: nameSchema, amountMinor, currency, cycleInterval, startDate: dateSchema } = contentSchema.shape;

const extrasSchema = z.object({
  isMuted: z.boolean().default(false),
  attachments: z
    .array(z.object({ path: z.string(), name: nameSchema, sizeBytes: z.number().int().max(MAX_PDF_SIZE_BYTES) }))
    .max(MAX_ATTACHMENTS_PER_ITEM)
    .default([]),
});

const timestampSchema = z.string().datetime({ offset: true });
const historyEntrySchema = z.object({
  changedAt: timestampSchema,
  userId: contentSchema.shape.responsibleUserId,
  field: z.enum(['price', 'date']),
  previousAmountMinor: amountMinor,
  amountMinor,
  previousCurrency: currency,
  currency,
  previousCycle: zBillingCycle.nullish(),
  cycle: zBillingCycle.nullish(),
  previousCycleInterval: cycleInterval.nullish(),
  cycleInterval: cycleInterval.nullish(),
  previousNextDate: dateSchema,
  nextDate: dateSchema,
});

function countMovedDays({ previousNextDate, nextDate }: ReleasedHistoryEntry): number {
  const dayCount = previousNextDate && nextDate ? getDaysBetween(previousNextDate, nextDate) : 0;
  return Math.min(Math.max(0, dayCount), CONTENT_LIMITS.charges.maxProperties);
}

const releasedSchema = contentSchema.extend({
  noticePeriodCount: z.number().int().min(0).max(999).nullable().default(null),
  updatedAt: timestampSchema,
  changeHistory: z
    .array(historyEntrySchema)
    .default([])
    .refine((entries) => entries.reduce((sum, entry) => sum + countMovedDays(entry), 0) <= MAX_HISTORY_DAY_COUNT),
});

const isId = (key: string): boolean => z.string().uuid().safeParse(key).success;
/** The generated schema describes a map's values, but neither its keys nor its size. */
const KEY_TESTS: Record<MapFieldName, (key: string) => boolean> = {
  charges: (key) => isIsoDate(key) || isId(key),
  priceChanges: isIsoDate,
  earlierDueDates: isIsoDate,
  earlierReimbursements: isIsoDate,
  pauses: isIsoDate,
  tasks: isId,
};

function hasValidMaps(fields: Pick<ItemFields, MapFieldName>): boolean {
  return MAP_FIELD_NAMES.every((name) => {
    const keys = Object.keys(fields[name]);
    return keys.length <= CONTENT_LIMITS[name].maxProperties && keys.every(KEY_TESTS[name]);
  });
}

/** Validates what precedes `items` in the manifest. Throws `ImportError`. */
export function parseArchiveHeader(json: unknown): ArchiveHeader {
  const { data: header, error } = headerSchema.safeParse(json);
  if (!header) throw new ImportError('unknownArchive', {}, { cause: error });
  if (header.version > ARCHIVE_VERSION) throw new ImportError('newerArchive');
  return header;
}

/** Validates one element of the manifest's `items`, and returns it as a private item. Throws `ImportError`. */
export function parseArchivedItem(json: unknown, rowNumber: number, version: number): ImportEntry {
  const extras = extrasSchema.safeParse(json);
  const content = (
    version === RELEASED_VERSION ? releasedSchema.transform((item) => migrateReleasedItem(item)) : contentSchema
  ).safeParse(json);
  if (!content.success || !extras.success || !hasValidMaps(content.data)) {
    throw new ImportError('invalidArchiveItem', { rowNumber }, { cause: content.error ?? extras.error });
  }
  // A private item has no other member who could be responsible for it.
  const fields: ItemFields = {
    ...content.data,
    visibility: 'private',
    groupId: null,
    responsibleUserId: null,
    deleted: false,
  };
  return { rowNumber, fields, unreadValues: [], ...extras.data };
}
