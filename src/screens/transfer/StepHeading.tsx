import type { ReactElement } from 'react';

import { Column, Text } from '@/components/design-system';
import { spacing } from '@/theme';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs" style={{ paddingTop: spacing.sm }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small" color="body">
        {message}
      </Text>
    </Column>
  );
}
