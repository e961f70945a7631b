import { darkColours, lightColours } from './colours';

const light = {
  sea: '#AAD3E3',
  shallows: '#C3E2EC',
  shore: '#7DB0C4',
  land: '#E6EFDD',
  abroad: '#ECECE8',
  builtUp: '#F6F3EB',
  glacier: '#FFFFFF',
  glacierEdge: '#C4DDE8',
  border: '#8F86A3',
  road: '#FFFFFF',
  roadEdge: '#D3C5A2',
  rail: '#A3ABB0',
  town: lightColours.text,
  district: '#56626D',
  harbour: '#135A7A',
  sight: '#2F6B35',
  transport: '#4A4F8C',
  halo: '#F8FAF5',
  route: lightColours.primary,
  me: '#1668D9',
  marker: lightColours.text,
  /** The rim that sets routes and markers off from the map. */
  rim: '#FFFFFF',
};

export type MapColours = typeof light;

const dark: MapColours = {
  sea: '#081726',
  shallows: '#0E2539',
  shore: '#33566E',
  land: '#1B2D35',
  abroad: '#161F2A',
  builtUp: '#27343F',
  glacier: '#4A6373',
  glacierEdge: '#628092',
  border: '#7C7A9C',
  road: '#5B6D7D',
  roadEdge: '#3A4A58',
  rail: '#55626F',
  town: darkColours.text,
  district: darkColours.textMuted,
  harbour: '#8CCBEA',
  sight: '#A5D6A0',
  transport: '#B9BDF2',
  halo: '#101B26',
  route: darkColours.primary,
  me: '#6DB1FF',
  marker: darkColours.text,
  rim: darkColours.background,
};

export function mapColours(isDark: boolean): MapColours {
  return isDark ? dark : light;
}
