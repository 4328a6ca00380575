import type { ReactElement } from 'react';

import type { PdfViewProps } from '@/platform/pdfView/types';

import { createFakePdfView, type FakePdfView } from '../fakes/pdfView';

/** The browser's viewer reports neither the current page nor errors. */
function BrowserPdfView({ uri, backgroundColor }: PdfViewProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0, backgroundColor }} />;
}

export function createPreviewPdfView(): FakePdfView {
  return createFakePdfView(BrowserPdfView);
}
