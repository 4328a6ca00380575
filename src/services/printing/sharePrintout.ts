import { A4_PAGE_SIZE } from '@/domain/scanning/printHtml';
import type { Platform } from '@/platform/types';
import { createFileExchange, type FileExchangeDependencies } from '@/services/files/fileExchange';

import { PAGE_MARGIN } from './html';
import { printPdf } from './printPdf';

type Dependencies = FileExchangeDependencies & { platform: Pick<Platform, 'printer'> };

/** Prints `html` to an A4 PDF called `name`, and opens the share sheet with it. */
export function sharePrintout(dependencies: Dependencies, name: string, html: string): Promise<void> {
  const { printer } = dependencies.platform;
  return createFileExchange(dependencies).shareFile({
    name,
    extension: 'pdf',
    writeFile: (destination) => printPdf(printer, { html, pageSize: A4_PAGE_SIZE, margin: PAGE_MARGIN, destination }),
  });
}
