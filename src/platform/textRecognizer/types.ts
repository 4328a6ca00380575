import type { FilePath } from '@/platform/files/types';

/** On-device recognition of Latin script. */
export interface TextRecognizer {
  recognizeLines(imagePath: FilePath): Promise<string[]>;
}
