import type { FilePath } from '@/platform/files/types';

export interface JpegOptions {
  /** The longer side is reduced to this many pixels. A smaller image keeps its size. */
  maxSidePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Writes a downscaled JPEG copy of `source`. */
  resizeJpeg(source: FilePath, destination: FilePath, options: JpegOptions): Promise<void>;
  /** Deletes results that an interrupted `resizeJpeg` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
