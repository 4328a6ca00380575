import type { ReactElement } from 'react';
import { type FieldError, type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/design-system';
import type { AccountFieldError } from '@/domain/account/forms';
import type { ServerForm } from '@/hooks/account/useServerForm';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const PASSWORD_INPUT = { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'current-password' } as const;

/** The keyboard and autofill hints of each kind of field. */
const INPUT_PROPS = {
  displayName: { autoCapitalize: 'words', autoComplete: 'given-name' },
  // iOS offers a saved password only beside a field whose content type is `username`.
  email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  otherEmail: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'off' },
  password: PASSWORD_INPUT,
  currentPassword: PASSWORD_INPUT,
  newPassword: { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

type FieldKind = keyof typeof INPUT_PROPS;
type FieldName = Exclude<FieldKind, 'otherEmail'>;

interface FormFieldProps<Values extends FieldValues> extends Pick<TextFieldProps, 'hint' | 'autoFocus'> {
  form: ServerForm<Values>;
  /** Also selects the label and the default `kind`. */
  name: Path<Values> & FieldName;
  kind?: FieldKind;
  /** The field that the return key moves to. Without it the key submits the form. */
  nextName?: Path<Values>;
}

function describeFieldError(error: FieldError, t: Translate): string | undefined {
  return error.type === 'server' ? error.message : t(`account.validation.${error.message as AccountFieldError}`);
}

/** A text field of a form made by `useServerForm`. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { form, name, nextName, hint, autoFocus } = props;
  const fieldName: FieldName = name;
  const kind = props.kind ?? fieldName;
  const { t } = useLocalizer();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });

  return (
    <TextField
      {...INPUT_PROPS[kind]}
      label={t(`account.fields.${fieldName}`)}
      hint={kind === 'newPassword' ? t('account.fields.newPasswordHint') : hint}
      autoFocus={autoFocus}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && describeFieldError(error, t)}
      returnKeyType={nextName ? 'next' : 'go'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (nextName ? form.setFocus(nextName) : form.submit())}
    />
  );
}
