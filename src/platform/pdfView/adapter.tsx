import { type ComponentProps, lazy, type ReactElement, Suspense } from 'react';

import type { PdfThumbnailProps, PdfView, PdfViewProps } from './types';

/** On Android the longest side of a page's bitmap, of which an item shows up to 20. */
const THUMBNAIL_RESOLUTION = 400;

const LazyPdfRendererView = lazy(() => import('react-native-pdf-renderer'));

function PdfRendererView(props: ComponentProps<typeof LazyPdfRendererView>): ReactElement {
  return (
    <Suspense>
      <LazyPdfRendererView {...props} />
    </Suspense>
  );
}

function NativePdfView({ uri, backgroundColor, onPageChange, onError }: PdfViewProps): ReactElement {
  return <PdfRendererView source={uri} style={{ backgroundColor }} onPageChange={onPageChange} onError={onError} />;
}

function NativePdfThumbnail({ uri, onError }: PdfThumbnailProps): ReactElement {
  return (
    <PdfRendererView
      source={uri}
      singlePage
      maxZoom={1}
      maxPageResolution={THUMBNAIL_RESOLUTION}
      distanceBetweenPages={0}
      style={{ backgroundColor: 'transparent' }}
      onError={onError}
    />
  );
}

export function createPdfViewAdapter(): PdfView {
  return { Component: NativePdfView, Thumbnail: NativePdfThumbnail };
}
