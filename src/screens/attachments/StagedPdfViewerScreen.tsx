import { type ReactElement, useState } from 'react';

import { EmptyState, Screen } from '@/components/design-system';
import { useFileUri } from '@/hooks/attachments/usePdfView';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { PdfPages } from './PdfPages';

export function StagedPdfViewerScreen({ route }: ScreenProps<'StagedPdfViewer'>): ReactElement {
  const { pdf } = route.params;
  const { t } = useLocalizer();
  const uri = useFileUri(pdf.path);
  const [isUnreadable, setIsUnreadable] = useState(false);
  return (
    <Screen title={pdf.name} scroll={isUnreadable}>
      {isUnreadable ? (
        <EmptyState
          icon="file-lock-outline"
          tint="violet"
          title={t('scanner.viewer.unreadableTitle')}
          message={t('scanner.viewer.unreadableMessage')}
        />
      ) : (
        <PdfPages uri={uri} pdf={pdf} onError={() => setIsUnreadable(true)} />
      )}
    </Screen>
  );
}
