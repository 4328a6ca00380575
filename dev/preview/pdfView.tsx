import { type ReactElement, useEffect, useState } from 'react';

import type { PdfThumbnailProps, PdfViewProps } from '@/platform/pdfView/types';

import { createFakePdfView, type FakePdfView } from '../fakes/pdfView';
import { renderPage } from './camera';

/** The browser's viewer reports neither the current page nor errors. */
function BrowserPdfView({ uri, backgroundColor }: PdfViewProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0, backgroundColor }} />;
}

/** Returns the first page's photograph, or else a drawing of its text. */
async function renderFirstPage(uri: string): Promise<Uint8Array> {
  const { PDFDocument, PDFName, PDFRawStream } = await import('@cantoo/pdf-lib');
  const { listDrawnLines } = await import('../fakes/pdfText');
  const page = (await PDFDocument.load(await (await fetch(uri)).arrayBuffer())).getPage(0);
  const image = page.doc.context.lookup(page.node.normalizedEntries().XObject.values()[0]);
  const isJpeg = image instanceof PDFRawStream && image.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode');
  return isJpeg ? image.contents : renderPage({ lines: listDrawnLines(page) });
}

function BrowserPdfThumbnail({ uri, onError }: PdfThumbnailProps): ReactElement | null {
  const [imageUri, setImageUri] = useState<string>();
  useEffect(() => {
    renderFirstPage(uri).then((jpeg) => setImageUri(URL.createObjectURL(new Blob([jpeg.slice()]))), onError);
  }, [uri, onError]);
  return imageUri ? (
    <img alt="" src={imageUri} style={{ width: '100%', height: '100%', objectFit: 'contain' }} />
  ) : null;
}

export function createPreviewPdfView(): FakePdfView {
  return createFakePdfView(BrowserPdfView, BrowserPdfThumbnail);
}
