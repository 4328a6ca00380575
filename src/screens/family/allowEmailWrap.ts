const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap before its domain instead of inside a word. For display only. */
export function allowEmailWrap(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
