import { type ReactElement, useState } from 'react';

import { Button, Chip, ChipGroup, Section, Sheet, type SheetProps } from '@/components/design-system';
import { CATEGORIES, ITEM_KINDS, ITEM_STATUSES } from '@/domain/item';
import { EMPTY_FILTER, filterItems, type IndexedItem, isFilterEmpty, type ItemFilter } from '@/domain/itemFilter';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, type IconName } from '@/theme';

interface FilterOptionsProps {
  index: IndexedItem[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

interface FilterSheetProps extends Omit<FilterOptionsProps, 'filter'>, SheetProps {
  initialFilter: ItemFilter;
  query: string;
}

export function FilterSheet({ index, initialFilter, query, onChange, close }: FilterSheetProps): ReactElement {
  const { t } = useLocalizer();
  const [filter, setFilter] = useState(initialFilter);
  const resultCount = filterItems(index, filter, query).length;

  function changeFilter(changedFilter: ItemFilter): void {
    setFilter(changedFilter);
    onChange(changedFilter);
  }

  return (
    <Sheet
      title={t('items.list.filters')}
      footer={
        <>
          <Button label={t('items.list.showResults', { count: resultCount })} onPress={close} />
          <Button
            variant="text"
            compact
            label={t('items.list.clearFilters')}
            disabled={isFilterEmpty(filter)}
            onPress={() => changeFilter(EMPTY_FILTER)}
          />
        </>
      }
    >
      <FilterOptions index={index} filter={filter} onChange={changeFilter} />
    </Sheet>
  );
}

function FilterOptions({ index, filter, onChange }: FilterOptionsProps): ReactElement {
  const { t } = useLocalizer();
  const usedCategories = new Set(index.map(({ item }) => item.category));

  function renderChip<Name extends keyof ItemFilter>(
    name: Name,
    value: ItemFilter[Name],
    label: string,
    icon?: IconName,
  ): ReactElement {
    const isSelected = filter[name] === value;
    const toggleFilter = (): void => onChange({ ...filter, [name]: isSelected ? null : value });
    return <Chip key={label} role="checkbox" label={label} icon={icon} selected={isSelected} onPress={toggleFilter} />;
  }

  return (
    <>
      <Section title={t('common.fields.status')}>
        <ChipGroup>
          {ITEM_STATUSES.map((status) => renderChip('status', status, t(`common.statuses.${status}`)))}
          {renderChip('isDueSoon', true, t('items.list.dueSoon'))}
        </ChipGroup>
      </Section>
      <Section title={t('common.fields.visibility')}>
        <ChipGroup>
          {renderChip('visibility', 'family', t('common.visibility.family'), 'account-multiple-outline')}
          {renderChip('visibility', 'private', t('common.visibility.private'), 'lock-outline')}
        </ChipGroup>
      </Section>
      <Section title={t('common.fields.kind')}>
        <ChipGroup>{ITEM_KINDS.map((kind) => renderChip('kind', kind, t(`common.kinds.${kind}`)))}</ChipGroup>
      </Section>
      <Section title={t('common.fields.category')}>
        <ChipGroup>
          {CATEGORIES.filter((category) => usedCategories.has(category)).map((category) =>
            renderChip('category', category, t(`common.categories.${category}`), CATEGORY_STYLES[category].icon),
          )}
        </ChipGroup>
      </Section>
    </>
  );
}
