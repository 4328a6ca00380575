import { PDFDocument } from '@cantoo/pdf-lib';

interface PdfOptions {
  pageCount?: number;
  /** The password that opens the file. */
  userPassword?: string;
}

export async function buildPdf({ pageCount = 1, userPassword }: PdfOptions = {}): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage().drawText(`Page ${pageNumber}`, { x: 60, y: 760 });
  }
  if (userPassword !== undefined) document.encrypt({ userPassword, ownerPassword: 'owner' });
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
