export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { small: 12, field: 15, card: 18, summary: 24, pill: 999 };

export const sizes = { touchTarget: 44, field: 48, button: 52, tabBar: 68, tabBarMargin: 16 };

/** Milliseconds. */
export const durations = { overlay: 220, change: 280 };
