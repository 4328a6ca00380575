import { buf as calculateCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import { z } from 'zod/v3';

import { CHECKSUMS_PATH, MANIFEST_PATH } from '@/domain/export/archiveManifest';
import { parseArchiveManifest } from '@/domain/import/archiveItems';
import { ImportError } from '@/domain/import/errors';
import { type ByteSource, listZipEntries, readZipEntry, type ZipEntry } from '@/domain/import/files/zipReader';
import type { ImportEntry } from '@/domain/import/types';
import { MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import type { FilePath, Files } from '@/platform/files/types';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** Above what 10,000 items with long notes need, and below what a phone can parse. */
const MAX_ENTRY_SIZE_BYTES = 128 * 1024 * 1024;
/** Entries that mark Excel, OpenDocument and Numbers files, which are ZIPs too. */
const WORKBOOK_ENTRY_PATTERN = /^(xl\/|mimetype$|Index\/)/;

const checksumsSchema = z.record(z.number());
type Checksums = z.infer<typeof checksumsSchema>;
type ArchiveFiles = Pick<Files, 'getSize' | 'readChunk'>;

export interface ArchiveReader {
  entries: ImportEntry[];
  /** Reads one of the PDFs that `entries` name. Throws `ImportError` when its checksum is wrong. */
  readPdf(path: string): Promise<Uint8Array>;
}

export async function isZipFile(files: ArchiveFiles, path: FilePath): Promise<boolean> {
  return strFromU8(await files.readChunk(path, 0, ZIP_SIGNATURE.length), true) === ZIP_SIGNATURE;
}

function throwDamagedArchive(cause?: unknown): never {
  throw new ImportError('damagedFile', {}, { cause });
}

async function mapZipEntries(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const entries = await listZipEntries(source);
  // An archive that was unpacked and compressed again has a top directory, and on macOS decomposed letters.
  const manifestName = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_PATH)?.name ?? MANIFEST_PATH;
  const topDirectory = manifestName.slice(0, -MANIFEST_PATH.length);
  return new Map(entries.map((entry) => [entry.name.replace(topDirectory, '').normalize(), entry]));
}

/** An archive without the checksum entry is read unverified. */
async function readChecksums(source: ByteSource, entry: ZipEntry | undefined): Promise<Checksums> {
  return entry ? checksumsSchema.parse(JSON.parse(strFromU8(await readEntry(source, entry)))) : {};
}

async function readEntry(source: ByteSource, entry: ZipEntry, expectedCrc32?: number): Promise<Uint8Array> {
  const bytes = await readZipEntry(source, entry, MAX_ENTRY_SIZE_BYTES);
  // crc-32 returns a signed integer.
  const crc32 = calculateCrc32(bytes) >>> 0;
  if (expectedCrc32 !== undefined && crc32 !== expectedCrc32) {
    throw new Error(`crc32 of ${entry.name} must be ${expectedCrc32}, got ${crc32}`);
  }
  return bytes;
}

async function readManifest(source: ByteSource, entry: ZipEntry, checksums: Checksums): Promise<unknown> {
  return JSON.parse(strFromU8(await readEntry(source, entry, checksums[MANIFEST_PATH])));
}

/** Validates the manifest and checks that each PDF is present. Throws `ImportError`. */
export async function openArchive(files: ArchiveFiles, path: FilePath): Promise<ArchiveReader> {
  const source: ByteSource = {
    sizeBytes: await files.getSize(path),
    read: (offset, length) => files.readChunk(path, offset, length),
  };
  const zipEntries = await mapZipEntries(source);
  const getZipEntry = (name: string): ZipEntry | undefined => zipEntries.get(name.normalize());
  const manifestEntry = getZipEntry(MANIFEST_PATH);
  if (!manifestEntry) {
    const isWorkbook = [...zipEntries.keys()].some((name) => WORKBOOK_ENTRY_PATTERN.test(name));
    throw new ImportError(isWorkbook ? 'unsupportedWorkbook' : 'unknownArchive');
  }

  const checksums = await readChecksums(source, getZipEntry(CHECKSUMS_PATH)).catch(throwDamagedArchive);
  const entries = parseArchiveManifest(await readManifest(source, manifestEntry, checksums).catch(throwDamagedArchive));
  for (const { rowNumber, fields, attachments } of entries) {
    const isComplete = attachments.every(
      (pdf) => getZipEntry(pdf.path)?.sizeBytes === pdf.sizeBytes && pdf.sizeBytes <= MAX_PDF_SIZE_BYTES,
    );
    if (!isComplete) throw new ImportError('damagedPdf', { rowNumber, name: fields.name });
  }

  return {
    entries,
    readPdf: async (pdfPath) =>
      readEntry(source, getZipEntry(pdfPath) ?? throwDamagedArchive(), checksums[pdfPath]).catch(throwDamagedArchive),
  };
}
