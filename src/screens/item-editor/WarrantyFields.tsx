import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { Chip, ChipGroup, FieldRow, Sheet, useSheets } from '@/components/design-system';
import { MONTHS_PER_YEAR } from '@/domain/dates';
import { selectWarranty } from '@/domain/itemForm/selections';
import { describeMonthCount } from '@/i18n/describeMonths';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PeriodForm } from './PeriodForm';
import type { ItemFormProps } from './types';

const COMMON_MONTH_COUNTS = [12, 24, 36, 60];
const MAX_CUSTOM_COUNT = 50;

/** Rows for a `ListCard`. Together they set the expiry date. */
export function WarrantyFields({ values, errors, onChange }: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const { startDate, warrantyMonths } = values;

  async function chooseLength(): Promise<void> {
    const monthCount = await openSheet<number>((close) => (
      <Sheet title={t('common.fields.warrantyLength')}>
        <ChipGroup>
          {COMMON_MONTH_COUNTS.map((count) => (
            <Chip
              key={count}
              label={describeMonthCount(t, count)}
              selected={count === warrantyMonths}
              onPress={() => close(count)}
            />
          ))}
        </ChipGroup>
        <PeriodForm
          label={t('items.editor.periodLength')}
          units={['month', 'year']}
          initialPeriod={{ count: 6, unit: 'month' }}
          maxCount={MAX_CUSTOM_COUNT}
          onSubmit={({ count, unit }) => close(unit === 'year' ? count * MONTHS_PER_YEAR : count)}
        />
      </Sheet>
    ));
    if (monthCount) onChange(selectWarranty(values, { warrantyMonths: monthCount }));
  }

  return (
    <>
      <DateField
        label={t('common.fields.purchaseDate')}
        value={startDate}
        error={errors.startDate}
        onChange={(date) => onChange(selectWarranty(values, { startDate: date }))}
      />
      <FieldRow
        label={t('common.fields.warrantyLength')}
        value={warrantyMonths === null ? null : describeMonthCount(t, warrantyMonths)}
        onPress={chooseLength}
      />
    </>
  );
}
