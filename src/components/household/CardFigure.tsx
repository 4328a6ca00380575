import type { ReactElement, ReactNode } from 'react';

import { Column, Row, Text } from '../design-system';

interface CardFigureProps {
  /** Null for a value that explains itself. */
  label: string | null;
  value: string;
  variant?: 'subheading' | 'heading';
  trailing?: ReactNode;
}

/** A labelled value on a `GradientCard`. */
export function CardFigure({ label, value, variant = 'subheading', trailing }: CardFigureProps): ReactElement {
  return (
    <Column style={{ maxWidth: '100%' }}>
      {label !== null && (
        <Text variant="overline" color="onGradientMuted">
          {label}
        </Text>
      )}
      <Row gap="sm">
        <Text variant={variant} color="onGradient">
          {value}
        </Text>
        {trailing}
      </Row>
    </Column>
  );
}
