import type { ReactElement, ReactNode } from 'react';

import { Column, Text, useSheets, useSnackbar } from '@/components/design-system';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PageGrid } from './PageGrid';
import { PageSheet } from './PageSheet';

interface PageReviewProps {
  scan: ScanDraftState;
  /** True while the PDF is being built from these pages. */
  isLocked: boolean;
  onAdd: () => void;
  children: ReactNode;
}

/** The counter and the thumbnails, with `children` below them. */
export function PageReview({ scan, isLocked, onAdd, children }: PageReviewProps): ReactElement {
  const { draft, pages, isCapturing, clearCaptureOutcome } = scan;
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  const { openSheet } = useSheets();

  function deletePage(index: number): void {
    const undoDeletion = draft.deletePage(index);
    clearCaptureOutcome();
    showSnackbar({
      message: t('scanner.page.deleted', { number: index + 1 }),
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
  }

  async function openPage(index: number): Promise<void> {
    const page = pages[index];
    if (!page) return;
    const result = await openSheet<{ deletedIndex: number }>((close) => (
      <PageSheet page={page} initialIndex={index} pageCount={pages.length} onMove={draft.movePage} close={close} />
    ));
    if (result) deletePage(result.deletedIndex);
  }

  return (
    <Column gap="lg" style={{ pointerEvents: isLocked ? 'none' : 'auto' }}>
      <Column>
        <Text role="heading" aria-live="polite" variant="heading">
          {t('scanner.pageCounter', { count: pages.length, max: MAX_PDF_PAGE_COUNT })}
        </Text>
        <Text variant="small" color="muted">
          {t('scanner.reorderHint')}
        </Text>
      </Column>
      <PageGrid
        pages={pages}
        isCapturing={isCapturing}
        onAdd={onAdd}
        onOpen={openPage}
        onDelete={deletePage}
        onMove={draft.movePage}
      />
      {children}
    </Column>
  );
}
