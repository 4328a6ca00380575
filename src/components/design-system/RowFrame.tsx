import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface RowFrameProps extends Omit<TouchableProps, 'feedback' | 'style'> {
  /** A separate control at the row's end, outside the row's own touch target. */
  accessory?: ReactNode;
}

/** The width of a row's padding, its mark and one control at its end. */
export const ROW_RESERVED_WIDTH = 146;

/** The divider, padding and press feedback of every row in a `ListCard`. Without `onPress` it is static. */
export function RowFrame({ children, accessory, ...props }: RowFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {props.onPress ? (
        <Touchable {...props} feedback="highlight" style={styles.content}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.divider },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  accessory: { paddingRight: spacing.sm },
}));
