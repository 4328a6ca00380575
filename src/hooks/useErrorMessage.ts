import { useCallback } from 'react';

import { describeError } from '@/i18n/describeError';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Returns a function that translates any thrown value, or an object with a server `code`, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useLocalizer();
  return useCallback((error) => describeError(error, t), [t]);
}
