import type { ReactElement } from 'react';

import { Button, ListCard, ListRow, Screen } from '@/components/design-system';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import type { StatementFlow } from '@/hooks/statements/useStatementFlow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StatementErrorBanner } from './StatementErrorBanner';
import { StatementHeading } from './StatementHeading';

const HINTS = [
  { key: 'download', icon: 'bank-outline', tint: 'coral' },
  { key: 'period', icon: 'calendar-range-outline', tint: 'blue' },
  { key: 'privacy', icon: 'shield-lock-outline', tint: 'green' },
] as const;

export function StatementStart({ flow }: { flow: StatementFlow }): ReactElement {
  const { t } = useLocalizer();
  // A payment can be recognized as an existing item only once every item is on the phone.
  const { hasAllItems } = useSyncStatus();
  return (
    <Screen
      scrollTitle={t('statements.start.title')}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('statements.start.action')}
          disabled={!hasAllItems}
          loading={flow.isBusy}
          onPress={flow.pickFiles}
        />
      }
    >
      <StatementHeading title={t('statements.start.title')} message={t('statements.start.message')} />
      <StatementErrorBanner error={flow.error} />
      <IncompleteItemsNotice isEmpty={false} />
      <ListCard>
        {HINTS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`statements.start.${key}.title`)}
            subtitle={t(`statements.start.${key}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
