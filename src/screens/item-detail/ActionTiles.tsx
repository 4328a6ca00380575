import type { ReactElement, ReactNode } from 'react';

import { Icon, Row, Text, Touchable } from '@/components/design-system';
import { createStyles, type IconName, radii, spacing } from '@/theme';

export function ActionTiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="sm" align="stretch">
      {children}
    </Row>
  );
}

export function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 48,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
