import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/design-system';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

/** At large text sizes the message scrolls instead of pushing the buttons off the screen. */
const MAX_WINDOW_HEIGHT_SHARE = 0.3;

interface ScannerBannerProps {
  scan: ScanDraftState;
  savingError: string | null;
  onDismissSavingError: () => void;
}

/** The Scanner's latest problem. It stands in the footer, where it is seen however far the pages are scrolled. */
export function ScannerBanner({ scan, savingError, onDismissSavingError }: ScannerBannerProps): ReactElement | null {
  const { t } = useLocalizer();
  const { height } = useWindowDimensions();

  function getBannerProps(): ComponentProps<typeof Banner> | null {
    if (savingError)
      return { icon: 'alert-circle-outline', tint: 'red', message: savingError, onDismiss: onDismissSavingError };
    if (scan.captureOutcome === 'failed') {
      return { icon: 'camera-off-outline', tint: 'red', message: t('scanner.errors.cameraFailed') };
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
    return null;
  }

  const bannerProps = getBannerProps();
  if (!bannerProps) return null;
  return (
    <ScrollView bounces={false} style={{ maxHeight: height * MAX_WINDOW_HEIGHT_SHARE, marginBottom: spacing.sm }}>
      <Banner onDismiss={scan.clearCaptureOutcome} {...bannerProps} />
    </ScrollView>
  );
}
