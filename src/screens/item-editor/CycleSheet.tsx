import type { ReactElement } from 'react';

import { ChipGrid, Sheet, type SheetProps } from '@/components/design-system';
import type { Cycle } from '@/domain/item';
import { selectCycle } from '@/domain/itemForm/selections';
import type { ItemFormChanges } from '@/domain/itemForm/values';
import { MAX_CYCLE_INTERVAL } from '@/domain/limits';
import { describeCycle } from '@/i18n/describeCycle';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PeriodForm, type PeriodUnit } from './PeriodForm';
import type { ItemFormProps } from './types';

type CycleSheetProps = Pick<ItemFormProps, 'values'> & SheetProps<ItemFormChanges>;

const PRESETS: [Cycle, number][] = [
  ['one_time', 1],
  ['daily', 1],
  ['weekly', 2],
  ['quarterly', 1],
  ['monthly', 6],
  ['yearly', 2],
];
const CYCLES_BY_UNIT: Record<PeriodUnit, Cycle> = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' };
const UNITS = ['day', 'week', 'month', 'year'] as const;

export function CycleSheet({ values, close }: CycleSheetProps): ReactElement {
  const { t } = useLocalizer();
  const unit = UNITS.find((entry) => CYCLES_BY_UNIT[entry] === values.cycle) ?? 'month';
  const count = values.cycleInterval * (values.cycle === 'quarterly' ? 3 : 1);

  function submitCycle(cycle: Cycle, cycleInterval: number): void {
    close(selectCycle(cycle, cycleInterval));
  }

  return (
    <Sheet title={t('common.fields.cycle')}>
      <ChipGrid
        chips={PRESETS.map(([cycle, cycleInterval]) => ({
          label: describeCycle(t, cycle, cycleInterval),
          selected: cycle === values.cycle && cycleInterval === values.cycleInterval,
          onPress: () => submitCycle(cycle, cycleInterval),
        }))}
      />
      <PeriodForm
        label={t('items.editor.customCycle')}
        units={UNITS}
        initialPeriod={{ count, unit }}
        maxCount={MAX_CYCLE_INTERVAL}
        onSubmit={(period) => submitCycle(CYCLES_BY_UNIT[period.unit], period.count)}
      />
    </Sheet>
  );
}
