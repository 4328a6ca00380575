import type { ReactElement } from 'react';

import type { PdfView, PdfViewProps } from '@/platform/pdfView/types';

/** The browser's viewer reports neither the current page nor errors. */
function BrowserPdfView({ uri, backgroundColor }: PdfViewProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0, backgroundColor }} />;
}

export function createPreviewPdfView(): PdfView {
  return { Component: BrowserPdfView };
}
