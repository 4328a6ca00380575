import type { FilePath, Files } from '@/platform/files/types';

/** Readers accept a PDF's header anywhere in the first 1,024 bytes. */
const HEADER_LENGTH = 1024;
/** JPEG, PNG, HEIC and WebP. */
const IMAGE_SIGNATURE_PATTERN = /^(?:\xff\xd8\xff|\x89PNG|[^]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)|RIFF[^]{4}WEBP)/;

/** Goes by the content, because the sending app chooses the name and the media type. */
export async function detectFileFormat(
  files: Pick<Files, 'readChunk'>,
  path: FilePath,
): Promise<'pdf' | 'image' | 'other'> {
  const header = String.fromCharCode(...(await files.readChunk(path, 0, HEADER_LENGTH)));
  if (IMAGE_SIGNATURE_PATTERN.test(header)) return 'image';
  // An export archive stores its PDFs uncompressed.
  return header.includes('%PDF-') && !header.startsWith('PK') ? 'pdf' : 'other';
}
