import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { PdfView } from '@/platform/pdfView/types';

/** Provides the URI of a PDF, which is downloaded if necessary, and the platform's view for it. */
export function usePdfDocument(itemId: string, key: string): { uriQuery: UseQueryResult<string>; pdfView: PdfView } {
  const { platform } = useAppServices();
  const { userId, attachments } = useUserServices();
  const uriQuery = useQuery({
    queryKey: ['attachmentUri', userId, key],
    queryFn: async () => platform.files.getUri(await attachments.getLocalPath({ itemId, key })),
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { uriQuery, pdfView: platform.pdfView };
}
