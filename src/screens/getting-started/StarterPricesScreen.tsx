import { type ReactElement, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { CurrencySheet } from '@/components/CurrencySheet';
import { Button, Screen, SubmitButton, Text, useSheets, useSnackbar } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import {
  buildPriceRow,
  buildStarterItem,
  createPriceFormSchema,
  getSuggestionKey,
  listInvalidFields,
  type PriceFormValues,
} from '@/domain/household/gettingStarted';
import type { ItemFields } from '@/domain/item';
import { calculateTotals } from '@/domain/totals';
import { useNewItemVisibility } from '@/hooks/household/useNewItemVisibility';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useForm } from '@/hooks/useForm';
import { useHaptics } from '@/hooks/useHaptics';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { PriceCard } from './PriceCard';

export function StarterPricesScreen({ navigation, route }: ScreenProps<'StarterPrices'>): ReactElement {
  const { suggestions } = route.params;
  const { t, locale, formatMoney } = useLocalizer();
  const today = useToday();
  const { createItems } = useItemWriter();
  const visibilityFields = useNewItemVisibility();
  const { openSheet } = useSheets();
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  // Two entries per row, price then day. A row without a day field leaves null.
  const inputs = useRef<(TextInput | null)[]>([]);

  function buildItems({ currency, rows }: PriceFormValues): ItemFields[] {
    return suggestions.map((suggestion, index) => ({
      ...buildStarterItem(suggestion, rows[index] ?? buildPriceRow(suggestion), { currency, locale, today }),
      ...visibilityFields,
    }));
  }

  function focusInputFrom(inputIndex: number): void {
    const input = inputs.current.slice(inputIndex).find(Boolean);
    if (input) input.focus();
    else Keyboard.dismiss();
  }

  function focusFirstInvalidInput(): void {
    const invalidFlags = rows.flatMap((row) => {
      const fieldNames = listInvalidFields(row, currency, locale);
      return [fieldNames.includes('amountText'), fieldNames.includes('dayText')];
    });
    focusInputFrom(invalidFlags.indexOf(true));
  }

  const form = useForm<PriceFormValues>({
    schema: createPriceFormSchema(locale),
    defaultValues: { currency: useSettings().defaultCurrency, rows: suggestions.map(buildPriceRow) },
    onInvalid: focusFirstInvalidInput,
    async onSubmit(values) {
      await createItems(buildItems(values));
      haptics.confirmAction();
      showSnackbar({ message: t('household.start.added', { count: suggestions.length }) });
      allowExit();
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    },
  });
  const { allowExit } = useDiscardConfirmation(form.isDirty);
  const { currency, rows } = form.values;
  const [total] = calculateTotals(buildItems(form.values), today);

  async function chooseCurrency(): Promise<void> {
    const code = await openSheet<string>((close) => <CurrencySheet value={currency} close={close} />);
    if (code) form.onChange({ currency: code });
  }

  return (
    <Screen
      title={t('household.start.pricesTitle')}
      trailing={
        <Button
          compact
          variant="neutral"
          label={currency}
          accessibilityLabel={`${t('common.fields.currency')}, ${currency}`}
          onPress={chooseCurrency}
        />
      }
      footer={
        <>
          <Text variant="smallBold" align="center">
            {t('household.subjects.monthlyCost', { amount: formatMoney(total?.monthlyMinor ?? 0, currency) })}
          </Text>
          <SubmitButton form={form} label={t('household.start.save', { count: suggestions.length })} />
        </>
      }
    >
      <Text variant="small" color="muted" align="center">
        {t('household.start.pricesHint')}
      </Text>
      {suggestions.map((suggestion, index) => (
        <PriceCard
          key={getSuggestionKey(suggestion)}
          suggestion={suggestion}
          row={rows[index] ?? buildPriceRow(suggestion)}
          currency={currency}
          showsErrors={form.errors.rows !== undefined}
          amountRef={(input) => void (inputs.current[2 * index] = input)}
          dayRef={(input) => void (inputs.current[2 * index + 1] = input)}
          onChange={(changedRow) =>
            form.onChange({ rows: rows.map((row, rowIndex) => (rowIndex === index ? changedRow : row)) })
          }
          onNext={(fieldName) => focusInputFrom(2 * index + (fieldName === 'amountText' ? 1 : 2))}
        />
      ))}
    </Screen>
  );
}
