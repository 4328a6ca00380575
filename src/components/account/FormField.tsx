import type { ReactElement } from 'react';
import { type Control, type FieldError, type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/design-system';
import type { AccountFieldError } from '@/domain/account/forms';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill hints of each kind of field. */
const INPUT_PROPS = {
  name: { autoCapitalize: 'words', autoComplete: 'given-name' },
  // iOS offers a saved password only beside a field whose content type is `username`.
  ownEmail: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  otherEmail: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'off' },
  password: { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface FormFieldProps<Values extends FieldValues> extends Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus'> {
  control: Control<Values>;
  name: Path<Values>;
  kind: keyof typeof INPUT_PROPS;
  /** The last field's return key submits the form; the others keep the keyboard open. */
  isLast?: boolean;
  onSubmitEditing: () => void;
}

function describeFieldError(error: FieldError, t: Translate): string | undefined {
  return error.type === 'server' ? error.message : t(`account.validation.${error.message as AccountFieldError}`);
}

/** A text field of a form made by `useServerForm`. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { control, name, kind, isLast, onSubmitEditing, ...fieldProps } = props;
  const { t } = useLocalizer();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...INPUT_PROPS[kind]}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && describeFieldError(error, t)}
      returnKeyType={isLast ? 'go' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={() => onSubmitEditing()}
    />
  );
}
