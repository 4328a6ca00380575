import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod/v3';

import { formatAmountText, type Money, parseAmount } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';
import { spacing } from '@/theme';

import { FormTextField, type FormTextFieldProps, Text } from '../design-system';
import { describeAmountError } from './describeAmountError';

export function AmountField<Values extends FieldValues>({
  currency,
  ...props
}: FormTextFieldProps<Values> & { currency: string }): ReactElement {
  return (
    <FormTextField
      {...props}
      inputMode="decimal"
      selectTextOnFocus
      trailing={
        <Text variant="bodyMedium" color="muted" style={{ paddingRight: spacing.lg }}>
          {currency}
        </Text>
      }
    />
  );
}

/** Parses an `AmountField` into minor units, or into null when it is empty and `isOptional`. */
export function createAmountSchema(
  localizer: Localizer,
  currency: string,
  isOptional = false,
): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    const amountMinor = parseAmount(text, currency, localizer.locale);
    if (amountMinor === null && !(isOptional && text.trim() === '')) {
      context.addIssue({ code: 'custom', message: describeAmountError(localizer, currency) });
    }
    return amountMinor;
  });
}

export function toAmountText(money: Money | null, locale: string): string {
  return money ? formatAmountText(Math.abs(money.amountMinor), money.currency, locale) : '';
}
