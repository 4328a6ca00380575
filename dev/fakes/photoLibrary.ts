import type { FilePath, Files } from '@/platform/files/types';
import type { PhotoLibrary } from '@/platform/photoLibrary/types';

import { appendPageText, buildJpegHeader, type FakePage } from './pageImages';

/** An invented page, or the content of a real file. */
export type FakePhoto = FakePage | Uint8Array;

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Sets what the user chooses the next time that the picker opens. */
  queuePhotos(photos: FakePhoto[]): void;
}

interface FakePhotoLibraryOptions {
  renderPage?(page: FakePage): Uint8Array | Promise<Uint8Array>;
  /** Answers when nothing is queued; without it, the user cancels. */
  choosePhotos?(): Promise<FakePhoto[]>;
}

export function createFakePhotoLibrary(
  { files }: { files: Files },
  { renderPage = buildJpegHeader, choosePhotos }: FakePhotoLibraryOptions = {},
): FakePhotoLibrary {
  const queue: FakePhoto[][] = [];
  return {
    queuePhotos: (photos) => void queue.push(photos),
    // `maxPageCount` is ignored, as it is by an older Android picker.
    async pickPhotos({ createPath }) {
      const paths: FilePath[] = [];
      for (const photo of queue.shift() ?? (await choosePhotos?.()) ?? []) {
        const path = createPath();
        await files.write(path, 'lines' in photo ? appendPageText(await renderPage(photo), photo.lines) : photo);
        paths.push(path);
      }
      return paths;
    },
  };
}
