import type { ReadingContext } from '@/domain/scanning/reading/types';
import type { StagedPdf } from '@/domain/scanning/types';
import type { PickedFile } from '@/platform/filePicker/types';
import type { Platform } from '@/platform/types';
import { createTemporaryPath } from '@/services/files/temporaryFiles';

import { detectFileFormat } from './fileFormat';
import { createScanDraft, type ScanDraft, type ScanDraftDependencies } from './scanDraft';

export interface SharedFiles {
  /** One entry per paper: a PDF, or all images as its pages. */
  papers: PickedFile[][];
  /** Spreadsheets, statements and whatever else the import has to judge. */
  dataFiles: PickedFile[];
}

/** Produces staged PDFs, from the camera, from photos or from an existing file. */
export interface ScanService {
  createDraft(context: ReadingContext): ScanDraft;
  /** Takes the files that another app has shared. The caller deletes them. */
  receiveSharedFiles(): Promise<SharedFiles>;
  /** Does nothing once the PDF has been attached. */
  discardPdf(pdf: Pick<StagedPdf, 'path'>): Promise<void>;
}

type Dependencies = ScanDraftDependencies & { platform: Pick<Platform, 'incomingShare'> };

export function createScanService(dependencies: Dependencies): ScanService {
  const { platform } = dependencies;

  async function receiveSharedFiles(): Promise<SharedFiles> {
    const sharedFiles = await platform.incomingShare.takeFiles(() => createTemporaryPath(platform));
    const formats = await Promise.all(sharedFiles.map(({ path }) => detectFileFormat(platform.files, path)));
    const selectFiles = (format: (typeof formats)[number]): PickedFile[] =>
      sharedFiles.filter((_file, index) => formats[index] === format);
    const papers = [...selectFiles('pdf').map((file) => [file]), selectFiles('image')];
    return { papers: papers.filter((paper) => paper.length > 0), dataFiles: selectFiles('other') };
  }

  return {
    createDraft: (context) => createScanDraft(dependencies, context),
    receiveSharedFiles,
    discardPdf: (pdf) => platform.files.delete(pdf.path),
  };
}
