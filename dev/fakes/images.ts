import type { Files } from '@/platform/files/types';
import type { Images, JpegOptions } from '@/platform/images/types';

import { concatenateBytes } from './files';

export interface FakeImages extends Images {
  /** Pads each result by `maxSidePixels² × quality` times this factor, to imitate pages that compress badly. */
  paddingFactor: number;
}

const EXIF_MARKER = 0xe1;

/** Decodes only JPEG, and drops a leading Exif segment as a native encoder does. */
function copyJpeg(bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error('Could not load the image');
  if (bytes[3] !== EXIF_MARKER) return bytes;
  return concatenateBytes(bytes.subarray(0, 2), bytes.subarray(4 + bytes[4]! * 256 + bytes[5]!));
}

export function createFakeImages(
  { files }: { files: Files },
  encodeJpeg: (bytes: Uint8Array, options: JpegOptions) => Uint8Array | Promise<Uint8Array> = copyJpeg,
): FakeImages {
  const images: FakeImages = {
    paddingFactor: 0,
    async resizeJpeg(source, destination, options) {
      const padding = new Uint8Array(Math.round(options.maxSidePixels ** 2 * options.quality * images.paddingFactor));
      await files.write(
        destination,
        concatenateBytes(await encodeJpeg(await files.readBytes(source), options), padding),
      );
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
  return images;
}
