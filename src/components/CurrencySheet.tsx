import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCurrencies } from '@/domain/currencies';
import { createSearchMatcher, normalizeSearchText } from '@/domain/text';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { ChoiceRow, EmptyState, ListCardSegment, SearchField, Sheet } from './design-system';

interface CurrencySheetProps {
  visible: boolean;
  value: string | null;
  /** Called before `onClose`. */
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ visible, value, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Sheet visible={visible} title={t('common.currency.title')} scroll={false} onClose={onClose}>
      <CurrencyList
        value={value}
        onSelect={(currency) => {
          onSelect(currency);
          onClose();
        }}
      />
    </Sheet>
  );
}

function CurrencyList({ value, onSelect }: Pick<CurrencySheetProps, 'value' | 'onSelect'>): ReactElement {
  const { t, getCurrencyName } = useLocalizer();
  const { defaultCurrency } = useSettings();
  const [query, setQuery] = useState('');
  const [pinnedCodes] = useState([value ?? defaultCurrency, defaultCurrency]);
  const currencies = useMemo(
    () =>
      listCurrencies(pinnedCodes).map(({ code, englishName }) => {
        const name = (getCurrencyName(code) || englishName).replace(/^./, (letter) => letter.toUpperCase());
        return { code, name, searchText: normalizeSearchText(`${code} ${name} ${englishName}`) };
      }),
    [pinnedCodes, getCurrencyName],
  );
  const matchesQuery = createSearchMatcher(query);
  const results = currencies.filter(({ searchText }) => matchesQuery(searchText));

  return (
    <>
      <View style={styles.padded}>
        <SearchField label={t('common.currency.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={results}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tint="neutral"
            title={t('common.currency.noResultsTitle')}
            message={t('common.currency.noResultsMessage')}
          />
        }
        renderItem={({ item: { code, name }, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <ChoiceRow title={code} subtitle={name} selected={code === value} onPress={() => onSelect(code)} />
          </ListCardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
