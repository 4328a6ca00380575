import brandIconPaths from './brandIconPaths.json';

/** SVG paths in a 24 × 24 box by simple-icons slug. `npm run generate:marks` writes them. */
export const BRAND_ICON_PATHS: Record<string, string> = brandIconPaths;

/** A brand's tile keeps its colour in both themes, so its mark does too. */
export const BRAND_MARK_COLORS = { onDark: '#FFFFFF', onLight: '#14141F' } as const;
