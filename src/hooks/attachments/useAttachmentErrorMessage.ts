import { hasApiErrorCode } from '@/api/ApiError';
import { PdfError } from '@/domain/scanning/PdfError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { describePdfProblem } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Extends `useErrorMessage` with what can go wrong with a PDF. */
export function useAttachmentErrorMessage(): (error: unknown) => string {
  const localizer = useLocalizer();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (error instanceof PdfError) return describePdfProblem(localizer, error.problem);
    if (hasApiErrorCode(error, 'offline')) return localizer.t('scanner.errors.notDownloaded');
    if (hasApiErrorCode(error, 'attachment_not_found')) return localizer.t('scanner.errors.notFound');
    return getErrorMessage(error);
  };
}
