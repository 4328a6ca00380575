import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { Attachment } from '@/services/attachments/types';

/** Provides the URI of a PDF, which is downloaded if necessary. */
export function useAttachmentUri(
  { itemId, key }: Pick<Attachment, 'itemId' | 'key'>,
  enabled = true,
): UseQueryResult<string> {
  const { platform } = useAppServices();
  const { userId, attachments } = useUserServices();
  return useQuery({
    queryKey: ['attachmentUri', userId, key],
    queryFn: async () => platform.files.getUri(await attachments.getLocalPath({ itemId, key })),
    enabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}
