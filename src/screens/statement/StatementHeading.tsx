import type { ReactElement } from 'react';

import { Column, Text } from '@/components/design-system';

export function StatementHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Column>
  );
}
