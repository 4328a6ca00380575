import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing, typography } from '@/theme';

import { Text, type TextProps } from './Text';

interface FittedFigureProps extends Pick<TextProps, 'color'> {
  variant: 'display' | 'title';
  /** The width of what stands beside the figure. */
  reservedWidth?: number;
  children: string;
}

/** The average width of a bold figure, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** The padding of the screen and of a card, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.xl;

/** A large amount in a full-width card. A long one shrinks, because a wrapped number is easily misread. */
export function FittedFigure({ variant, color, reservedWidth = 0, children }: FittedFigureProps): ReactElement {
  const availableWidth = useWindowDimensions().width - HORIZONTAL_PADDING - reservedWidth;
  const fontSize = Math.min(typography[variant].fontSize, availableWidth / (children.length * CHARACTER_WIDTH_RATIO));
  return (
    <Text variant={variant} color={color} allowFontScaling={false} style={{ fontSize }}>
      {children}
    </Text>
  );
}
