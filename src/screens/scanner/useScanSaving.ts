import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSheets, useSnackbar } from '@/components/design-system';
import { MAX_PDF_SIZE_BYTES } from '@/domain/limits';
import { PdfError, type PdfProblem } from '@/domain/scanning/PdfError';
import { BEST_SCAN_QUALITY, getLowerQuality, type ScanQuality } from '@/domain/scanning/quality';
import type { ScanResult, StagedPdf } from '@/domain/scanning/types';
import { useScanDelivery } from '@/hooks/scanner/useScanDelivery';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useToday } from '@/hooks/useToday';
import { describePdfProblem } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation, StackParamList } from '@/navigation/routes';
import type { ScanDraft } from '@/services/scans/scanDraft';

type FailureCause = PdfProblem | 'saveFailed' | 'pickFailed' | 'scanTooLarge';

export type SavingState =
  | { phase: 'idle' | 'picking' }
  | { phase: 'building'; preparedPageCount: number }
  | { phase: 'failed'; cause: FailureCause };

interface ScanSaving {
  state: SavingState;
  errorMessage: string | null;
  savePages(fields: ScanResult['fields']): void;
  pickPdf(): void;
  clearError(): void;
}

/** Turns the pages, or a picked file, into an attachment or a new document, and then leaves the Scanner. */
export function useScanSaving(draft: ScanDraft, params: StackParamList['Scanner'], allowExit: () => void): ScanSaving {
  const localizer = useLocalizer();
  const { t, formatDate, formatFileSize } = localizer;
  const navigation = useNavigation<StackNavigation>();
  const today = useToday();
  const sheets = useSheets();
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  const delivery = useScanDelivery(params?.itemId);
  const [state, setState] = useState<SavingState>({ phase: 'idle' });
  const limit = formatFileSize(MAX_PDF_SIZE_BYTES);

  function showError(error: unknown, fallbackCause: 'saveFailed' | 'pickFailed'): void {
    setState({ phase: 'failed', cause: error instanceof PdfError ? error.problem : fallbackCause });
  }

  function describeFailure(cause: FailureCause): string {
    return typeof cause === 'string' ? t(`scanner.errors.${cause}`, { limit }) : describePdfProblem(localizer, cause);
  }

  function openEditor(scan: ScanResult): void {
    if (params?.returnsToEditor) navigation.popTo('ItemEditor', { kind: 'document', scan }, { merge: true });
    else navigation.replace('ItemEditor', { kind: 'document', scan });
  }

  async function deliverScan(scan: ScanResult): Promise<void> {
    const outcome = await delivery.deliverScan(scan);
    if (outcome === 'abandoned') return;
    allowExit();
    haptics.confirmAction();
    if (outcome === 'staged') return openEditor(scan);
    navigation.goBack();
    showSnackbar({ message: t('scanner.attachments.attached') });
  }

  /** Resolves with null when no quality that the user accepts is small enough. */
  async function buildPdf(quality: ScanQuality): Promise<StagedPdf | null> {
    const onProgress = (preparedPageCount: number): void => setState({ phase: 'building', preparedPageCount });
    onProgress(0);
    try {
      return await draft.buildPdf({ name: t('scanner.defaultName', { date: formatDate(today) }), quality, onProgress });
    } catch (error) {
      if (!(error instanceof PdfError && error.problem.code === 'tooLarge')) throw error;
    }
    const lowerQuality = getLowerQuality(quality);
    if (!lowerQuality) {
      setState({ phase: 'failed', cause: 'scanTooLarge' });
      return null;
    }
    setState({ phase: 'idle' });
    const isConfirmed = await sheets.confirm({
      title: t('scanner.lowerQuality.title'),
      message: t('scanner.lowerQuality.message', { limit }),
      confirmLabel: t('scanner.lowerQuality.confirm'),
    });
    return isConfirmed ? buildPdf(lowerQuality) : null;
  }

  async function savePages(fields: ScanResult['fields']): Promise<void> {
    const pdf = await buildPdf(BEST_SCAN_QUALITY);
    if (pdf) await deliverScan({ pdf, fields });
  }

  function confirmReplacement(): Promise<boolean> {
    return sheets.confirm({
      title: t('scanner.replacePages.title'),
      message: t('scanner.replacePages.message'),
      confirmLabel: t('scanner.pickPdf'),
    });
  }

  async function pickPdf(): Promise<void> {
    if (draft.store.getState().pages.length > 0 && !(await confirmReplacement())) return;
    setState({ phase: 'picking' });
    const pdf = await delivery.pickPdf();
    if (pdf) await deliverScan({ pdf, fields: {} });
    else setState({ phase: 'idle' });
  }

  return {
    state,
    errorMessage: state.phase === 'failed' ? describeFailure(state.cause) : null,
    savePages: useAction(savePages, ({ error }) => showError(error, 'saveFailed')).run,
    pickPdf: useAction(pickPdf, ({ error }) => showError(error, 'pickFailed')).run,
    clearError: () => setState({ phase: 'idle' }),
  };
}
