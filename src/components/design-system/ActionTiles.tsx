import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createStyles, type IconName, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { estimateLongestWordWidth, estimateTextWidth, sumWidths } from './textWidth';
import { Touchable } from './Touchable';
import { useContentWidth } from './useContentWidth';

export interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** From the most to the least preferred. `margin` is the room around a label, on both sides together. */
const LABEL_LAYOUTS = [
  { estimateWidth: estimateTextWidth, margin: spacing.xl },
  { estimateWidth: estimateTextWidth, margin: 6 },
  { estimateWidth: estimateLongestWordWidth, margin: 6 },
];

/** One row of tiles, of equal width where their labels allow it. Labels wrap before the row becomes two columns. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const minWidths = LABEL_LAYOUTS.map(({ estimateWidth, margin }) =>
    actions.map(({ label }) => Math.max(sizes.touchTarget, estimateWidth(label, 'label') * fontScale + margin)),
  ).find((widths) => sumWidths(widths, spacing.sm) <= contentWidth);

  return (
    <Row wrap={!minWidths} gap="sm" align="stretch">
      {actions.map(({ icon, label, onPress }, index) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => onPress()}
          style={[styles.tile, minWidths ? { flexBasis: 0, minWidth: minWidths[index] } : styles.halfTile]}
        >
          <Icon name={icon} />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  halfTile: { flexBasis: '40%' },
}));
