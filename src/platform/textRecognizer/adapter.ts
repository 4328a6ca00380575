import { getNativeUri } from '@/platform/files/nativePaths';

import type { TextRecognizer } from './types';

export function createTextRecognizerAdapter(): TextRecognizer {
  return {
    async recognizeLines(imagePath) {
      const { extractTextFromImage } = await import('expo-text-extractor');
      // iOS returns lines; Android returns blocks of several lines.
      const texts = await extractTextFromImage(getNativeUri(imagePath));
      return texts.flatMap((text) => text.split('\n'));
    },
    async extractPdfLines(pdfPath) {
      const { extractText } = await import('expo-pdf-text-extract');
      return (await extractText(getNativeUri(pdfPath))).split(/\r?\n/);
    },
  };
}
