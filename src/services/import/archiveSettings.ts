import type { z } from 'zod/v3';

import { zUserUpdate } from '@/api/generated/zod.gen';

import { userSettingsSchema } from '../settings/storedSettings';

/** Mutes are archived with their items, whose ids change. A setting that is absent stays as it is. */
const archivedSettingsSchema = userSettingsSchema
  .omit({ mutedItemIds: true, followedItemIds: true })
  .partial()
  // A value that the server refuses would hold up the sync of every setting.
  .refine((settings) => zUserUpdate.safeParse(settings).success);

export type ArchivedSettings = z.infer<typeof archivedSettingsSchema>;

/** Picks the settings that an archive holds from `value`. Returns null when there are none or one is invalid. */
export function parseArchivedSettings(value: unknown): ArchivedSettings | null {
  return archivedSettingsSchema.safeParse(value).data ?? null;
}
