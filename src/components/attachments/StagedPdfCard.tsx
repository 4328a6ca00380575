import type { ReactElement } from 'react';

import { Column, IconTile, ListCard, RowFrame, Text } from '@/components/design-system';
import type { StagedPdf } from '@/domain/scanning/types';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PDF_TILE } from './pdfTile';

/** The PDF that the editor will attach to the item that it saves. */
export function StagedPdfCard({ pdf }: { pdf: StagedPdf }): ReactElement {
  const localizer = useLocalizer();
  return (
    <ListCard>
      <RowFrame label={pdf.name}>
        <IconTile {...PDF_TILE} />
        <Column fill>
          <Text variant="bodyBold" numberOfLines={2}>
            {pdf.name}
          </Text>
          <Text variant="small" color="muted">
            {describePdf(localizer, pdf)}
          </Text>
          <Text variant="label" tint="green">
            {localizer.t('scanner.attachments.staged')}
          </Text>
        </Column>
      </RowFrame>
    </ListCard>
  );
}
