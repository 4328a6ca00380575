import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes, type TintName, useTheme } from '@/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  tint?: TintName;
  size?: number;
}

export function Avatar({ name, tint = 'coral', size = sizes.iconTile }: AvatarProps): ReactElement {
  const { tints } = useTheme();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tints[tint].background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant={size > sizes.iconTile ? 'heading' : 'bodyBold'} tint={tint} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
