import { extractText } from 'expo-pdf-text-extract';
import { extractTextFromImage } from 'expo-text-extractor';

import { getNativeUri } from '@/platform/files/nativePaths';

import type { TextRecognizer } from './types';

export function createTextRecognizerAdapter(): TextRecognizer {
  return {
    async recognizeLines(imagePath) {
      // iOS returns lines; Android returns blocks of several lines.
      const texts = await extractTextFromImage(getNativeUri(imagePath));
      return texts.flatMap((text) => text.split('\n'));
    },
    extractPdfLines: async (pdfPath) => (await extractText(getNativeUri(pdfPath))).split(/\r?\n/),
  };
}
