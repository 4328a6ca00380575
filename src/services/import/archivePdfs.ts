import type { Archive } from '@/domain/import/archive';
import { ImportError } from '@/domain/import/errors';
import type { ImportEntry } from '@/domain/import/types';
import { PdfError } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';
import type { Platform } from '@/platform/types';

/** Writes an entry's PDFs into `directory` and checks each. Rejects with `ImportError` `damagedPdf`. */
export async function extractPdfs(
  { files, ids }: Pick<Platform, 'files' | 'ids'>,
  archive: Archive,
  entry: ImportEntry,
  directory: StagedPdf['path'],
): Promise<StagedPdf[]> {
  const pdfs: StagedPdf[] = [];
  for (const { path: entryPath, name } of entry.attachments) {
    const { inspectPdf } = await import('@/services/scans/pdfInspection');
    const path = `${directory}/${ids.createId()}.pdf` as const;
    try {
      await files.write(path, await archive.readPdf(entryPath));
      pdfs.push({ path, name, ...(await inspectPdf(files, path)) });
    } catch (cause) {
      if (!(cause instanceof PdfError || cause instanceof ImportError)) throw cause;
      throw new ImportError('damagedPdf', { rowNumber: entry.rowNumber, name: entry.fields.name }, { cause });
    }
  }
  return pdfs;
}
