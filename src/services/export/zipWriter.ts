import { Zip, ZipPassThrough } from 'fflate';

import type { FilePath, Files } from '@/platform/files/types';

/** The checksum runs on the JavaScript thread, so a chunk is small enough to leave time for drawing. */
const CHUNK_SIZE_BYTES = 256 * 1024;

export interface ZipWriter {
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Copies the file one chunk at a time, and returns its size. */
  addFile(name: string, source: FilePath): Promise<number>;
  /** The unsigned CRC-32 of each entry so far, by name. */
  getChecksums(): Record<string, number>;
  close(): Promise<void>;
}

/** Streams a ZIP to `destination`. Entries are not compressed, because PDFs already are. */
export function createZipWriter(files: Pick<Files, 'append' | 'readChunk'>, destination: FilePath): ZipWriter {
  const outputChunks: Uint8Array[] = [];
  const checksums: Record<string, number> = {};
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function flushOutput(): Promise<void> {
    for (const chunk of outputChunks.splice(0)) await files.append(destination, chunk);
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
    checksums[name] = entry.crc >>> 0;
    return sizeBytes;
  }

  return {
    async addBytes(name, bytes) {
      await addEntry(name, async (offset) => bytes.slice(offset, offset + CHUNK_SIZE_BYTES));
    },
    addFile: (name, source) => addEntry(name, (offset) => files.readChunk(source, offset, CHUNK_SIZE_BYTES)),
    getChecksums: () => ({ ...checksums }),
    async close() {
      zip.end();
      await flushOutput();
    },
  };
}
