import {
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  set,
  useForm as useHookForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod/v3';

import { ApiError } from '@/api/ApiError';
import type { ErrorCode } from '@/api/generated';

import { useAction } from './useAction';
import { useErrorMessage } from './useErrorMessage';

export interface FormOptions<Values extends FieldValues, Output = Values> {
  schema: z.ZodType<Output, z.ZodTypeDef, Values>;
  defaultValues: Values;
  /** Receives the schema's output. A rejection becomes `errorMessage` and keeps the input. */
  onSubmit(output: Output): unknown;
  onInvalid?(fieldNames: string[]): void;
  /** Translates the `message` of a schema issue. Without it the message is shown as it is. */
  describeIssue?(message: string, values: Values): string;
  /** The field that shows each server error, in place of `errorMessage`. */
  errorFields?: Partial<Record<ErrorCode, Path<Values>>>;
}

export interface FormStatus {
  /** Does nothing while a previous submission is pending. */
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  errorMessage: string | undefined;
}

export interface Form<Values extends FieldValues>
  extends FormStatus, Pick<UseFormReturn<Values, unknown, unknown>, 'control' | 'setFocus'> {
  values: Values;
  /** Translated messages, by field. They appear after the first submission. */
  errors: Partial<Record<keyof Values, string>>;
  onChange(changes: Partial<Values>): void;
}

/** `@hookform/resolvers` does the same, but makes Metro bundle a second copy of react-hook-form. */
function createResolver<Values extends FieldValues>(
  schema: z.ZodType<unknown, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, unknown> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Values> = {};
    // In reverse, so that a field keeps its first issue.
    for (const { path, code, message } of [...result.error.issues].reverse())
      set(errors, path.join('.') || 'form', { type: code, message });
    return { values: {}, errors };
  };
}

export function useForm<Values extends FieldValues, Output = Values>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { schema, defaultValues, onSubmit, onInvalid, describeIssue = (message) => message, errorFields } = options;
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError, setFocus, setValue, trigger } = useHookForm<
    Values,
    unknown,
    unknown
  >({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const values = useWatch({ control }) as Values;
  const { errors, isDirty, isSubmitted } = formState;

  async function submitOutput(output: unknown): Promise<void> {
    try {
      await onSubmit(output as Output);
    } catch (error) {
      const fieldName = error instanceof ApiError ? errorFields?.[error.code as ErrorCode] : undefined;
      if (!fieldName) throw error;
      setError(fieldName, { type: 'server', message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const submission = useAction(() =>
    handleSubmit(submitOutput, (fieldErrors) => onInvalid?.(Object.keys(fieldErrors)))(),
  );

  function describeFieldError({ type, message = '' }: FieldError): string {
    return type === 'server' ? message : describeIssue(message, values);
  }

  return {
    control,
    setFocus,
    values,
    errors: Object.fromEntries(
      Object.entries(errors).map(([name, error]) => [name, describeFieldError(error as FieldError)]),
    ) as Form<Values>['errors'],
    onChange(changes) {
      for (const [name, value] of Object.entries(changes)) setValue(name as Path<Values>, value, { shouldDirty: true });
      // One field can clear another's error, as the currency can the amount's, so all of them are validated again.
      if (isSubmitted) void trigger();
    },
    submit: () => submission.run(),
    isSubmitting: submission.isPending,
    isDirty,
    errorMessage: submission.errorMessage,
  };
}
