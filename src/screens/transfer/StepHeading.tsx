import type { ReactElement } from 'react';

import { Column, Text } from '@/components/design-system';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small" color="body">
        {message}
      </Text>
    </Column>
  );
}
