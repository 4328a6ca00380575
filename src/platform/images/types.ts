import type { FilePath } from '@/platform/files/types';

export interface JpegOptions {
  /** The longer side is reduced to this many pixels. A smaller image keeps its size. */
  maxSidePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Writes a downscaled JPEG copy of a JPEG, PNG or HEIC image, upright and without its metadata. */
  resizeJpeg(source: FilePath, destination: FilePath, options: JpegOptions): Promise<void>;
  /** Deletes the images that an interrupted `resizeJpeg` or `PhotoLibrary.pickPhotos` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
