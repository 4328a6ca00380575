import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useLocalizer } from '@/i18n/useLocalizer';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { ListCard } from './Card';
import { Column } from './Layout';
import { RowFrame } from './RowFrame';

function SkeletonBlock({
  width,
  height,
  radius = 6,
}: {
  width: DimensionValue;
  height: number;
  radius?: number;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

interface LoadingStateProps {
  rowCount?: number;
  /** The height of a large card above the rows. */
  heroHeight?: number;
}

export function LoadingState({ rowCount = 4, heroHeight }: LoadingStateProps): ReactElement {
  const { t } = useLocalizer();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.lg }, pulseStyle]}
    >
      {heroHeight !== undefined && <SkeletonBlock width="100%" height={heroHeight} radius={radii.sheet} />}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowFrame key={index} label="">
            <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} radius={radii.control} />
            <Column fill gap="sm">
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="40%" height={12} />
            </Column>
          </RowFrame>
        ))}
      </ListCard>
    </Animated.View>
  );
}
