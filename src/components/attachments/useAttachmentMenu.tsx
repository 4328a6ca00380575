import { type ReactElement, useState } from 'react';

import { useDialogs, useSnackbar } from '@/components/design-system';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useAttachmentErrorMessage } from '@/hooks/attachments/useAttachmentErrorMessage';
import { describePdf, describeUploadFailure } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';

import { RenameAttachmentSheet } from './RenameAttachmentSheet';

interface AttachmentMenu {
  openMenu(attachment: Attachment): Promise<void>;
  shareAttachment(attachment: Attachment): Promise<void>;
  /** Render it once, anywhere. */
  renameSheet: ReactElement | null;
}

/** The actions of one PDF, which Item detail and the viewer both offer. Failures are shown in a snackbar. */
export function useAttachmentMenu(onDeleting?: () => void): AttachmentMenu {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dialogs = useDialogs();
  const showSnackbar = useSnackbar();
  const actions = useAttachmentActions();
  const getErrorMessage = useAttachmentErrorMessage();
  const [renamedAttachment, setRenamedAttachment] = useState<Attachment | null>(null);

  const showError = (error: unknown): void => showSnackbar({ message: getErrorMessage(error) });

  async function confirmDeletion(attachment: Attachment): Promise<void> {
    const isConfirmed = await dialogs.confirm({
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
    const action = await dialogs.choose({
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
    if (action === 'share') await actions.shareAttachment(attachment);
    if (action === 'rename') setRenamedAttachment(attachment);
    if (action === 'delete') await confirmDeletion(attachment);
  }

  return {
    openMenu: (attachment) => openMenu(attachment).catch(showError),
    shareAttachment: (attachment) => actions.shareAttachment(attachment).catch(showError),
    renameSheet: renamedAttachment && (
      <RenameAttachmentSheet attachment={renamedAttachment} onClosed={() => setRenamedAttachment(null)} />
    ),
  };
}
