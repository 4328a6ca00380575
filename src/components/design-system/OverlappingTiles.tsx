import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type IconName, radii, type TintName } from '@/theme';

import { IconTile } from './IconTile';
import { Row } from './Layout';

interface Tile {
  icon: IconName;
  tint: TintName;
}

/** An illustration for an `EmptyState` on a card: three overlapping icon tiles. */
export function OverlappingTiles({
  tiles: [left, middle, right],
}: {
  tiles: readonly [Tile, Tile, Tile];
}): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.leftTile}>
        <IconTile {...left} size={54} />
      </View>
      <View style={styles.middleTile}>
        <IconTile {...middle} size={64} />
      </View>
      <View style={styles.rightTile}>
        <IconTile {...right} size={54} />
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  leftTile: { transform: [{ rotate: '-10deg' }] },
  middleTile: { zIndex: 1, marginHorizontal: -8, padding: 4, borderRadius: radii.sheet, backgroundColor: colors.card },
  rightTile: { transform: [{ rotate: '10deg' }] },
}));
