import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const PASSWORD_INPUT = { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'current-password' } as const;

/** The keyboard and autofill hints of each kind of field. */
const INPUT_PROPS = {
  displayName: { autoCapitalize: 'words', autoComplete: 'given-name' },
  // iOS offers a saved password only beside a field whose content type is `username`.
  email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  newEmail: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' },
  otherEmail: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'off' },
  password: PASSWORD_INPUT,
  currentPassword: PASSWORD_INPUT,
  newPassword: { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

type FieldKind = keyof typeof INPUT_PROPS;
type FieldName = Exclude<FieldKind, 'otherEmail'>;

interface FormFieldProps<Values extends FieldValues> extends Pick<
  FormTextFieldProps<Values>,
  'form' | 'nextName' | 'hint' | 'autoFocus'
> {
  /** Also selects the label and the default `kind`. */
  name: FormTextFieldProps<Values>['name'] & FieldName;
  kind?: FieldKind;
}

/** A name, address or password field, with its label, keyboard and autofill hints. */
export function FormField<Values extends FieldValues>({ kind, hint, ...props }: FormFieldProps<Values>): ReactElement {
  const { t } = useLocalizer();
  const fieldName: FieldName = props.name;
  const fieldKind = kind ?? fieldName;
  return (
    <FormTextField
      {...INPUT_PROPS[fieldKind]}
      {...props}
      label={t(`account.fields.${fieldName}`)}
      hint={fieldKind === 'newPassword' ? t('account.fields.newPasswordHint') : hint}
    />
  );
}
