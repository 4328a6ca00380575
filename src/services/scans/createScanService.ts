import { toAttachmentName } from '@/domain/scanning/attachmentName';
import type { StagedPdf } from '@/domain/scanning/types';
import { createFileExchange, FILE_TYPES, type FileExchangeDependencies } from '@/services/files/fileExchange';
import { createTemporaryPath } from '@/services/files/temporaryFiles';

import { inspectPdf } from './pdfInspection';
import { createScanDraft, type ScanDraft, type ScanDraftDependencies } from './scanDraft';

/** Produces staged PDFs, from the camera or from an existing file. */
export interface ScanService {
  createDraft(): ScanDraft;
  /** Resolves with null when the user cancels. Throws `PdfError` for a file that cannot be attached. */
  pickPdf(): Promise<StagedPdf | null>;
  /** Does nothing once the PDF has been attached. */
  discardPdf(pdf: Pick<StagedPdf, 'path'>): Promise<void>;
}

export function createScanService(dependencies: ScanDraftDependencies & FileExchangeDependencies): ScanService {
  const { platform } = dependencies;
  const fileExchange = createFileExchange(dependencies);

  async function pickPdf(): Promise<StagedPdf | null> {
    const file = await fileExchange.pickFile([FILE_TYPES.pdf.mimeType]);
    if (!file) return null;
    try {
      const measures = await inspectPdf(platform.files, file.path);
      const path = createTemporaryPath(platform, '.pdf');
      await platform.files.move(file.path, path);
      return { path, name: toAttachmentName(file.name), ...measures };
    } finally {
      await platform.files.delete(file.path);
    }
  }

  return {
    createDraft: () => createScanDraft(dependencies),
    pickPdf,
    discardPdf: (pdf) => platform.files.delete(pdf.path),
  };
}
