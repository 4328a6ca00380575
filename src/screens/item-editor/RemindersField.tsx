import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import {
  Chip,
  ChipGroup,
  FieldRow,
  FormSheet,
  FormTextField,
  Section,
  type SheetProps,
  useSheets,
} from '@/components/design-system';
import type { ItemFields } from '@/domain/item';
import { MAX_EXTRA_REMINDER_COUNT, MAX_REMINDER_DAYS } from '@/domain/limits';
import { parseInteger } from '@/domain/text';
import { useForm } from '@/hooks/useForm';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';

import { createIntegerSchema } from './createIntegerSchema';
import type { ItemFormProps } from './types';

type ReminderFields = Pick<ItemFields, 'reminderDays' | 'extraReminderDays'>;

const REMINDER_PRESETS = [0, 1, 3, 7, 14, 30];
const EXTRA_REMINDER_PRESETS = [1, 3, 14, 30, 60, 90, 180, 365];

function sortAscending(dayCounts: Iterable<number>): number[] {
  return [...new Set(dayCounts)].sort((first, second) => first - second);
}

function describeOffset(t: Translate, count: number): string {
  return count === 0 ? t('items.editor.onTheDay') : t('common.duration.day', { count });
}

export function RemindersField({ values, onChange }: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const { reminderDays, extraReminderDays } = values;
  const mainReminder =
    reminderDays === 0 ? t('items.editor.onTheDay') : t('items.editor.daysBefore', { count: reminderDays });

  async function chooseReminders(): Promise<void> {
    const fields = await openSheet<ReminderFields>((close) => <RemindersSheet initialFields={values} close={close} />);
    if (fields) onChange(fields);
  }

  return (
    <FieldRow
      label={t('items.editor.remindMe')}
      value={extraReminderDays.length > 0 ? `${mainReminder} +${extraReminderDays.length}` : mainReminder}
      onPress={chooseReminders}
    />
  );
}

interface RemindersSheetProps extends SheetProps<ReminderFields> {
  initialFields: ReminderFields;
}

function RemindersSheet({ initialFields, close }: RemindersSheetProps): ReactElement {
  const { t } = useLocalizer();
  const form = useForm({
    schema: z.object({
      reminderDays: createIntegerSchema(t, 0, MAX_REMINDER_DAYS),
      extraReminderDays: z.number().array(),
    }),
    defaultValues: {
      reminderDays: String(initialFields.reminderDays),
      extraReminderDays: initialFields.extraReminderDays,
    },
    onSubmit: close,
  });
  const { extraReminderDays } = form.values;
  const reminderDays = parseInteger(form.values.reminderDays, 0, MAX_REMINDER_DAYS);

  function toggleExtraReminder(dayCount: number): void {
    const otherDayCounts = extraReminderDays.filter((entry) => entry !== dayCount);
    form.onChange({
      extraReminderDays: extraReminderDays.includes(dayCount)
        ? otherDayCounts
        : sortAscending([...otherDayCounts, dayCount]),
    });
  }

  return (
    <FormSheet form={form} title={t('items.editor.remindMe')} submitLabel={t('common.done')}>
      <FormTextField
        form={form}
        name="reminderDays"
        label={t('items.editor.reminderDays')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipGroup>
        {REMINDER_PRESETS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={describeOffset(t, dayCount)}
            selected={dayCount === reminderDays}
            onPress={() => form.onChange({ reminderDays: String(dayCount) })}
          />
        ))}
      </ChipGroup>
      <Section
        title={t('items.editor.extraReminders')}
        footer={t('items.editor.extraRemindersHint', { max: MAX_EXTRA_REMINDER_COUNT })}
      >
        <ChipGroup>
          {sortAscending([...EXTRA_REMINDER_PRESETS, ...initialFields.extraReminderDays]).map((dayCount) => {
            const isSelected = extraReminderDays.includes(dayCount);
            return (
              <Chip
                key={dayCount}
                role="checkbox"
                label={describeOffset(t, dayCount)}
                selected={isSelected}
                disabled={!isSelected && extraReminderDays.length >= MAX_EXTRA_REMINDER_COUNT}
                onPress={() => toggleExtraReminder(dayCount)}
              />
            );
          })}
        </ChipGroup>
      </Section>
    </FormSheet>
  );
}
