import type { Files } from '@/platform/files/types';

import { createFakeFilePicker, type ChosenFile, type FakeFilePicker } from '../fakes/filePicker';

async function chooseFile(mimeTypes: string[]): Promise<ChosenFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, content: new Uint8Array(await file.arrayBuffer()) } : null;
}

/** Opens the browser's file dialog unless a test has queued a file. */
export function createPreviewFilePicker({ files }: { files: Files }): FakeFilePicker {
  return createFakeFilePicker({ files }, chooseFile);
}
