import type { CaptureOptions } from '@/platform/camera/types';
import type { FilePath } from '@/platform/files/types';

/** The system's photo picker, which needs no permission. */
export interface PhotoLibrary {
  /**
   * Resolves with copies in the order of selection, and with none when the user cancels. A copy keeps its format,
   * orientation tag and location. An older Android picker ignores `maxPageCount`.
   */
  pickPhotos(options: CaptureOptions): Promise<FilePath[]>;
}
