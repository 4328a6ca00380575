import { z } from 'zod/v3';

import { LETTER_LIMITS } from '@/domain/household/letterForm';
import { isCurrencyCode } from '@/domain/money';

import { userSettingsSchema } from '../settings/storedSettings';

/** Mutes are archived with their items, whose ids change. A setting that is absent stays as it is. */
const archivedSettingsSchema = userSettingsSchema
  .omit({ mutedItemIds: true })
  .extend({
    defaultCurrency: z.string().refine(isCurrencyCode),
    notifyHour: z.number().int().min(0).max(23),
    postalAddress: z.string().max(LETTER_LIMITS.address).nullable(),
  })
  .partial();

export type ArchivedSettings = z.infer<typeof archivedSettingsSchema>;

/** Picks the settings that an archive holds from `value`. Returns null when there are none or one is invalid. */
export function parseArchivedSettings(value: unknown): ArchivedSettings | null {
  return archivedSettingsSchema.safeParse(value).data ?? null;
}
