import type { Files } from '@/platform/files/types';
import type { TextRecognizer } from '@/platform/textRecognizer/types';

import { readPageText } from './pageImages';

export interface FakeTextRecognizer extends TextRecognizer {
  /** False imitates an Android phone that has not downloaded the recognition model. */
  isAvailable: boolean;
}

/** Reads the text that the fake camera stored in the image. */
export function createFakeTextRecognizer({ files }: { files: Files }): FakeTextRecognizer {
  const recognizer: FakeTextRecognizer = {
    isAvailable: true,
    async recognizeLines(imagePath) {
      if (!recognizer.isAvailable) throw new Error('Waiting for the text optional module to be downloaded');
      return readPageText(await files.readBytes(imagePath));
    },
    extractPdfLines: async (pdfPath) => (await import('./pdfText')).readPdfLines(await files.readBytes(pdfPath)),
  };
  return recognizer;
}
