import type { ReactElement, Ref } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';

import { DateField } from '@/components/DateField';
import { Card, Chip, Column, ListCard, Row, Text, TextField, useSheets } from '@/components/design-system';
import { describeAmountError } from '@/components/items/describeAmountError';
import { ItemMark } from '@/components/items/ItemMark';
import { MAX_DAY_OF_MONTH } from '@/domain/dates';
import { listInvalidFields, type PriceRow } from '@/domain/household/gettingStarted';
import type { ItemSuggestion } from '@/domain/suggestions';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

interface PriceCardProps {
  suggestion: ItemSuggestion;
  row: PriceRow;
  currency: string;
  showsErrors: boolean;
  amountRef: Ref<TextInput>;
  dayRef: Ref<TextInput>;
  onChange: (row: PriceRow) => void;
  /** The return key was pressed in `fieldName`. */
  onNext: (fieldName: 'amountText' | 'dayText') => void;
}

/** At a text scale of 1. With larger text the two fields stack. */
const MIN_FIELD_WIDTH = 110;
const OFFERED_CYCLES = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;

export function PriceCard({
  suggestion,
  row,
  currency,
  showsErrors,
  amountRef,
  dayRef,
  onChange,
  onNext,
}: PriceCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { choose } = useSheets();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  const { name } = suggestion;
  const invalidFields = showsErrors ? listInvalidFields(row, currency, localizer.locale) : [];
  const cycleName = t(`common.cycles.${row.cycle}`);

  async function chooseCycle(): Promise<void> {
    const options = OFFERED_CYCLES.map((value) => ({ value, title: t(`common.cycles.${value}`) }));
    const cycle = await choose<PriceRow['cycle']>({
      title: t('common.fields.cycle'),
      subtitle: name,
      options,
      selectedValue: row.cycle,
    });
    if (cycle) onChange({ ...row, cycle });
  }

  function getFieldProps(fieldName: 'amountText' | 'dayText', label: string) {
    return {
      label,
      'aria-label': t('household.start.fieldOf', { name, field: label }),
      value: row[fieldName],
      onChangeText: (text: string) => onChange({ ...row, [fieldName]: text }),
      onSubmitEditing: () => onNext(fieldName),
      returnKeyType: 'next',
      submitBehavior: 'submit',
      inputAccessoryViewButtonLabel: t('common.continue'),
    } as const;
  }

  return (
    <Card style={{ padding: spacing.md, gap: spacing.xs }}>
      <Row wrap gap="sm">
        <ItemMark item={suggestion} size={36} />
        <Text variant="bodyBold" style={{ flexGrow: 1, flexBasis: 64 }}>
          {name}
        </Text>
        <Chip
          icon="chevron-down"
          label={cycleName}
          accessibilityLabel={t('household.start.fieldOf', { name, field: cycleName })}
          onPress={chooseCycle}
        />
      </Row>
      <Row wrap gap="sm" align="flex-start">
        <Column style={fieldStyle}>
          <TextField
            {...getFieldProps('amountText', t('household.start.price'))}
            ref={amountRef}
            inputMode="decimal"
            error={invalidFields.includes('amountText') ? describeAmountError(localizer, currency) : undefined}
            trailing={
              <Text variant="small" color="muted" style={{ paddingRight: spacing.md, flexShrink: 0 }}>
                {currency}
              </Text>
            }
          />
        </Column>
        {row.cycle === 'monthly' && (
          <Column style={fieldStyle}>
            <TextField
              {...getFieldProps('dayText', t('household.start.day'))}
              ref={dayRef}
              inputMode="numeric"
              maxLength={2}
              error={
                invalidFields.includes('dayText')
                  ? t('items.errors.integerRange', { min: 1, max: MAX_DAY_OF_MONTH })
                  : undefined
              }
            />
          </Column>
        )}
      </Row>
      {row.cycle !== 'monthly' && (
        <ListCard style={{ marginTop: spacing.xs }}>
          <DateField
            label={t('common.fields.nextDate')}
            value={row.nextDate}
            onChange={(nextDate) => onChange({ ...row, nextDate })}
            onClear={() => onChange({ ...row, nextDate: null })}
          />
        </ListCard>
      )}
    </Card>
  );
}
