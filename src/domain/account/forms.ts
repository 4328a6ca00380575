import * as z from 'zod/mini';

import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';

/** The `message` of every issue that these schemas report. */
export type AccountFieldError =
  'nameRequired' | 'nameTooLong' | 'emailInvalid' | 'passwordRequired' | 'passwordTooShort' | 'passwordTooLong';

/** Counts code points, as the server does; `String.length` counts an emoji twice. */
function requireLength(min: number, max: number, error: AccountFieldError): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => [...text].length >= min && [...text].length <= max, error);
}

const displayName = z
  .string()
  .check(z.trim(), requireLength(1, Infinity, 'nameRequired'), requireLength(0, MAX_NAME_LENGTH, 'nameTooLong'));

// The server decides what an address is; this only catches slips before a request is sent.
const email = z
  .string()
  .check(z.trim(), z.toLowerCase(), z.regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'emailInvalid' satisfies AccountFieldError));

const maxPasswordLength = requireLength(0, MAX_PASSWORD_LENGTH, 'passwordTooLong');
const password = z.string().check(requireLength(1, Infinity, 'passwordRequired'), maxPasswordLength);
const newPassword = z
  .string()
  .check(requireLength(MIN_PASSWORD_LENGTH, Infinity, 'passwordTooShort'), maxPasswordLength);

export const signUpSchema = z.object({ displayName, email, password: newPassword });
export const signInSchema = z.object({ email, password });
export const emailSchema = z.object({ email });
export const displayNameSchema = z.object({ displayName });
export const passwordSchema = z.object({ password });
export const newPasswordSchema = z.object({ newPassword });
export const passwordChangeSchema = z.object({ currentPassword: password, newPassword });
