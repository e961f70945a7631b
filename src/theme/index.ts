export { STATUSES, TONE_COLOURS, type Status, type Tone } from './colours';
export { brandColours, useDrawingColours } from './drawingColours';
export { makeStyles } from './makeStyles';
export { MIN_TARGET, radii, spacing, type Space } from './sizes';
export { TextScaleContext, useStacked, useTextScale } from './textScale';
export { ThemeProvider, useTheme, type Appearance, type Theme } from './ThemeProvider';
export {
  HEADER_TEXT_SCALE,
  estimateCharactersPerLine,
  PINNED_TEXT_SCALE,
  typeStyle,
  type TextVariant,
} from './typography';
