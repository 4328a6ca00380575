import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  backgroundColor: string;
  /** `pageIndex` starts at 0. */
  onPageChange: (pageIndex: number, pageCount: number) => void;
  onError: () => void;
}

export type PdfThumbnailProps = Pick<PdfViewProps, 'uri' | 'onError'>;

export interface PdfView {
  /** Fills its parent with the first page. */
  Thumbnail: ComponentType<PdfThumbnailProps>;
  /** Fills its parent with the scrollable, zoomable pages. */
  Component: ComponentType<PdfViewProps>;
}
