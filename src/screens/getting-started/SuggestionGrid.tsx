import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Text, TickCircle, Touchable } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { getSuggestionKey } from '@/domain/household/gettingStarted';
import type { ItemSuggestion } from '@/domain/suggestions';
import { createStyles, radii, spacing } from '@/theme';

interface SuggestionGridProps {
  suggestions: ItemSuggestion[];
  isSelected: (suggestion: ItemSuggestion) => boolean;
  onToggle: (suggestion: ItemSuggestion) => void;
}

/** At this width, in unscaled points, a tile still fits a name such as "Rundfunkbeitrag". */
const MIN_TILE_WIDTH = 110;

export function SuggestionGrid({ suggestions, isSelected, onToggle }: SuggestionGridProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= 3 * MIN_TILE_WIDTH ? 3 : 2;
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {suggestions.map((suggestion) => {
        const checked = isSelected(suggestion);
        return (
          <View
            key={getSuggestionKey(suggestion)}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <Touchable
              role="checkbox"
              aria-checked={checked}
              label={suggestion.name}
              onPress={() => onToggle(suggestion)}
              style={[styles.tile, checked && styles.selectedTile]}
            >
              <ItemMark item={suggestion} />
              <Text variant="label" align="center" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {suggestion.name}
              </Text>
              {checked && (
                <View style={styles.tick}>
                  <TickCircle selected size={20} />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  tick: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
