import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { containsCardNumber } from '@/domain/cardNumbers';
import { MAX_TEXT_FIELD_LENGTH } from '@/domain/limits';
import { getSubjectKey, SUBJECT_FIELDS, type SubjectKind } from '@/domain/subjects';
import { useSubjects } from '@/hooks/items/useSubjects';
import { useForm } from '@/hooks/useForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Banner, Chip, ChipGroup, FormSheet, FormTextField, type SheetProps } from '../design-system';

interface SubjectNameSheetProps extends SheetProps {
  kind: SubjectKind;
  title: string;
  subtitle: string;
  /** The name that is being changed. Choosing another subject's name then merges the two. */
  currentName?: string;
  /** Receives the existing spelling when the entered name is an existing subject's. */
  onSave: (name: string) => Promise<unknown>;
}

/** Asks for the name of a person, vehicle or payment method, and offers the existing ones. */
export function SubjectNameSheet({
  kind,
  title,
  subtitle,
  currentName,
  onSave,
  close,
}: SubjectNameSheetProps): ReactElement {
  const { t } = useLocalizer();
  const otherSubjects = useSubjects(kind).filter(({ key }) => key !== getSubjectKey(currentName ?? ''));
  const findSubject = (name: string) => otherSubjects.find(({ key }) => key === getSubjectKey(name));
  const form = useForm({
    schema: z.object({
      name: z
        .string()
        .trim()
        .refine((name) => getSubjectKey(name) !== '', t('items.errors.nameRequired'))
        .refine((name) => kind !== 'paymentMethod' || !containsCardNumber(name), t('items.errors.cardNumber')),
    }),
    defaultValues: { name: currentName ?? '' },
    async onSubmit({ name }) {
      await onSave(findSubject(name)?.name ?? name);
      close();
    },
  });
  const matchingSubject = findSubject(form.values.name);
  const isMerging = currentName !== undefined && matchingSubject !== undefined;

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={subtitle}
      submitLabel={t(isMerging ? 'household.subjects.merge' : 'common.save')}
    >
      <FormTextField
        form={form}
        name="name"
        autoCapitalize={kind === 'vehicle' ? 'characters' : 'words'}
        autoCorrect={false}
        maxLength={MAX_TEXT_FIELD_LENGTH}
        label={t(`common.fields.${SUBJECT_FIELDS[kind]}`)}
      />
      {otherSubjects.length > 0 && (
        <ChipGroup>
          {otherSubjects.map((subject) => (
            <Chip
              key={subject.key}
              label={subject.name}
              selected={subject === matchingSubject}
              onPress={() => form.onChange({ name: subject.name })}
            />
          ))}
        </ChipGroup>
      )}
      {isMerging && (
        <Banner
          icon="call-merge"
          tint="blue"
          message={t('household.subjects.mergeNotice', { name: matchingSubject.name })}
        />
      )}
    </FormSheet>
  );
}
