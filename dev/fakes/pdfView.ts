import type { PdfView } from '@/platform/pdfView/types';

export function createFakePdfView(): PdfView {
  return { Component: () => null };
}
