import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { DateField } from '@/components/DateField';
import { FormSheet, ListCard, type SheetProps } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import { MAX_DATE } from '@/domain/dates';
import type { IsoDate, Item } from '@/domain/item';
import { buildPausePatch } from '@/domain/itemChanges';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

export function PauseSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const { commitChanges } = useItemCommands();
  const form = useForm({
    schema: z
      .object({
        from: z.string().refine((date) => date >= today, t('items.errors.datePassed')),
        to: z.string().nullable(),
      })
      .refine(({ from, to }) => to === null || to >= from, {
        path: ['to'],
        message: t('payments.pause.endBeforeStart'),
      }),
    defaultValues: { from: today, to: null as IsoDate | null },
    async onSubmit({ from, to }) {
      await commitChanges(item, buildPausePatch({ from, to: to ?? MAX_DATE }), t('payments.pause.saved'));
      close();
    },
  });
  const { values, errors, onChange } = form;

  return (
    <FormSheet
      form={form}
      title={t('payments.pause.action')}
      subtitle={getQualifiedName(item)}
      message={t('payments.pause.message')}
      submitLabel={t('payments.pause.action')}
    >
      <ListCard>
        <DateField
          label={t('payments.pause.from')}
          value={values.from}
          error={errors.from}
          onChange={(from) => onChange({ from })}
        />
        <DateField
          label={t('payments.pause.to')}
          placeholder={t('payments.pause.untilResumed')}
          presets="months"
          initialDate={values.from}
          value={values.to}
          error={errors.to}
          onChange={(to) => onChange({ to })}
          onClear={() => onChange({ to: null })}
        />
      </ListCard>
    </FormSheet>
  );
}
