import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { ChoiceRow, ListCard } from '@/components/design-system';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ItemFormProps } from './types';

/** Asks whether an edited amount is a new price, and from when, or a correction. */
export function PriceChangeFields({ values, onChange }: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  return (
    <ListCard>
      <ChoiceRow
        title={t('items.editor.newPrice')}
        subtitle={t('items.editor.newPriceHint')}
        selected={values.priceDate !== null}
        onPress={() => onChange({ priceDate: values.priceDate ?? today })}
      />
      <ChoiceRow
        title={t('items.editor.correction')}
        subtitle={t('items.editor.correctionHint')}
        selected={values.priceDate === null}
        onPress={() => onChange({ priceDate: null })}
      />
      {values.priceDate !== null && (
        <DateField
          label={t('payments.price.from')}
          presets="months"
          value={values.priceDate}
          onChange={(priceDate) => onChange({ priceDate })}
        />
      )}
    </ListCard>
  );
}
