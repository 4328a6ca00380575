import { createElement, type ComponentType, useEffect } from 'react';

import type { PdfView, PdfViewProps } from '@/platform/pdfView/types';

export interface FakePdfView extends PdfView {
  /** While true, a view that mounts reports an error, as Android does for a PDF that needs a password. */
  isFailing: boolean;
}

export function createFakePdfView(Pages: ComponentType<PdfViewProps> = () => null): FakePdfView {
  const pdfView: FakePdfView = {
    isFailing: false,
    Component: function FakePdfViewComponent(props) {
      const { onError } = props;
      useEffect(() => {
        if (pdfView.isFailing) onError();
      }, [onError]);
      return createElement(Pages, props);
    },
  };
  return pdfView;
}
