import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import { A4_PAGE_SIZE, buildPrintHtml } from '@/domain/scanning/printHtml';
import type { ScanQuality } from '@/domain/scanning/quality';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath, Files } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { createTemporaryPath } from '@/services/files/temporaryFiles';

import { checkPdfSize } from './pdfInspection';

export const PRINT_TIMEOUT_MS = 120_000;

type PdfBuilderPlatform = Pick<Platform, 'files' | 'images' | 'printer' | 'ids'>;

export interface BuildOptions {
  name: string;
  quality: ScanQuality;
  /** Receives the number of pages that are ready for printing. */
  onProgress(preparedPageCount: number): void;
}

/** Works on one page at a time, because a decoded page takes tens of megabytes. */
async function encodePages(
  platform: PdfBuilderPlatform,
  imagePaths: FilePath[],
  { quality, onProgress }: BuildOptions,
): Promise<string[]> {
  const { files, images } = platform;
  const resizedPath = createTemporaryPath(platform, '.jpg');
  const base64Jpegs: string[] = [];
  let totalSizeBytes = 0;
  try {
    for (const imagePath of imagePaths) {
      await images.resizeJpeg(imagePath, resizedPath, quality);
      // The PDF is at least as large as its images, so an oversized one is refused before it can exhaust the memory.
      totalSizeBytes += await files.getSize(resizedPath);
      checkPdfSize(totalSizeBytes);
      base64Jpegs.push(await files.readBase64(resizedPath));
      onProgress(base64Jpegs.length);
    }
  } finally {
    await files.delete(resizedPath);
  }
  return base64Jpegs;
}

function printPages({ printer }: PdfBuilderPlatform, base64Jpegs: string[], destination: FilePath): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printPdf timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printer
      .printPdf({ html: buildPrintHtml(base64Jpegs), pageSize: A4_PAGE_SIZE, destination })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Counts from the file, since Android only estimates the count, and removes the blank last page that iOS can add. */
async function ensurePageCount(files: Files, path: FilePath, expectedPageCount: number): Promise<void> {
  const document = await PDFDocument.load(await files.readBytes(path), { parseSpeed: ParseSpeeds.Fast });
  const pageCount = document.getPageCount();
  if (pageCount === expectedPageCount) return;

  const lastPageImages = document.getPage(pageCount - 1).node.normalizedEntries().XObject;
  if (pageCount !== expectedPageCount + 1 || lastPageImages.keys().length > 0) {
    throw new Error(`printed PDF must have pageCount=${expectedPageCount}, got ${pageCount}`);
  }
  document.removePage(pageCount - 1);
  await files.write(path, await document.save());
}

/** Leaves the page images untouched. Throws `PdfError` when the result is too large at the given quality. */
export async function buildPdf(
  platform: PdfBuilderPlatform,
  imagePaths: FilePath[],
  options: BuildOptions,
): Promise<StagedPdf> {
  const { files } = platform;
  const path = createTemporaryPath(platform, '.pdf');
  try {
    await printPages(platform, await encodePages(platform, imagePaths, options), path);
    checkPdfSize(await files.getSize(path));
    await ensurePageCount(files, path, imagePaths.length);
    return { path, name: options.name, pageCount: imagePaths.length, sizeBytes: await files.getSize(path) };
  } catch (error) {
    await files.delete(path);
    throw error;
  }
}
