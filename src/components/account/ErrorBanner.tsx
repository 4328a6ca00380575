import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/design-system';

/** Shows why a request failed, or nothing without a `message`. */
export function ErrorBanner({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    // VoiceOver ignores live regions.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Banner icon="alert-circle-outline" tint="red" message={message} /> : null;
}
