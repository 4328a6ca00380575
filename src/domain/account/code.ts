import { replaceDevanagariDigits } from '../digits';

/** Keeps the first `codeLength` digits of typed or pasted text, so that "123 456" works. */
export function extractCodeDigits(text: string, codeLength: number): string {
  return replaceDevanagariDigits(text.normalize('NFKC')).replace(/\D/g, '').slice(0, codeLength);
}
