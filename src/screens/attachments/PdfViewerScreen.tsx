import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAttachmentMenu } from '@/components/attachments/useAttachmentMenu';
import { Button, Column, EmptyState, IconButton, Screen, Text } from '@/components/design-system';
import { useAttachmentErrorMessage } from '@/hooks/attachments/useAttachmentErrorMessage';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useAttachmentUri } from '@/hooks/attachments/useAttachmentUri';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme';

import { PdfPages } from './PdfPages';

export function PdfViewerScreen({ navigation, route }: ScreenProps<'PdfViewer'>): ReactElement {
  const { itemId, attachmentKey } = route.params;
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const getErrorMessage = useAttachmentErrorMessage();
  const { data: attachments } = useAttachments(itemId);
  const uriQuery = useAttachmentUri({ itemId, key: attachmentKey });
  const { openMenu, shareAttachment } = useAttachmentMenu(navigation.goBack);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const attachment = attachments?.find(({ key }) => key === attachmentKey);

  function renderProblem(): ReactElement | null {
    // The list follows sync, so a PDF that was made private closes while it is open.
    if (attachments && !attachment) {
      return (
        <EmptyState
          icon="file-hidden"
          tint="neutral"
          title={t('scanner.viewer.errorTitle')}
          message={t('scanner.errors.notFound')}
        >
          <Button label={t('common.close')} variant="neutral" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    if (uriQuery.isError) {
      return (
        <EmptyState
          icon="cloud-alert-outline"
          tint="amber"
          title={t('scanner.viewer.errorTitle')}
          message={getErrorMessage(uriQuery.error)}
        >
          <Button label={t('common.retry')} onPress={uriQuery.refetch} />
        </EmptyState>
      );
    }
    if (isUnreadable && attachment) {
      return (
        <EmptyState
          icon="file-lock-outline"
          tint="violet"
          title={t('scanner.viewer.unreadableTitle')}
          message={t('scanner.viewer.unreadableMessage')}
        >
          <Button label={t('scanner.viewer.openElsewhere')} onPress={() => shareAttachment(attachment)} />
        </EmptyState>
      );
    }
    return null;
  }

  function renderDocument(): ReactElement {
    if (!uriQuery.data || !attachment) {
      return (
        <Column fill gap="md" align="center" justify="center">
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
          {attachment?.isOnDevice === false && <Text color="body">{t('scanner.viewer.downloading')}</Text>}
        </Column>
      );
    }
    return (
      <PdfPages
        uri={uriQuery.data}
        pdf={attachment}
        onError={() => setIsUnreadable(true)}
        action={
          <Button
            compact
            variant="secondary"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareAttachment(attachment)}
          />
        }
      />
    );
  }

  const problem = renderProblem();
  return (
    <Screen
      title={attachment?.name}
      scroll={problem !== null}
      trailing={
        attachment && (
          <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={() => openMenu(attachment)} />
        )
      }
    >
      {problem ?? renderDocument()}
    </Screen>
  );
}
