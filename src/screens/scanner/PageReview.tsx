import type { ReactElement } from 'react';

import { Column, Text, useSheets } from '@/components/design-system';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PageGrid } from './PageGrid';
import { PageSheet } from './PageSheet';

interface PageReviewProps {
  scan: ScanDraftState;
  onAdd: () => void;
  onDelete: (index: number) => void;
}

/** The counter and the thumbnails. */
export function PageReview({ scan, onAdd, onDelete }: PageReviewProps): ReactElement {
  const { draft, pages, isCapturing } = scan;
  const { t } = useLocalizer();
  const { openSheet } = useSheets();

  async function openPage(index: number): Promise<void> {
    const page = pages[index];
    if (!page) return;
    const result = await openSheet<{ deletedIndex: number }>((close) => (
      <PageSheet page={page} initialIndex={index} pageCount={pages.length} onMove={draft.movePage} close={close} />
    ));
    if (result) onDelete(result.deletedIndex);
  }

  return (
    <Column gap="md">
      <Column>
        <Text role="heading" aria-live="polite" variant="subheading">
          {t('scanner.pageCounter', { count: pages.length, max: MAX_PDF_PAGE_COUNT })}
        </Text>
        {pages.length > 1 && (
          <Text variant="small" color="muted">
            {t('scanner.reorderHint')}
          </Text>
        )}
      </Column>
      <PageGrid
        pages={pages}
        isCapturing={isCapturing}
        onAdd={onAdd}
        onOpen={openPage}
        onDelete={onDelete}
        onMove={draft.movePage}
      />
    </Column>
  );
}
