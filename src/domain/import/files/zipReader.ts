import { buf as calculateCrc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { ImportError } from '../errors';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE_BYTES = 22;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;
const DIRECTORY_RECORD_SIZE_BYTES = 46;
const MAX_DIRECTORY_SIZE_BYTES = 64 * 1024 * 1024;
/** Above 10,000 items with 20 PDFs each. */
const MAX_ENTRY_COUNT = 250_000;
const LOCAL_HEADER_SIZE_BYTES = 30;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const STORED_METHOD = 0;
const STORED_CHUNK_SIZE_BYTES = 256 * 1024;
/** Deflate expands at most 1,032 times, so one step produces at most about 4 MB. */
const DEFLATED_CHUNK_SIZE_BYTES = 4 * 1024;

/** Real sheets and manifests shrink up to about 30 times, and PDFs hardly at all. */
const MAX_EXPANSION_RATIO = 100;
const UNCHECKED_SIZE_BYTES = 4 * 1024 * 1024;

/** Random access to a file, so that a ZIP of several gigabytes is never in memory. */
export interface ByteSource {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  /** The uncompressed size that the ZIP declares. Reading fails as soon as the data exceeds it. */
  sizeBytes: number;
  compressedSizeBytes: number;
  method: number;
  crc32: number;
  headerOffset: number;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { sizeBytes: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function isZip(firstBytes: Uint8Array): boolean {
  return strFromU8(firstBytes.subarray(0, 4), true) === 'PK\x03\x04';
}

/** Throws `ImportError` when `sizeBytes` of content is out of proportion to the ZIP that holds it. */
export function checkExpansion(sizeBytes: number, source: ByteSource): void {
  if (sizeBytes > UNCHECKED_SIZE_BYTES + MAX_EXPANSION_RATIO * source.sizeBytes)
    throw new ImportError('contentTooLarge');
}

function throwDamagedZip(cause: unknown): never {
  throw new ImportError('damagedFile', {}, { cause });
}

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > source.sizeBytes) {
    throwDamagedZip(new RangeError(`end offset must be at most ${source.sizeBytes}, got ${offset + length}`));
  }
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getBytes(view: DataView, offset = 0, length = view.byteLength): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).subarray(offset, offset + length);
}

async function readDirectory(source: ByteSource): Promise<DataView> {
  const tailSize = Math.min(source.sizeBytes, END_RECORD_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES);
  const tail = await readView(source, source.sizeBytes - tailSize, tailSize);
  let offset = tailSize - END_RECORD_SIZE_BYTES;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  if (offset < 0) throwDamagedZip(new Error('end of central directory record is missing'));
  const directorySize = tail.getUint32(offset + 12, true);
  if (directorySize > MAX_DIRECTORY_SIZE_BYTES) {
    throwDamagedZip(new RangeError(`directorySize must be at most ${MAX_DIRECTORY_SIZE_BYTES}, got ${directorySize}`));
  }
  return readView(source, tail.getUint32(offset + 16, true), directorySize);
}

/** Streaming writers, such as Java's for workbooks, put even small values in the ZIP64 field. */
function resolveZip64Values(directory: DataView, extraOffset: number, extraEnd: number, values: number[]): number[] {
  let offset = extraOffset;
  while (offset < extraEnd && directory.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + directory.getUint16(offset + 2, true);
  }
  offset += 4;
  return values.map((value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    offset += 8;
    return directory.getUint32(offset - 8, true) + directory.getUint32(offset - 4, true) * 2 ** 32;
  });
}

function parseDirectory(directory: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const getUint16 = (fieldOffset: number): number => directory.getUint16(offset + fieldOffset, true);
    const getUint32 = (fieldOffset: number): number => directory.getUint32(offset + fieldOffset, true);
    if (getUint32(0) !== DIRECTORY_RECORD_SIGNATURE) throw new Error(`no directory record at offset ${offset}`);
    if (entries.length === MAX_ENTRY_COUNT) throw new RangeError(`entry count must be at most ${MAX_ENTRY_COUNT}`);
    const nameOffset = offset + DIRECTORY_RECORD_SIZE_BYTES;
    const extraOffset = nameOffset + getUint16(28);
    const extraEnd = extraOffset + getUint16(30);
    const values = [getUint32(24), getUint32(20), getUint32(42)];
    const [sizeBytes = 0, compressedSizeBytes = 0, headerOffset = 0] = values.includes(ZIP64_PLACEHOLDER)
      ? resolveZip64Values(directory, extraOffset, extraEnd, values)
      : values;
    const name = strFromU8(getBytes(directory, nameOffset, getUint16(28)));
    entries.push({ name, sizeBytes, compressedSizeBytes, method: getUint16(10), crc32: getUint32(16), headerOffset });
    offset = extraEnd + getUint16(32);
  }
  return entries;
}

/**
 * Lists the central directory. fflate's own readers do not fit: `unzipSync` needs the whole file in memory, and `Unzip`
 * searches the data for the next header, which cuts short a PDF that contains those four bytes.
 */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await readDirectory(source);
  try {
    return parseDirectory(directory);
  } catch (cause) {
    return throwDamagedZip(cause);
  }
}

function createDecompressor({ method }: ZipEntry): (chunk: Uint8Array, isLast: boolean) => Uint8Array[] {
  if (method === STORED_METHOD) return (chunk) => [chunk];
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk, isLast) => {
    try {
      inflater.push(chunk, isLast);
    } catch (cause) {
      throwDamagedZip(cause);
    }
    return outputChunks.splice(0);
  };
}

/**
 * Passes an entry's content to `onChunk` piece by piece, until it resolves with `'stop'`. Rejects with `ImportError`
 * `damagedFile` when the size or CRC-32 differs from the directory's.
 */
export async function streamZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array, fraction: number) => Promise<'stop' | void>,
): Promise<void> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_SIZE_BYTES);
  const start = entry.headerOffset + LOCAL_HEADER_SIZE_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const chunkSize = entry.method === STORED_METHOD ? STORED_CHUNK_SIZE_BYTES : DEFLATED_CHUNK_SIZE_BYTES;
  const decompress = createDecompressor(entry);
  let sizeBytes = 0;
  let crc32 = 0;

  for (let offset = 0; offset < entry.compressedSizeBytes; offset += chunkSize) {
    const length = Math.min(chunkSize, entry.compressedSizeBytes - offset);
    const input = getBytes(await readView(source, start + offset, length));
    for (const chunk of decompress(input, offset + length === entry.compressedSizeBytes)) {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.sizeBytes) throwDamagedZip(new Error(`size must be ${entry.sizeBytes}, got more`));
      crc32 = calculateCrc32(chunk, crc32);
      if ((await onChunk(chunk, sizeBytes / entry.sizeBytes)) === 'stop') return;
    }
  }
  // crc-32 returns a signed integer.
  if (sizeBytes !== entry.sizeBytes || crc32 >>> 0 !== entry.crc32) {
    const expected = `${entry.sizeBytes} and ${entry.crc32}`;
    throwDamagedZip(new Error(`size and crc32 must be ${expected}, got ${sizeBytes} and ${crc32 >>> 0}`));
  }
}

/** Rejects with `ImportError` `contentTooLarge`, before decompressing, when the entry exceeds `maxSizeBytes`. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry, maxSizeBytes: number): Promise<Uint8Array> {
  if (entry.sizeBytes > maxSizeBytes) throw new ImportError('contentTooLarge');
  const bytes = new Uint8Array(entry.sizeBytes);
  let offset = 0;
  await streamZipEntry(source, entry, async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}
