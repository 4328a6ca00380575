import { type ReactElement, useState } from 'react';

import { Badge, Banner, Column, Icon, ListCard, Row, RowFrame, Text, useSheets } from '@/components/design-system';
import { assignColumn, listMissingFields } from '@/domain/import/columnMapping';
import { type ColumnTarget, IMPORT_FIELDS } from '@/domain/import/types';
import type { ImportFlow, MappingStep } from '@/hooks/transfer/useImportFlow';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

import { StepScreen } from './StepScreen';

const TARGETS: ColumnTarget[] = ['appendToNotes', 'skip', ...IMPORT_FIELDS];

const FIELD_BADGE = { tint: 'green', icon: 'check' } as const;
const OTHER_BADGES: Partial<Record<ColumnTarget, { tint: TintName; icon: IconName }>> = {
  appendToNotes: { tint: 'amber', icon: 'note-text-outline' },
  skip: { tint: 'neutral', icon: 'minus-circle-outline' },
};

function getTargetLabel(t: Translate, target: ColumnTarget): string {
  switch (target) {
    case 'appendToNotes':
    case 'skip':
    case 'active':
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
    const target = await choose({ title, options, selectedValue: mapping[columnIndex] });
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
          const title = step.table.headers[index] || t('transfer.import.mapping.column', { number: index + 1 });
          const example = step.table.rows.find(({ cells }) => cells[index])?.cells[index];
          const targetLabel = getTargetLabel(t, target);
          return (
            <RowFrame key={index} label={`${title}, ${targetLabel}`} onPress={() => void chooseTarget(index, title)}>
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
