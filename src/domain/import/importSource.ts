// Tells what a file is by its content. It brings the ZIP, XML and encoding libraries, so load it with `import()`.
import { PAYMENT_COLUMNS } from '@/domain/export/csvText';
import { MAX_IMPORT_SIZE_BYTES } from '@/domain/limits';
import { isStatementMarkup, isStatementTable } from '@/domain/statements/recognition';

import { type Archive, openArchive } from './archive';
import { ImportError } from './errors';
import { type FileContent, type FileContentOptions, readFileContent } from './files/fileContent';
import { scaleProgress } from './files/progress';
import { listEncodingPreviews } from './files/textDecoding';
import type { EncodingPreview } from './files/textEncodings';
import { type ByteSource, isZip } from './files/zipReader';
import { isAppExport, listImportTables, type NamedTable } from './importTable';

/** Enough to recognize a statement, which its own reader then reads whole. */
const PREVIEW_ROW_COUNT = 200;

export type SourceContent =
  | ({ type: 'table' } & NamedTable)
  | { type: 'archive'; archive: Archive }
  | { type: 'statement' }
  | { type: 'unknownEncoding'; previews: EncodingPreview[] };

type Options = Omit<FileContentOptions, 'previewRowCount'>;

function isStatement(content: FileContent): boolean {
  if (content.type !== 'table') return false;
  const rows = content.rows.slice(0, PREVIEW_ROW_COUNT).map(({ cells }) => cells);
  if (PAYMENT_COLUMNS.every((column) => rows[0]?.includes(column))) throw new ImportError('paymentsExport');
  return !isAppExport(rows[0] ?? []) && isStatementTable(rows);
}

async function readTables(bytes: Uint8Array, { encoding, onProgress }: Options): Promise<SourceContent[]> {
  const preview = await readFileContent(bytes, {
    encoding,
    previewRowCount: PREVIEW_ROW_COUNT,
    onProgress: scaleProgress(onProgress, 0, 0.4),
  });
  if (isStatement(preview)) return [{ type: 'statement' }];
  const content =
    preview.type === 'table' && preview.rows.length >= PREVIEW_ROW_COUNT
      ? await readFileContent(bytes, { encoding, onProgress: scaleProgress(onProgress, 0.4, 1) })
      : preview;
  return listImportTables(content).map((table) => ({ type: 'table', ...table }));
}

/** Lists what can be imported from a file: one entry, or one per sheet of a workbook. Rejects with `ImportError`. */
export async function readSourceContents(source: ByteSource, options: Options = {}): Promise<SourceContent[]> {
  const archive = isZip(await source.read(0, 4)) ? await openArchive(source, options.onProgress) : null;
  if (archive) return [{ type: 'archive', archive }];
  if (source.sizeBytes > MAX_IMPORT_SIZE_BYTES) throw new ImportError('fileTooLarge');

  const bytes = await source.read(0, source.sizeBytes);
  if (isStatementMarkup(bytes)) return [{ type: 'statement' }];
  try {
    return await readTables(bytes, options);
  } catch (error) {
    const needsEncoding = error instanceof ImportError && error.code === 'wrongEncoding' && !options.encoding;
    const previews = needsEncoding ? listEncodingPreviews(bytes) : [];
    if (previews.length === 0) throw error;
    return [{ type: 'unknownEncoding', previews }];
  }
}
