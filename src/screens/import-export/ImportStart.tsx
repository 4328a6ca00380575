import type { ReactElement } from 'react';

import { ListCard, ListRow, Section } from '@/components/design-system';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StepScreen } from './StepScreen';

const SOURCES = [
  { key: 'statement', icon: 'bank-outline', tint: 'coral' },
  { key: 'spreadsheet', icon: 'file-table-outline', tint: 'green' },
  { key: 'foredue', icon: 'folder-zip-outline', tint: 'violet' },
  { key: 'otherApps', icon: 'swap-horizontal', tint: 'blue' },
] as const;

export function ImportStart({ flow, hasAllItems }: { flow: ImportFlow; hasAllItems: boolean }): ReactElement {
  const { t } = useLocalizer();
  return (
    <StepScreen
      flow={flow}
      step="start"
      action={{
        icon: 'folder-open-outline',
        label: t('transfer.import.start.action'),
        disabled: !hasAllItems,
        onPress: flow.pickFiles,
      }}
    >
      <IncompleteItemsNotice isEmpty={false} />
      <Section title={t('transfer.import.start.sources')} footer={t('transfer.import.start.privacy')}>
        <ListCard>
          {SOURCES.map(({ key, icon, tint }) => (
            <ListRow
              key={key}
              icon={icon}
              tint={tint}
              title={t(`transfer.import.start.${key}.title`)}
              subtitle={t(`transfer.import.start.${key}.text`)}
            />
          ))}
        </ListCard>
      </Section>
    </StepScreen>
  );
}
