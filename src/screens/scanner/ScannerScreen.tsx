import { type ReactElement, useMemo, useState } from 'react';

import { Button, EmptyState, Screen } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { MAX_ATTACHMENTS_PER_ITEM } from '@/domain/limits';
import { listProposals, toItemChanges, type Proposal } from '@/domain/scanning/proposals';
import type { RecognizedFields } from '@/domain/scanning/types';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useItem } from '@/hooks/items/useItems';
import { useScanDraft } from '@/hooks/scanner/useScanDraft';
import { describePdfProblem } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { PageReview } from './PageReview';
import { ProposalCard } from './ProposalCard';
import { SavingProgress } from './SavingProgress';
import { ScannerBanner } from './ScannerBanner';
import { ScannerIntro } from './ScannerIntro';
import { useScanSaving } from './useScanSaving';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const itemId = route.params?.itemId;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data: item } = useItem(itemId ?? '');
  const { data: attachments = [] } = useAttachments(itemId ?? '');
  const scan = useScanDraft();
  const { pages, captureOutcome } = scan;
  const hasPages = pages.length > 0;
  const { allowExit } = useDiscardConfirmation(hasPages);
  const { state, errorMessage, savePages, pickPdf, clearError } = useScanSaving(scan.draft, route.params, allowExit);
  const [confirmedValues, setConfirmedValues] = useState<RecognizedFields>({});

  const isDenied = captureOutcome === 'permissionDenied';
  const isIdle = state.phase === 'idle' || state.phase === 'failed';

  const proposals = useMemo(
    () =>
      listProposals(
        pages.map((page) => page.textLines),
        item,
      ),
    [item, pages],
  );
  // Comparing values drops a confirmation once its page is deleted or another page proposes something else.
  const confirmedProposals = proposals.filter(({ fieldName, value }) => confirmedValues[fieldName] === value);

  function toggleProposal({ fieldName, value }: Proposal): void {
    setConfirmedValues((values) => ({ ...values, [fieldName]: values[fieldName] === value ? undefined : value }));
  }

  function capturePages(): void {
    clearError();
    void scan.capturePages();
  }

  function saveScan(): void {
    scan.clearCaptureOutcome();
    void savePages(toItemChanges(confirmedProposals));
  }

  function renderMainAction(): ReactElement {
    if (state.phase === 'building')
      return <SavingProgress preparedPageCount={state.preparedPageCount} pageCount={pages.length} />;
    if (hasPages) {
      return <Button label={t('scanner.savePdf')} disabled={!isIdle} onPress={saveScan} />;
    }
    if (isDenied) return <Button label={t('common.openSettings')} onPress={scan.openSystemSettings} />;
    return (
      <Button
        icon="camera-outline"
        label={t('scanner.intro.openCamera')}
        loading={scan.isCapturing}
        disabled={!isIdle}
        onPress={capturePages}
      />
    );
  }

  if (!hasPages && isIdle && attachments.length >= MAX_ATTACHMENTS_PER_ITEM) {
    return (
      <Screen title={t('scanner.title')} backButton="close">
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

  const pickButton = (
    <Button
      variant="text"
      icon="file-pdf-box"
      label={t('scanner.pickPdf')}
      loading={state.phase === 'picking'}
      disabled={state.phase === 'building'}
      onPress={pickPdf}
    />
  );
  return (
    <Screen
      title={t('scanner.title')}
      backButton="close"
      footer={
        <>
          <ScannerBanner scan={scan} savingError={errorMessage} onDismissSavingError={clearError} />
          {renderMainAction()}
          {!hasPages && pickButton}
        </>
      }
    >
      {hasPages && (
        <PageReview scan={scan} isLocked={!isIdle} onAdd={capturePages}>
          {proposals.length > 0 && (
            <ProposalCard proposals={proposals} confirmedProposals={confirmedProposals} onToggle={toggleProposal} />
          )}
          {pickButton}
        </PageReview>
      )}
      {!hasPages && <ScannerIntro isDenied={isDenied} />}
    </Screen>
  );
}
