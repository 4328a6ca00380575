import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/design-system';
import type { ItemFilter } from '@/domain/itemFilter';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The kind is a segment of the screen, so it does not count. */
export function hasCriteria(filter: ItemFilter): boolean {
  return Object.values({ ...filter, kind: null }).some((criterion) => criterion !== null);
}

/** A removable chip for each filter in effect. */
export function FilterChips({
  filter,
  onChange,
}: {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}): ReactElement | null {
  const { t } = useLocalizer();
  if (!hasCriteria(filter)) return null;
  const labels = {
    isDueSoon: filter.isDueSoon && t('items.list.dueSoon'),
    status: filter.status && t(`common.statuses.${filter.status}`),
    visibility: filter.visibility && t(`common.visibility.${filter.visibility}`),
    category: filter.category && t(`common.categories.${filter.category}`),
  };

  return (
    <ChipGroup layout="scroll">
      {Object.entries(labels).map(([name, label]) =>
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
    </ChipGroup>
  );
}
