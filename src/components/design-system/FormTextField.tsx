import type { ReactElement } from 'react';
import { type FieldPathByValue, type FieldValues, type Path, useController } from 'react-hook-form';

import type { Form } from '@/hooks/useForm';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  form: Form<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field that the return key moves to. Without it the key submits the form. */
  nextName?: Path<Values>;
}

export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  const { form, name, nextName, ...inputProps } = props;
  const { ref, value } = useController({ control: form.control, name }).field;
  const returnKeyProps: Partial<TextFieldProps> = {
    returnKeyType: nextName ? 'next' : 'go',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => (nextName ? form.setFocus(nextName) : form.submit()),
  };
  return (
    <TextField
      {...(!inputProps.multiline && returnKeyProps)}
      onChangeText={(text) => form.onChange({ [name]: text } as Partial<Values>)}
      {...inputProps}
      ref={ref}
      value={value}
      error={form.errors[name]}
    />
  );
}
