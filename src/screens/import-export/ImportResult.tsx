import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Button, Column, EmptyState, ListCard, ListRow, Screen, useSnackbar } from '@/components/design-system';
import { ITEM_KINDS } from '@/domain/item';
import { useHasAccount } from '@/hooks/account/useCurrentUser';
import type { ResultStep } from '@/hooks/import-export/importSteps';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation } from '@/navigation/routes';

const KIND_STYLES = {
  payment: { icon: 'credit-card-outline', tint: 'coral' },
  vehicle: { icon: 'car-outline', tint: 'amber' },
  document: { icon: 'card-account-details-outline', tint: 'blue' },
} as const;

export function ImportResult({ flow, step }: { flow: ImportFlow; step: ResultStep }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation<StackNavigation>();
  const hasAccount = useHasAccount();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { entries, skippedRowCount, remainingSources, receipt } = step;
  const updateCount = entries.filter(({ update }) => update).length;
  const pdfCount = entries.flatMap((entry) => entry.attachments).length;

  return (
    <Screen
      title={t('transfer.import.title')}
      backButton="close"
      footer={
        <>
          {remainingSources.length > 0 && (
            <Button label={t('transfer.import.result.importMore')} onPress={() => flow.showRemainingSources(step)} />
          )}
          <Button
            variant={remainingSources.length > 0 ? 'secondary' : 'primary'}
            label={t('transfer.import.result.viewItems')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Items' })}
          />
          <Button
            variant="text"
            icon="undo"
            label={t('transfer.import.result.undo')}
            loading={flow.isBusy}
            onPress={() => flow.undoImport(step, () => showSnackbar({ message: t('transfer.import.result.undone') }))}
          />
        </>
      }
    >
      {flow.error && <Banner icon="alert-circle-outline" tint="red" message={getErrorMessage(flow.error)} />}
      <Column>
        <EmptyState
          icon="check"
          tint="green"
          title={t('transfer.import.result.title', { count: entries.length })}
          message={t(hasAccount ? 'transfer.import.result.message' : 'sync.local.title')}
        />
      </Column>
      <ListCard>
        {ITEM_KINDS.map((kind) => {
          const count = entries.filter(({ fields, update }) => !update && fields.kind === kind).length;
          return (
            count > 0 && (
              <ListRow
                key={kind}
                {...KIND_STYLES[kind]}
                title={t(`household.list.kinds.${kind}`)}
                value={t('common.itemCount', { count })}
              />
            )
          );
        })}
        {updateCount > 0 && (
          <ListRow
            icon="swap-vertical"
            tint="green"
            title={t('transfer.import.result.updated', { count: updateCount })}
          />
        )}
        {receipt.previousSettings && (
          <ListRow icon="cog-outline" title={t('transfer.import.result.settingsRestored')} />
        )}
        {pdfCount > 0 && <ListRow icon="paperclip" tint="violet" title={t('transfer.pdfCount', { count: pdfCount })} />}
        {skippedRowCount > 0 && (
          <ListRow
            icon="minus-circle-outline"
            title={t('transfer.import.result.skipped', { count: skippedRowCount })}
          />
        )}
      </ListCard>
    </Screen>
  );
}
