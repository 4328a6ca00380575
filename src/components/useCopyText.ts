import { useAppServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSnackbar } from './design-system';

export function useCopyText(): (text: string) => void {
  const { t } = useLocalizer();
  const { clipboard } = useAppServices().platform;
  const showSnackbar = useSnackbar();
  return useAction(async (text: string) => {
    await clipboard.copyText(text);
    showSnackbar({ message: t('household.copy.done') });
  }, showSnackbar).run;
}
