/** Android finds a font by its file name and iOS by its PostScript name, so the two are the same. */
const fonts = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' };

const BODY_SIZE = 18;
const MAX_TEXT_SCALE = 3.6;
/** An upper estimate of the mean character width of Inter. */
const CHARACTER_WIDTH_EM = 0.56;

/** How far text grows in controls that must stay on screen. */
export const PINNED_TEXT_SCALE = 2;

/** How far a title grows in a bar that does not scroll. */
export const HEADER_TEXT_SCALE = 1.4;

const variants = {
  body: { fontFamily: fonts.regular, size: BODY_SIZE },
  strong: { fontFamily: fonts.semiBold, size: BODY_SIZE },
  heading: { fontFamily: fonts.bold, size: 21 },
  title: { fontFamily: fonts.bold, size: 28 },
  display: { fontFamily: fonts.bold, size: 38 },
};

export type TextVariant = keyof typeof variants;

export function combineTextScales(system: number, profile: number): number {
  return Math.min(Math.max(system * profile, 1), MAX_TEXT_SCALE);
}

export function estimateCharactersPerLine(width: number, scale: number): number {
  return Math.max(Math.floor(width / (BODY_SIZE * scale * CHARACTER_WIDTH_EM)), 1);
}

/** Every variant gains the same number of points as body text, so that titles still fit a phone. */
export function typeStyle(
  variant: TextVariant,
  scale: number,
): { fontFamily: string; fontSize: number; lineHeight: number; letterSpacing: number } {
  const { fontFamily, size } = variants[variant];
  const fontSize = size + BODY_SIZE * (scale - 1);
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2 + 3),
    letterSpacing: fontSize * (fontSize > 20 ? -0.02 : -0.012),
  };
}
