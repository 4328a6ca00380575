import type { ReactElement } from 'react';

import { Banner } from './Banner';

/** Shows why a request failed, or nothing without a `message`. */
export function ErrorBanner({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Banner icon="alert-circle-outline" tint="red" message={message} /> : null;
}
