import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, radii, spacing, type TintName, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tint?: TintName;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Badge({ label, tint = 'neutral', icon, trailingIcon }: BadgeProps): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tint].background }]}>
      {icon && <Icon name={icon} size={13} tint={tint} />}
      <Text variant="labelBold" tint={tint}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={13} tint={tint} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: radii.control, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
