import { type ReactElement, useState } from 'react';

import { Button, SegmentedControl, TextField } from '@/components/design-system';
import { parseInteger } from '@/domain/text';
import { useLocalizer } from '@/i18n/useLocalizer';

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
  const [countText, setCountText] = useState(String(initialPeriod.count));
  const [unit, setUnit] = useState(initialPeriod.unit);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const count = parseInteger(countText, 1, maxCount);

  function submitPeriod(): void {
    setHasSubmitted(true);
    if (count !== null) onSubmit({ count, unit });
  }

  return (
    <>
      <TextField
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={countText}
        onChangeText={setCountText}
        onSubmitEditing={submitPeriod}
        error={hasSubmitted && count === null ? t('items.errors.integerRange', { min: 1, max: maxCount }) : undefined}
      />
      <SegmentedControl
        label={t('items.editor.periodUnit')}
        options={units.map((value) => ({ value, label: t(`items.editor.units.${value as PeriodUnit}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <Button label={t('common.done')} onPress={submitPeriod} />
    </>
  );
}
