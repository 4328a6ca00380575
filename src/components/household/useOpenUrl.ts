import { useAppServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';

import { useSnackbar } from '../design-system';

/** Opens a URL from `providerLinks.ts` in another app. */
export function useOpenUrl(): (url: string) => void {
  return useAction(useAppServices().platform.links.openUrl, useSnackbar()).run;
}
