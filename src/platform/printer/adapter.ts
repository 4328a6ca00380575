import { printToFileAsync } from 'expo-print';

import { deleteNativePath, moveNativeFile } from '@/platform/files/nativePaths';

import type { Printer } from './types';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

export function createPrinterAdapter(): Printer {
  return {
    async printPdf({ html, pageSize, destination }) {
      const { uri } = await printToFileAsync({ html, ...pageSize, margins: NO_MARGINS });
      await moveNativeFile(uri, destination);
    },
    deleteTemporaryFiles: () => deleteNativePath('cache/Print'),
  };
}
