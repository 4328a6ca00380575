import { deleteNativePath, moveNativeFile } from '@/platform/files/nativePaths';

import type { Printer } from './types';

export function createPrinterAdapter(): Printer {
  return {
    async printPdf({ html, pageSize, margin = 0, destination }) {
      const { printToFileAsync } = await import('expo-print');
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, ...pageSize, margins });
      await moveNativeFile(uri, destination);
    },
    deleteTemporaryFiles: () => deleteNativePath('cache/Print'),
  };
}
