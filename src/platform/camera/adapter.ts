import { Paths } from 'expo-file-system';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { moveNativeFiles } from '@/platform/files/nativePaths';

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
      const { default: DocumentScanner } = await import('react-native-document-scanner-plugin');
      const { scannedImages = [] } = await DocumentScanner.scanDocument({
        maxNumDocuments: maxPageCount,
        croppedImageQuality: CAPTURE_QUALITY_PERCENT,
      });
      return moveNativeFiles(scannedImages, createPath);
    },
    async deleteTemporaryFiles() {
      for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
        if (SCANNER_OUTPUT_PATTERN.test(entry.name)) entry.delete();
      }
    },
  };
}
