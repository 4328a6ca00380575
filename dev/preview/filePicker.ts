import type { Files } from '@/platform/files/types';

import { createFakeFilePicker, type ChosenFile, type FakeFilePicker } from '../fakes/filePicker';

export async function chooseFiles(mimeTypes: string[], allowsMultiple: boolean): Promise<ChosenFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.multiple = allowsMultiple;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** Opens the browser's file dialog unless a test has queued a file. */
export function createPreviewFilePicker({ files }: { files: Files }): FakeFilePicker {
  return createFakeFilePicker({ files }, chooseFiles);
}
