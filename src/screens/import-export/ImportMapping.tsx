import { type ReactElement, useState } from 'react';

import { Badge, Banner, Column, Icon, ListCard, Row, RowFrame, Text, useSheets } from '@/components/design-system';
import { assignColumn, listMissingFields } from '@/domain/import/columnMapping';
import { type ColumnTarget, type ImportField, SELECTABLE_FIELDS, type SelectableField } from '@/domain/import/types';
import type { MappingStep } from '@/hooks/import-export/importSteps';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

import { StepScreen } from './StepScreen';

type SelectableTarget = Exclude<ColumnTarget, ImportField> | SelectableField;

const TARGETS: SelectableTarget[] = ['appendToNotes', 'skip', ...SELECTABLE_FIELDS];

const FIELD_BADGE = { tint: 'green', icon: 'check' } as const;
const OTHER_BADGES: Partial<Record<ColumnTarget, { tint: TintName; icon: IconName }>> = {
  appendToNotes: { tint: 'amber', icon: 'note-text-outline' },
  skip: { tint: 'neutral', icon: 'minus-circle-outline' },
};

function getTargetLabel(t: Translate, target: SelectableTarget): string {
  switch (target) {
    case 'appendToNotes':
    case 'skip':
    case 'active':
    case 'weeklyAmount':
    case 'monthlyAmount':
    case 'quarterlyAmount':
    case 'yearlyAmount':
    case 'cycleCount':
    case 'previousDate':
    case 'finalPaymentDate':
    case 'billingDay':
    case 'reminderDays':
    case 'noticeDays':
      return t(`transfer.import.mapping.targets.${target}`);
    default:
      return t(`common.fields.${target}`);
  }
}

export function ImportMapping({ flow, step }: { flow: ImportFlow; step: MappingStep }): ReactElement {
  const { t } = useLocalizer();
  const { choose } = useSheets();
  const [mapping, setMapping] = useState(step.mapping);
  const [missingField] = listMissingFields(mapping);

  async function chooseTarget(columnIndex: number, title: string): Promise<void> {
    const options = TARGETS.map((value) => ({ value, title: getTargetLabel(t, value) }));
    const target = await choose({
      title,
      options,
      selectedValue: TARGETS.find((option) => option === mapping[columnIndex]),
    });
    if (target) setMapping(assignColumn(mapping, columnIndex, target));
  }

  return (
    <StepScreen
      flow={flow}
      step="mapping"
      action={{
        label: t('common.continue'),
        disabled: missingField !== undefined,
        onPress: () => flow.confirmMapping({ ...step, mapping }),
      }}
    >
      {missingField && (
        <Banner
          icon="table-question"
          tint="amber"
          message={t('transfer.import.mapping.missing', { field: getTargetLabel(t, missingField) })}
        />
      )}
      <ListCard>
        {mapping.map((target, index) => {
          const title = step.source.table.headers[index] || t('transfer.import.mapping.column', { number: index + 1 });
          const example = step.source.table.rows.find(({ cells }) => cells[index])?.cells[index];
          // A column that only the full CSV has keeps its own name.
          const selectableTarget = TARGETS.find((option) => option === target);
          const targetLabel = selectableTarget ? getTargetLabel(t, selectableTarget) : title;
          return (
            <RowFrame
              key={index}
              label={[title, targetLabel, example].filter(Boolean).join(', ')}
              onPress={() => void chooseTarget(index, title)}
            >
              <Column fill gap="xs">
                <Row wrap gap="xs" justify="space-between">
                  <Text variant="bodyMedium">{title}</Text>
                  <Badge label={targetLabel} {...(OTHER_BADGES[target] ?? FIELD_BADGE)} />
                </Row>
                {!!example && (
                  <Text variant="small" color="muted" numberOfLines={1}>
                    {example}
                  </Text>
                )}
              </Column>
              <Icon name="chevron-right" size={20} color="muted" />
            </RowFrame>
          );
        })}
      </ListCard>
    </StepScreen>
  );
}
