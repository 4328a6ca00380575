import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCurrencies } from '@/domain/currencies';
import { createSearchMatcher, normalizeSearchText } from '@/domain/text';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { ChoiceRow, EmptyState, ListCardSegment, SearchField, Sheet, type SheetProps } from './design-system';

interface CurrencySheetProps extends SheetProps<string> {
  value: string | null;
}

export function CurrencySheet({ value, close }: CurrencySheetProps): ReactElement {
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
    <Sheet title={t('common.currency.title')} scroll={false}>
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
            <ChoiceRow title={code} subtitle={name} selected={code === value} onPress={() => close(code)} />
          </ListCardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
