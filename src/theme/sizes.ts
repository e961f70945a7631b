export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof spacing;

export const radii = { control: 12, card: 16, pill: 20, sheet: 24, round: 999 } as const;

/** The smallest width and height of anything that can be tapped, chosen for gloves. */
export const MIN_TARGET = 56;
