import { memo, type ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/design-system';
import { EMPTY_FILTER, type IndexedItem, isFilterEmpty, type ItemFilter } from '@/domain/itemFilter';
import { useLocalizer } from '@/i18n/useLocalizer';

interface FilterChipsProps {
  index: IndexedItem[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

const QUICK_STATUSES = ['overdue', 'expiring', 'cancelled'] as const;
const VISIBILITIES = ['family', 'private'] as const;

/** The common filters as toggles, after a removable chip for each other filter in effect. */
export const FilterChips = memo(function FilterChips({ index, filter, onChange }: FilterChipsProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const hasFamilyItems = index.some(({ item }) => item.visibility === 'family');
  const removableFilters: [keyof ItemFilter, string | null | false][] = [
    ['isDueSoon', filter.isDueSoon && t('items.list.dueSoon')],
    ['category', filter.category && t(`common.categories.${filter.category}`)],
    ['kind', filter.kind && t(`common.kinds.${filter.kind}`)],
    ['status', filter.status === 'active' && t('common.statuses.active')],
  ];

  return (
    <ChipGroup layout="scroll">
      <Chip
        role="checkbox"
        label={`${t('items.list.all')} ${formatNumber(index.length)}`}
        selected={isFilterEmpty(filter)}
        onPress={() => onChange(EMPTY_FILTER)}
      />
      {removableFilters.map(([name, label]) =>
        label ? (
          <Chip
            key={name}
            role="button"
            selected
            icon="close"
            label={label}
            accessibilityLabel={t('items.list.removeFilter', { filter: label })}
            onPress={() => onChange({ ...filter, [name]: null })}
          />
        ) : null,
      )}
      {QUICK_STATUSES.map((status) => {
        const itemCount = index.filter((entry) => entry.status === status).length;
        const isSelected = filter.status === status;
        return itemCount > 0 || isSelected ? (
          <Chip
            key={status}
            role="checkbox"
            label={`${t(`common.statuses.${status}`)} ${formatNumber(itemCount)}`}
            selected={isSelected}
            onPress={() => onChange({ ...filter, status: isSelected ? null : status })}
          />
        ) : null;
      })}
      {(hasFamilyItems || filter.visibility) &&
        VISIBILITIES.map((visibility) => (
          <Chip
            key={visibility}
            role="checkbox"
            label={t(`common.visibility.${visibility}`)}
            selected={filter.visibility === visibility}
            onPress={() => onChange({ ...filter, visibility: filter.visibility === visibility ? null : visibility })}
          />
        ))}
    </ChipGroup>
  );
});
