import { TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportError } from '../errors';
import type { ProgressCallback } from './progress';
import { type EncodingPreview, TEXT_ENCODINGS, type TextEncoding } from './textEncodings';

const CHUNK_SIZE_BYTES = 128 * 1024;
const PREVIEW_SIZE_BYTES = 256 * 1024;
const MAX_SAMPLE_WORD_COUNT = 6;
const MAX_SAMPLE_LENGTH = 60;
/** Control characters come from binary files and wrong encodings, and the server cannot store NUL. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x80-\x9f\ufffd]/;

/** Rejects with `ImportError` `wrongEncoding` when `bytes` are not text in `encoding`. */
export async function decodeText(
  bytes: Uint8Array,
  encoding: TextEncoding,
  onProgress?: ProgressCallback,
): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const end = Math.min(offset + CHUNK_SIZE_BYTES, bytes.length);
    try {
      parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    } catch (cause) {
      throw new ImportError('wrongEncoding', {}, { cause });
    }
    if (parts.at(-1)?.includes('\0')) throw new ImportError('wrongEncoding');
    await onProgress?.(end / bytes.length);
  }
  return parts.join('');
}

function buildSample(text: string): string {
  const words = text.split(/[\s,;|"]+/);
  const nonAsciiWords = words.filter((word) => /[^ -~]/.test(word));
  const sampleWords = [...new Set(nonAsciiWords.length > 0 ? nonAsciiWords : words)];
  return sampleWords.slice(0, MAX_SAMPLE_WORD_COUNT).join(' ').slice(0, MAX_SAMPLE_LENGTH);
}

/** Lists how the file reads in each encoding that gives lines of text, for the user to choose from. */
export function listEncodingPreviews(bytes: Uint8Array): EncodingPreview[] {
  const lineStart = bytes.lastIndexOf(
    0x0a,
    bytes.findIndex((byte) => byte === 0 || byte > 0x7f),
  );
  // UTF-16 has a zero byte in its first line, so its preview starts at offset 0 and stays aligned.
  const previewBytes = bytes.subarray(lineStart + 1, lineStart + 1 + PREVIEW_SIZE_BYTES);
  const previews = TEXT_ENCODINGS.flatMap((encoding) => {
    const text = new TextDecoder(encoding).decode(previewBytes, { stream: true });
    const isText = encoding !== 'utf-8' && !CONTROL_CHARACTER_PATTERN.test(text) && /[\d\n]/.test(text);
    return isText ? [{ encoding, sample: buildSample(text), text }] : [];
  });
  return previews
    .filter(({ text }, index) => previews.findIndex((preview) => preview.text === text) === index)
    .map(({ encoding, sample }) => ({ encoding, sample }));
}
