import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ListCard, ListRow } from '@/components/design-system';
import type { StagedPdf } from '@/domain/scanning/types';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StagedPdfThumbnail } from './PdfThumbnail';

interface StagedPdfRowProps {
  pdf: StagedPdf;
  note?: string;
  accessory: ReactNode;
}

/** A PDF that belongs to no item yet. A tap opens it. */
export function StagedPdfRow({ pdf, note, accessory }: StagedPdfRowProps): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { path, name, pageCount, sizeBytes } = pdf;
  return (
    <ListCard>
      <ListRow
        leading={<StagedPdfThumbnail pdf={pdf} />}
        title={name}
        subtitle={[describePdf(localizer, pdf), note].filter(Boolean).join('\n')}
        accessory={accessory}
        onPress={() => navigation.navigate('StagedPdfViewer', { pdf: { path, name, pageCount, sizeBytes } })}
      />
    </ListCard>
  );
}
