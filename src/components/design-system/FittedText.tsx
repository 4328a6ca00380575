import type { ReactElement } from 'react';

import type { TextVariant } from '@/theme';

import { getMaxFontScale, Text, type TextProps } from './Text';
import { estimateLongestWordWidth } from './textWidth';
import { useContentWidth } from './useContentWidth';

interface FittedTextProps extends TextProps {
  variant: TextVariant;
  /** The width of the padding, icons and controls beside the text. */
  reservedWidth: number;
  children: string;
}

/** Follows the system's text size only as far as its longest word fits on a line. */
export function FittedText({ reservedWidth, ...props }: FittedTextProps): ReactElement {
  const availableWidth = useContentWidth() - reservedWidth;
  const fittingScale = availableWidth / estimateLongestWordWidth(props.children, props.variant);
  return (
    <Text {...props} maxFontSizeMultiplier={Math.max(1, Math.min(fittingScale, getMaxFontScale(props.variant)))} />
  );
}
