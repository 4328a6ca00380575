import { z } from 'zod/v3';

import { isIsoDate } from '@/domain/dates';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION } from '@/domain/export/archiveManifest';
import { CATEGORIES_BY_KIND, CYCLES, DEFAULT_ITEM_FIELDS, ITEM_KINDS, NOTICE_PERIOD_UNITS } from '@/domain/item';
import * as limits from '@/domain/limits';

import { ImportError } from './errors';
import type { ImportEntry } from './types';

function createIntegerSchema(minimum: number, maximum: number) {
  return z.number().int().min(minimum).max(maximum);
}

/** Lengths count code points, as the server does, and it cannot store NUL. */
function createTextSchema(minLength: number, maxLength: number) {
  return z.string().refine((text) => {
    const { length } = Array.from(text);
    return length >= minLength && length <= maxLength && !text.includes('\0');
  });
}

const dateSchema = z.string().refine(isIsoDate);
const shortTextSchema = createTextSchema(0, limits.MAX_TEXT_FIELD_LENGTH).nullable();
const nameSchema = createTextSchema(1, limits.MAX_NAME_LENGTH);

const envelopeSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.number().int(),
  items: z.unknown(),
});

/** Leaves out ownership, visibility and history, which belong to the account that made the archive. */
const itemSchema = z
  .object({
    kind: z.enum(ITEM_KINDS),
    category: z.enum([...CATEGORIES_BY_KIND.payment, ...CATEGORIES_BY_KIND.vehicle, ...CATEGORIES_BY_KIND.document]),
    name: nameSchema,
    amountMinor: createIntegerSchema(0, limits.MAX_AMOUNT_MINOR).nullable(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
    cycle: z.enum(CYCLES).nullable(),
    cycleInterval: createIntegerSchema(1, limits.MAX_CYCLE_INTERVAL),
    billingDay: createIntegerSchema(1, 31).nullable(),
    startDate: dateSchema.nullable(),
    nextDate: dateSchema,
    autoRenew: z.boolean(),
    reminderDays: createIntegerSchema(0, limits.MAX_REMINDER_DAYS),
    extraReminderDays: z
      .array(createIntegerSchema(0, limits.MAX_EXTRA_REMINDER_DAYS))
      .max(limits.MAX_EXTRA_REMINDER_COUNT),
    noticePeriodCount: createIntegerSchema(0, limits.MAX_NOTICE_PERIOD_COUNT).nullable(),
    noticePeriodUnit: z.enum(NOTICE_PERIOD_UNITS).nullable(),
    termEndDate: dateSchema.nullable(),
    trialEndDate: dateSchema.nullable(),
    lastPaymentDate: dateSchema.nullable(),
    cancelled: z.boolean(),
    vehiclePlate: shortTextSchema,
    documentNumber: shortTextSchema,
    holderName: shortTextSchema,
    notes: createTextSchema(0, limits.MAX_NOTES_LENGTH),
    attachments: z
      .array(
        z.object({
          path: z.string(),
          name: nameSchema,
          sizeBytes: z.number().int(),
        }),
      )
      .max(limits.MAX_ATTACHMENTS_PER_ITEM),
  })
  .refine((item) => item.amountMinor === null || item.currency !== null)
  .refine((item) => item.noticePeriodCount === null || item.noticePeriodUnit !== null);

/** Validates a parsed `items.json`, and returns its items as private ones. */
export function parseArchiveManifest(json: unknown): ImportEntry[] {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) throw new ImportError('unknownArchive');
  if (envelope.version > ARCHIVE_VERSION) throw new ImportError('newerArchive');
  const records = z.array(z.record(z.unknown())).safeParse(envelope.items).data;
  if (!records) throw new ImportError('damagedFile');
  if (records.length === 0) throw new ImportError('noRows');

  return records.map((record, index) => {
    const rowNumber = index + 1;
    const result = itemSchema.safeParse({ ...DEFAULT_ITEM_FIELDS, ...record });
    if (!result.success) throw new ImportError('invalidArchiveItem', { rowNumber }, { cause: result.error });
    const { attachments, ...fields } = result.data;
    return { rowNumber, fields: { ...DEFAULT_ITEM_FIELDS, ...fields }, unreadValues: [], attachments };
  });
}
