import type { FieldValues } from 'react-hook-form';

import type { AccountFieldError } from '@/domain/account/forms';
import { useLocalizer } from '@/i18n/useLocalizer';

import { type Form, type FormOptions, useForm } from '../useForm';

/** `useForm` for the schemas of `domain/account/forms`. */
export function useAccountForm<Values extends FieldValues>(options: FormOptions<Values>): Form<Values> {
  const { t } = useLocalizer();
  return useForm({ ...options, describeIssue: (code) => t(`account.validation.${code as AccountFieldError}`) });
}
