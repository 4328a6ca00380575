import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { type Colors, type TextVariant, type TintName, typography, useTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Uses the tint's foreground instead of `color`. */
  tint?: TintName;
  align?: TextStyle['textAlign'];
}

/** Body text doubles with the system's text size. Headings stop at this size, so that a long word still fits. */
const MAX_SCALED_FONT_SIZE = 36;
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.55;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize));
}

export function Text({ variant = 'body', color = 'heading', tint, align, style, ...props }: TextProps): ReactElement {
  const { colors, tints } = useTheme();
  const { language } = useLocalizer();
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        font,
        // Devanagari has marks above and below the line, and letter spacing breaks its headline.
        language === 'hi' && { lineHeight: Math.round(font.fontSize * DEVANAGARI_LINE_HEIGHT_RATIO), letterSpacing: 0 },
        { color: tint ? tints[tint].foreground : colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
