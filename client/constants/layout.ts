export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { input: 8, button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, input: 48, button: 52, header: 56 } as const;

/** Beyond this, text in fixed-size shapes such as markers and code boxes stops growing. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
