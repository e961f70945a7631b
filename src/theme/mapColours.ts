import { darkColours, lightColours } from './colours';

const light = {
  ocean: '#96C8DD',
  sea: '#A6D3E4',
  shallows: '#BBE0EB',
  shore: '#6FA7BC',
  land: '#E0EDD3',
  /** Land turns from green to paper as the camera comes down to a town. */
  nearLand: '#F8F5EC',
  glacier: '#FFFFFF',
  glacierEdge: '#C4DDE8',
  border: '#8F86A3',
  ferry: '#4A8CAB',
  road: '#FFFFFF',
  mainRoad: '#FFEFBD',
  roadEdge: '#D5BF8C',
  town: lightColours.text,
  district: lightColours.textMuted,
  harbour: '#135A7A',
  sight: '#245C2B',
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
  ocean: '#08182A',
  sea: '#0B2135',
  shallows: '#112D45',
  shore: '#3A617A',
  land: '#223A3E',
  nearLand: '#283747',
  glacier: '#4A6373',
  glacierEdge: '#628092',
  border: '#7C7A9C',
  ferry: '#4F7E9C',
  road: '#4A5C6C',
  mainRoad: '#6E7F8A',
  roadEdge: '#42545F',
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
