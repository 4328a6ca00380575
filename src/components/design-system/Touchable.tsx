import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

import { isSecondTap, recordTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  /** `scale` suits free-standing controls; `highlight` suits rows that touch their neighbours. */
  feedback?: 'scale' | 'highlight';
  /** Accepts quick repeated taps, as a stepper does. Other controls ignore the second tap of a double tap. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  label,
  feedback = 'scale',
  repeatable,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pressedStyle =
    feedback === 'highlight' ? { backgroundColor: colors.inset } : [styles.dimmed, !isMotionReduced && styles.scaled];

  function handlePress(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (!repeatable) recordTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
