import type { FilePath } from '@/platform/files/types';

export interface SharedFile {
  path: FilePath;
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
  /** Sent with the file only where `canCombineTextAndFile` is true. */
  text?: string;
}

/** The system share sheet. Each call resolves when the sheet closes, whether or not anything was shared. */
export interface Share {
  readonly canCombineTextAndFile: boolean;
  /** True on Android, where the receiving app can open the file after the sheet has closed. */
  readonly readsFileAfterClosing: boolean;
  shareText(text: string, subject?: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
