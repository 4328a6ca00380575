import { PDFDocument } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';

import { concatenateBytes } from '../fakes/files';

interface PdfOptions {
  pageCount?: number;
  /** The text of the first page. */
  lines?: string[];
  /** The password that opens the file. */
  userPassword?: string;
}

export async function buildPdf({ pageCount = 1, lines, userPassword }: PdfOptions = {}): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const text = pageNumber === 1 && lines ? lines.join('\n') : `Page ${pageNumber}`;
    document.addPage().drawText(text, { x: 60, y: 760 });
  }
  if (userPassword !== undefined) document.encrypt({ userPassword, ownerPassword: 'owner' });
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/** Writes one image per page, and each stream's length as an object after the stream, as Cairo and Quartz do. */
export function buildIndirectLengthPdf(pageCount: number, imageSizeBytes: number): Uint8Array {
  const pageIds = Array.from({ length: pageCount }, (_, index) => 3 + index * 3);
  const parts = [
    '%PDF-1.5\n1 0 obj\n<< /Type /Catalog /Pages 2 0 R >>\nendobj\n',
    `2 0 obj\n<< /Type /Pages /Count ${pageCount} /Kids [${pageIds.map((id) => `${id} 0 R`).join(' ')}] >>\nendobj\n`,
    ...pageIds.flatMap((id) => [
      `${id} 0 obj\n<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /XObject << /Image ${id + 1} 0 R >> >> >>\nendobj\n`,
      `${id + 1} 0 obj\n<< /Length ${id + 2} 0 R /Subtype /Image /Filter /DCTDecode >>\nstream\n`,
      // Every byte value is equally frequent, as in compressed data.
      Uint8Array.from({ length: imageSizeBytes }, (_, index) => index * 7),
      `\nendstream\nendobj\n${id + 2} 0 obj\n${imageSizeBytes}\nendobj\n`,
    ]),
    'trailer\n<< /Root 1 0 R >>\nstartxref\n0\n%%EOF\n',
  ];
  return concatenateBytes(...parts.map((part) => (typeof part === 'string' ? strToU8(part) : part)));
}
