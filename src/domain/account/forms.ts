import { z } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';

/** The `message` of every issue that these schemas report. */
export type AccountFieldError =
  'nameRequired' | 'nameTooLong' | 'emailInvalid' | 'passwordRequired' | 'passwordTooShort' | 'passwordTooLong';

/** Counts code points, as the server does; `String.length` counts an emoji twice. */
function countCharacters(text: string): number {
  return [...text].length;
}

function buildIssue(message: AccountFieldError): { message: string } {
  return { message };
}

const displayName = z
  .string()
  .trim()
  .min(1, buildIssue('nameRequired'))
  .refine((text) => countCharacters(text) <= MAX_NAME_LENGTH, buildIssue('nameTooLong'));

// The server decides what an address is; this only catches typing errors before a request is sent.
const email = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, buildIssue('emailInvalid'));

const boundedPassword = z
  .string()
  .refine((text) => countCharacters(text) <= MAX_PASSWORD_LENGTH, buildIssue('passwordTooLong'));
const password = boundedPassword.refine((text) => text !== '', buildIssue('passwordRequired'));
const newPassword = boundedPassword.refine(
  (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  buildIssue('passwordTooShort'),
);

export const signUpSchema = z.object({ displayName, email, password: newPassword });
export const signInSchema = z.object({ email, password });
export const emailSchema = z.object({ email });
export const displayNameSchema = z.object({ displayName });
export const passwordSchema = z.object({ password });
export const newPasswordSchema = z.object({ newPassword });
export const passwordChangeSchema = z.object({ currentPassword: password, newPassword });
export const emailChangeSchema = z.object({ newEmail: email, password });
