import { useLocalizer } from '@/i18n/useLocalizer';

import { useSheets } from './useSheets';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useDiscardPrompt(): () => Promise<boolean> {
  const { t } = useLocalizer();
  const { confirm } = useSheets();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
}
