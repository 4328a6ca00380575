import { type ReactElement, useState } from 'react';

import { addDays, addMonths, DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/domain/dates';
import { parseDate } from '@/domain/dateText/dateText';
import type { IsoDate } from '@/domain/item';
import { useDatePicker } from '@/hooks/useDatePicker';
import { useToday } from '@/hooks/useToday';
import { getDateOrder } from '@/i18n/getDateOrder';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useTheme } from '@/theme';

import { Button, ChipGrid, Column, FieldRow, Sheet, type SheetProps, TextField, useSheets } from './design-system';

interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  /** The one-tap dates above the calendar: within a year, or years ahead as for a document. */
  presets?: 'none' | 'months' | 'years';
  /** Where the calendar opens while `value` is null; today by default. */
  initialDate?: IsoDate;
  placeholder?: string;
  error?: string;
}

/** A row for a `ListCard` that picks a date. */
export function DateField(props: DateFieldProps): ReactElement {
  const { label, value, onChange, onClear, presets = 'none', placeholder, error } = props;
  const { formatDate } = useLocalizer();
  const datePicker = useDatePicker();
  const today = useToday();
  const { openSheet } = useSheets();
  const initialDate = value ?? props.initialDate ?? today;
  const clearDate = value === null ? undefined : onClear;

  async function openPicker(): Promise<void> {
    const needsSheet = datePicker.presentation === 'inline' || presets !== 'none' || clearDate;
    const date = needsSheet
      ? await openSheet<IsoDate | 'clear'>((close) => (
          <DateSheet
            title={label}
            initialDate={initialDate}
            presets={presets}
            startsTyping={value === null}
            isClearable={!!clearDate}
            close={close}
          />
        ))
      : await datePicker.pickDate(initialDate);
    if (date === 'clear') clearDate?.();
    else if (date) onChange(date);
  }

  return (
    <FieldRow
      label={label}
      value={value && formatDate(value)}
      placeholder={placeholder}
      error={error}
      onPress={openPicker}
    />
  );
}

const EXAMPLE_DATE_TEXTS = { dayFirst: '31/12/2031', monthFirst: '12/31/2031' };

interface DateSheetProps extends Pick<DateFieldProps, 'presets'>, SheetProps<IsoDate | 'clear'> {
  title: string;
  initialDate: IsoDate;
  /** Focuses the text field of `years`: a document's date is printed on it, and is many calendar pages away. */
  startsTyping: boolean;
  isClearable: boolean;
}

function DateSheet({ title, initialDate, presets, startsTyping, isClearable, close }: DateSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t, locale, formatDate } = localizer;
  const { colors } = useTheme();
  const datePicker = useDatePicker();
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  const [text, setText] = useState('');
  const [showsTextError, setShowsTextError] = useState(false);
  const dateOrder = getDateOrder(localizer);
  const isTyping = text.trim() !== '';
  const typedDate = isTyping ? parseDate(text, dateOrder) : null;
  const example = EXAMPLE_DATE_TEXTS[dateOrder];

  function submitDate(): void {
    if (isTyping && typedDate === null) setShowsTextError(true);
    else close(typedDate ?? date);
  }

  const buildYearPreset = (count: number): { label: string; date: IsoDate } => ({
    label: t('common.date.inYears', { count }),
    date: addMonths(today, count * MONTHS_PER_YEAR),
  });
  const presetDates =
    presets === 'years'
      ? [1, 2, 5, 10].map(buildYearPreset)
      : [
          { label: t('common.today'), date: today },
          { label: t('common.date.inOneWeek'), date: addDays(today, DAYS_PER_WEEK) },
          { label: t('common.date.inOneMonth'), date: addMonths(today, 1) },
          buildYearPreset(1),
        ];

  return (
    <Sheet title={title}>
      {presets !== 'none' && (
        <ChipGrid chips={presetDates.map((preset) => ({ label: preset.label, onPress: () => close(preset.date) }))} />
      )}
      {presets === 'years' && (
        <TextField
          label={t('household.typedDate.label')}
          placeholder={example}
          autoFocus={startsTyping}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          value={text}
          hint={typedDate ? formatDate(typedDate, 'long') : undefined}
          error={showsTextError && isTyping && !typedDate ? t('household.typedDate.invalid', { example }) : undefined}
          onChangeText={setText}
          onSubmitEditing={isTyping ? submitDate : undefined}
        />
      )}
      {datePicker.presentation === 'inline' && !isTyping && (
        <datePicker.Calendar value={date} onChange={setDate} locale={locale} accentColor={colors.primary} />
      )}
      <Column gap="xs">
        {datePicker.presentation === 'inline' || isTyping ? (
          <Button label={t('common.done')} onPress={submitDate} />
        ) : (
          <Button
            label={t('common.date.choose')}
            icon="calendar-month-outline"
            onPress={async () => {
              const pickedDate = await datePicker.pickDate(date);
              if (pickedDate !== null) close(pickedDate);
            }}
          />
        )}
        {isClearable && <Button variant="dangerText" label={t('common.date.clear')} onPress={() => close('clear')} />}
      </Column>
    </Sheet>
  );
}
