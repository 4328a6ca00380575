import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/design-system';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

/** At large text sizes the message scrolls instead of pushing the buttons off the screen. */
const MAX_WINDOW_HEIGHT_SHARE = 0.3;

export interface PageDeletion {
  pageNumber: number;
  undoDeletion: () => void;
}

interface ScannerBannerProps {
  scan: ScanDraftState;
  errorMessage: string | null;
  deletion: PageDeletion | null;
  onDismiss: () => void;
}

/** The Scanner's latest message. It stands in the footer, where it is seen however far the pages are scrolled. */
export function ScannerBanner({ scan, errorMessage, deletion, onDismiss }: ScannerBannerProps): ReactElement | null {
  const { t } = useLocalizer();
  const { height } = useWindowDimensions();

  function getBannerProps(): ComponentProps<typeof Banner> | null {
    if (errorMessage) return { icon: 'alert-circle-outline', tint: 'red', message: errorMessage };
    if (scan.captureOutcome === 'failed') {
      return { icon: 'camera-off-outline', tint: 'red', message: t('scanner.errors.cameraFailed') };
    }
    if (scan.captureOutcome === 'unreadableImage') {
      return { icon: 'image-off-outline', tint: 'amber', message: t('scanner.errors.unreadableImage') };
    }
    if (scan.captureOutcome === 'limitExceeded') {
      return {
        icon: 'file-multiple-outline',
        tint: 'amber',
        message: t('scanner.errors.pageLimit', { max: MAX_PDF_PAGE_COUNT }),
      };
    }
    // Without pages, the whole screen explains the denial.
    if (scan.captureOutcome === 'permissionDenied' && scan.pages.length > 0) {
      const actions = [{ label: t('common.openSettings'), onPress: scan.openSystemSettings }];
      return { icon: 'camera-off-outline', tint: 'amber', message: t('scanner.denied.title'), actions };
    }
    if (!deletion) return null;
    const undoDeletion = (): void => {
      deletion.undoDeletion();
      onDismiss();
    };
    return {
      icon: 'trash-can-outline',
      tint: 'neutral',
      message: t('scanner.page.deleted', { number: deletion.pageNumber }),
      actions: [{ label: t('common.undo'), onPress: undoDeletion }],
    };
  }

  const bannerProps = getBannerProps();
  if (!bannerProps) return null;
  return (
    <ScrollView bounces={false} style={{ maxHeight: height * MAX_WINDOW_HEIGHT_SHARE, marginBottom: spacing.sm }}>
      <Banner onDismiss={onDismiss} {...bannerProps} />
    </ScrollView>
  );
}
