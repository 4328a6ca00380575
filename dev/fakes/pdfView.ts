import { createElement, type ComponentType, useEffect } from 'react';

import type { PdfThumbnailProps, PdfView, PdfViewProps } from '@/platform/pdfView/types';

export interface FakePdfView extends PdfView {
  /** While true, a view that mounts reports an error, as Android does for a PDF that needs a password. */
  isFailing: boolean;
}

export function createFakePdfView(
  Pages: ComponentType<PdfViewProps> = () => null,
  FirstPage: ComponentType<PdfThumbnailProps> = () => null,
): FakePdfView {
  function addFailure<Props extends PdfThumbnailProps>(View: ComponentType<Props>): ComponentType<Props> {
    return function FailingView(props) {
      const { onError } = props;
      useEffect(() => {
        if (pdfView.isFailing) onError();
      }, [onError]);
      return createElement(View, props);
    };
  }

  const pdfView: FakePdfView = { isFailing: false, Component: addFailure(Pages), Thumbnail: addFailure(FirstPage) };
  return pdfView;
}
