import type { FilePicker } from '@/platform/filePicker/types';
import type { Files } from '@/platform/files/types';

export interface ChosenFile {
  name: string;
  /** A number array is accepted because it passes through Playwright's `evaluate`. */
  content: string | Uint8Array | number[];
}

export interface FakeFilePicker extends FilePicker {
  /** Sets what the user chooses the next time that the picker opens. */
  queueFile(file: ChosenFile): void;
}

/** `chooseFile` answers when no file is queued; without it, the user cancels. */
export function createFakeFilePicker(
  { files }: { files: Files },
  chooseFile?: (mimeTypes: string[]) => Promise<ChosenFile | null>,
): FakeFilePicker {
  const queue: ChosenFile[] = [];

  return {
    queueFile: (file) => void queue.push(file),
    async pickFile(mimeTypes, destination) {
      // As on a phone, the type filter does not check the content.
      const file = queue.shift() ?? (await chooseFile?.(mimeTypes));
      if (!file) return null;
      await files.write(destination, Array.isArray(file.content) ? Uint8Array.from(file.content) : file.content);
      return { path: destination, name: file.name, sizeBytes: await files.getSize(destination) };
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
