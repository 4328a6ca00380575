import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard, ListRow, LoadErrorState, LoadingState, Section } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useLocalizer } from '@/i18n/useLocalizer';

import { AttachmentRow } from './AttachmentRow';
import { useAttachmentMenu } from './useAttachmentMenu';

export function AttachmentsSection({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { data: attachments, isPending, refetch } = useAttachments(item.id);
  const { openMenu } = useAttachmentMenu();
  const openScanner = (): void => navigation.navigate('Scanner', { itemId: item.id });
  const addAction = { label: t('common.add'), accessibilityLabel: t('scanner.attachments.add'), onPress: openScanner };

  return (
    <Section title={t('scanner.attachments.title')} action={attachments?.length ? addAction : undefined}>
      {isPending && <LoadingState rowCount={1} />}
      {!isPending && !attachments && <LoadErrorState onRetry={refetch} />}
      {attachments && (
        <ListCard>
          {attachments.map((attachment) => (
            <AttachmentRow
              key={attachment.key}
              attachment={attachment}
              onOpen={() => navigation.navigate('PdfViewer', { itemId: item.id, attachmentKey: attachment.key })}
              onOpenMenu={() => openMenu(attachment)}
            />
          ))}
          {attachments.length === 0 && (
            <ListRow
              icon="paperclip"
              tint="coral"
              title={t('scanner.attachments.emptyTitle')}
              subtitle={t('scanner.attachments.emptyMessage')}
              onPress={openScanner}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
