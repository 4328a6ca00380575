import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { ApiError } from '@/api/ApiError';
import type { ErrorCode } from '@/api/generated';

import { useErrorMessage } from '../useErrorMessage';

interface ServerFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, z.ZodTypeDef, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): Promise<unknown>;
  /** The field that shows each server error. Any other failure becomes `errorMessage`. */
  errorFields?: Partial<Record<ErrorCode, Path<Values>>>;
}

export interface ServerForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setFocus'
> {
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  errorMessage: string | undefined;
}

/** A form that sends a request. Every failure, a missing connection included, keeps what was typed. */
export function useServerForm<Values extends FieldValues>(options: ServerFormOptions<Values>): ServerForm<Values> {
  const { schema, defaultValues, onSubmit, errorFields } = options;
  const getErrorMessage = useErrorMessage();
  const { control, getValues, setFocus, setError, handleSubmit, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting, isDirty, errors } = formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof ApiError ? errorFields?.[error.code as ErrorCode] : undefined;
      setError(field ?? 'root', { type: 'server', message: getErrorMessage(error) }, { shouldFocus: !!field });
    }
  }

  return {
    control,
    getValues,
    setFocus,
    submit() {
      if (!isSubmitting) void handleSubmit(sendValues)();
    },
    isSubmitting,
    isDirty,
    errorMessage: errors.root?.message,
  };
}
