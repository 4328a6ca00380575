import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 450;

/** Grows a chart's bars from their baseline, once, unless the phone asks for reduced motion. */
export function GrowingView({ from, style, ...props }: ViewProps & { from: 'left' | 'bottom' }): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withTiming(1, { duration: DURATION_MS })), [scale]);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [from === 'left' ? { scaleX: scale.get() } : { scaleY: scale.get() }],
  }));
  return <Animated.View aria-hidden {...props} style={[style, { transformOrigin: from }, growthStyle]} />;
}
