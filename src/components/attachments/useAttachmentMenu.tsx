import { useSheets, useSnackbar } from '@/components/design-system';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useAttachmentErrorMessage } from '@/hooks/attachments/useAttachmentErrorMessage';
import { useAction } from '@/hooks/useAction';
import { describePdf, describeUploadFailure } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';

import { RenameAttachmentSheet } from './RenameAttachmentSheet';
import { useAttachmentSharing } from './useAttachmentSharing';

interface AttachmentMenu {
  openMenu(attachment: Attachment): void;
  shareAttachment(attachment: Attachment): void;
}

/** The actions of one PDF, which Item detail and the viewer both offer. Failures are shown in a snackbar. */
export function useAttachmentMenu(onDeleting?: () => void): AttachmentMenu {
  const localizer = useLocalizer();
  const { t } = localizer;
  const sheets = useSheets();
  const showSnackbar = useSnackbar();
  const actions = useAttachmentActions();
  const shareAttachment = useAttachmentSharing();
  const getErrorMessage = useAttachmentErrorMessage();

  const showError = ({ error }: { error: Error }): void => showSnackbar({ message: getErrorMessage(error) });

  async function confirmDeletion(attachment: Attachment): Promise<void> {
    const isConfirmed = await sheets.confirm({
      title: t('scanner.attachments.deleteTitle'),
      message: t('scanner.attachments.deleteMessage', { name: attachment.name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onDeleting?.();
    await actions.deleteAttachment(attachment);
    showSnackbar({ message: t('scanner.attachments.deleted') });
  }

  async function openMenu(attachment: Attachment): Promise<void> {
    const hasFailed = attachment.status === 'failed';
    const action = await sheets.choose({
      title: attachment.name,
      message: hasFailed
        ? describeUploadFailure(localizer, attachment.failureCode)
        : describePdf(localizer, attachment),
      options: [
        ...(hasFailed ? [{ value: 'retry', icon: 'cloud-upload-outline', title: t('common.retry') } as const] : []),
        { value: 'share', icon: 'share-variant-outline', title: t('common.share') },
        { value: 'rename', icon: 'pencil-outline', title: t('scanner.attachments.rename') },
        { value: 'delete', icon: 'trash-can-outline', title: t('common.delete'), destructive: true },
      ],
    });
    if (action === 'retry') await actions.retryUpload(attachment);
    if (action === 'share') await shareAttachment(attachment);
    if (action === 'rename')
      await sheets.openSheet((close) => <RenameAttachmentSheet attachment={attachment} close={close} />);
    if (action === 'delete') await confirmDeletion(attachment);
  }

  return {
    openMenu: useAction(openMenu, showError).run,
    shareAttachment: useAction((attachment: Attachment) => shareAttachment(attachment), showError).run,
  };
}
