import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Colors, type IconName, radii, sizes, spacing, type Theme, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'text' | 'danger' | 'dangerText';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A smaller pill for headers, rows and banners. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, keyof Colors> = {
  primary: 'onPrimary',
  secondary: 'primary',
  neutral: 'heading',
  text: 'primary',
  danger: 'onDanger',
  dangerText: 'danger',
};

function getBackgroundColor({ colors, tints }: Theme, variant: ButtonVariant): string {
  return {
    primary: colors.primary,
    secondary: tints.coral.background,
    neutral: colors.inset,
    text: 'transparent',
    danger: colors.danger,
    dangerText: 'transparent',
  }[variant];
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, loading, disabled, accessibilityLabel, style } = props;
  const theme = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled}
      repeatable={props.repeatable}
      onPress={loading ? undefined : () => onPress()}
      style={[styles.button, compact && styles.compact, { backgroundColor: getBackgroundColor(theme, variant) }, style]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={theme.colors[color]} />}
      {!loading && icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
      <Text variant={compact ? 'smallBold' : 'bodyBold'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: sizes.touchTarget / 2, gap: 6 },
});
