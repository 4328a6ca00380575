import { TextDecoder } from '@exodus/bytes/encoding.js';

import { MANIFEST_PATH } from '@/domain/export/archiveManifest';
import { MAX_FAMILY_MEMBER_COUNT, MAX_OWNED_ITEM_COUNT, MAX_PDF_SIZE_BYTES } from '@/domain/limits';

import { type ArchiveHeader, parseArchivedItem, parseArchiveHeader } from './archiveItems';
import { ImportError } from './errors';
import { createManifestSplitter } from './files/manifestSplitter';
import type { ProgressCallback } from './files/progress';
import {
  type ByteSource,
  checkExpansion,
  listZipEntries,
  readZipEntry,
  streamZipEntry,
  type ZipEntry,
} from './files/zipReader';
import type { ImportEntry } from './types';

/** An export holds the items that the other members share too. */
const MAX_ITEM_COUNT = MAX_OWNED_ITEM_COUNT * (MAX_FAMILY_MEMBER_COUNT + 1);
/** Migration derives charges from a few bytes of history, so their number is bounded by the file's size too. */
const UNCHECKED_CHARGE_COUNT = 100_000;
/** Lets a caller yield between the items of one decompressed chunk. */
const TEXT_SLICE_SIZE_BYTES = 32 * 1024;

export interface Archive {
  entries: ImportEntry[];
  /** Unvalidated; undefined in version 1. */
  settings: unknown;
  /** Reads one of the PDFs that `entries` name. Rejects with `ImportError` when it is damaged. */
  readPdf(path: string): Promise<Uint8Array>;
}

async function readManifest(
  source: ByteSource,
  manifestEntry: ZipEntry,
  onProgress?: ProgressCallback,
): Promise<Omit<Archive, 'readPdf'>> {
  checkExpansion(manifestEntry.sizeBytes, source);
  const entries: ImportEntry[] = [];
  let header: ArchiveHeader | undefined;
  let chargeCount = 0;
  const splitter = createManifestSplitter({
    onHeader: (json) => void (header = parseArchiveHeader(json)),
    onItem(json) {
      const entry = parseArchivedItem(json, entries.length + 1, header?.version ?? 0);
      chargeCount += Object.keys(entry.fields.charges).length;
      if (entries.push(entry) > MAX_ITEM_COUNT || chargeCount > UNCHECKED_CHARGE_COUNT + source.sizeBytes) {
        throw new ImportError('contentTooLarge');
      }
    },
  });

  const decoder = new TextDecoder();
  await streamZipEntry(source, manifestEntry, async (chunk, fraction) => {
    for (let offset = 0; offset < chunk.length; offset += TEXT_SLICE_SIZE_BYTES) {
      splitter.write(decoder.decode(chunk.subarray(offset, offset + TEXT_SLICE_SIZE_BYTES), { stream: true }));
      await onProgress?.(fraction);
    }
  });
  splitter.end();
  if (entries.length === 0) throw new ImportError('noRows');
  return { entries, settings: header?.settings };
}

/** Each PDF must be present and have data of its own, or a small file could fill the phone with copies. */
function checkPdfs(
  source: ByteSource,
  entries: ImportEntry[],
  findEntry: (path: string) => ZipEntry | undefined,
): void {
  const usedOffsets = new Set<number>();
  let compressedSizeBytes = 0;
  let sizeBytes = 0;
  for (const { rowNumber, fields, attachments } of entries) {
    for (const pdf of attachments) {
      const entry = findEntry(pdf.path);
      if (entry?.sizeBytes !== pdf.sizeBytes || usedOffsets.has(entry.headerOffset)) {
        throw new ImportError('damagedPdf', { rowNumber, name: fields.name });
      }
      usedOffsets.add(entry.headerOffset);
      compressedSizeBytes += entry.compressedSizeBytes;
      sizeBytes += entry.sizeBytes;
    }
  }
  if (compressedSizeBytes > source.sizeBytes) throw new ImportError('damagedFile');
  checkExpansion(sizeBytes, source);
}

/** Validates the manifest and the list of PDFs. Resolves with null for a ZIP without a manifest. */
export async function openArchive(source: ByteSource, onProgress?: ProgressCallback): Promise<Archive | null> {
  const zipEntries = await listZipEntries(source);
  // An archive that was unpacked and compressed again has a top directory, and on macOS decomposed letters.
  const manifestEntry = zipEntries.find(({ name }) => name.split('/').at(-1) === MANIFEST_PATH);
  if (!manifestEntry) return null;
  const topDirectory = manifestEntry.name.slice(0, -MANIFEST_PATH.length);
  const entriesByName = new Map(zipEntries.map((entry) => [entry.name.normalize(), entry]));
  const findEntry = (path: string): ZipEntry | undefined => entriesByName.get(`${topDirectory}${path}`.normalize());

  const manifest = await readManifest(source, manifestEntry, onProgress);
  checkPdfs(source, manifest.entries, findEntry);
  return {
    ...manifest,
    async readPdf(path) {
      const entry = findEntry(path);
      if (!entry) throw new ImportError('damagedFile');
      return readZipEntry(source, entry, MAX_PDF_SIZE_BYTES);
    },
  };
}
