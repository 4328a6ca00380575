import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/design-system';
import type { ChoiceStep } from '@/hooks/import-export/importSteps';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';

import { SourceRow } from './SourceRow';
import { StepScreen } from './StepScreen';

export function ImportChoice({ flow, step }: { flow: ImportFlow; step: ChoiceStep }): ReactElement {
  const { t } = useLocalizer();
  const statements = step.sources.filter(({ type }) => type === 'statement');
  const otherSources = step.sources.filter(({ type }) => type !== 'statement');
  return (
    <StepScreen flow={flow} step="choice">
      <ListCard>
        {statements.length > 0 && (
          <ListRow
            icon="bank-outline"
            tint="coral"
            title={t('transfer.import.choice.statements', { count: statements.length })}
            subtitle={statements.map(({ file }) => file.name).join(', ')}
            onPress={() => flow.openAsStatements(statements)}
          />
        )}
        {otherSources.map((source, index) => (
          <SourceRow key={index} source={source} onPress={() => flow.openSource(source)} />
        ))}
      </ListCard>
    </StepScreen>
  );
}
