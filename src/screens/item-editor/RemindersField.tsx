import { type ReactElement, useState } from 'react';

import { Button, Chip, ChipGroup, FieldRow, Section, Sheet, TextField } from '@/components/design-system';
import type { ItemFields } from '@/domain/item';
import { MAX_EXTRA_REMINDER_COUNT, MAX_REMINDER_DAYS } from '@/domain/limits';
import { parseInteger } from '@/domain/text';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';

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
  const [isOpen, setIsOpen] = useState(false);
  const { reminderDays, extraReminderDays } = values;
  const mainReminder =
    reminderDays === 0 ? t('items.editor.onTheDay') : t('items.editor.daysBefore', { count: reminderDays });

  return (
    <>
      <FieldRow
        label={t('items.editor.remindMe')}
        value={extraReminderDays.length > 0 ? `${mainReminder} +${extraReminderDays.length}` : mainReminder}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('items.editor.remindMe')} onClose={() => setIsOpen(false)}>
        <RemindersForm
          initialFields={values}
          onSubmit={(fields) => {
            setIsOpen(false);
            onChange(fields);
          }}
        />
      </Sheet>
    </>
  );
}

interface RemindersFormProps {
  initialFields: ReminderFields;
  onSubmit: (fields: ReminderFields) => void;
}

function RemindersForm({ initialFields, onSubmit }: RemindersFormProps): ReactElement {
  const { t } = useLocalizer();
  const [daysText, setDaysText] = useState(String(initialFields.reminderDays));
  const [extraReminderDays, setExtraReminderDays] = useState(initialFields.extraReminderDays);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reminderDays = parseInteger(daysText, 0, MAX_REMINDER_DAYS);
  const rangeError = t('items.errors.integerRange', { min: 0, max: MAX_REMINDER_DAYS });

  function toggleExtraReminder(dayCount: number): void {
    const otherDayCounts = extraReminderDays.filter((entry) => entry !== dayCount);
    setExtraReminderDays(
      extraReminderDays.includes(dayCount) ? otherDayCounts : sortAscending([...otherDayCounts, dayCount]),
    );
  }

  function submitReminders(): void {
    setHasSubmitted(true);
    if (reminderDays !== null) onSubmit({ reminderDays, extraReminderDays });
  }

  return (
    <>
      <TextField
        label={t('items.editor.reminderDays')}
        inputMode="numeric"
        selectTextOnFocus
        value={daysText}
        onChangeText={setDaysText}
        error={hasSubmitted && reminderDays === null ? rangeError : undefined}
      />
      <ChipGroup>
        {REMINDER_PRESETS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={describeOffset(t, dayCount)}
            selected={dayCount === reminderDays}
            onPress={() => setDaysText(String(dayCount))}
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
      <Button label={t('common.done')} onPress={submitReminders} />
    </>
  );
}
