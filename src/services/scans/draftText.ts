import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';

type TextPlatform = Pick<Platform, 'textRecognizer' | 'logger'>;

/** Returns null when recognition fails, as it does on an Android phone that has not downloaded its model yet. */
export function recognizePage({ textRecognizer, logger }: TextPlatform, path: FilePath): Promise<string[] | null> {
  return textRecognizer.recognizeLines(path).catch((error: unknown) => {
    logger.logError('scan.recognition_failed', error);
    return null;
  });
}

/** Returns no lines for a PDF that needs a password. The PDF is attached all the same. */
export function extractPdfText({ textRecognizer, logger }: TextPlatform, path: FilePath): Promise<string[]> {
  return textRecognizer.extractPdfLines(path).catch((error: unknown) => {
    logger.logError('scan.pdf_text_failed', error);
    return [];
  });
}
