import { type ReactElement, useState } from 'react';

import { Button, Chip, ChipGroup, Section, SegmentedControl, Sheet, type SheetProps } from '@/components/design-system';
import { CATEGORIES, ITEM_STATUSES } from '@/domain/item';
import { EMPTY_FILTER, filterItems, type IndexedItem, type ItemFilter } from '@/domain/itemFilter';
import { ITEM_SORT_ORDERS, type ItemSortOrder } from '@/domain/itemListRows';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, type IconName } from '@/theme';

import { hasCriteria } from './FilterChips';

interface FilterOptionsProps {
  entries: IndexedItem[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

interface FilterSheetProps extends SheetProps {
  /** The items that match the search, before any filter. */
  entries: IndexedItem[];
  initialFilter: ItemFilter;
  initialSortOrder: ItemSortOrder;
  onFilterChange: (filter: ItemFilter) => void;
  onSortOrderChange: (sortOrder: ItemSortOrder) => void;
}

export function FilterSheet(props: FilterSheetProps): ReactElement {
  const { entries, initialFilter, initialSortOrder, onFilterChange, onSortOrderChange, close } = props;
  const { t } = useLocalizer();
  const [filter, setFilter] = useState(initialFilter);
  const [sortOrder, setSortOrder] = useState(initialSortOrder);
  const resultCount = filterItems(entries, filter).length;

  function changeFilter(changedFilter: ItemFilter): void {
    setFilter(changedFilter);
    onFilterChange(changedFilter);
  }

  function changeSortOrder(changedSortOrder: ItemSortOrder): void {
    setSortOrder(changedSortOrder);
    onSortOrderChange(changedSortOrder);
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
            disabled={!hasCriteria(filter)}
            onPress={() => changeFilter({ ...EMPTY_FILTER, kind: filter.kind })}
          />
        </>
      }
    >
      <Section title={t('household.list.sortBy')}>
        <SegmentedControl
          label={t('household.list.sortBy')}
          options={ITEM_SORT_ORDERS.map((value) => ({ value, label: t(`household.list.sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={changeSortOrder}
        />
      </Section>
      <FilterOptions entries={entries} filter={filter} onChange={changeFilter} />
    </Sheet>
  );
}

function FilterOptions({ entries, filter, onChange }: FilterOptionsProps): ReactElement {
  const { t } = useLocalizer();
  const usedCategories = new Set(
    filterItems(entries, { ...EMPTY_FILTER, kind: filter.kind }).map(({ item }) => item.category),
  );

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
