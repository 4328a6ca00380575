import type { FilePath } from '@/platform/files/types';

export interface CaptureOptions {
  /** A hint only: iOS ignores it and Android can exceed it. */
  maxPageCount: number;
  /** Returns the destination of one page image. */
  createPath(): FilePath;
}

/** The platform's full-screen document camera, which detects and crops page edges. */
export interface Camera {
  /** Prompts if the system still allows a prompt. Resolves with whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Resolves with the JPEG pages in order, and with none when the user cancels. On Android it may never settle. */
  capturePages(options: CaptureOptions): Promise<FilePath[]>;
  /** Deletes images that the native camera saved and an interrupted `capturePages` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
