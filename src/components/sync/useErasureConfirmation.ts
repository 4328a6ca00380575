import { useSheets } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Returns a function that asks before data which exists only on this phone is deleted. */
export function useErasureConfirmation(): () => Promise<boolean> {
  const { t } = useLocalizer();
  const sheets = useSheets();
  return () =>
    sheets.confirm({
      title: t('sync.erase.title'),
      message: t('sync.erase.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
