import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSheets } from '@/components/design-system';
import { PdfError } from '@/domain/scanning/PdfError';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useAction } from '@/hooks/useAction';
import { describePdfProblem } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { PickedFile } from '@/platform/filePicker/types';

type Source = 'photos' | 'pdf' | 'shared';

export interface ScanSources {
  pendingSource: Source | undefined;
  errorMessage: string | null;
  addFromSource(source: Source): void;
  clearError(): void;
}

/** Fills the draft from sources other than the camera. `sharedFiles` are added when the screen is first shown. */
export function useScanSources(
  { draft, pages, setCaptureOutcome }: ScanDraftState,
  sharedFiles: PickedFile[] | undefined,
  onPdfPicked: () => void,
): ScanSources {
  const localizer = useLocalizer();
  const { t } = localizer;
  const sheets = useSheets();
  const isFocused = useIsFocused();
  const hasAddedSharedFiles = useRef(false);

  async function addPhotos(): Promise<void> {
    const source = await sheets.choose({
      title: t('scanner.photos.add'),
      options: [
        { value: 'library', icon: 'image-multiple-outline', tint: 'violet', title: t('scanner.photos.library') },
        { value: 'files', icon: 'folder-outline', tint: 'blue', title: t('scanner.photos.files') },
      ],
    });
    if (source) setCaptureOutcome(await draft.pickPhotos(source));
  }

  function confirmReplacement(): Promise<boolean> {
    return sheets.confirm({
      title: t('scanner.replacePages.title'),
      message: t('scanner.replacePages.message'),
      confirmLabel: t('scanner.pickPdf'),
    });
  }

  async function addContent(source: Source): Promise<void> {
    if (source === 'photos') await addPhotos();
    else if (source === 'shared') setCaptureOutcome(await draft.addSharedFiles(sharedFiles ?? []));
    else if ((pages.length === 0 || (await confirmReplacement())) && (await draft.pickPdf())) onPdfPicked();
  }

  const { run, isPending, input, error, reset } = useAction(addContent);

  const addSharedFiles = useEffectEvent(() => {
    if (!sharedFiles || hasAddedSharedFiles.current) return;
    hasAddedSharedFiles.current = true;
    run('shared');
  });
  useEffect(() => {
    if (isFocused) addSharedFiles();
  }, [isFocused]);

  return {
    pendingSource: isPending ? input : undefined,
    errorMessage:
      error instanceof PdfError
        ? describePdfProblem(localizer, error.problem)
        : error && t('scanner.errors.pickFailed'),
    addFromSource: run,
    clearError: () => error && reset(),
  };
}
