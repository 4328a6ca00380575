/** 60 code points of up to 4 bytes, with an extension, stay within the 255 bytes that a file name may have. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Foredue';

/** Turns a user's text into a file name that is valid on every platform and as a segment of a `file:` URI. */
export function toFileName(text: string, extension: string): string {
  const safeText = text.replace(/[\u0000-\u001f\u007f/\\:*?"<>|#%^[\]{}`]/g, ' ').replace(/\s+/g, ' ');
  const baseName = Array.from(safeText)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
