import type { Printer, PrintRequest } from '@/platform/printer/types';

export const PRINT_TIMEOUT_MS = 120_000;

/** Rejects after `PRINT_TIMEOUT_MS`, because a renderer that runs out of memory never answers. */
export function printPdf(printer: Printer, request: PrintRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printPdf timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printer
      .printPdf(request)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
