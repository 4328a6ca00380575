import type { Camera } from '@/platform/camera/types';
import type { FilePath, Files } from '@/platform/files/types';

import { appendPageText, buildJpegHeader, buildTextPage, type FakePage } from './pageImages';

/** A number captures that many plain pages, so 0 is a cancellation. `hang` never settles, as on some Android phones. */
export type FakeCapture = number | FakePage[] | 'failure' | 'hang';

export interface FakeCamera extends Camera {
  isPermissionGranted: boolean;
  /** How many times the camera has opened. */
  openCount: number;
  /** Sets the result of the next pass. */
  queueCapture(capture: FakeCapture): void;
}

export interface FakeCameraOptions {
  renderPage?(page: FakePage): Uint8Array | Promise<Uint8Array>;
  /** The result of a pass when none is queued. */
  defaultCapture?: FakeCapture;
}

export function createFakeCamera(
  { files }: { files: Files },
  { renderPage = buildJpegHeader, defaultCapture = 1 }: FakeCameraOptions = {},
): FakeCamera {
  const queue: FakeCapture[] = [];
  let textPageCount = 0;

  const camera: FakeCamera = {
    isPermissionGranted: true,
    openCount: 0,
    queueCapture: (capture) => void queue.push(capture),
    requestPermission: async () => camera.isPermissionGranted,
    hasPermission: async () => camera.isPermissionGranted,
    // `maxPageCount` is ignored, as it is on iOS.
    async capturePages({ createPath }) {
      camera.openCount += 1;
      const capture = queue.shift() ?? defaultCapture;
      if (capture === 'hang') return new Promise(() => undefined);
      if (capture === 'failure') throw new Error('Google Play services could not start the document scanner');
      const pages =
        typeof capture === 'number' ? Array.from({ length: capture }, () => buildTextPage(++textPageCount)) : capture;
      const paths: FilePath[] = [];
      for (const page of pages) {
        const path = createPath();
        await files.write(path, appendPageText(await renderPage(page), page.lines));
        paths.push(path);
      }
      return paths;
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
  return camera;
}
