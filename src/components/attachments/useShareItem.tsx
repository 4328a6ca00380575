import { useSheets, useSnackbar } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useAttachmentErrorMessage } from '@/hooks/attachments/useAttachmentErrorMessage';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { describeItemSummary } from '@/i18n/describeItemSummary';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';

import { AttachmentThumbnail } from './PdfThumbnail';
import { useAttachmentSharing } from './useAttachmentSharing';

/** Returns the Share action of an item. It asks what to share only when one sheet cannot carry everything. */
export function useShareItem(): (item: Item) => void {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const sheets = useSheets();
  const showSnackbar = useSnackbar();
  const actions = useAttachmentActions();
  const shareAttachment = useAttachmentSharing();
  const getErrorMessage = useAttachmentErrorMessage();

  async function chooseContent(attachments: Attachment[]): Promise<Attachment | 'summary' | undefined> {
    const [firstAttachment] = attachments;
    if (!firstAttachment) return 'summary';
    if (actions.canCombineTextAndFile && attachments.length === 1 && firstAttachment.isOnDevice) return firstAttachment;
    return sheets.choose<Attachment | 'summary'>({
      title: t('common.share'),
      options: [
        {
          value: 'summary',
          icon: 'text-short',
          tint: 'blue',
          title: t('scanner.share.summary'),
          subtitle: t('scanner.share.summaryOnly'),
        },
        ...attachments.map((attachment) => ({
          leading: <AttachmentThumbnail attachment={attachment} />,
          value: attachment,
          title: attachment.name,
          subtitle: [
            describePdf(localizer, attachment),
            actions.canCombineTextAndFile && t('scanner.share.withSummary'),
          ]
            .filter(Boolean)
            .join('\n'),
        })),
      ],
    });
  }

  async function shareItem(item: Item): Promise<void> {
    const summary = describeItemSummary(localizer, item, today);
    const content = await chooseContent(await actions.listAttachments(item.id));
    if (content === 'summary') await actions.shareText(summary, item.name);
    else if (content) await shareAttachment(content, summary);
  }

  return useAction(shareItem, ({ error }) => showSnackbar({ message: getErrorMessage(error) })).run;
}
