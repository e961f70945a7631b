import { findPaintName, type PaintName } from '@domain/booking/vehicleColours';
import { useTheme } from './ThemeProvider';

/** The mark's colours, which no theme changes. */
export const brandColours = { green: '#045742', leaf: '#1F9673', mint: '#D9F3E8', sun: '#F8C23C' };

const day = {
  yellow: '#F8C23C',
  yellowShade: '#E3A21A',
  navy: '#1F3147',
  navyShade: '#131F2F',
  white: '#FFFFFF',
  pearl: '#E2EAEF',
  pearlShade: '#BCCAD5',
  green: '#0B7A5C',
  greenShade: '#055A44',
  red: '#D24B3A',
  redShade: '#A93628',
  wood: '#C68B4E',
  glass: '#A9DAEA',
  darkGlass: '#24445C',
  tyre: '#18222E',
  rubber: '#18222E',
  lamp: '#FFF3C4',
  water: '#58B4D1',
  shadow: 'rgba(12, 29, 43, 0.14)',
  sky: '#E4F3F3',
  sun: '#FFE3A0',
  farPeaks: '#C0DEDA',
  nearPeaks: '#97C9B9',
  snow: '#FFFFFF',
  fjord: '#9AD3E3',
  road: '#D3DEDD',
  heroFar: '#1C7760',
  heroSnow: '#A9DECB',
  heroNear: '#0C6650',
  heroShore: '#034232',
  heroWater: '#3E9F87',
};

type DrawingColours = typeof day;

const night: DrawingColours = {
  ...day,
  navy: '#5B7394',
  navyShade: '#435873',
  green: '#35B48E',
  greenShade: '#1F8D6D',
  tyre: '#060B12',
  rubber: '#9DAEC2',
  water: '#3B8FB0',
  shadow: 'rgba(0, 0, 0, 0.35)',
  sky: '#14283A',
  sun: '#E9EDD6',
  farPeaks: '#22455A',
  nearPeaks: '#1B5150',
  snow: '#8FB2C4',
  fjord: '#1F5874',
  road: '#324458',
  heroFar: '#15564A',
  heroSnow: '#74B3A1',
  heroNear: '#0D473C',
  heroShore: '#05271F',
  heroWater: '#25766A',
};

export function useDrawingColours(): DrawingColours {
  return useTheme().dark ? night : day;
}

export interface BodyPaint {
  fill: string;
  shade: string;
  /** Keeps a white body visible by day, and a black one by night. */
  outline?: string;
}

const BODY_PAINTS: Record<PaintName, BodyPaint> = {
  black: { fill: '#262C35', shade: '#12161C', outline: '#76859A' },
  white: { fill: '#FBFCFD', shade: '#CFD9E1', outline: '#8FA0B0' },
  grey: { fill: '#7F8995', shade: '#616B77' },
  silver: { fill: '#C3CCD5', shade: '#9CA9B6', outline: '#8FA0B0' },
  blue: { fill: '#2F6BC0', shade: '#22508F' },
  red: { fill: day.red, shade: day.redShade },
  green: { fill: '#1F9673', shade: day.green },
  yellow: { fill: day.yellow, shade: day.yellowShade },
  orange: { fill: '#F08A2C', shade: '#CC6A14' },
  brown: { fill: '#8D5D3B', shade: '#6B4328' },
};

/** Undefined without a `colour`. An unknown one is drawn in silver, which suggests no other. */
export function getBodyPaint(colour: string | undefined): BodyPaint | undefined {
  return colour ? BODY_PAINTS[findPaintName(colour) ?? 'silver'] : undefined;
}
