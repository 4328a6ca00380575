import { useMemo } from 'react';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { Attachment, AttachmentService } from '@/services/attachments/types';
import { createFileExchange } from '@/services/files/fileExchange';

type ServiceActions = Pick<
  AttachmentService,
  'listAttachments' | 'renameAttachment' | 'deleteAttachment' | 'retryUpload'
>;

interface AttachmentActions extends ServiceActions {
  canCombineTextAndFile: boolean;
  /** Shares a copy with a readable name, downloading the PDF first if necessary. */
  shareAttachment(attachment: Attachment, text?: string): Promise<void>;
  shareText(text: string, subject: string): Promise<void>;
}

export function useAttachmentActions(): AttachmentActions {
  const { platform, appLock } = useAppServices();
  const { attachments } = useUserServices();
  return useMemo(() => {
    const { shareFile, shareText } = createFileExchange({ platform, appLock });
    return {
      ...attachments,
      get canCombineTextAndFile() {
        return platform.share.canCombineTextAndFile;
      },
      shareText,
      shareAttachment: (attachment, text) =>
        shareFile({
          name: attachment.name,
          extension: 'pdf',
          text,
          writeFile: async (path) => platform.files.copy(await attachments.getLocalPath(attachment), path),
        }),
    };
  }, [appLock, attachments, platform]);
}
