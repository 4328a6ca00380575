import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { ChipGrid, FieldRow, FormSheet, type SheetProps, useSheets } from '@/components/design-system';
import { MONTHS_PER_YEAR } from '@/domain/dates';
import { useForm } from '@/hooks/useForm';
import { describeBillingMonths, describeMonthOfYear } from '@/i18n/describeMonths';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ItemFormProps } from './types';

const MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => index + 1);

export function BillingMonthsField({ values: { billingMonths }, onChange }: ItemFormProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openSheet } = useSheets();

  async function chooseMonths(): Promise<void> {
    const months = await openSheet<number[]>((close) => <MonthsSheet initialMonths={billingMonths} close={close} />);
    if (months) onChange({ billingMonths: months.length === MONTHS_PER_YEAR ? [] : months });
  }

  return (
    <FieldRow
      label={t('common.fields.billingMonths')}
      value={billingMonths.length > 0 ? describeBillingMonths(localizer, billingMonths) : null}
      placeholder={t('items.editor.everyMonth')}
      onPress={chooseMonths}
    />
  );
}

function MonthsSheet({ initialMonths, close }: SheetProps<number[]> & { initialMonths: number[] }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useForm({
    schema: z.object({ months: z.array(z.number()) }),
    defaultValues: { months: initialMonths },
    onSubmit: ({ months }) => close(months),
  });
  const { months } = form.values;

  return (
    <FormSheet
      form={form}
      title={t('common.fields.billingMonths')}
      message={t('items.editor.billingMonthsHint')}
      submitLabel={t('common.done')}
    >
      <ChipGrid
        chips={MONTHS.map((month) => ({
          role: 'checkbox',
          label: describeMonthOfYear(localizer, month),
          selected: months.includes(month),
          onPress: () =>
            form.onChange({ months: MONTHS.filter((entry) => months.includes(entry) !== (entry === month)) }),
        }))}
      />
    </FormSheet>
  );
}
