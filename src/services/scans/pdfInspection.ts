import { ParseSpeeds, PDFArray, PDFDict, PDFDocument, PDFName, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

import { MAX_PDF_PAGE_COUNT, MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import { PdfError } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath, Files } from '@/platform/files/types';

import { detectFileFormat } from './fileFormat';
import { resolveStreamLengths } from './pdfStreams';

/** Some producers pad the file after its end marker. */
const END_MARKER_SEARCH_LENGTH = 65_536;
const END_MARKER = '%%EOF';
/** The page tree can stand in an object stream, and the trailer in a cross-reference stream. */
const STRUCTURE_STREAM_PATTERN = /\/(?:ObjStm|XRef)\b/;

const LOAD_OPTIONS = { ignoreEncryption: true, updateMetadata: false, parseSpeed: ParseSpeeds.Fast };

/** Lists what a page needs for drawing: its content, images and fonts. */
function listPageReferences({ node }: PDFPage): PDFObject[] {
  const contents = node.get(PDFName.Contents);
  const resources = ['XObject', 'Font'].flatMap((name) => {
    const dictionary = node.Resources()?.lookup(PDFName.of(name));
    return dictionary instanceof PDFDict ? dictionary.values() : [];
  });
  return [...(contents instanceof PDFArray ? contents.asArray() : contents ? [contents] : []), ...resources];
}

/** pdf-lib skips the objects that it cannot parse, so the pages that it finds are compared with the declared count. */
function countCompletePages(document: PDFDocument): number {
  const pages = document.getPages();
  const declaredPageCount = document.catalog.Pages().Count().asNumber();
  if (pages.length === 0 || pages.length !== declaredPageCount) {
    throw new Error(`the page tree declares ${declaredPageCount} pages, got ${pages.length}`);
  }
  const missingReference = pages.flatMap(listPageReferences).find((reference) => !document.context.lookup(reference));
  if (missingReference) throw new Error(`a page refers to the missing object ${missingReference.toString()}`);
  return pages.length;
}

/** Returns null when a password hides the page tree. */
async function countPages(bytes: Uint8Array): Promise<number | null> {
  const document = await PDFDocument.load(bytes, LOAD_OPTIONS);
  if (!document.isEncrypted) return countCompletePages(document);
  // A file that only restricts printing or copying is encrypted with the empty password.
  const results = await Promise.allSettled([
    Promise.resolve(document).then(countCompletePages),
    PDFDocument.load(bytes, { ...LOAD_OPTIONS, password: '' }).then(countCompletePages),
  ]);
  return results.find((result) => result.status === 'fulfilled')?.value ?? null;
}

export function checkPdfSize(sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_SIZE_BYTES) throw new PdfError({ code: 'tooLarge', sizeBytes });
}

/** Measures the file, and throws `PdfError` if it cannot be attached. */
export async function inspectPdf(
  files: Pick<Files, 'getSize' | 'readChunk' | 'readBytes'>,
  path: FilePath,
): Promise<Pick<StagedPdf, 'pageCount' | 'sizeBytes'>> {
  if ((await detectFileFormat(files, path)) !== 'pdf') throw new PdfError({ code: 'notPdf' });
  const sizeBytes = await files.getSize(path);
  checkPdfSize(sizeBytes);

  const bytes = await files.readBytes(path);
  const ending = strFromU8(bytes.subarray(-END_MARKER_SEARCH_LENGTH), true);
  const endMarkerIndex = ending.lastIndexOf(END_MARKER);
  // The parser accepts a file that was cut off between two objects.
  if (endMarkerIndex === -1) throw new PdfError({ code: 'damaged' });
  const structure = resolveStreamLengths(
    bytes.subarray(0, bytes.length - ending.length + endMarkerIndex + END_MARKER.length),
    (dictionary) => STRUCTURE_STREAM_PATTERN.test(dictionary),
  );
  const pageCount = await countPages(structure).catch((cause: unknown) => {
    throw new PdfError({ code: 'damaged' }, { cause });
  });
  if (pageCount !== null && pageCount > MAX_PDF_PAGE_COUNT) throw new PdfError({ code: 'tooManyPages', pageCount });
  return { pageCount, sizeBytes };
}
