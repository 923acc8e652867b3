export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {sm: 14, md: 18, lg: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  primaryControl: 64,
  maxContentWidth: 560,
  /** Windows shorter than this use the compact layouts. */
  compactHeight: 700,
} as const;

export const opacities = {pressed: 0.65, disabled: 0.4} as const;
