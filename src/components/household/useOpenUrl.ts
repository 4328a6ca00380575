import { useAppServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSnackbar } from '../design-system';

/** Opens a URL from `providerLinks.ts` in another app. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useLocalizer();
  const { links } = useAppServices().platform;
  const showSnackbar = useSnackbar();
  return useAction(links.openUrl, () => showSnackbar({ message: t('household.provider.noApp') })).run;
}
