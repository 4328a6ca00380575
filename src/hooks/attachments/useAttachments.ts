import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { Attachment } from '@/services/attachments/types';

/** Rereads whenever the queue or an item changes. */
export function useAttachmentQuery<Data>(key: string, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  const { userId, items, attachments } = useUserServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    async function refreshAttachments(): Promise<void> {
      const queryKey = ['attachments', userId, key];
      // Invalidation alone would join a first read that began before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }
    items.events.on('*', refreshAttachments);
    attachments.events.on('changed', refreshAttachments);
    return () => {
      items.events.off('*', refreshAttachments);
      attachments.events.off('changed', refreshAttachments);
    };
  }, [attachments, items, key, queryClient, userId]);
  return useQuery({ queryKey: ['attachments', userId, key], queryFn, gcTime: 0 });
}

export function useAttachments(itemId: string): UseQueryResult<Attachment[]> {
  const { attachments } = useUserServices();
  return useAttachmentQuery(itemId, () => attachments.listAttachments(itemId));
}
