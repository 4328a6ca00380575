import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfView, PdfViewProps } from './types';

function NativePdfView({ uri, backgroundColor, onPageChange, onError }: PdfViewProps): ReactElement {
  return <PdfRendererView source={uri} style={{ backgroundColor }} onPageChange={onPageChange} onError={onError} />;
}

export function createPdfViewAdapter(): PdfView {
  return { Component: NativePdfView };
}
