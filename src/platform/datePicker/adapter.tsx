import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toIsoDate, toLocalDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

import type { DatePicker, InlineDatePickerProps } from './types';

function InlineCalendar({ value, onChange, locale, accentColor }: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(value)}
      locale={locale}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(toIsoDate(date))}
    />
  );
}

function pickDate(initialDate: IsoDate): Promise<IsoDate | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(initialDate),
      onValueChange: (_event, date) => resolve(toIsoDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createDatePickerAdapter(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', pickDate }
    : { presentation: 'inline', Calendar: InlineCalendar };
}
