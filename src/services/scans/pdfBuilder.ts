import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import { A4_PAGE_SIZE, buildPrintHtml } from '@/domain/scanning/printHtml';
import type { ScanQuality } from '@/domain/scanning/quality';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { printPdf } from '@/services/printing/printPdf';

import { checkPdfSize } from './pdfInspection';
import { resolveStreamLengths } from './pdfStreams';

/** Android's WebView receives the HTML as a data URL, encoded twice, and drops one above 20 MiB: 11 MiB of JPEG. */
const MAX_BATCH_SIZE_BYTES = 6 * 1024 * 1024;
/** pdf-lib copies each stream byte by byte, so it yields to the UI after every few objects. */
const SAVED_OBJECTS_PER_TICK = 5;

type PdfBuilderPlatform = Pick<Platform, 'files' | 'images' | 'printer' | 'ids'>;

export interface BuildOptions {
  name: string;
  quality: ScanQuality;
  /** Receives the number of pages that are ready for printing. */
  onProgress(preparedPageCount: number): void;
}

/** Downscales one page at a time, because a decoded page takes tens of megabytes, and groups them for printing. */
async function prepareBatches(
  { files, images }: PdfBuilderPlatform,
  imagePaths: FilePath[],
  directory: FilePath,
  { quality, onProgress }: BuildOptions,
): Promise<FilePath[][]> {
  const batches: { paths: FilePath[]; sizeBytes: number }[] = [];
  for (const [index, imagePath] of imagePaths.entries()) {
    const path: FilePath = `${directory}/${index}.jpg`;
    await images.resizeJpeg(imagePath, path, quality);
    const sizeBytes = await files.getSize(path);
    const batch = batches.at(-1);
    if (batch && batch.sizeBytes + sizeBytes <= MAX_BATCH_SIZE_BYTES) {
      batch.paths.push(path);
      batch.sizeBytes += sizeBytes;
    } else batches.push({ paths: [path], sizeBytes });
    // The PDF is at least as large as its images, so an oversized one is refused before it can exhaust the memory.
    checkPdfSize(batches.reduce((total, entry) => total + entry.sizeBytes, 0));
    onProgress(index + 1);
  }
  return batches.map(({ paths }) => paths);
}

function printPages({ printer }: PdfBuilderPlatform, base64Jpegs: string[], destination: FilePath): Promise<void> {
  return printPdf(printer, { html: buildPrintHtml(base64Jpegs), pageSize: A4_PAGE_SIZE, destination });
}

/** Counts from the file, since Android only estimates the count. iOS can add a blank last page. */
function checkPageCount(document: PDFDocument, expectedPageCount: number): void {
  const pageCount = document.getPageCount();
  const isLastPageBlank =
    document
      .getPage(pageCount - 1)
      .node.normalizedEntries()
      .XObject.keys().length === 0;
  if (pageCount - Number(isLastPageBlank) !== expectedPageCount) {
    throw new Error(`printed PDF must have pageCount=${expectedPageCount} with images, got ${pageCount}`);
  }
}

async function printBatch(platform: PdfBuilderPlatform, imagePaths: FilePath[], path: FilePath): Promise<PDFDocument> {
  const { files } = platform;
  await printPages(platform, await Promise.all(imagePaths.map((imagePath) => files.readBase64(imagePath))), path);
  const bytes = resolveStreamLengths(await files.readBytes(path), () => true);
  const document = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fast });
  checkPageCount(document, imagePaths.length);
  return document;
}

/** Leaves the page images untouched. Throws `PdfError` when the result is too large at the given quality. */
export async function buildPdf(
  platform: PdfBuilderPlatform,
  imagePaths: FilePath[],
  options: BuildOptions,
): Promise<StagedPdf> {
  const directory = createTemporaryPath(platform);
  try {
    const document = await PDFDocument.create({ updateMetadata: false });
    for (const batch of await prepareBatches(platform, imagePaths, directory, options)) {
      const printedBatch = await printBatch(platform, batch, `${directory}/batch.pdf`);
      for (const page of await document.copyPages(printedBatch, [...batch.keys()])) document.addPage(page);
    }
    const bytes = await document.save({ useObjectStreams: false, objectsPerTick: SAVED_OBJECTS_PER_TICK });
    checkPdfSize(bytes.length);
    const path = createTemporaryPath(platform, '.pdf');
    await platform.files.write(`${directory}/merged.pdf`, bytes);
    await platform.files.move(`${directory}/merged.pdf`, path);
    return { path, name: options.name, pageCount: imagePaths.length, sizeBytes: bytes.length };
  } finally {
    await platform.files.delete(directory);
  }
}
