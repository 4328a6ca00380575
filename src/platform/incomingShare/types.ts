import type { PickedFile } from '@/platform/filePicker/types';
import type { FilePath } from '@/platform/files/types';

/** The files that another app sent through the share sheet. The system keeps the latest share until it is taken. */
export interface IncomingShare {
  hasFiles(): boolean;
  /** Moves the files into the app. The share is cleared even when this rejects. */
  takeFiles(createPath: () => FilePath): Promise<PickedFile[]>;
  /** Reports a share that arrives while the app is running. */
  addListener(listener: () => void): () => void;
}
