import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { MAX_TASK_COUNT, MAX_TASK_TITLE_LENGTH } from '@/domain/household/tasks';
import type { Item } from '@/domain/item';
import { useTaskPatches } from '@/hooks/household/useTaskPatches';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useForm } from '@/hooks/useForm';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FormSheet, FormTextField, type SheetProps } from '../design-system';

export function TaskSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const { updateItem } = useItemWriter();
  const { buildAddition } = useTaskPatches();
  const hasCapacity = Object.keys(item.tasks).length < MAX_TASK_COUNT;
  const form = useForm({
    schema: z.object({
      title: z
        .string()
        .trim()
        .min(1, t('household.tasks.titleRequired'))
        .refine(() => hasCapacity, t('household.tasks.limitReached')),
    }),
    defaultValues: { title: '' },
    async onSubmit({ title }) {
      await updateItem(item.id, buildAddition(item, { title, kind: 'custom' }));
      close();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('household.tasks.add')}
      subtitle={getQualifiedName(item)}
      submitLabel={t('common.add')}
    >
      <FormTextField
        form={form}
        name="title"
        autoFocus
        maxLength={MAX_TASK_TITLE_LENGTH}
        label={t('household.tasks.field')}
      />
    </FormSheet>
  );
}
