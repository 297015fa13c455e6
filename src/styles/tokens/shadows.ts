/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 4px rgba(60, 45, 10, 0.07)',
  raised: '0 2px 8px rgba(0, 0, 0, 0.2)',
  sheet: '0 -4px 20px rgba(0, 0, 0, 0.16)',
  glow: '0 0 16px rgba(212, 175, 55, 0.6)',
} as const;
