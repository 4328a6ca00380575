import { type ReactElement, useState } from 'react';

import { rankServices, searchServices } from '@/domain/catalogue/catalogue';
import type { MarkedItem } from '@/domain/catalogue/marks';
import { useRegionCode } from '@/hooks/useRegionCode';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ChoiceRow, ListCard, SearchField, Sheet, type SheetProps, Text } from '../design-system';
import { ItemMark } from './ItemMark';

const SERVICE_COUNT = 12;

/** Resolves to the item's new `mark`; null lets the catalogue choose. */
export function MarkSheet({ item, close }: SheetProps<string | null> & { item: MarkedItem }): ReactElement {
  const { t } = useLocalizer();
  const regionCode = useRegionCode();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const services = isSearching
    ? searchServices(query, regionCode, SERVICE_COUNT)
    : rankServices(regionCode).slice(0, SERVICE_COUNT);

  function renderChoice(mark: string | null, title: string): ReactElement {
    return (
      <ChoiceRow
        key={mark}
        leading={<ItemMark item={{ ...item, mark }} size={38} />}
        title={title}
        selected={(item.mark ?? null) === mark}
        onPress={() => close(mark)}
      />
    );
  }

  return (
    <Sheet title={t('household.mark.title')} subtitle={item.name}>
      <SearchField label={t('household.mark.search')} value={query} onChangeText={setQuery} />
      {!isSearching && (
        <ListCard>
          {renderChoice(null, t('household.mark.automatic'))}
          {renderChoice('monogram', t('household.mark.monogram'))}
          {renderChoice('category', t('household.mark.category'))}
        </ListCard>
      )}
      {services.length > 0 ? (
        <ListCard>{services.map(({ id, name }) => renderChoice(id, name))}</ListCard>
      ) : (
        <Text color="muted" align="center">
          {t('household.mark.noResults')}
        </Text>
      )}
    </Sheet>
  );
}
