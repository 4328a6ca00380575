import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSheets, useSnackbar } from '@/components/design-system';
import { MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import { PdfError } from '@/domain/scanning/PdfError';
import { combineProposals, toNewItemFields } from '@/domain/scanning/proposals';
import { BEST_SCAN_QUALITY, getLowerQuality, type ScanQuality } from '@/domain/scanning/quality';
import type { Proposal, ScanResult, StagedPdf } from '@/domain/scanning/types';
import { useDefaultScanName } from '@/hooks/scanner/useDefaultScanName';
import { useScanDelivery } from '@/hooks/scanner/useScanDelivery';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { describePdfProblem } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation, StackParamList } from '@/navigation/routes';
import type { ScanDraft } from '@/services/scans/scanDraft';

interface SaveRequest {
  /** Undefined for a new item. */
  itemId: string | undefined;
  acceptedProposals: Proposal[];
  /** False saves only `acceptedProposals`. */
  keepsPdf: boolean;
}

interface ScanSaving {
  isSaving: boolean;
  preparedPageCount: number;
  errorMessage: string | null;
  saveScan(request: SaveRequest): void;
  clearError(): void;
}

function isTooLarge(error: unknown): boolean {
  return error instanceof PdfError && error.problem.code === 'tooLarge';
}

/** Turns the draft into an attachment or hands it to the editor, and then leaves the Scanner. */
export function useScanSaving(draft: ScanDraft, params: StackParamList['Scanner'], allowExit: () => void): ScanSaving {
  const localizer = useLocalizer();
  const { t, formatFileSize } = localizer;
  const navigation = useNavigation<StackNavigation>();
  const sheets = useSheets();
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  const deliverScan = useScanDelivery();
  const getDefaultName = useDefaultScanName();
  const [preparedPageCount, setPreparedPageCount] = useState(0);
  const limit = formatFileSize(MAX_PDF_SIZE_BYTES);

  /** Resolves with null when the user refuses a lower quality. */
  async function buildPdf(quality: ScanQuality): Promise<StagedPdf | null> {
    setPreparedPageCount(0);
    const lowerQuality = getLowerQuality(quality);
    try {
      return await draft.buildPdf({ name: getDefaultName(), quality, onProgress: setPreparedPageCount });
    } catch (error) {
      if (!isTooLarge(error) || !lowerQuality) throw error;
    }
    const isConfirmed = await sheets.confirm({
      title: t('scanner.lowerQuality.title'),
      message: t('scanner.lowerQuality.message', { limit }),
      confirmLabel: t('scanner.lowerQuality.confirm'),
    });
    return isConfirmed ? buildPdf(lowerQuality) : null;
  }

  function openEditor({ pdf, fields }: ScanResult): void {
    const needsName = !fields.name && !params?.editorFields?.name;
    const name = needsName && fields.category && t(`common.categories.${fields.category}`);
    const scan = { pdf, fields: name ? { ...fields, name } : fields };
    if (params?.editorFields) navigation.popTo('ItemEditor', { scan }, { merge: true });
    else navigation.replace('ItemEditor', { kind: scan.fields.kind ?? 'document', scan });
  }

  /** Waits for the recognition of the pages that have no text yet. */
  async function detectPaymentCard(): Promise<boolean> {
    await draft.readText();
    return draft.store.getState().hasPaymentCard;
  }

  async function saveScan({ itemId, acceptedProposals, keepsPdf }: SaveRequest): Promise<void> {
    const { reading } = draft.store.getState();
    // The Scanner stays open, and now shows the card's banner and proposals.
    if (keepsPdf && (await detectPaymentCard())) return;
    const pdf = keepsPdf ? await buildPdf(BEST_SCAN_QUALITY) : null;
    if (keepsPdf && !pdf) return;
    const outcome = await deliverScan(pdf, itemId, combineProposals(acceptedProposals));
    if (outcome === 'abandoned') return;
    allowExit();
    haptics.confirmAction();
    if (outcome === 'staged')
      return openEditor({ pdf, fields: reading ? toNewItemFields(reading, acceptedProposals) : {} });
    if (params?.sharedFiles && itemId) navigation.replace('ItemDetail', { itemId });
    else navigation.goBack();
    if (pdf) showSnackbar({ message: t('scanner.attachments.attached') });
  }

  function describeFailure(error: Error): string {
    if (isTooLarge(error)) return t('scanner.errors.scanTooLarge', { limit });
    return error instanceof PdfError ? describePdfProblem(localizer, error.problem) : t('scanner.errors.saveFailed');
  }

  const { run, isPending, error, reset } = useAction(saveScan);
  return {
    isSaving: isPending,
    preparedPageCount,
    errorMessage: error && describeFailure(error),
    saveScan: run,
    clearError: () => error && reset(),
  };
}
