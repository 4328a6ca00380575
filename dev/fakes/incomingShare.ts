import type { PickedFile } from '@/platform/filePicker/types';
import type { Files } from '@/platform/files/types';
import type { IncomingShare } from '@/platform/incomingShare/types';

import type { ChosenFile } from './filePicker';

export interface FakeIncomingShare extends IncomingShare {
  /** Shares files from another app. As on a phone, they replace a share that was not taken. */
  shareFiles(sharedFiles: ChosenFile[]): void;
}

export function createFakeIncomingShare({ files }: { files: Files }): FakeIncomingShare {
  const listeners = new Set<() => void>();
  let pendingFiles: ChosenFile[] = [];
  return {
    shareFiles(sharedFiles) {
      pendingFiles = [...sharedFiles];
      for (const listener of listeners) listener();
    },
    hasFiles: () => pendingFiles.length > 0,
    async takeFiles(createPath) {
      const takenFiles: PickedFile[] = [];
      try {
        for (const { name, content } of pendingFiles) {
          const path = createPath();
          await files.write(path, Array.isArray(content) ? Uint8Array.from(content) : content);
          takenFiles.push({ path, name, sizeBytes: await files.getSize(path) });
        }
        return takenFiles;
      } finally {
        pendingFiles = [];
      }
    },
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
