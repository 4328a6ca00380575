import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, useSheets, useSnackbar } from '@/components/design-system';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useOrphanedScans } from '@/hooks/attachments/useAttachments';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Offers the PDFs of an item that left this phone before they were uploaded, one item at a time. */
export function OrphanedScanBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const sheets = useSheets();
  const showSnackbar = useSnackbar();
  const { keepOrphanedScan, discardOrphanedScan } = useAttachmentActions();
  const scan = useOrphanedScans().data?.[0];

  const keeping = useAction(async (itemId: string) => {
    navigation.navigate('ItemDetail', { itemId: await keepOrphanedScan(itemId) });
  }, showSnackbar);
  const discarding = useAction(discardOrphanedScan, showSnackbar);

  async function confirmDeletion(itemId: string): Promise<void> {
    const isConfirmed = await sheets.confirm({
      title: t('scanner.orphaned.deleteTitle'),
      message: t('scanner.orphaned.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) discarding.run(itemId);
  }

  if (!scan) return null;
  return (
    <Banner
      icon="file-alert-outline"
      tint="amber"
      title={t('scanner.orphaned.title')}
      message={t('scanner.orphaned.message', { name: scan.itemName })}
      actions={[
        { label: t('scanner.orphaned.keep'), disabled: keeping.isPending, onPress: () => keeping.run(scan.itemId) },
        { label: t('common.delete'), disabled: keeping.isPending, onPress: () => confirmDeletion(scan.itemId) },
      ]}
    />
  );
}
