import type { ReactElement } from 'react';

import { Text, Touchable } from '@/components/design-system';
import { createStyles, radii, spacing, type TintName } from '@/theme';

interface FigureTileProps {
  label: string;
  value: string;
  tint?: TintName;
  onPress: () => void;
}

export function FigureTile({ label, value, tint, onPress }: FigureTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={`${label}, ${value}`} onPress={() => onPress()} style={styles.tile}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="subheading" tint={tint}>
        {value}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
