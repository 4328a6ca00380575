const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap at a separator or before its domain instead of inside a word. For display only. */
export function allowEmailWrap(email: string): string {
  return email.replace(/[._+](?=.*@)|@/g, `${ZERO_WIDTH_SPACE}$&`);
}
