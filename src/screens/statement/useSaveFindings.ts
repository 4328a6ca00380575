import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '@/components/design-system';
import { buildNewTaskPatch } from '@/domain/household/tasks';
import { combinePatches } from '@/domain/itemPatch';
import type { Finding } from '@/domain/statements/reconciliation/types';
import type { ReviewOutcome } from '@/domain/statements/review';
import { useStatementService } from '@/hooks/statements/useStatementService';
import { type Action, useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useIds } from '@/hooks/useIds';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation } from '@/navigation/routes';
import type { StatementReceipt } from '@/services/statements/statementService';

/** Saves the review, returns to the Dashboard and offers Undo there. */
export function useSaveFindings(onSaved: () => void): Action<ReviewOutcome> {
  const { t, formatMoney } = useLocalizer();
  const ids = useIds();
  const today = useToday();
  const navigation = useNavigation<StackNavigation>();
  const statements = useStatementService();
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  const undo = useAction((receipt: StatementReceipt) => receipt.undo(), showSnackbar);

  function describeReceipt({ createdCount, updatedCount }: StatementReceipt): string {
    if (updatedCount === 0) return t('statements.result.added', { count: createdCount });
    if (createdCount === 0) return t('statements.result.updated', { count: updatedCount });
    return t('statements.result.saved', { newCount: createdCount, updateCount: updatedCount });
  }

  /** Leaves the item cancelled or paused, records its charges, and adds the task of getting them back. */
  function addRefundTask(finding: Finding): Finding {
    if (!('chargesPatch' in finding)) return finding;
    const totalMinor = finding.debits.reduce((sum, debit) => sum + debit.amountMinor, 0);
    const amount = formatMoney(totalMinor, finding.debits[0]!.currency);
    const title = t(finding.type === 'stillCharged' ? 'statements.refundTask' : 'statements.pauseRefundTask', {
      amount,
    });
    const taskPatch = buildNewTaskPatch(finding.item, ids.createId(), { title, kind: 'custom', createdDate: today });
    return { ...finding, patch: combinePatches(finding.chargesPatch, taskPatch) };
  }

  return useAction(async ({ accepted, dismissed, disputedIds }: ReviewOutcome) => {
    const findings = accepted.map((finding) => (disputedIds.includes(finding.id) ? addRefundTask(finding) : finding));
    const receipt = await statements.applyFindings(findings, dismissed);
    onSaved();
    navigation.popTo('Tabs', { screen: 'Dashboard' });
    if (receipt.createdCount + receipt.updatedCount === 0) return;
    haptics.confirmAction();
    const action = { label: t('common.undo'), onPress: () => undo.run(receipt) };
    showSnackbar({ message: describeReceipt(receipt), action });
  });
}
