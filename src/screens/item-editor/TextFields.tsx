import type { ReactElement } from 'react';

import { Chip, ChipGroup, Column, TextField, type TextFieldProps } from '@/components/design-system';
import type { TextFieldName } from '@/domain/itemForm/values';
import { getSubjectKey, SUBJECT_FIELDS, type SubjectKind } from '@/domain/subjects';
import { useSubjectNames } from '@/hooks/items/useSubjects';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ItemFormProps } from './types';

const INPUT_PROPS: Record<TextFieldName, Partial<TextFieldProps>> = {
  vehiclePlate: { autoCapitalize: 'characters' },
  documentNumber: { autoCapitalize: 'characters' },
  holderName: { autoCapitalize: 'words', autoComplete: 'name' },
  paymentMethod: { autoCapitalize: 'words' },
  providerName: { autoCapitalize: 'words' },
  contractNumber: { autoCapitalize: 'characters' },
  providerPhone: { inputMode: 'tel' },
  providerEmail: { inputMode: 'email', autoCapitalize: 'none' },
  providerWebsite: { inputMode: 'url', autoCapitalize: 'none' },
  providerAddress: { autoCapitalize: 'words', multiline: true, enterKeyHint: 'enter' },
};

interface ItemTextFieldProps extends ItemFormProps, Pick<TextFieldProps, 'placeholder'> {
  name: TextFieldName;
  label?: string;
}

export function ItemTextField({
  name,
  label,
  placeholder,
  values,
  errors,
  onChange,
}: ItemTextFieldProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...INPUT_PROPS[name]}
      label={label ?? t(`common.fields.${name}`)}
      placeholder={placeholder}
      value={values[name]}
      onChangeText={(text) => onChange({ [name]: text })}
      error={errors[name]}
    />
  );
}

/** Offers the values of the user's other items, so that one person, vehicle or card keeps one spelling. */
export function SubjectField({ kind, ...form }: ItemFormProps & { kind: SubjectKind }): ReactElement {
  const { t } = useLocalizer();
  const name = SUBJECT_FIELDS[kind];
  const text = form.values[name];
  const offeredNames = useSubjectNames(kind).filter(
    (subjectName) => subjectName !== text && getSubjectKey(subjectName).includes(getSubjectKey(text)),
  );
  return (
    <Column gap="xs">
      <ItemTextField
        {...form}
        name={name}
        placeholder={kind === 'paymentMethod' ? t('items.editor.paymentMethodPlaceholder') : undefined}
      />
      {offeredNames.length > 0 && (
        <ChipGroup layout="scroll">
          {offeredNames.map((value) => (
            <Chip key={value} label={value} onPress={() => form.onChange({ [name]: value })} />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
