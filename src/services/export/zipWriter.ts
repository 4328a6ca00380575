import { Zip, ZipPassThrough } from 'fflate';

import type { FilePath, Files } from '@/platform/files/types';

/** The checksum runs on the JavaScript thread, so a chunk is small enough to leave time for drawing. */
const CHUNK_SIZE_BYTES = 256 * 1024;
const TEXT_CHUNK_LENGTH = 128 * 1024;
/** Offsets have 32 bits without the ZIP64 extension, which fflate does not write. */
const MAX_ZIP_SIZE_BYTES = 2 ** 32 - 1;

export interface ZipWriter {
  /** Takes `parts` as it needs them, so that the whole text is never in memory. */
  addText(name: string, parts: Iterator<string>): Promise<void>;
  /** Copies the file one chunk at a time, and returns its size. */
  addFile(name: string, source: FilePath): Promise<number>;
  close(): Promise<void>;
}

function takeTextChunk(parts: Iterator<string>): Uint8Array {
  let text = '';
  while (text.length < TEXT_CHUNK_LENGTH) {
    const { done, value } = parts.next();
    if (done) break;
    text += value;
  }
  return new TextEncoder().encode(text);
}

/** Streams a ZIP to `destination`, awaiting `onChunk` after each write. Entries are not compressed, as PDFs already are. */
export function createZipWriter(
  files: Pick<Files, 'append' | 'readChunk'>,
  destination: FilePath,
  onChunk: () => Promise<void>,
): ZipWriter {
  const outputChunks: Uint8Array[] = [];
  let zipSizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function flushOutput(): Promise<void> {
    for (const chunk of outputChunks.splice(0)) {
      zipSizeBytes += chunk.length;
      if (zipSizeBytes > MAX_ZIP_SIZE_BYTES) {
        throw new RangeError(`zipSizeBytes must be at most ${MAX_ZIP_SIZE_BYTES}, got ${zipSizeBytes}`);
      }
      await files.append(destination, chunk);
    }
    await onChunk();
  }

  async function addEntry(name: string, readChunk: (offset: number) => Promise<Uint8Array>): Promise<number> {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    let sizeBytes = 0;
    let chunk: Uint8Array;
    do {
      chunk = await readChunk(sizeBytes);
      sizeBytes += chunk.length;
      entry.push(chunk, chunk.length === 0);
      await flushOutput();
    } while (chunk.length > 0);
    return sizeBytes;
  }

  return {
    async addText(name, parts) {
      await addEntry(name, async () => takeTextChunk(parts));
    },
    addFile: (name, source) => addEntry(name, (offset) => files.readChunk(source, offset, CHUNK_SIZE_BYTES)),
    async close() {
      zip.end();
      await flushOutput();
    },
  };
}
