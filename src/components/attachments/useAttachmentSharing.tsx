import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, ErrorBanner, Sheet, type SheetProps, useSheets } from '@/components/design-system';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useAttachmentErrorMessage } from '@/hooks/attachments/useAttachmentErrorMessage';
import { useAttachmentUri } from '@/hooks/attachments/useAttachmentUri';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';
import { useTheme } from '@/theme';

/** Closes with true once the PDF is on this phone. */
function DownloadSheet({ attachment, close }: SheetProps<boolean> & { attachment: Attachment }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { colors } = useTheme();
  const getErrorMessage = useAttachmentErrorMessage();
  const { isSuccess, isFetching, error, refetch } = useAttachmentUri(attachment);
  const hasFailed = error !== null && !isFetching;

  useEffect(() => {
    if (isSuccess) close(true);
  }, [isSuccess, close]);

  return (
    <Sheet
      title={t(hasFailed ? 'scanner.viewer.errorTitle' : 'scanner.viewer.downloading')}
      subtitle={`${attachment.name} · ${describePdf(localizer, attachment)}`}
      footer={
        <>
          {hasFailed && <Button label={t('common.retry')} onPress={refetch} />}
          <Button variant="neutral" label={t('common.cancel')} onPress={() => close(false)} />
        </>
      }
    >
      {hasFailed ? (
        <ErrorBanner message={getErrorMessage(error)} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
    </Sheet>
  );
}

/** Returns a function that shares a PDF. A download shows a sheet, and nothing is shared once that is dismissed. */
export function useAttachmentSharing(): (attachment: Attachment, text?: string) => Promise<void> {
  const { openSheet } = useSheets();
  const { shareAttachment } = useAttachmentActions();
  return async (attachment, text) => {
    const isOnDevice =
      attachment.isOnDevice ||
      (await openSheet<boolean>((close) => <DownloadSheet attachment={attachment} close={close} />));
    if (isOnDevice) await shareAttachment(attachment, text);
  };
}
