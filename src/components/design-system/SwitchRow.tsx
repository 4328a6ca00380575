import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme';

import { RowContent, type RowContentProps } from './ListRow';
import { RowFrame } from './RowFrame';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const TRACK_PADDING = 3;

/** The whole row is the switch, so that it is one large touch target and one stop for a screen reader. */
export function SwitchRow({ value, onValueChange, disabled, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 150 }) }],
  }));
  return (
    <RowFrame
      role="switch"
      aria-checked={value}
      label={content.title}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </RowFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: THUMB_SIZE, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, backgroundColor: colors.onAccent },
}));
