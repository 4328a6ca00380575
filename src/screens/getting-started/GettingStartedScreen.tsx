import { type ReactElement, useState } from 'react';

import {
  Button,
  Column,
  GradientCard,
  Icon,
  Row,
  Screen,
  SearchField,
  Section,
  Text,
} from '@/components/design-system';
import { buildCustomSuggestion, getSuggestionKey, listStarterSuggestions } from '@/domain/household/gettingStarted';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { ItemSuggestion } from '@/domain/suggestions';
import { useItems } from '@/hooks/items/useItems';
import { useRegionCode } from '@/hooks/useRegionCode';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { createStyles, radii } from '@/theme';

import { SuggestionGrid } from './SuggestionGrid';

/** A multiple of both column counts of the grid. */
const SERVICE_PAGE_SIZE = 12;
const BUTTON_STYLE = { flexGrow: 1, maxWidth: '100%' } as const;

export function GettingStartedScreen({ navigation }: ScreenProps<'GettingStarted'>): ReactElement {
  const { t } = useLocalizer();
  const regionCode = useRegionCode();
  const { data: items = [] } = useItems();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [serviceCount, setServiceCount] = useState(SERVICE_PAGE_SIZE);
  const [selection, setSelection] = useState<ItemSuggestion[]>([]);
  const text = query?.trim() ?? '';
  const suggestions = listStarterSuggestions({
    text,
    regionCode,
    serviceCount,
    items,
    getCategoryName: (category) => t(`common.categories.${category}`),
  });
  const hasMoreServices =
    text === '' && suggestions.filter(({ serviceId }) => serviceId !== null).length === serviceCount;
  // What the user ticked in a search stays on show after it.
  const foundSuggestions = text === '' ? selection.filter((entry) => !includesSuggestion(suggestions, entry)) : [];

  function toggleSuggestion(suggestion: ItemSuggestion): void {
    const otherEntries = selection.filter((entry) => getSuggestionKey(entry) !== getSuggestionKey(suggestion));
    setSelection(otherEntries.length < selection.length ? otherEntries : [...selection, suggestion]);
    if (text !== '') setQuery('');
  }

  function addCustomItem(): void {
    const suggestion = buildCustomSuggestion(text);
    if (!includesSuggestion(selection, suggestion)) setSelection([...selection, suggestion]);
    setQuery('');
  }

  return (
    <Screen
      backButton="close"
      scrollTitle={t('household.start.title')}
      footer={
        selection.length > 0 ? (
          <Button
            label={t('household.start.addPrices', { count: selection.length })}
            onPress={() => navigation.navigate('StarterPrices', { suggestions: selection })}
          />
        ) : (
          <Button
            variant="neutral"
            label={t('household.start.enterByHand')}
            onPress={() => navigation.replace('ItemEditor')}
          />
        )
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('household.start.title')}
        </Text>
        <Text color="muted">{t('household.start.subtitle')}</Text>
      </Column>
      {query === null && <StatementCard onPress={() => navigation.navigate('Statement')} />}
      <Section
        title={t('household.start.tick')}
        action={{
          label: t(query === null ? 'household.list.search' : 'household.list.closeSearch'),
          onPress: () => setQuery(query === null ? '' : null),
        }}
      >
        <Column gap="md">
          {query !== null && (
            <SearchField
              autoFocus
              maxLength={MAX_NAME_LENGTH}
              label={t('household.mark.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
          <SuggestionGrid
            suggestions={[...foundSuggestions, ...suggestions]}
            isSelected={(suggestion) => includesSuggestion(selection, suggestion)}
            onToggle={toggleSuggestion}
          />
          {text !== '' && (
            <Button
              variant="secondary"
              icon="plus"
              label={t('household.start.addCustom', { name: text })}
              onPress={addCustomItem}
            />
          )}
        </Column>
        {hasMoreServices && (
          <Button
            compact
            variant="text"
            label={t('household.showMore')}
            onPress={() => setServiceCount(serviceCount + 2 * SERVICE_PAGE_SIZE)}
          />
        )}
      </Section>
      <Section title={t('household.start.moreWays')}>
        <Row wrap gap="sm">
          <Button
            variant="secondary"
            icon="line-scan"
            label={t('household.start.scan')}
            onPress={() => navigation.navigate('Scanner')}
            style={BUTTON_STYLE}
          />
          <Button
            variant="secondary"
            icon="table"
            label={t('household.start.spreadsheet')}
            onPress={() => navigation.navigate('Import')}
            style={BUTTON_STYLE}
          />
        </Row>
      </Section>
    </Screen>
  );
}

function includesSuggestion(suggestions: readonly ItemSuggestion[], suggestion: ItemSuggestion): boolean {
  return suggestions.some((entry) => getSuggestionKey(entry) === getSuggestionKey(suggestion));
}

function StatementCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <GradientCard
      label={`${t('household.start.statement')}, ${t('household.start.statementHint')}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md">
        <Row style={styles.iconTile}>
          <Icon name="bank-outline" size={24} color="onGradient" />
        </Row>
        <Column fill>
          <Text variant="bodyBold" color="onGradient">
            {t('household.start.statement')}
          </Text>
          <Text variant="small" color="onGradientMuted">
            {t('household.start.statementHint')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onGradient" />
      </Row>
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 14 },
  iconTile: { padding: 10, borderRadius: radii.control, backgroundColor: colors.gradientPanel },
}));
