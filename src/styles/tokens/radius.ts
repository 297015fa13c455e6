export const RADIUS = { control: 8, card: 12, sheet: 24, pill: 999 } as const;
