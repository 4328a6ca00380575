import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import type { TextStyle } from 'react-native';

import { IconSet } from './icons';

/** An icon has no size until its font is loaded, so loading that font later would shift the first screen. */
export const FONT_ASSETS = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, ...IconSet.font };

export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

const { regular, medium, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  labelBold: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
