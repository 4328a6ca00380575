import type { FilePicker, PickedFile } from '@/platform/filePicker/types';
import type { FilePath, Files } from '@/platform/files/types';

export interface ChosenFile {
  name: string;
  /** A number array is accepted because it passes through Playwright's `evaluate`. */
  content: string | Uint8Array | number[];
}

export interface FakeFilePicker extends FilePicker {
  /** Sets what the user chooses the next time that the picker opens. */
  queueFile(...selection: ChosenFile[]): void;
}

/** `chooseFiles` answers when nothing is queued; without it, the user cancels. */
export function createFakeFilePicker(
  { files }: { files: Files },
  chooseFiles?: (mimeTypes: string[], allowsMultiple: boolean) => Promise<ChosenFile[]>,
): FakeFilePicker {
  const queue: ChosenFile[][] = [];

  /** As on a phone, the type filter does not check the content. */
  async function takeSelection(mimeTypes: string[], allowsMultiple: boolean): Promise<ChosenFile[]> {
    return queue.shift() ?? (await chooseFiles?.(mimeTypes, allowsMultiple)) ?? [];
  }

  async function copyFile({ name, content }: ChosenFile, destination: FilePath): Promise<PickedFile> {
    await files.write(destination, Array.isArray(content) ? Uint8Array.from(content) : content);
    return { path: destination, name, sizeBytes: await files.getSize(destination) };
  }

  return {
    queueFile: (...selection) => void queue.push(selection),
    async pickFile(mimeTypes, destination) {
      const [file] = await takeSelection(mimeTypes, false);
      return file ? copyFile(file, destination) : null;
    },
    async pickFiles(mimeTypes, createDestination) {
      const selection = await takeSelection(mimeTypes, true);
      return Promise.all(selection.map((file) => copyFile(file, createDestination())));
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
