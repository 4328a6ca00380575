import type { ReactElement } from 'react';

import { type Colors, createStyles, type IconName, radii, sizes, type TintName } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `outlined` is the header's square; `plain` has no background. */
  variant?: 'outlined' | 'plain';
  color?: keyof Colors;
  tint?: TintName;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'outlined', color, tint, disabled, repeatable } = props;
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      repeatable={repeatable}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon name={icon} color={color} tint={tint} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderRadius: radii.control, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
}));
