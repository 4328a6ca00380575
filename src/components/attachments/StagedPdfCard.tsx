import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, useSheets } from '@/components/design-system';
import type { StagedPdf } from '@/domain/scanning/types';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { StagedPdfRow } from './StagedPdfRow';

/** The PDF in the editor's `scan` parameter, which is attached to the item that the editor saves. */
export function StagedPdfCard({ pdf, onRedo }: { pdf: StagedPdf; onRedo: () => void }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation<ScreenProps<'ItemEditor'>['navigation']>();
  const sheets = useSheets();

  async function openMenu(): Promise<void> {
    const action = await sheets.choose({
      title: pdf.name,
      options: [
        { value: 'view', icon: 'eye-outline', title: t('scanner.attachments.view') },
        { value: 'redo', icon: 'line-scan', title: t('scanner.attachments.redo') },
        { value: 'remove', icon: 'trash-can-outline', title: t('scanner.attachments.remove'), destructive: true },
      ],
    });
    if (action === 'view') navigation.navigate('StagedPdfViewer', { pdf });
    if (action === 'redo') onRedo();
    if (action === 'remove' && (await confirmRemoval())) navigation.setParams({ scan: undefined });
  }

  function confirmRemoval(): Promise<boolean> {
    return sheets.confirm({
      title: t('scanner.attachments.removeTitle'),
      message: t('scanner.attachments.removeMessage'),
      confirmLabel: t('scanner.attachments.remove'),
      destructive: true,
    });
  }

  return (
    <StagedPdfRow
      pdf={pdf}
      note={t('scanner.attachments.staged')}
      accessory={
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          color="muted"
          label={t('scanner.attachments.actions', { name: pdf.name })}
          onPress={openMenu}
        />
      }
    />
  );
}
