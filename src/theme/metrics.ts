export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 14, card: 22, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, row: 58 } as const;

export const shadows = { hero: '0px 8px 18px rgba(20, 41, 26, 0.18)' } as const;

export const motion = {
  pressScale: 0.97,
  pressDurationMs: 100,
  fadeDurationMs: 150,
  checkOffDelayMs: 600,
  figureDurationMs: 500,
  sheetSpring: { damping: 24, stiffness: 260, mass: 1, overshootClamping: true },
} as const;

/** Returns the corner radius of a square tile or badge with sides of `size` points. */
export function getTileRadius(size: number): number {
  return Math.min(radii.card, Math.round(size * 0.31));
}
