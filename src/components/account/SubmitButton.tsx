import type { ReactElement } from 'react';

import { Button, Column } from '@/components/design-system';
import type { ButtonProps } from '@/components/design-system/Button';

import { ErrorBanner } from './ErrorBanner';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: { submit(): void; isSubmitting: boolean; errorMessage: string | undefined };
}

/** A form's main button. The request's failure stands above it, where the keyboard cannot cover it. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <Column gap="md">
      <ErrorBanner message={form.errorMessage} />
      <Button {...buttonProps} loading={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}
