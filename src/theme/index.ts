export { CATEGORY_STYLES } from './categories';
export { type IconName, IconSet } from './icons';
export { radii, sizes, spacing } from './metrics';
export { type Colors, DARK_THEME, type GradientName, LIGHT_THEME, type Theme, type TintName } from './palettes';
export { FONT_ASSETS, fontFamilies, type TextVariant, typography } from './typography';
export { createStyles, ThemeContext, useTheme } from './useTheme';
