import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '@/domain/limits';

const FALLBACK_NAME = 'PDF';
const CONTROL_OR_LONE_SURROGATE_PATTERN = /[\u0000-\u001f\ud800-\udfff]/gu;

export const attachmentNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** Turns a file name, or any other text, into a name that the server accepts. */
export function toAttachmentName(text: string): string {
  const name = text
    .replace(/\.pdf$/i, '')
    .replace(CONTROL_OR_LONE_SURROGATE_PATTERN, ' ')
    .trim();
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join('').trim() || FALLBACK_NAME;
}
