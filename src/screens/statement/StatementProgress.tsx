import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components/design-system';
import { LabelledProgress } from '@/components/LabelledProgress';
import { useLocalizer } from '@/i18n/useLocalizer';

export function StatementProgress({ progress, onCancel }: { progress: number; onCancel: () => void }): ReactElement {
  const { t, formatPercent } = useLocalizer();
  return (
    <Screen footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}>
      <EmptyState icon="bank-outline" title={t('statements.reading.title')} message={t('statements.reading.message')}>
        <LabelledProgress label={formatPercent(progress)} progress={progress} />
      </EmptyState>
    </Screen>
  );
}
