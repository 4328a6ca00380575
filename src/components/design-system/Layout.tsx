import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space along its parent's main axis. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...props }: LayoutProps & { wrap?: boolean }): ReactElement {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />;
}
