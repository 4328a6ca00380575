import type { ReactElement } from 'react';

import { Button, useSheets } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

interface CurrencyButtonProps {
  currency: string;
  currencies: string[];
  onSelect: (currency: string) => void;
}

export function CurrencyButton({ currency, currencies, onSelect }: CurrencyButtonProps): ReactElement {
  const { t, getCurrencyName } = useLocalizer();
  const { choose } = useSheets();

  async function chooseCurrency(): Promise<void> {
    const code = await choose({
      title: t('common.fields.currency'),
      options: currencies.map((value) => ({ value, title: value, subtitle: getCurrencyName(value) })),
      selectedValue: currency,
    });
    if (code) onSelect(code);
  }

  return (
    <Button
      compact
      variant="secondary"
      label={currency}
      accessibilityLabel={`${t('common.fields.currency')}, ${currency}`}
      onPress={chooseCurrency}
    />
  );
}
