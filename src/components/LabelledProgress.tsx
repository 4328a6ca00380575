import type { ReactElement } from 'react';

import { Column, ProgressBar, Text } from '@/components/design-system';
import { sizes, type TintName } from '@/theme';

interface LabelledProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tint?: TintName;
}

/** Stands in for the button that started a long action, and so is at least as tall. */
export function LabelledProgress({ label, progress, tint }: LabelledProgressProps): ReactElement {
  return (
    <Column gap="sm" justify="center" style={{ minHeight: sizes.button }}>
      <Text variant="smallBold" align="center">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} tint={tint} />
    </Column>
  );
}
