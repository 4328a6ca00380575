import { type ReactElement, type ReactNode, useState } from 'react';

import { Column, Text, useSnackbar } from '@/components/design-system';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScanPage } from '@/services/scans/scanDraft';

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
  const [openPage, setOpenPage] = useState<ScanPage | undefined>();

  function deletePage(index: number): void {
    const undoDeletion = draft.deletePage(index);
    clearCaptureOutcome();
    showSnackbar({
      message: t('scanner.page.deleted', { number: index + 1 }),
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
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
        onOpen={(index) => setOpenPage(pages[index])}
        onDelete={deletePage}
        onMove={draft.movePage}
      />
      {children}
      {openPage && (
        <PageSheet
          pages={pages}
          page={openPage}
          onMove={draft.movePage}
          onDelete={deletePage}
          onClosed={() => setOpenPage(undefined)}
        />
      )}
    </Column>
  );
}
