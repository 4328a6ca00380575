import { z } from 'zod/v3';

import type { ErrorCode } from '@/api/generated';

import englishErrors from './locales/en/errors.json';
import type { Translate } from './translator';

type MessageCode = Exclude<keyof typeof englishErrors, 'retryInMinutes'>;

// The annotation makes the compiler require a message for every code of the server.
const MESSAGES: Record<ErrorCode, string> = englishErrors;

const codedErrorSchema = z.object({ code: z.string(), retryAfterSeconds: z.number().nullish() });

function hasMessage(code: string): code is MessageCode {
  return Object.hasOwn(MESSAGES, code);
}

/** Translates the `code` of an error from the server, the database or a service; anything else gets a general message. */
export function describeError(error: unknown, t: Translate): string {
  const { code = 'unknown', retryAfterSeconds } = codedErrorSchema.safeParse(error).data ?? {};
  if (code === 'rate_limited' && retryAfterSeconds) {
    return t('errors.retryInMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return t(`errors.${hasMessage(code) ? code : 'unknown'}`);
}
