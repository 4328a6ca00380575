import type { FilePath } from '@/platform/files/types';

export interface PrintRequest {
  html: string;
  /** In points. */
  pageSize: { width: number; height: number };
  /** In points, 0 by default. Only iOS applies it; Android takes the `@page` margin of `html`. */
  margin?: number;
  destination: FilePath;
}

export interface Printer {
  /** Never settles if the system's renderer runs out of memory, so callers set a timeout. */
  printPdf(request: PrintRequest): Promise<void>;
  /** Deletes results that an interrupted `printPdf` did not move. */
  deleteTemporaryFiles(): Promise<void>;
}
