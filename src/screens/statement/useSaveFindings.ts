import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '@/components/design-system';
import type { ReviewOutcome } from '@/domain/statements/review';
import { useStatementService } from '@/hooks/statements/useStatementService';
import { type Action, useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation } from '@/navigation/routes';
import type { StatementReceipt } from '@/services/statements/statementService';

/** Saves the review, returns to the Dashboard and offers Undo there. */
export function useSaveFindings(onSaved: () => void): Action<ReviewOutcome> {
  const { t } = useLocalizer();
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

  return useAction(async ({ accepted, dismissed }: ReviewOutcome) => {
    const receipt = await statements.applyFindings(accepted, dismissed);
    onSaved();
    navigation.popTo('Tabs', { screen: 'Dashboard' });
    if (receipt.createdCount + receipt.updatedCount === 0) return;
    haptics.confirmAction();
    const action = { label: t('common.undo'), onPress: () => undo.run(receipt) };
    showSnackbar({ message: describeReceipt(receipt), action });
  });
}
