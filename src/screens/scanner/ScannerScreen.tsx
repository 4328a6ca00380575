import { type ReactElement, useState } from 'react';

import { PaymentCardBanner } from '@/components/attachments/PaymentCardBanner';
import { StagedPdfRow } from '@/components/attachments/StagedPdfRow';
import { Button, Column, EmptyState, IconButton, LoadingState, Screen } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { isScannable } from '@/domain/cardNumbers';
import { MAX_ATTACHMENTS_PER_ITEM } from '@/domain/limits';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useProposals } from '@/hooks/scanner/useProposals';
import { useScanDraft } from '@/hooks/scanner/useScanDraft';
import { useScanTarget } from '@/hooks/scanner/useScanTarget';
import { describePdfProblem } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { PageReview } from './PageReview';
import { ProposalSection } from './ProposalSection';
import { SavingProgress } from './SavingProgress';
import { type PageDeletion, ScannerBanner } from './ScannerBanner';
import { ScannerIntro } from './ScannerIntro';
import { SourceButtons } from './SourceButtons';
import { TargetSection } from './TargetSection';
import { useScanSaving } from './useScanSaving';
import { useScanSources } from './useScanSources';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { itemId, editorFields, sharedFiles } = route.params ?? {};
  const localizer = useLocalizer();
  const { t } = localizer;
  const scan = useScanDraft();
  const { draft, pages, pdf } = scan;
  const hasContent = pages.length > 0 || pdf !== null;
  const target = useScanTarget(scan, itemId, sharedFiles !== undefined);
  const selection = useProposals(scan.reading, target.item, editorFields);
  const { data: attachments = [] } = useAttachments(itemId ?? '');
  const { allowExit } = useDiscardConfirmation(hasContent);
  const saving = useScanSaving(draft, route.params, allowExit);
  const sources = useScanSources(scan, sharedFiles, savePdfWithoutProposals);
  const [deletion, setDeletion] = useState<PageDeletion | null>(null);
  const targetItemId = target.item?.id ?? itemId;
  const isTargetScannable = isScannable(target.item ?? {});
  const keepsPdf = isTargetScannable && !scan.hasPaymentCard;
  const isBusy = saving.isSaving || sources.pendingSource !== undefined;
  const isDenied = scan.captureOutcome === 'permissionDenied';
  const title = t(sharedFiles ? 'scanner.target.screenTitle' : 'scanner.title');

  /** A picked PDF needs no review when there is nothing to decide. */
  function savePdfWithoutProposals(): void {
    if (sharedFiles || selection.listReadingProposals(draft.store.getState().reading).length > 0) return;
    saving.saveScan({ itemId: targetItemId, acceptedProposals: [], keepsPdf: true });
  }

  function clearMessages(): void {
    scan.setCaptureOutcome(null);
    saving.clearError();
    sources.clearError();
    setDeletion(null);
  }

  function capturePages(): void {
    clearMessages();
    void scan.capturePages();
  }

  function deletePage(index: number): void {
    clearMessages();
    setDeletion({ pageNumber: index + 1, undoDeletion: draft.deletePage(index) });
  }

  function saveScan(): void {
    clearMessages();
    saving.saveScan({ itemId: targetItemId, acceptedProposals: selection.acceptedProposals, keepsPdf });
  }

  function renderMainAction(): ReactElement {
    if (saving.isSaving && !pdf)
      return <SavingProgress preparedPageCount={saving.preparedPageCount} pageCount={pages.length} />;
    if (hasContent) {
      const label = t(keepsPdf ? 'scanner.savePdf' : 'scanner.continueWithoutPdf');
      return <Button label={label} loading={saving.isSaving} disabled={isBusy} onPress={saveScan} />;
    }
    if (isDenied) return <Button label={t('common.openSettings')} onPress={scan.openSystemSettings} />;
    return (
      <Button
        icon="camera-outline"
        label={t('scanner.intro.openCamera')}
        loading={scan.isCapturing}
        disabled={isBusy}
        onPress={capturePages}
      />
    );
  }

  if (!hasContent && !isBusy && attachments.length >= MAX_ATTACHMENTS_PER_ITEM) {
    return (
      <Screen title={title} backButton="close">
        <EmptyState
          icon="file-multiple-outline"
          tint="amber"
          title={t('scanner.full')}
          message={describePdfProblem(localizer, { code: 'tooManyAttachments' })}
        >
          <Button variant="neutral" label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (!hasContent && sources.pendingSource === 'shared') {
    return (
      <Screen title={title} backButton="close">
        <LoadingState rowCount={3} />
      </Screen>
    );
  }

  const sourceButtons = <SourceButtons sources={sources} disabled={isBusy} onStart={clearMessages} />;
  const removeButton = (
    <IconButton
      variant="plain"
      icon="close"
      color="muted"
      label={t('scanner.attachments.remove')}
      onPress={draft.removePdf}
    />
  );
  return (
    <Screen
      title={title}
      backButton="close"
      footer={
        <>
          <ScannerBanner
            scan={scan}
            errorMessage={saving.errorMessage ?? sources.errorMessage}
            deletion={deletion}
            onDismiss={clearMessages}
          />
          {renderMainAction()}
          {!hasContent && sourceButtons}
        </>
      }
    >
      {hasContent ? (
        <Column gap="lg" style={{ pointerEvents: saving.isSaving ? 'none' : 'auto' }}>
          {pdf && <StagedPdfRow pdf={pdf} accessory={removeButton} />}
          {sharedFiles && <TargetSection target={target} />}
          {!keepsPdf && <PaymentCardBanner onOverride={isTargetScannable ? draft.ignorePaymentCard : undefined} />}
          <ProposalSection scan={scan} selection={selection} />
          {!pdf && <PageReview scan={scan} onAdd={capturePages} onDelete={deletePage} />}
          {!pdf && sourceButtons}
        </Column>
      ) : (
        <ScannerIntro isDenied={isDenied} />
      )}
    </Screen>
  );
}
