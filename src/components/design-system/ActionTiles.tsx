import type { ReactElement, ReactNode } from 'react';

import { createStyles, type IconName, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
    minWidth: 60,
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
