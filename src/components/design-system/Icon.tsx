import type { ReactElement } from 'react';

import { type Colors, type IconName, IconSet, type TintName, useTheme } from '@/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  /** Uses the tint's foreground instead of `color`. */
  tint?: TintName;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 22, color = 'heading', tint }: IconProps): ReactElement {
  const { colors, tints } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={tint ? tints[tint].foreground : colors[color]} />;
}
