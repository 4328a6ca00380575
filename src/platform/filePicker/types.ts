import type { FilePath } from '@/platform/files/types';

export interface PickedFile {
  /** A copy that belongs to the caller, who deletes it. */
  path: FilePath;
  /** The original name, with its extension. */
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Copies the chosen file to `destination`. Resolves with null when the user cancels. */
  pickFile(mimeTypes: string[], destination: FilePath): Promise<PickedFile | null>;
  /** Deletes copies that the native picker made and an interrupted `pickFile` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
