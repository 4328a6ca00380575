import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { DateField } from '@/components/DateField';
import { FormSheet, ListCard, type SheetProps } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import type { Item } from '@/domain/item';
import { buildReactivationPatch } from '@/domain/itemChanges';
import { getContinuationDate } from '@/domain/schedule';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Asks for the date on which a recurring item continues. */
export function ReactivateSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const { commitChanges } = useItemCommands();
  const form = useForm({
    schema: z.object({ nextDate: z.string().refine((date) => date >= today, t('items.errors.datePassed')) }),
    defaultValues: { nextDate: getContinuationDate(item, today) ?? today },
    async onSubmit({ nextDate }) {
      await commitChanges(
        item,
        (current) => buildReactivationPatch(current, nextDate, today),
        t('items.cancel.reactivated'),
      );
      close();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('items.detail.reactivate')}
      subtitle={getQualifiedName(item)}
      message={t('items.cancel.reactivateMessage')}
      submitLabel={t('items.detail.reactivate')}
    >
      <ListCard>
        <DateField
          label={t('common.fields.nextDate')}
          presets="months"
          value={form.values.nextDate}
          error={form.errors.nextDate}
          onChange={(nextDate) => form.onChange({ nextDate })}
        />
      </ListCard>
    </FormSheet>
  );
}
