export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 20,
} as const;

export const radii = {
  small: 8,
  field: 10,
  medium: 12,
  large: 16,
  sheet: 20,
  pill: 999,
} as const;

export const iconSizes = { small: 16, medium: 20, large: 24 } as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.08)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.24)',
} as const;

export const MIN_TOUCH_SIZE = 48;

/** The largest system font scale at which an amount in crores fits a report row at 360 dp. */
export const MAX_FONT_SCALE = 1.3;
