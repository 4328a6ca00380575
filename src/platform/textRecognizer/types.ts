import type { FilePath } from '@/platform/files/types';

/** Reads text on the device. */
export interface TextRecognizer {
  /** Recognizes Latin script. On Android it rejects until Play services has downloaded the model. */
  recognizeLines(imagePath: FilePath): Promise<string[]>;
  /** Returns a PDF's own text in any script, and none for pages that are images. Rejects if it needs a password. */
  extractPdfLines(pdfPath: FilePath): Promise<string[]>;
}
