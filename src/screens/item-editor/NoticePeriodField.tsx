import { type ReactElement, useState } from 'react';

import { Button, FieldRow, Sheet } from '@/components/design-system';
import { NOTICE_PERIOD_UNITS, type NoticePeriodUnit } from '@/domain/item';
import { MAX_NOTICE_PERIOD_COUNT } from '@/domain/limits';
import { useLocalizer } from '@/i18n/useLocalizer';

import { type Period, PeriodForm } from './PeriodForm';
import type { ItemFormProps } from './types';

export function NoticePeriodField({ values, onChange }: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const { noticePeriodCount: count, noticePeriodUnit: unit } = values;
  const period = count !== null && unit !== null ? { count, unit } : null;

  function selectPeriod(selectedPeriod: Period<NoticePeriodUnit> | null): void {
    setIsOpen(false);
    onChange({ noticePeriodCount: selectedPeriod?.count ?? null, noticePeriodUnit: selectedPeriod?.unit ?? null });
  }

  return (
    <>
      <FieldRow
        label={t('common.fields.noticePeriod')}
        value={period && t(`common.duration.${period.unit}`, { count: period.count })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('common.fields.noticePeriod')}
        message={t('items.editor.noticeHint')}
        onClose={() => setIsOpen(false)}
      >
        <PeriodForm
          label={t('items.editor.periodLength')}
          units={NOTICE_PERIOD_UNITS}
          initialPeriod={period ?? { count: 1, unit: 'month' }}
          maxCount={MAX_NOTICE_PERIOD_COUNT}
          onSubmit={selectPeriod}
        />
        {period && <Button variant="dangerText" label={t('common.remove')} onPress={() => selectPeriod(null)} />}
      </Sheet>
    </>
  );
}
