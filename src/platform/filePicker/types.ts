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
  /** Like `pickFile` for any number of files, each copied to a new destination. */
  pickFiles(mimeTypes: string[], createDestination: () => FilePath): Promise<PickedFile[]>;
  /** Deletes copies that the native picker made and an interrupted `pickFile` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
