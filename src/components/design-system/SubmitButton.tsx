import type { ReactElement } from 'react';

import type { FormStatus } from '@/hooks/useForm';

import { Button, type ButtonProps } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Column } from './Layout';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: Omit<FormStatus, 'isDirty'>;
}

/** A form's main button. The submission's failure stands above it, where the keyboard cannot cover it. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <Column gap="md">
      <ErrorBanner message={form.errorMessage} />
      <Button {...buttonProps} loading={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}
