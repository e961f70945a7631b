import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { mapColours } from '@/theme/mapColours';
import type { MapVehicle } from '../types';

const SHAPES = {
  car: {
    body: 'M-4-21h8c4 0 6.5 3 6.5 7v6l2.5 1v2l-2.5-.5V15c0 4-2 6-6 6h-9c-4 0-6-2-6-6V-5.5L-13-5v-2l2.5-1v-6c0-4 2.5-7 6.5-7Z',
    glass:
      'M-8-9q8-4 16 0L6.5-3q-6.5-2-13 0ZM-6.5 10.5q6.5 1.5 13 0L7.5 15q-7.5 2.5-15 0ZM-3.5 2h7v2.5h-7Z',
  },
  boat: {
    body: 'M0-24C7-17 11-8 11 3L9.5 19q-.3 2-2.5 2H-7q-2.2 0-2.5-2L-11 3C-11-8-7-17 0-24Z',
    glass: 'M-7-3q7-8 14 0L6 1.5q-6-4-12 0ZM-6 11H6l-.5 6.5h-11Z',
  },
};

/** Points north. */
export const VehicleFromAbove = memo(function VehicleFromAbove({
  kind,
}: Pick<MapVehicle, 'kind'>): ReactElement {
  const { marker, rim } = mapColours(useTheme().dark);
  const { body, glass } = SHAPES[kind];

  return (
    <Svg width={56} height={56} viewBox="-28 -28 56 56">
      <Path d={body} fill={rim} stroke={rim} strokeWidth={5} strokeLinejoin="round" />
      <Path d={body} fill={marker} />
      <Path d={glass} fill={rim} opacity={0.85} />
    </Svg>
  );
});
