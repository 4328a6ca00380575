import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { FormSheet, FormTextField, type SheetProps } from '@/components/design-system';
import { MAX_TEXT_FIELD_LENGTH } from '@/domain/limits';
import { useForm } from '@/hooks/useForm';
import { useLocalizer } from '@/i18n/useLocalizer';

export function AddTravellerSheet({ close }: SheetProps<string>): ReactElement {
  const { t } = useLocalizer();
  const form = useForm({
    schema: z.object({ name: z.string().trim().min(1, t('planning.trip.nameRequired')) }),
    defaultValues: { name: '' },
    onSubmit: ({ name }) => close(name),
  });

  return (
    <FormSheet form={form} title={t('planning.trip.addTraveller')} submitLabel={t('common.add')}>
      <FormTextField
        form={form}
        name="name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_TEXT_FIELD_LENGTH}
        label={t('common.fields.name')}
        hint={t('planning.trip.nameHint')}
      />
    </FormSheet>
  );
}
