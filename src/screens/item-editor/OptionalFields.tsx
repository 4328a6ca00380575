import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/DateField';
import { Button, ListCard, TextField } from '@/components/design-system';
import { selectTrialEndDate } from '@/domain/itemForm';
import { isRecurring } from '@/domain/recurrence';
import { useLocalizer } from '@/i18n/useLocalizer';

import { NoticePeriodField } from './NoticePeriodField';
import type { ItemFormProps } from './types';

/** The rarely used fields, folded away until the user asks for them or one of them has a value. */
export function OptionalFields(form: ItemFormProps): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  const { startDate, trialEndDate, noticePeriodCount, termEndDate, lastPaymentDate, notes } = values;
  const [isExpanded, setIsExpanded] = useState(
    [startDate, trialEndDate, noticePeriodCount, termEndDate, lastPaymentDate, notes].some(Boolean),
  );
  const isDocument = values.kind === 'document';

  if (!isExpanded) {
    return (
      <Button
        compact
        variant="text"
        icon="chevron-down"
        label={t(isDocument ? 'items.editor.moreDocument' : 'items.editor.morePayment')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const renderDateField = (name: 'startDate' | 'termEndDate' | 'lastPaymentDate'): ReactElement => (
    <DateField
      label={t(`common.fields.${name}`)}
      value={values[name]}
      error={errors[name]}
      onChange={(date) => onChange({ [name]: date })}
      onClear={() => onChange({ [name]: null })}
    />
  );

  return (
    <>
      <ListCard>
        {renderDateField('startDate')}
        {isRecurring(values) && (
          <DateField
            label={t('common.fields.trialEndDate')}
            presets="months"
            value={trialEndDate}
            onChange={(date) => onChange(selectTrialEndDate(values, date))}
            onClear={() => onChange(selectTrialEndDate(values, null))}
          />
        )}
        {!isDocument && <NoticePeriodField {...form} />}
        {!isDocument && renderDateField('termEndDate')}
        {isRecurring(values) && renderDateField('lastPaymentDate')}
      </ListCard>
      <TextField
        multiline
        label={t('common.fields.notes')}
        value={notes}
        onChangeText={(text) => onChange({ notes: text })}
        error={errors.notes}
      />
    </>
  );
}
