import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  backgroundColor: string;
  /** `pageIndex` starts at 0. */
  onPageChange: (pageIndex: number, pageCount: number) => void;
  onError: () => void;
}

export interface PdfView {
  /** Fills its parent with the scrollable, zoomable pages. */
  Component: ComponentType<PdfViewProps>;
}
