export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 6, control: 10, card: 14, sheet: 20 } as const;

export const TOUCH_TARGET = 48;

/** From this window width the rail becomes a side bar and content takes two columns. */
export const WIDE_LAYOUT_MIN_WIDTH = 840;

export const CONTENT_MAX_WIDTH = { narrow: 640, wide: 1120 } as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
