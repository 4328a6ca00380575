import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

import { MAX_PDF_PAGE_COUNT, MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import { PdfError } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath, Files } from '@/platform/files/types';

/** Readers accept the header anywhere in the first 1,024 bytes. */
const HEADER_SEARCH_LENGTH = 1024;
/** Some producers pad the file after its end marker. */
const END_MARKER_SEARCH_LENGTH = 65_536;

const LOAD_OPTIONS = { ignoreEncryption: true, updateMetadata: false, parseSpeed: ParseSpeeds.Fast };

function includesText(bytes: Uint8Array, text: string): boolean {
  return strFromU8(bytes, true).includes(text);
}

/** Returns null when the page tree cannot be read, as in an encrypted object stream. */
async function tryCountPages(load: () => PDFDocument | Promise<PDFDocument>): Promise<number | null> {
  try {
    return (await load()).getPageCount() || null;
  } catch {
    return null;
  }
}

async function countPages(bytes: Uint8Array): Promise<number | null> {
  const document = await PDFDocument.load(bytes, LOAD_OPTIONS).catch(() => null);
  if (!document) throw new PdfError({ code: 'damaged' });
  const pageCount = await tryCountPages(() => document);
  if (pageCount !== null) return pageCount;
  if (!document.isEncrypted) throw new PdfError({ code: 'damaged' });
  // A file that only restricts printing or copying is encrypted with the empty password.
  return tryCountPages(() => PDFDocument.load(bytes, { ...LOAD_OPTIONS, password: '' }));
}

export function checkPdfSize(sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_SIZE_BYTES) throw new PdfError({ code: 'tooLarge', sizeBytes });
}

/** Measures the file, and throws `PdfError` if it cannot be attached. */
export async function inspectPdf(
  files: Pick<Files, 'getSize' | 'readChunk' | 'readBytes'>,
  path: FilePath,
): Promise<Pick<StagedPdf, 'pageCount' | 'sizeBytes'>> {
  if (!includesText(await files.readChunk(path, 0, HEADER_SEARCH_LENGTH), '%PDF-')) {
    throw new PdfError({ code: 'notPdf' });
  }
  const sizeBytes = await files.getSize(path);
  checkPdfSize(sizeBytes);

  const bytes = await files.readBytes(path);
  // The parser accepts a file that was cut off between two objects.
  if (!includesText(bytes.subarray(-END_MARKER_SEARCH_LENGTH), '%%EOF')) throw new PdfError({ code: 'damaged' });
  const pageCount = await countPages(bytes);
  if (pageCount !== null && pageCount > MAX_PDF_PAGE_COUNT) throw new PdfError({ code: 'tooManyPages', pageCount });
  return { pageCount, sizeBytes };
}
