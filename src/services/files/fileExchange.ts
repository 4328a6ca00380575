import { toFileName } from '@/domain/fileName';
import type { PickedFile } from '@/platform/filePicker/types';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';

import { createTemporaryPath } from './temporaryFiles';

export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  txt: { mimeType: 'text/plain', uti: 'public.plain-text' },
  zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
  ics: { mimeType: 'text/calendar', uti: 'com.apple.ical.ics' },
} as const;

export interface ShareFileRequest {
  /** The readable name that the receiver sees, without an extension. Any text is accepted. */
  name: string;
  extension: keyof typeof FILE_TYPES;
  /** Accompanies the file where the platform allows it. */
  text?: string;
  writeFile(path: FilePath): Promise<void>;
}

/** Passes files and text to and from other apps, without triggering the app lock. */
export interface FileExchange {
  /** Writes a temporary file, opens the share sheet and deletes the file. */
  shareFile(request: ShareFileRequest): Promise<void>;
  shareText(text: string, subject?: string): Promise<void>;
  /** Resolves with a temporary copy that the caller deletes, or with null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  pickFiles(mimeTypes: string[]): Promise<PickedFile[]>;
}

export interface FileExchangeDependencies {
  platform: Pick<Platform, 'files' | 'share' | 'filePicker' | 'ids'>;
  appLock: { runWithoutLocking<Result>(action: () => Promise<Result>): Promise<Result> };
}

export function createFileExchange({ platform, appLock }: FileExchangeDependencies): FileExchange {
  const { files, share, filePicker } = platform;

  async function shareFile({ name, extension, text, writeFile }: ShareFileRequest): Promise<void> {
    const directory = createTemporaryPath(platform);
    const path: FilePath = `${directory}/${toFileName(name, extension)}`;
    try {
      await writeFile(path);
      await appLock.runWithoutLocking(() => share.shareFile({ path, text, ...FILE_TYPES[extension] }));
    } catch (error) {
      await files.delete(directory);
      throw error;
    }
    // A copy that the receiver may still need stays until the next launch.
    if (!share.readsFileAfterClosing) await files.delete(directory);
  }

  return {
    shareFile,
    shareText: (text, subject) => appLock.runWithoutLocking(() => share.shareText(text, subject)),
    pickFile: (mimeTypes) =>
      appLock.runWithoutLocking(() => filePicker.pickFile(mimeTypes, createTemporaryPath(platform))),
    pickFiles: (mimeTypes) =>
      appLock.runWithoutLocking(() => filePicker.pickFiles(mimeTypes, () => createTemporaryPath(platform))),
  };
}
