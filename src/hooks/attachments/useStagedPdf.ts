import { useEffect } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { StagedPdf } from '@/domain/scanning/types';

/** Owns a staged PDF: it is deleted when it is replaced or the caller unmounts, unless it was attached first. */
export function useStagedPdf(pdf: StagedPdf | undefined): { attachToItem(itemId: string): Promise<void> } {
  const { attachments, scans } = useUserServices();
  const path = pdf?.path;

  useEffect(() => {
    return path && (() => void scans.discardPdf({ path }));
  }, [path, scans]);

  return {
    async attachToItem(itemId) {
      if (pdf) await attachments.addAttachment(itemId, pdf);
    },
  };
}
