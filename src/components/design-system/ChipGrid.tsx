import type { ReactElement } from 'react';
import { type DimensionValue, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { Chip, type ChipProps } from './Chip';
import { ChipGroup } from './ChipGroup';
import { estimateTextWidth, sumWidths } from './textWidth';
import { useContentWidth } from './useContentWidth';

const COLUMN_COUNTS = [4, 3, 2];
/** The least room around a label, on both sides together. */
const LABEL_MARGIN = spacing.lg;

/** Chips that fill the width: in one row where they fit, else in equal columns, else wrapped by their own widths. */
export function ChipGrid({ chips }: { chips: readonly ChipProps[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const chipWidths = chips.map(({ label }) => estimateTextWidth(label, 'smallMedium') * fontScale + LABEL_MARGIN);

  function getFlexBasis(): DimensionValue {
    if (sumWidths(chipWidths, spacing.sm) <= contentWidth) return 'auto';
    const getColumnWidth = (columnCount: number): number => (contentWidth + spacing.sm) / columnCount - spacing.sm;
    const columnCount = COLUMN_COUNTS.find(
      (count) => chips.length % count === 0 && Math.max(...chipWidths) <= getColumnWidth(count),
    );
    return columnCount ? Math.floor(getColumnWidth(columnCount)) : 'auto';
  }

  const flexBasis = getFlexBasis();
  return (
    <ChipGroup>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} flexBasis={flexBasis} />
      ))}
    </ChipGroup>
  );
}
