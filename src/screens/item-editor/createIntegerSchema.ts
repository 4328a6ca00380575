import { z } from 'zod/v3';

import { parseInteger } from '@/domain/text';
import type { Translate } from '@/i18n/translator';

/** Parses a text field as an integer from `min` to `max`. */
export function createIntegerSchema(t: Translate, min: number, max: number): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => parseInteger(text, min, max))
    .pipe(z.number({ message: t('items.errors.integerRange', { min, max }) }));
}
