import type { Files } from '@/platform/files/types';
import type { Images } from '@/platform/images/types';

import { concatenateBytes } from './files';

export interface FakeImages extends Images {
  /** Pads each result by `maxSidePixels² × quality` times this factor, to imitate pages that compress badly. */
  paddingFactor: number;
}

export function createFakeImages({ files }: { files: Files }): FakeImages {
  const images: FakeImages = {
    paddingFactor: 0,
    async resizeJpeg(source, destination, { maxSidePixels, quality }) {
      const padding = new Uint8Array(Math.round(maxSidePixels ** 2 * quality * images.paddingFactor));
      await files.write(destination, concatenateBytes(await files.readBytes(source), padding));
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
  return images;
}
