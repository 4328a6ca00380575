import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { FormTextField, SegmentedControl, SubmitButton } from '@/components/design-system';
import { useForm } from '@/hooks/useForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { createIntegerSchema } from './createIntegerSchema';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export interface Period<Unit extends PeriodUnit> {
  count: number;
  unit: Unit;
}

interface PeriodFormProps<Unit extends PeriodUnit> {
  label: string;
  units: readonly Unit[];
  initialPeriod: Period<Unit>;
  maxCount: number;
  onSubmit: (period: Period<Unit>) => void;
}

/** A count and a unit, for a custom cycle or a notice period. */
export function PeriodForm<Unit extends PeriodUnit>(props: PeriodFormProps<Unit>): ReactElement {
  const { label, units, initialPeriod, maxCount, onSubmit } = props;
  const { t } = useLocalizer();
  const form = useForm<{ count: string; unit: PeriodUnit }, Period<PeriodUnit>>({
    schema: z.object({ count: createIntegerSchema(t, 1, maxCount), unit: z.custom<PeriodUnit>() }),
    defaultValues: { count: String(initialPeriod.count), unit: initialPeriod.unit },
    onSubmit: (period) => onSubmit(period as Period<Unit>),
  });

  return (
    <>
      <FormTextField form={form} name="count" label={label} inputMode="numeric" selectTextOnFocus />
      <SegmentedControl
        label={t('items.editor.periodUnit')}
        options={units.map((value) => ({ value, label: t(`items.editor.units.${value as PeriodUnit}`) }))}
        value={form.values.unit}
        onChange={(unit) => form.onChange({ unit })}
      />
      <SubmitButton form={form} label={t('common.done')} />
    </>
  );
}
