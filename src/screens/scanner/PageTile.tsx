import { type ReactElement, useEffect } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, sizes, spacing } from '@/theme';

import type { GridLayout, Point } from './gridLayout';

const LONG_PRESS_MS = 250;
const SLIDE = { duration: 180 };
const BADGE_SIZE = 26;

interface PageTileProps {
  uri: string;
  /** Where the tile stands now, which during a drag is where the drop would put it. */
  index: number;
  /** Where the tile stood before the drag. */
  originIndex: number;
  layout: GridLayout;
  isDragged: boolean;
  onOpen: () => void;
  onDelete: () => void;
  onDrag: (position: Point) => void;
  onDrop: (position: Point | null) => void;
}

export function PageTile(props: PageTileProps): ReactElement {
  const { uri, index, originIndex, layout, isDragged, onOpen, onDelete, onDrag, onDrop } = props;
  const { t, formatNumber } = useLocalizer();
  const styles = useStyles();
  const { x, y } = layout.getPosition(index);
  const translateX = useSharedValue(x);
  const translateY = useSharedValue(y);

  useEffect(() => {
    if (isDragged) return;
    translateX.set(withTiming(x, SLIDE));
    translateY.set(withTiming(y, SLIDE));
  }, [isDragged, translateX, translateY, x, y]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: isDragged ? 1.06 : 1 }],
  }));

  function getDragPosition(event: { translationX: number; translationY: number }): Point {
    const origin = layout.getPosition(originIndex);
    return { x: origin.x + event.translationX, y: origin.y + event.translationY };
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => onDrag(getDragPosition(event)))
    .onUpdate((event) => {
      const position = getDragPosition(event);
      translateX.set(position.x);
      translateY.set(position.y);
      onDrag(position);
    })
    .onEnd((event, isCompleted) => onDrop(isCompleted ? getDragPosition(event) : null));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.tile, layout.tileSize, isDragged && styles.draggedTile, positionStyle]}>
        <Touchable
          label={t('scanner.page.open', { number: index + 1 })}
          onPress={() => !isDragged && onOpen()}
          style={styles.page}
        >
          <Image aria-hidden source={{ uri }} resizeMode="contain" resizeMethod="resize" style={styles.image} />
          <View style={[styles.badge, styles.numberBadge]}>
            <Text variant="labelBold" color="onGradient" maxFontSizeMultiplier={1.3}>
              {formatNumber(index + 1)}
            </Text>
          </View>
        </Touchable>
        <Touchable
          label={t('scanner.page.delete', { number: index + 1 })}
          onPress={() => onDelete()}
          style={styles.deleteButton}
        >
          <View style={[styles.badge, styles.deleteBadge]}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, gradients, shadows }) => ({
  tile: { position: 'absolute', borderRadius: radii.control, boxShadow: shadows.card },
  draggedTile: { zIndex: 1, boxShadow: shadows.floating },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
  image: { flex: 1 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numberBadge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    // Dark in both themes, because paper is white in both.
    backgroundColor: gradients.hero[0],
    boxShadow: `0 0 0 1px ${colors.onGradient}`,
  },
  deleteButton: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteBadge: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.inset },
}));
