export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, iconTile: 44, button: 52, tabBar: 64, plusButton: 56 } as const;
