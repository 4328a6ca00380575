import { MAX_ATTACHMENTS_PER_ITEM, MAX_PDF_PAGE_COUNT, MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import type { PdfProblem } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';

import type { Localizer } from './localizer';

/** Keeps a size just over the limit from being rounded to the limit itself. */
const SMALLEST_DISPLAYED_OVERSIZE_BYTES = MAX_PDF_SIZE_BYTES + 100 * 1024;

/** Returns "6 pages · 1.8 MB". */
export function describePdf({ t, formatFileSize }: Localizer, pdf: Pick<StagedPdf, 'pageCount' | 'sizeBytes'>): string {
  const pageText =
    pdf.pageCount === null
      ? t('scanner.attachments.protected')
      : t('scanner.attachments.pageCount', { count: pdf.pageCount });
  return `${pageText} · ${formatFileSize(pdf.sizeBytes)}`;
}

export function describePdfProblem({ t, formatFileSize }: Localizer, problem: PdfProblem): string {
  switch (problem.code) {
    case 'tooManyPages':
      return t('scanner.errors.tooManyPages', { pageCount: problem.pageCount, max: MAX_PDF_PAGE_COUNT });
    case 'tooLarge':
      return t('scanner.errors.tooLarge', {
        size: formatFileSize(Math.max(problem.sizeBytes, SMALLEST_DISPLAYED_OVERSIZE_BYTES)),
        limit: formatFileSize(MAX_PDF_SIZE_BYTES),
      });
    case 'tooManyAttachments':
      return t('scanner.errors.tooManyAttachments', { max: MAX_ATTACHMENTS_PER_ITEM });
    default:
      return t(`scanner.errors.${problem.code}`);
  }
}

/** Explains the server's error code for a refused upload. */
export function describeUploadFailure(localizer: Localizer, failureCode: string | null): string {
  if (failureCode === 'attachment_limit_reached') return describePdfProblem(localizer, { code: 'tooManyAttachments' });
  return localizer.t(failureCode === 'storage_quota_exceeded' ? 'scanner.errors.quota' : 'scanner.errors.refused');
}
