import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type IconName, sizes, type TintName, useTheme } from '@/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: TintName;
  size?: number;
}

export function IconTile({ icon, tint = 'neutral', size = sizes.iconTile }: IconTileProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tints[tint].background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} tint={tint} size={Math.round(size * 0.52)} />
    </View>
  );
}
