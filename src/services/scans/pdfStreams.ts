// pdf-lib finds the end of a stream whose /Length is indirect by a loop over its bytes, which takes 1.5 s per MB without
// a JIT. This pass finds the ends with the engine's native search and writes them into the file before pdf-lib sees it.
import { strFromU8, strToU8 } from 'fflate';

import { PdfError } from '@/domain/scanning/PdfError';

const STREAM_KEYWORD = strToU8('stream');
const END_STREAM_KEYWORD = strToU8('endstream');
const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
/** A stream's dictionary is searched within this many bytes before its data. */
const DICTIONARY_SEARCH_LENGTH = 512;
const END_KEYWORD_SEARCH_LENGTH = 16;
const DIRECT_LENGTH_PATTERN = /\/Length\s+(\d+)\s*[/>]/;

const SAMPLE_INTERVAL = 65_536;
const SAMPLE_LENGTH = 256;
const BINARY_CHARACTER_PATTERN = /[^\t\n\r -~]/g;

/** Searches by the keyword's last byte, which is the rarest of these keywords' bytes in text. */
function findKeyword(bytes: Uint8Array, keyword: Uint8Array, fromIndex: number): number {
  const lastOffset = keyword.length - 1;
  const lastByte = keyword[lastOffset] as number;
  for (
    let index = bytes.indexOf(lastByte, fromIndex + lastOffset);
    index !== -1;
    index = bytes.indexOf(lastByte, index + 1)
  ) {
    const startIndex = index - lastOffset;
    if (bytes[startIndex] === keyword[0] && keyword.every((byte, offset) => bytes[startIndex + offset] === byte)) {
      return startIndex;
    }
  }
  return -1;
}

function decodeRange(bytes: Uint8Array, startIndex: number, endIndex: number): string {
  return strFromU8(bytes.subarray(startIndex, endIndex), true);
}

/** The objects between streams are text. pdf-lib would skip a long run of zeros or noise there byte by byte. */
function checkObjectText(objectBytes: Uint8Array): Uint8Array {
  for (let index = SAMPLE_INTERVAL; index + SAMPLE_LENGTH <= objectBytes.length; index += SAMPLE_INTERVAL) {
    const isBinary = [index - SAMPLE_INTERVAL / 2, index].every((sampleIndex) => {
      const sample = decodeRange(objectBytes, sampleIndex, sampleIndex + SAMPLE_LENGTH);
      return sample.replace(BINARY_CHARACTER_PATTERN, '').length < SAMPLE_LENGTH * 0.6;
    });
    if (isBinary) throw new PdfError({ code: 'damaged' });
  }
  return objectBytes;
}

function findDataEnd(bytes: Uint8Array, dataIndex: number, dictionary: string): number {
  const directEndIndex = dataIndex + Number(DIRECT_LENGTH_PATTERN.exec(dictionary)?.[1] ?? Infinity);
  if (/^\s*endstream/.test(decodeRange(bytes, directEndIndex, directEndIndex + END_KEYWORD_SEARCH_LENGTH))) {
    return directEndIndex;
  }
  const keywordIndex = findKeyword(bytes, END_STREAM_KEYWORD, dataIndex);
  if (keywordIndex === -1) throw new PdfError({ code: 'damaged' });
  const previousByte = bytes[keywordIndex - 1];
  const hasLineEnd = keywordIndex > dataIndex && (previousByte === LINE_FEED || previousByte === CARRIAGE_RETURN);
  return hasLineEnd ? keywordIndex - 1 : keywordIndex;
}

function concatenateParts(parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/**
 * Returns the PDF with a direct /Length on each stream. A stream is emptied unless `keepsData` accepts the end of its
 * dictionary. The offsets of the cross-reference table become wrong, which is harmless because pdf-lib ignores them.
 */
export function resolveStreamLengths(bytes: Uint8Array, keepsData: (dictionary: string) => boolean): Uint8Array {
  const parts: Uint8Array[] = [];
  let copiedLength = 0;
  let keywordIndex = findKeyword(bytes, STREAM_KEYWORD, 0);
  while (keywordIndex !== -1) {
    let nextIndex = keywordIndex + STREAM_KEYWORD.length;
    const prefix = decodeRange(bytes, Math.max(copiedLength, keywordIndex - DICTIONARY_SEARCH_LENGTH), keywordIndex);
    const dictionaryEnd = />>\s*$/.exec(prefix)?.[0];
    if (dictionaryEnd) {
      const dictionary = prefix.slice(prefix.lastIndexOf(' obj') + 1);
      const dataIndex =
        nextIndex + (/^ ?\r?\n|^\r/.exec(decodeRange(bytes, nextIndex, nextIndex + 3))?.[0].length ?? 0);
      const dataEndIndex = findDataEnd(bytes, dataIndex, dictionary);
      const data = bytes.subarray(dataIndex, keepsData(dictionary) ? dataEndIndex : dataIndex);
      // Of two entries with one key, pdf-lib keeps the last.
      const header = strToU8(` /Length ${data.length}>>\nstream\n`);
      parts.push(checkObjectText(bytes.subarray(copiedLength, keywordIndex - dictionaryEnd.length)), header, data);
      copiedLength = nextIndex = dataEndIndex;
    }
    keywordIndex = findKeyword(bytes, STREAM_KEYWORD, nextIndex);
  }
  return concatenateParts([...parts, checkObjectText(bytes.subarray(copiedLength))]);
}
