import type { ReactElement } from 'react';

import { Column, Text } from '@/components/design-system';

interface FigureProps {
  label: string;
  /** One formatted amount per currency. */
  amounts: readonly string[];
}

/** A label above amounts. In a wrapping row it shares the width with its neighbour while both fit. */
export function Figure({ label, amounts }: FigureProps): ReactElement {
  return (
    <Column accessible style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {amounts.map((amount, index) => (
        <Text key={index} variant={index === 0 ? 'subheading' : 'smallBold'}>
          {amount}
        </Text>
      ))}
    </Column>
  );
}
