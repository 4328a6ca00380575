import { Paths } from 'expo-file-system';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { moveNativeFile } from '@/platform/files/nativePaths';
import type { FilePath } from '@/platform/files/types';

import type { Camera } from './types';

/** The plugin saves pages as Documents/DOCUMENT_SCAN_* on iOS; on Android, ML Kit uses cache/mlkit_docscan*. */
const SCANNER_OUTPUT_PATTERN = /^(DOCUMENT_SCAN_|mlkit_docscan)/;
const CAPTURE_QUALITY_PERCENT = 90;

export function createCameraAdapter(): Camera {
  return {
    // The scanner plugin has no permission API.
    requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await getCameraPermissionsAsync()).granted,
    async capturePages({ maxPageCount, createPath }) {
      const { scannedImages = [] } = await DocumentScanner.scanDocument({
        maxNumDocuments: maxPageCount,
        croppedImageQuality: CAPTURE_QUALITY_PERCENT,
      });
      const paths: FilePath[] = [];
      for (const uri of scannedImages) {
        const path = createPath();
        await moveNativeFile(uri, path);
        paths.push(path);
      }
      return paths;
    },
    async deleteTemporaryFiles() {
      for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
        if (SCANNER_OUTPUT_PATTERN.test(entry.name)) entry.delete();
      }
    },
  };
}
