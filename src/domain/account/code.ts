export const CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 60;

/** Keeps the first digits of typed or pasted text, so that "123 456" works. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
