import type { ReactElement } from 'react';

import { Button, FieldRow, Sheet, useSheets } from '@/components/design-system';
import { NOTICE_PERIOD_UNITS, type NoticePeriodUnit } from '@/domain/item';
import { MAX_NOTICE_PERIOD_COUNT } from '@/domain/limits';
import { useLocalizer } from '@/i18n/useLocalizer';

import { type Period, PeriodForm } from './PeriodForm';
import type { ItemFormProps } from './types';

export function NoticePeriodField({ values, onChange }: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const { noticePeriodCount: count, noticePeriodUnit: unit } = values;
  const period = count !== null && unit !== null ? { count, unit } : null;

  async function choosePeriod(): Promise<void> {
    const result = await openSheet<Period<NoticePeriodUnit> | null>((close) => (
      <Sheet title={t('common.fields.noticePeriod')} message={t('items.editor.noticeHint')}>
        <PeriodForm
          label={t('items.editor.periodLength')}
          units={NOTICE_PERIOD_UNITS}
          initialPeriod={period ?? { count: 1, unit: 'month' }}
          maxCount={MAX_NOTICE_PERIOD_COUNT}
          onSubmit={close}
        />
        {period && <Button variant="dangerText" label={t('common.remove')} onPress={() => close(null)} />}
      </Sheet>
    ));
    if (result !== undefined)
      onChange({ noticePeriodCount: result?.count ?? null, noticePeriodUnit: result?.unit ?? null });
  }

  return (
    <FieldRow
      label={t('common.fields.noticePeriod')}
      value={period && t(`common.duration.${period.unit}`, { count: period.count })}
      onPress={choosePeriod}
    />
  );
}
