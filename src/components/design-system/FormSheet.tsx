import type { ReactElement } from 'react';

import type { FormStatus } from '@/hooks/useForm';

import type { ButtonProps } from './Button';
import { Sheet, type SheetFrameProps } from './Sheet';
import { SubmitButton } from './SubmitButton';
import { useDiscardPrompt } from './useDiscardPrompt';

interface FormSheetProps extends Omit<SheetFrameProps, 'footer' | 'confirmDismissal'> {
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
}

/** A sheet with a form's submit button, which asks before it discards changed input. */
export function FormSheet({ form, submitLabel, submitVariant, ...props }: FormSheetProps): ReactElement {
  const confirmDiscard = useDiscardPrompt();
  return (
    <Sheet
      {...props}
      confirmDismissal={form.isDirty ? confirmDiscard : undefined}
      footer={<SubmitButton form={form} label={submitLabel} variant={submitVariant} />}
    />
  );
}
