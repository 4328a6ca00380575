const DEVANAGARI_ZERO_CODE_POINT = 0x0966;

/** Replaces the Devanagari digits that a Hindi keyboard types with ASCII digits. */
export function replaceDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE_POINT));
}
