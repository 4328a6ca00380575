import type { Files } from '@/platform/files/types';

import { createFakePhotoLibrary, type FakePhotoLibrary } from '../fakes/photoLibrary';
import { renderPage } from './camera';
import { chooseFiles } from './filePicker';

/** Opens the browser's file dialog unless a test has queued photos. */
export function createPreviewPhotoLibrary({ files }: { files: Files }): FakePhotoLibrary {
  const choosePhotos = async (): Promise<Uint8Array[]> =>
    (await chooseFiles(['image/*'], true)).map(({ content }) => content as Uint8Array);
  return createFakePhotoLibrary({ files }, { renderPage, choosePhotos });
}
