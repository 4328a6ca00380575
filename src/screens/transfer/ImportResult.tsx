import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, Banner, Button, EmptyState, Row, Screen, useSnackbar } from '@/components/design-system';
import type { ImportFlow, ResultStep } from '@/hooks/transfer/useImportFlow';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation } from '@/navigation/routes';

export function ImportResult({ flow, step }: { flow: ImportFlow; step: ResultStep }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation<StackNavigation>();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { itemIds, pdfCount, skippedRowCount } = step;

  return (
    <Screen
      title={t('transfer.import.title')}
      backButton="close"
      footer={
        <>
          <Button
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
      <EmptyState
        icon="check"
        tint="green"
        title={t('transfer.import.result.title', { count: itemIds.length })}
        message={t('transfer.import.result.message')}
      >
        <Row wrap gap="sm" justify="center">
          {pdfCount > 0 && <Badge icon="paperclip" tint="blue" label={t('transfer.pdfCount', { count: pdfCount })} />}
          {skippedRowCount > 0 && (
            <Badge tint="amber" label={t('transfer.import.result.skipped', { count: skippedRowCount })} />
          )}
        </Row>
      </EmptyState>
    </Screen>
  );
}
