import type { FilePath } from '@/platform/files/types';

export interface PrintRequest {
  html: string;
  /** In points. The page has no margins. */
  pageSize: { width: number; height: number };
  destination: FilePath;
}

export interface Printer {
  /** Never settles if the system's renderer runs out of memory, so callers set a timeout. */
  printPdf(request: PrintRequest): Promise<void>;
  /** Deletes results that an interrupted `printPdf` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
